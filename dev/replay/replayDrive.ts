import { setImmediate as flushPromises } from 'node:timers/promises';

import type { Calibration } from '../../src/lib/calibration/calibrationSchema';
import { LEVEL_MEASUREMENT_DURATION_MS } from '../../src/lib/calibration/levelMeasurement';
import { startAppRuntime, type AppRuntime } from '../../src/lib/runtime/startAppRuntime';
import type { Settings } from '../../src/lib/settings/settingsSchema';
import { SENSOR_INTERVAL_MS } from '../../src/lib/tilt/tiltState';
import { STANDARD_GRAVITY_MPS2 } from '../../src/utils/math';
import type { DriveSample, TimedAngles } from '../drives/Drive';
import { createFakeServices } from '../fakes/createFakeServices';
import { storeSettings } from '../fakes/storeSettings';
import { UPRIGHT_MOUNT, type PhoneMount } from '../simulator/phoneMount';
import { createSamplePlayer } from './createSamplePlayer';

/** A drive starts at any tilt and speed, so the sensors pause between Set level and its start. */
const SET_LEVEL_LEAD_SEC = 5;

export interface ReplayOptions {
  /** Changes to the default settings. */
  settings?: Partial<Settings>;
  mount?: PhoneMount;
  /** False denies the location permission. */
  hasGps?: boolean;
}

interface ReplayResult {
  /** One entry for each reading that the gauge displayed, at the drive's own times. */
  readings: TimedAngles[];
  /** The stored calibration at the end of the drive. */
  calibration: Calibration | null;
}

/** Runs the whole app on a fake phone: Set level on level ground, then the drive. */
export async function replayDrive(
  samples: readonly DriveSample[],
  { settings = {}, mount = UPRIGHT_MOUNT, hasGps = true }: ReplayOptions = {},
): Promise<ReplayResult> {
  const services = createFakeServices();
  services.screenRotation.setOrientation(mount.orientation);
  services.location.permission = hasGps ? 'precise' : 'denied';
  await storeSettings(services.keyValueStorage, settings);
  const runtime = await startAppRuntime(services);
  try {
    await flushPromises();
    const playSample = createSamplePlayer(services, mount);
    await runSetLevel(runtime, playSample, (samples[0]?.timeSec ?? 0) - SET_LEVEL_LEAD_SEC);
    const readings = collectReadings(runtime, playSample, samples);
    return { readings, calibration: runtime.stores.settings.getState().calibration };
  } finally {
    runtime.dispose();
  }
}

async function runSetLevel(
  { controllers }: AppRuntime,
  playSample: (sample: DriveSample) => void,
  startTimeSec: number,
): Promise<void> {
  const pendingOutcome = controllers.tilt.setLevel();
  for (let timeMs = 0; timeMs <= LEVEL_MEASUREMENT_DURATION_MS; timeMs += SENSOR_INTERVAL_MS) {
    playSample({
      timeSec: startTimeSec + timeMs / 1000,
      specificForce: [0, 0, STANDARD_GRAVITY_MPS2],
      angularVelocity: [0, 0, 0],
      speedMps: null,
    });
  }
  const outcome = await pendingOutcome;
  if (outcome !== 'saved') throw new Error(`Set level ended with outcome "${outcome}"`);
}

function collectReadings(
  { stores }: AppRuntime,
  playSample: (sample: DriveSample) => void,
  samples: readonly DriveSample[],
): TimedAngles[] {
  return samples.flatMap((sample) => {
    const previousReading = stores.tilt.getState().reading;
    playSample(sample);
    const { reading } = stores.tilt.getState();
    return reading && reading !== previousReading ? [{ timeSec: sample.timeSec, ...reading }] : [];
  });
}
