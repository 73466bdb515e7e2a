import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { PROJECT_DIRECTORY, runExpoCli } from './runExpoCli';

interface PhoneBundle {
  platform: string;
  bytecodeSizeBytes: number;
  /** Relative to the project directory, with a leading slash. */
  sourcePaths: string[];
}

/** Builds the production Hermes bundles for Android and iOS into dist/. */
export function exportPhoneBundles(): PhoneBundle[] {
  runExpoCli(['export', '--platform', 'android', '--platform', 'ios', '--source-maps']);
  return ['android', 'ios'].map(readPhoneBundle);
}

function readPhoneBundle(platform: string): PhoneBundle {
  const bundleDirectory = path.join(PROJECT_DIRECTORY, 'dist/_expo/static/js', platform);
  const fileName = readdirSync(bundleDirectory).find((name) => name.endsWith('.hbc'));
  if (fileName === undefined) throw new Error(`No .hbc file exists in ${bundleDirectory}.`);

  const bytecodePath = path.join(bundleDirectory, fileName);
  const sourceMap = JSON.parse(readFileSync(`${bytecodePath}.map`, 'utf8')) as {
    sources: string[];
  };
  return {
    platform,
    bytecodeSizeBytes: statSync(bytecodePath).size,
    sourcePaths: sourceMap.sources,
  };
}
