import type { AppServices } from '../../services/AppServices';
import type { Unsubscribe, Vector3 } from '../../services/types';
import { combineSubscriptions } from '../../utils/combineSubscriptions';
import { dismissNotice, showNotice, type Notice } from '../notices/notices';
import type { AppStores } from '../runtime/appStores';
import type { Controller } from '../runtime/Controller';
import type { TiltState } from '../tilt/tiltState';
import { createActiveMountGetter } from './activeMount';
import {
  classifyCradleTurn,
  classifyUncalibratedTurn,
  computeReclineDeg,
  turnCalibration,
  type CradleTurn,
} from './cradleTurn';
import { startRolloverDetector } from './rolloverDetector';

/** The phone must stay in its turned position for this long. */
const TURN_CONFIRMATION_MS = 1000;

const PHONE_TURNED_NOTICE: Notice = {
  id: 'phoneTurned',
  tone: 'info',
  title: 'Phone turned: set level',
  message: 'The gauge has turned with your phone. Set level again for the most accurate reading.',
};

const SCREEN_TURNED_NOTICE: Notice = {
  id: 'screenTurned',
  tone: 'warning',
  title: 'Phone turned? Set level',
  message:
    'The screen has rotated. If you turned the phone in its mount, pitch and roll are wrong until you set level. If you didn’t, leave level alone and fix the screen orientation in the display settings.',
};

/** Turns zero with a phone that was turned in its cradle, but not with a vehicle that leans or tips over. */
export function startCradleTurnController(
  { clock, motion }: Pick<AppServices, 'clock' | 'motion'>,
  stores: Pick<AppStores, 'notices' | 'position' | 'settings' | 'tilt'>,
): Controller {
  const getActiveMount = createActiveMountGetter(stores);
  // It subscribes first, so its evidence includes the reading that is being classified.
  const rolloverDetector = startRolloverDetector({ motion }, stores);
  /** The steepest recline seen without a calibration. The mount's own recline is no steeper. */
  let maxReclineDeg = 0;
  let currentTurn: CradleTurn = 'none';
  let turnStartMs = 0;
  let cancelConfirmation: Unsubscribe | null = null;

  function classifyUpVector(up: Vector3, { activeMode, screenOrientation }: TiltState): CradleTurn {
    const { calibration } = getActiveMount();
    const isReclineKnown = stores.settings.getState().calibration !== null || activeMode === 'flat';
    if (isReclineKnown) return classifyCradleTurn(calibration, up, screenOrientation);
    maxReclineDeg = Math.max(maxReclineDeg, computeReclineDeg(up));
    return classifyUncalibratedTurn(calibration, up, screenOrientation, maxReclineDeg);
  }

  function detectTurn(tilt: TiltState): CradleTurn {
    if (tilt.deviceVectors === null) return 'none';
    const { up } = tilt.deviceVectors;
    const turn = classifyUpVector(up, tilt);
    return turn === 'turned' && rolloverDetector.isRolloverSuspected(up) ? 'ambiguous' : turn;
  }

  function confirmTurn(): void {
    if (currentTurn === 'ambiguous') showNotice(stores.notices, SCREEN_TURNED_NOTICE);
    else applyTurn();
  }

  function applyTurn(): void {
    const { screenOrientation } = stores.tilt.getState();
    const { calibration } = stores.settings.getState();
    if (calibration) {
      stores.settings.setState({ calibration: turnCalibration(calibration, screenOrientation) });
      showNotice(stores.notices, PHONE_TURNED_NOTICE);
    } else {
      stores.tilt.setState({ uncalibratedOrientation: screenOrientation });
    }
    stores.tilt.setState(({ cradleTurnCount }) => ({ cradleTurnCount: cradleTurnCount + 1 }));
  }

  function handleTiltChange(tilt: TiltState): void {
    if (tilt.screenOrientation === getActiveMount().calibration.screenOrientation) {
      dismissNotice(stores.notices, SCREEN_TURNED_NOTICE.id);
    }
    const turn = detectTurn(tilt);
    if (turn !== currentTurn) scheduleConfirmation(turn);
  }

  function scheduleConfirmation(turn: CradleTurn): void {
    if (currentTurn === 'none') turnStartMs = clock.getMonotonicMs();
    currentTurn = turn;
    cancelConfirmation?.();
    if (turn === 'none') return;
    // Vibration can alternate `turned` and `ambiguous`, which must not postpone the notice.
    const elapsedMs = turn === 'ambiguous' ? clock.getMonotonicMs() - turnStartMs : 0;
    cancelConfirmation = clock.startTimeout(
      confirmTurn,
      Math.max(0, TURN_CONFIRMATION_MS - elapsedMs),
    );
  }

  const unsubscribe = combineSubscriptions([
    rolloverDetector.dispose,
    stores.tilt.subscribe(handleTiltChange),
    stores.settings.subscribe(({ calibration }, previous) => {
      if (calibration?.refGravity === previous.calibration?.refGravity) return;
      dismissNotice(stores.notices, PHONE_TURNED_NOTICE.id);
      dismissNotice(stores.notices, SCREEN_TURNED_NOTICE.id);
    }),
  ]);
  return {
    dispose() {
      unsubscribe();
      cancelConfirmation?.();
    },
  };
}
