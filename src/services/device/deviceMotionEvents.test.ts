import { matchVector } from '../../../tests/support/tiltMatchers';
import { createDeviceMotionConverter } from './deviceMotionEvents';

/** Returns the event of a phone at rest in portrait, reclined by 30°. */
function createEvent(timestamp: number, { rotation = {}, vibrationMps2 = 0 } = {}) {
  return {
    acceleration: { x: 0, y: 0, z: 0, timestamp },
    accelerationIncludingGravity: { x: vibrationMps2, y: -8.493, z: -4.903, timestamp },
    rotation: { alpha: 2.1, beta: 1.0472, gamma: 0, timestamp, ...rotation },
  };
}

function convertEvents(events) {
  return events.map(createDeviceMotionConverter()).filter((sample) => sample !== null);
}

function getSampleTimestamps(events) {
  return convertEvents(events).map(({ timestampSec }) => timestampSec);
}

const TRUE_UP = matchVector([0, 0.866, 0.5]);

describe('Android events', () => {
  it('are dropped while they lack a part', () => {
    const { acceleration, accelerationIncludingGravity } = createEvent(1);
    const earlyEvents = [
      { interval: 18, orientation: 0 },
      { interval: 18, orientation: 0, acceleration, accelerationIncludingGravity },
    ];
    expect(convertEvents(earlyEvents)).toEqual([]);
  });

  it('are dropped while they repeat values from before the subscription', () => {
    expect(getSampleTimestamps([createEvent(1), createEvent(1), createEvent(600)])).toEqual([600]);
  });

  it('are dropped when they repeat the previous sample', () => {
    expect(getSampleTimestamps([createEvent(1), createEvent(2), createEvent(2)])).toEqual([2]);
  });

  it('are dropped while one of their sensors is stale', () => {
    const staleRotationEvent = createEvent(600, { rotation: { timestamp: 1 } });
    expect(convertEvents([createEvent(1), staleRotationEvent])).toEqual([]);
  });
});

describe('the attitude', () => {
  it('is replaced by gravity when an angle is NaN', () => {
    const [sample] = convertEvents([createEvent(1), createEvent(2, { rotation: { beta: NaN } })]);
    expect(sample.attitudeUp).toEqual(TRUE_UP);
  });

  it('is replaced by gravity after a lasting mismatch', () => {
    const events = Array.from({ length: 20 }, (_, index) =>
      createEvent(index / 50, { rotation: { beta: -1.0472 } }),
    );
    expect(convertEvents(events).at(-1).attitudeUp).toEqual(TRUE_UP);
  });

  it('is kept when vibration leaks into gravity', () => {
    const events = Array.from({ length: 200 }, (_, index) =>
      createEvent(index / 50, { vibrationMps2: 6 * Math.cos(2 * index) }),
    );
    expect(convertEvents(events).at(-1).attitudeUp).toEqual(TRUE_UP);
  });
});
