import type { VectorSample } from '../../services/MotionSource';
import { applyAccelerometerSample, applyGyroscopeSample } from './applySamples';
import { hasDiverged, MAX_AXLE_DISAGREEMENT_SEC } from './divergence';
import { isHandTurn } from './handTurn';
import { hasGap } from './sampleTiming';
import type { InertialSensor } from './sensorWindow';
import type { TiltFilter } from './tiltFilter';

/** After this long on the gyroscope alone, the tilt is no better than that of a new filter. */
const STANDBY_TIMEOUT_SEC = 30;
/** A filter that started in the hand usually diverges again within this time. */
const PROVISIONAL_SEC = 30;

const APPLY_SAMPLE = { accelerometer: applyAccelerometerSample, gyroscope: applyGyroscopeSample };

/**
 * A filter that disagrees with the axle measurements either has a wrong tilt, or is right about a
 * slide or a phone in the hand. It cannot tell which, so a new filter replaces it and it runs on as
 * the standby. Only a filter that was right ever agrees again, and it then becomes active again.
 */
export interface FilterSupervisor {
  /** The filter that gives the readings. Null means that a new one must be started. */
  active: TiltFilter | null;
  standby: { filter: TiltFilter; expiryTimestampSec: number } | null;
  /** The last filter that was stopped, for the next one to start from. */
  previous: TiltFilter | null;
  /** Infinity until a filter has diverged. */
  firstDivergenceTimestampSec: number;
}

export function createFilterSupervisor(): FilterSupervisor {
  return { active: null, standby: null, previous: null, firstDivergenceTimestampSec: Infinity };
}

/** Passes `sample` to both filters, and stops the active one if it can no longer be trusted. */
export function advanceFilters(
  supervisor: FilterSupervisor,
  sensor: InertialSensor,
  sample: VectorSample,
  assumedYawDeg: number,
): void {
  const { active, standby } = supervisor;
  if (active && !applySample(active, sensor, sample)) stopActiveFilter(supervisor);
  if (standby && !applySample(standby.filter, sensor, sample)) supervisor.standby = null;
  checkStandbyFilter(supervisor, sample.timestampSec);
  checkActiveFilter(supervisor, sample.timestampSec, assumedYawDeg);
}

/** Returns false, and leaves `filter` unchanged, if `sample` follows a gap. */
function applySample(filter: TiltFilter, sensor: InertialSensor, sample: VectorSample): boolean {
  if (hasGap(filter[sensor].newestSample, sample)) return false;
  APPLY_SAMPLE[sensor](filter, sample);
  return true;
}

function checkStandbyFilter(supervisor: FilterSupervisor, timestampSec: number): void {
  const { standby } = supervisor;
  if (!standby) return;
  const hasRecovered = standby.filter.axleDisagreementSec === 0;
  if (hasRecovered) supervisor.active = standby.filter;
  if (hasRecovered || timestampSec > standby.expiryTimestampSec) supervisor.standby = null;
}

function checkActiveFilter(
  supervisor: FilterSupervisor,
  timestampSec: number,
  assumedYawDeg: number,
): void {
  const { active, firstDivergenceTimestampSec } = supervisor;
  if (!active) return;
  // The replacement of a diverged filter may have started in the hand, and then has a wrong tilt.
  const isProvisional =
    active.startTimestampSec >= firstDivergenceTimestampSec &&
    timestampSec - active.startTimestampSec < PROVISIONAL_SEC;
  if (!isProvisional && active.axleDisagreementSec >= MAX_AXLE_DISAGREEMENT_SEC) {
    supervisor.standby = { filter: active, expiryTimestampSec: timestampSec + STANDBY_TIMEOUT_SEC };
  }
  if (hasDiverged(active, assumedYawDeg)) {
    supervisor.firstDivergenceTimestampSec = Math.min(firstDivergenceTimestampSec, timestampSec);
    stopActiveFilter(supervisor);
  } else if (isProvisional && isHandTurn(active.gyroscope.newestSample.vector)) {
    stopActiveFilter(supervisor);
  }
}

function stopActiveFilter(supervisor: FilterSupervisor): void {
  supervisor.previous = supervisor.active;
  supervisor.active = null;
}
