import fc from 'fast-check';

import { startAlarmHarness, type AlarmHarness } from '../../../tests/support/startAlarmHarness';
import { TILT_STEP_MS, type TiltAngles } from '../tilt/tiltState';
import { ALARM_AXES, type AlarmAxis, type AlarmSettings } from './alarmSettings';

type GeneratedSettings = Pick<AlarmSettings, 'axes' | 'delaySec'>;
type Segment = TiltAngles & { stepCount: number };
type Step = TiltAngles & { timeMs: number; isPlaying: boolean };

const ANGLE_KEYS = ['rollDeg', 'pitchDeg'] as const;
const MAX_LATENCY_MS = 100;
const EXTREME_ANGLE_DEG = 70;

const EXTREME_READINGS: Record<AlarmAxis, Partial<TiltAngles>> = {
  rollDriver: { rollDeg: EXTREME_ANGLE_DEG },
  rollPassenger: { rollDeg: -EXTREME_ANGLE_DEG },
  pitchMax: { pitchDeg: EXTREME_ANGLE_DEG },
  pitchMin: { pitchDeg: -EXTREME_ANGLE_DEG },
};

const configArbitrary = fc
  .tuple(fc.integer({ min: 1, max: 40 }), fc.integer({ min: 1, max: 20 }))
  .map(([warningDeg, gapDeg]) => ({ warningDeg, dangerDeg: warningDeg + gapDeg, enabled: true }));
const settingsArbitrary = fc.record({
  delaySec: fc.integer({ min: 0, max: 10 }).map((halfSeconds) => halfSeconds / 2),
  axes: fc.record({
    rollDriver: configArbitrary,
    rollPassenger: configArbitrary,
    pitchMax: configArbitrary,
    pitchMin: configArbitrary,
  }),
});
const angleArbitrary = fc.integer({ min: -EXTREME_ANGLE_DEG, max: EXTREME_ANGLE_DEG });
const driveArbitrary = fc.array(
  fc.record({
    rollDeg: angleArbitrary,
    pitchDeg: angleArbitrary,
    stepCount: fc.integer({ min: 1, max: 40 }),
  }),
  { minLength: 3, maxLength: 6 },
);
const alarmAxisArbitrary = fc.constantFrom(...ALARM_AXES);

function isPlaying(app: AlarmHarness) {
  return app.alarmPlayer.getPlayingSources().length > 0;
}

function runDrive(app: AlarmHarness, segments: Segment[]): Step[] {
  return segments.flatMap(({ stepCount, ...angles }) =>
    Array.from({ length: stepCount }, () => {
      app.emitReading(angles);
      const step = { ...angles, timeMs: app.clock.getMonotonicMs(), isPlaying: isPlaying(app) };
      app.clock.advanceTime(TILT_STEP_MS);
      return step;
    }),
  );
}

function getLimits({ axes }: GeneratedSettings, step: Step, key: keyof TiltAngles) {
  if (key === 'rollDeg') return step.rollDeg > 0 ? axes.rollDriver : axes.rollPassenger;
  return step.pitchDeg > 0 ? axes.pitchMax : axes.pitchMin;
}

/** Returns each step at which one axis had been continuously in danger for at least the delay. */
function findDueSteps(settings: GeneratedSettings, steps: Step[]) {
  return ANGLE_KEYS.flatMap((key) => {
    let dangerStartMs = Infinity;
    return steps.flatMap((step) => {
      const isDanger = Math.abs(step[key]) >= getLimits(settings, step, key).dangerDeg;
      if (isDanger) dangerStartMs = Math.min(dangerStartMs, step.timeMs);
      const overdueMs = step.timeMs - dangerStartMs - settings.delaySec * 1000;
      if (!isDanger) dangerStartMs = Infinity;
      return overdueMs >= 0 ? [{ step, isDanger, overdueMs }] : [];
    });
  });
}

function assertForAllDrives(assertProperty: (settings: GeneratedSettings, steps: Step[]) => void) {
  return fc.assert(
    fc.asyncProperty(settingsArbitrary, driveArbitrary, async (settings, segments) =>
      assertProperty(settings, runDrive(await startAlarmHarness(settings), segments)),
    ),
  );
}

