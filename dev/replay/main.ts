import { runReplay } from './runReplay';

function reportError(error: unknown): void {
  console.error(`replay: ${(error as Error).message}`);
  process.exitCode = 1;
}

// A reader that stops early, such as `head`, closes the pipe. That is not a failure.
process.stdout.on('error', (error: NodeJS.ErrnoException) => {
  if (error.code !== 'EPIPE') reportError(error);
});

runReplay(process.argv.slice(2)).then(console.log, reportError);
