import type { Vector3 } from '../../services/types';
import { computeAngleBetweenDeg, computeMeanVector } from '../../utils/vectors';

interface StillnessLimit {
  /** The samples are divided into this many consecutive windows. */
  windowCount: number;
  /** The largest angle allowed between the mean of a window and the mean of all samples. */
  maxDeviationDeg: number;
}

/** Detects rocking and shaking. Engine vibration averages out within a window of 250 ms. */
const SWAY_LIMIT: StillnessLimit = { windowCount: 8, maxDeviationDeg: 2.5 };
/** Detects a slow, steady turn, such as a sagging mount. */
const DRIFT_LIMIT: StillnessLimit = { windowCount: 2, maxDeviationDeg: 0.75 };

/** Returns whether `specificForces`, about 2 s of accelerometer samples, come from a phone at rest. */
export function isPhoneStill(specificForces: readonly Vector3[]): boolean {
  const overallMean = computeMeanVector(specificForces);
  return [SWAY_LIMIT, DRIFT_LIMIT].every(({ windowCount, maxDeviationDeg }) =>
    splitIntoWindows(specificForces, windowCount)
      .map(computeMeanVector)
      .every((windowMean) => computeAngleBetweenDeg(windowMean, overallMean) <= maxDeviationDeg),
  );
}

function splitIntoWindows(vectors: readonly Vector3[], windowCount: number): Vector3[][] {
  const getStartIndex = (windowIndex: number): number =>
    Math.round((windowIndex * vectors.length) / windowCount);
  return Array.from({ length: windowCount }, (_, windowIndex) =>
    vectors.slice(getStartIndex(windowIndex), getStartIndex(windowIndex + 1)),
  ).filter((windowVectors) => windowVectors.length > 0);
}
