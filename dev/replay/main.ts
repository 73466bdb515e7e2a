import { runReplay } from './runReplay';

// Unlike process.stdout.write, console.log ignores a closed pipe, as in `npm run replay | head`.
runReplay(process.argv.slice(2)).then(console.log, (error: unknown) => {
  console.error(`replay: ${(error as Error).message}`);
  process.exitCode = 1;
});
