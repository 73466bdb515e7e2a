import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import type { BuiltInSoundId } from '../../../src/services/AlarmPlayer';
import { SAMPLE_RATE_HZ } from './synthesizeSound';

const HEADER_BYTE_COUNT = 44;
const FORMAT_CHUNK_BYTE_COUNT = 16;
const PCM_FORMAT_TAG = 1;
const CHANNEL_COUNT = 1;
const BYTES_PER_SAMPLE = 2;
const MAX_SAMPLE_VALUE = 32_767;

function getSoundPath(soundId: BuiltInSoundId): string {
  return path.join(__dirname, '../../../assets/sounds', `${soundId}.wav`);
}

function createWavHeader(dataByteCount: number): Buffer {
  const header = Buffer.alloc(HEADER_BYTE_COUNT);
  header.write('RIFF', 0);
  header.writeUInt32LE(HEADER_BYTE_COUNT - 8 + dataByteCount, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(FORMAT_CHUNK_BYTE_COUNT, 16);
  header.writeUInt16LE(PCM_FORMAT_TAG, 20);
  header.writeUInt16LE(CHANNEL_COUNT, 22);
  header.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  header.writeUInt32LE(SAMPLE_RATE_HZ * BYTES_PER_SAMPLE, 28);
  header.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  header.writeUInt16LE(8 * BYTES_PER_SAMPLE, 34);
  header.write('data', 36);
  header.writeUInt32LE(dataByteCount, 40);
  return header;
}

/** Writes `samples` in [-1, 1] to the sound's asset as 16-bit mono PCM. */
export function writeSoundAsset(soundId: BuiltInSoundId, samples: readonly number[]): void {
  const data = Buffer.alloc(samples.length * BYTES_PER_SAMPLE);
  samples.forEach((sample, index) =>
    data.writeInt16LE(Math.round(sample * MAX_SAMPLE_VALUE), index * BYTES_PER_SAMPLE),
  );
  writeFileSync(getSoundPath(soundId), Buffer.concat([createWavHeader(data.length), data]));
}

export function readSoundAsset(soundId: BuiltInSoundId): number[] {
  const data = readFileSync(getSoundPath(soundId)).subarray(HEADER_BYTE_COUNT);
  return Array.from(
    { length: data.length / BYTES_PER_SAMPLE },
    (_, index) => data.readInt16LE(index * BYTES_PER_SAMPLE) / MAX_SAMPLE_VALUE,
  );
}