describe('for any limits, delay and sequence of angles', () => {
  it('no sound starts before the delay', () =>
    assertForAllDrives((settings, steps) => {
      const startSteps = steps.filter(
        (step, index) => step.isPlaying && !steps[index - 1]?.isPlaying,
      );
      const dueSteps = findDueSteps(settings, steps).map(({ step }) => step);
      expect(startSteps.filter((step) => !dueSteps.includes(step))).toEqual([]);
    }));

  it('the sound plays within 100 ms after the delay', () =>
    assertForAllDrives((settings, steps) => {
      const lateSteps = findDueSteps(settings, steps).filter(
        ({ step, isDanger, overdueMs }) =>
          isDanger && overdueMs >= MAX_LATENCY_MS && !step.isPlaying,
      );
      expect(lateSteps).toEqual([]);
    }));

  it('no sound plays below warning', () =>
    assertForAllDrives((settings, steps) => {
      const safeSteps = steps.filter((step) =>
        ANGLE_KEYS.every((key) => Math.abs(step[key]) < getLimits(settings, step, key).warningDeg),
      );
      expect(safeSteps.filter((step) => step.isPlaying)).toEqual([]);
    }));

  it('an axis whose master toggle is off is never evaluated', () =>
    fc.assert(
      fc.asyncProperty(
        settingsArbitrary,
        driveArbitrary,
        fc.boolean(),
        async (settings, segments, rollEnabled) => {
          const app = await startAlarmHarness({
            ...settings,
            rollEnabled,
            pitchEnabled: !rollEnabled,
          });
          const onAlarmStateChange = jest.fn();
          app.stores.alarms.subscribe(onAlarmStateChange);
          const enabledKey = rollEnabled ? 'rollDeg' : 'pitchDeg';
          runDrive(
            app,
            segments.map((segment) => ({ ...segment, [enabledKey]: 0 })),
          );
          expect(onAlarmStateChange).not.toHaveBeenCalled();
        },
      ),
    ));

  it('a switch disables its own direction and no other', () =>
    fc.assert(
      fc.asyncProperty(
        settingsArbitrary,
        alarmAxisArbitrary,
        alarmAxisArbitrary,
        async ({ axes, delaySec }, disabledAxis, tiltedAxis) => {
          const app = await startAlarmHarness({
            delaySec,
            axes: { ...axes, [disabledAxis]: { ...axes[disabledAxis], enabled: false } },
          });
          app.holdReading(EXTREME_READINGS[tiltedAxis], delaySec * 1000);
          expect(isPlaying(app)).toBe(tiltedAxis !== disabledAxis);
        },
      ),
    ));

  it('one axis recovering does not silence the other', () =>
    fc.assert(
      fc.asyncProperty(
        settingsArbitrary,
        driveArbitrary,
        alarmAxisArbitrary,
        async (settings, segments, alarmAxis) => {
          const app = await startAlarmHarness(settings);
          const heldAngle = EXTREME_READINGS[alarmAxis];
          app.holdReading(
            { rollDeg: EXTREME_ANGLE_DEG, pitchDeg: EXTREME_ANGLE_DEG, ...heldAngle },
            settings.delaySec * 1000,
          );
          const steps = runDrive(
            app,
            segments.map((segment) => ({ ...segment, ...heldAngle })),
          );
          expect(steps.filter((step) => !step.isPlaying)).toEqual([]);
        },
      ),
    ));

  it('Mute on one episode does not silence the next', () =>
    fc.assert(
      fc.asyncProperty(
        settingsArbitrary,
        driveArbitrary,
        alarmAxisArbitrary,
        async (settings, segments, alarmAxis) => {
          const app = await startAlarmHarness(settings);
          app.holdReading(EXTREME_READINGS[alarmAxis], settings.delaySec * 1000);
          for (const segment of segments) {
            app.alarms.muteAlarm();
            runDrive(app, [segment]);
          }
          app.emitReading({ rollDeg: 0, pitchDeg: 0 });
          app.holdReading(EXTREME_READINGS[alarmAxis], settings.delaySec * 1000);
          expect(isPlaying(app)).toBe(true);
        },
      ),
    ));
});
