import { parseArgs } from 'node:util';

import { z } from 'zod';

import { DEFAULT_SETTINGS } from '../../src/lib/settings/settingsSchema';
import { TILT_MODES } from '../../src/lib/tilt/tiltState';
import { parseTypedNumber } from '../../src/utils/parseTypedNumber';
import { UPRIGHT_MOUNT, type PhoneMount } from '../simulator/phoneMount';
import type { ReplayOptions } from './replayDrive';

const MOUNT_NAMES = ['portrait', 'landscape', 'reverse-landscape', 'flat'] as const;

const MOUNTS: Record<(typeof MOUNT_NAMES)[number], PhoneMount> = {
  portrait: UPRIGHT_MOUNT,
  landscape: { ...UPRIGHT_MOUNT, orientation: 'landscape' },
  'reverse-landscape': { ...UPRIGHT_MOUNT, orientation: 'reverseLandscape' },
  flat: { ...UPRIGHT_MOUNT, reclineDeg: 90 },
};

const USAGE = `Usage: npm run --silent replay -- FILE [--mode ${TILT_MODES.join('|')}]
         [--mount ${MOUNT_NAMES.join('|')}] [--recline DEG] [--mount-yaw DEG] [--no-gps]`;

const optionsSchema = z.strictObject(
  {
    mode: z
      .enum(TILT_MODES, `--mode must be one of ${TILT_MODES.join(', ')}`)
      .default(DEFAULT_SETTINGS.mode),
    mount: z
      .enum(MOUNT_NAMES, `--mount must be one of ${MOUNT_NAMES.join(', ')}`)
      .default('portrait'),
    recline: createAngleSchema('--recline', 90).optional(),
    'mount-yaw': createAngleSchema('--mount-yaw', 180).default(0),
    'no-gps': z.boolean('--no-gps takes no value').default(false),
  },
  {
    error: (issue) =>
      issue.code === 'unrecognized_keys' ? `unknown option: ${issue.keys.join(', ')}` : undefined,
  },
);

/** Throws an error that names the bad argument and shows the usage. */
export function parseReplayArguments(args: string[]): { filePath: string; options: ReplayOptions } {
  const { values, positionals } = parseArgs({
    args,
    options: {
      mode: { type: 'string' },
      mount: { type: 'string' },
      recline: { type: 'string' },
      'mount-yaw': { type: 'string' },
      'no-gps': { type: 'boolean' },
    },
    // Strict parsing refuses a negative value, as in `--mount-yaw -30`, so the schema validates.
    strict: false,
  });
  const { data, error } = optionsSchema.safeParse(values);
  if (error) throw createUsageError(error.issues.map((issue) => issue.message).join('\n'));
  const [filePath, ...extraArguments] = positionals;
  if (filePath === undefined || extraArguments.length > 0) {
    throw createUsageError(`expected one FILE, but got ${positionals.length}`);
  }

  const namedMount = MOUNTS[data.mount];
  const reclineDeg = data.recline ?? namedMount.reclineDeg;
  const mount = { ...namedMount, reclineDeg, yawDeg: data['mount-yaw'] };
  return { filePath, options: { settings: { mode: data.mode }, mount, hasGps: !data['no-gps'] } };
}

function createAngleSchema(optionName: string, maxDeg: number): z.ZodType<number, string> {
  const message = `${optionName} must be an angle from -${maxDeg} to ${maxDeg} degrees`;
  return z
    .string(message)
    .transform((text) => parseTypedNumber(text, '°'))
    .pipe(z.number(message).min(-maxDeg, message).max(maxDeg, message));
}

function createUsageError(message: string): Error {
  return new Error(`${message}\n${USAGE}`);
}
