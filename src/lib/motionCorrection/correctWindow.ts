import { applyForwardMeasurements } from './applyForwardMeasurements';
import { createAxleMeasurements } from './axleMeasurements';
import { predictCovariance } from './kalmanPredict';
import { applyMeasurements } from './kalmanUpdate';
import { linearizeWindow } from './linearizeWindow';
import { createProcessNoise } from './processNoise';
import { closeSensorWindow } from './sensorWindow';
import type { TiltFilter } from './tiltFilter';

/**
 * Closes the sensor windows and runs the matrix steps for them. Each `yield` waits for the next
 * accelerometer sample, so that no single sample delays a frame.
 */
export function* correctWindow(filter: TiltFilter): Generator<void, void> {
  const { estimate } = filter;
  const windows = {
    accelerometer: closeSensorWindow(filter.accelerometer),
    gyroscope: closeSensorWindow(filter.gyroscope),
  };
  applyForwardMeasurements(filter, windows);
  yield;
  const gradients = linearizeWindow(estimate.state, windows);
  yield;
  predictCovariance(estimate, gradients, createProcessNoise(estimate, windows));
  yield;
  applyAxleMeasurements(filter, windows.accelerometer.durationSec);
}

function applyAxleMeasurements(filter: TiltFilter, durationSec: number): void {
  const { accelerometer, estimate, gyroscope } = filter;
  const isAccepted = applyMeasurements(
    estimate,
    createAxleMeasurements(estimate.state, gyroscope.newestSample.vector, accelerometer.smoothed),
  );
  const changeSec = isAccepted ? -durationSec : durationSec;
  filter.axleDisagreementSec = Math.max(0, filter.axleDisagreementSec + changeSec);
}
