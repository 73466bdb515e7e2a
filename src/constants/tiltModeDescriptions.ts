import type { TiltMode } from '../lib/tilt/tiltState';

export const TILT_MODE_DESCRIPTIONS: Record<TiltMode, { label: string; hint: string }> = {
  fusion: {
    label: 'Gyroscope fusion',
    hint: 'Best for driving. Quick to respond and steady over bumps.',
  },
  noGravity: {
    label: 'Gravity removed',
    hint: 'Your phone separates gravity from the jolts. Try it if fusion drifts.',
  },
  accel: {
    label: 'Accelerometer',
    hint: 'Accurate when parked or crawling. Braking and cornering show as tilt.',
  },
  flat: {
    label: 'Flat orientation',
    hint: 'For a phone lying on the dash, with the top of the screen pointing forward.',
  },
};
