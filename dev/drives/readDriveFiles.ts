import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import type { Drive, DriveSample } from './Drive';
import { parseDriveReference, parseDriveSamples } from './parseDriveCsv';

export function readDriveSamples(filePath: string): Promise<DriveSample[]> {
  return parseFile(filePath, parseDriveSamples);
}

/** Reads every CSV file in `directory`, with its reference angles, in name order. */
export async function readDriveDirectory(directory: string): Promise<Drive[]> {
  const fileNames = await readdir(resolveArgumentPath(directory));
  const csvNames = fileNames.filter((name) => path.extname(name).toLowerCase() === '.csv').sort();
  if (csvNames.length === 0) throw new Error(`${directory}: the directory has no .csv files`);
  return Promise.all(
    csvNames.map((fileName) =>
      parseFile(path.join(directory, fileName), (text) => ({
        name: path.parse(fileName).name,
        samples: parseDriveSamples(text),
        reference: parseDriveReference(text),
      })),
    ),
  );
}

async function parseFile<Result>(
  filePath: string,
  parseText: (text: string) => Result,
): Promise<Result> {
  try {
    return parseText(await readFile(resolveArgumentPath(filePath), 'utf8'));
  } catch (error) {
    throw new Error(`${filePath}: ${(error as Error).message}`, { cause: error });
  }
}

/** npm runs a script in the project root, and passes the user's directory as INIT_CWD. */
function resolveArgumentPath(argumentPath: string): string {
  return path.resolve(process.env.INIT_CWD ?? '', argumentPath);
}
