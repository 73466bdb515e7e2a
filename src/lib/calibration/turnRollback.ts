import type { AppStores } from '../runtime/appStores';
import type { Controller } from '../runtime/Controller';
import { TILT_STEP_MS, type TiltAngles } from '../tilt/tiltState';
import { createRestDetector } from './restDetector';

/** Beyond this roll, the phone is nearer to the next screen orientation than to its own. */
const MAX_CHECKPOINT_ROLL_DEG = 45;
/** Without a rest, the checkpoint trails the readings by at least this: the first half of a turn. */
const CHECKPOINT_LAG_MS = 2000;
/** Readings over a longer period are more than a turn, and may hold a real peak. */
const MAX_ROLLBACK_MS = 15_000;

interface RollbackTarget<Snapshot> {
  getSnapshot: () => Snapshot;
  restoreSnapshot: (snapshot: Snapshot) => void;
}

interface TurnRollback extends Controller {
  /** Makes the current state the oldest one that a rollback can restore. */
  setCheckpoint: () => void;
}

/** After each confirmed turn in the cradle, restores the snapshot from before that turn began. */
export function startTurnRollback<Snapshot>(
  tilt: AppStores['tilt'],
  { getSnapshot, restoreSnapshot }: RollbackTarget<Snapshot>,
): TurnRollback {
  const detectRest = createRestDetector();
  /** Advances only with readings, so time in the background does not age a checkpoint. */
  let timeMs = 0;
  let checkpoint = { snapshot: getSnapshot(), timeMs };
  let nextCheckpoint = checkpoint;

  function setCheckpoint(): void {
    checkpoint = { snapshot: getSnapshot(), timeMs };
    nextCheckpoint = checkpoint;
  }

  function advanceCheckpoint(reading: TiltAngles): void {
    timeMs += TILT_STEP_MS;
    const isAtRest = detectRest(reading, timeMs);
    if (Math.abs(reading.rollDeg) > MAX_CHECKPOINT_ROLL_DEG) return;
    if (isAtRest) {
      setCheckpoint();
    } else if (timeMs - nextCheckpoint.timeMs >= CHECKPOINT_LAG_MS) {
      checkpoint = nextCheckpoint;
      nextCheckpoint = { snapshot: getSnapshot(), timeMs };
    }
  }

  function rollBackTurn(): void {
    if (timeMs - checkpoint.timeMs <= MAX_ROLLBACK_MS) restoreSnapshot(checkpoint.snapshot);
    setCheckpoint();
  }

  const unsubscribe = tilt.subscribe(({ cradleTurnCount, reading }, previous) => {
    if (cradleTurnCount !== previous.cradleTurnCount) rollBackTurn();
    else if (reading === null) setCheckpoint();
    else if (reading !== previous.reading) advanceCheckpoint(reading);
  });
  return { setCheckpoint, dispose: unsubscribe };
}
