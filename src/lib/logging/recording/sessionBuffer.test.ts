import { computeAlarmLevel } from '../../alarms/alarmLevel';
import { INITIAL_POSITION_STATE } from '../../position/positionState';
import { DEFAULT_SETTINGS } from '../../settings/settingsSchema';
import { createMeasurement } from './measurement';
import { createSessionBuffer } from './sessionBuffer';

const HEADER = { id: 'run', startedAtMs: 0, intervalSec: 1, mode: 'fusion', driverSide: 'left' };

/** Roll warns at 20° and is dangerous at 25°. Pitch warns at 25°. */
function addReadings(buffer, readings) {
  for (const [timeMs, rollDeg, pitchDeg = 0] of readings) {
    buffer.addMeasurement(
      createMeasurement(timeMs, { rollDeg, pitchDeg }, INITIAL_POSITION_STATE),
      {
        roll: computeAlarmLevel(DEFAULT_SETTINGS.alarms, 'roll', rollDeg),
        pitch: computeAlarmLevel(DEFAULT_SETTINGS.alarms, 'pitch', pitchDeg),
      },
    );
  }
  return buffer.getBatch();
}

function getEpisodes(...readings) {
  return addReadings(createSessionBuffer(HEADER), readings).episodes;
}

describe('episodes', () => {
  it('have their period, peak and highest level', () => {
    expect(getEpisodes([0, -5], [100, -21], [200, -28], [300, -22], [400, -5])).toMatchObject([
      { level: 'danger', startedAtMs: 100, peakAtMs: 200, endedAtMs: 300, rollDeg: -28 },
    ]);
  });

  it('stay one while the vehicle rocks across the limit', () => {
    expect(getEpisodes([0, 21], [500, 19], [1000, 21], [1500, 19], [2500, 21])).toHaveLength(1);
  });

  it('are separate after more than 2 s under the limit', () => {
    expect(getEpisodes([0, 21], [500, 19], [2100, 21])).toMatchObject([{ id: 1 }, { id: 2 }]);
  });

  it('are separate for opposite directions', () => {
    expect(getEpisodes([0, 21], [500, -22])).toMatchObject([{ rollDeg: 21 }, { rollDeg: -22 }]);
  });

  it('are separate for roll and pitch at the same time', () => {
    expect(getEpisodes([0, 21, 26])).toMatchObject([{ axis: 'roll' }, { axis: 'pitch' }]);
  });
});

describe('releaseBatch', () => {
  it('keeps the records that arrived while the batch was being written', () => {
    const buffer = createSessionBuffer(HEADER);
    const batch = addReadings(buffer, [[0, 21]]);
    addReadings(buffer, [[1000, 23]]);
    buffer.releaseBatch(batch);
    expect(buffer.getBatch()).toMatchObject({ samples: [{ id: 2 }], episodes: [{ rollDeg: 23 }] });
  });
});
