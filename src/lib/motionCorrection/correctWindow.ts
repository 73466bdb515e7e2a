import { applyAxleMeasurements } from './applyAxleMeasurements';
import { applyForwardMeasurements } from './applyForwardMeasurements';
import { createCorneringMeasurement } from './corneringMeasurement';
import { predictCovariance } from './kalmanPredict';
import { applyMeasurements } from './kalmanUpdate';
import { linearizeWindow } from './linearizeWindow';
import { createProcessNoise } from './processNoise';
import { closeSensorWindow } from './sensorWindow';
import { hasWarmedUp, type TiltFilter } from './tiltFilter';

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
  if (!hasWarmedUp(filter)) {
    applyMeasurements(estimate, [createCorneringMeasurement(estimate.state, windows)]);
  }
  const endState = { ...estimate.state };
  yield;
  const gradients = linearizeWindow(endState, windows);
  yield;
  predictCovariance(estimate, gradients, createProcessNoise(estimate, windows));
  yield;
  applyAxleMeasurements(filter, windows.accelerometer.durationSec);
}
