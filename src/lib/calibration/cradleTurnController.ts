import type { AppServices } from '../../services/AppServices';
import type { Unsubscribe } from '../../services/types';
import { combineSubscriptions } from '../../utils/combineSubscriptions';
import type { ExtremesController } from '../extremes/extremesController';
import { dismissNotice, showNotice, type Notice } from '../notices/notices';
import type { AppStores } from '../runtime/appStores';
import type { Controller } from '../runtime/Controller';
import type { TiltState } from '../tilt/tiltState';
import { createActiveMountGetter } from './activeMount';
import {
  classifyCradleTurn,
  classifyUncalibratedTurn,
  turnCalibration,
  type CradleTurn,
} from './cradleTurn';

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

/** Turns zero with a phone that was turned in its cradle, but never with a leaning vehicle. */
export function startCradleTurnController(
  { clock }: Pick<AppServices, 'clock'>,
  stores: Pick<AppStores, 'notices' | 'settings' | 'tilt'>,
  extremes: Pick<ExtremesController, 'discardExtremesSinceRest'>,
): Controller {
  const getActiveMount = createActiveMountGetter(stores);
  let currentTurn: CradleTurn = 'none';
  let cancelConfirmation: Unsubscribe | null = null;

  function detectTurn({ activeMode, deviceVectors, screenOrientation }: TiltState): CradleTurn {
    if (deviceVectors === null) return 'none';
    const isReclineKnown = stores.settings.getState().calibration !== null || activeMode === 'flat';
    const classifyTurn = isReclineKnown ? classifyCradleTurn : classifyUncalibratedTurn;
    return classifyTurn(getActiveMount().calibration, deviceVectors.up, screenOrientation);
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
    extremes.discardExtremesSinceRest();
  }

  function handleTiltChange(tilt: TiltState): void {
    if (tilt.screenOrientation === getActiveMount().calibration.screenOrientation) {
      dismissNotice(stores.notices, SCREEN_TURNED_NOTICE.id);
    }
    const turn = detectTurn(tilt);
    if (turn === currentTurn) return;
    currentTurn = turn;
    cancelConfirmation?.();
    if (turn !== 'none') cancelConfirmation = clock.startTimeout(confirmTurn, TURN_CONFIRMATION_MS);
  }

  const unsubscribe = combineSubscriptions([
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
