import type { AppServices } from '../../services/AppServices';
import { combineSubscriptions } from '../../utils/combineSubscriptions';
import { startTurnRollback } from '../calibration/turnRollback';
import type { AppStores } from '../runtime/appStores';
import type { Controller } from '../runtime/Controller';
import { getRollSign } from '../tilt/tiltAngles';
import type { TiltAngles } from '../tilt/tiltState';
import { createEmptyExtremes, extendExtremes, negateRollExtremes } from './extremes';
import type { Extremes } from './extremesState';

export interface ExtremesController extends Controller {
  resetExtremes: () => void;
}

export function startExtremesController(
  { clock }: Pick<AppServices, 'clock'>,
  stores: Pick<AppStores, 'extremes' | 'monitoring' | 'settings' | 'tilt'>,
): ExtremesController {
  const turnRollback = startTurnRollback(stores.tilt, {
    getSnapshot: stores.extremes.getState,
    restoreSnapshot: (extremes) => stores.extremes.setState(extremes),
  });

  function addReading(reading: TiltAngles): void {
    if (!stores.monitoring.getState().isMonitoring) return;
    const extremes = stores.extremes.getState();
    const nextExtremes = extendExtremes(extremes, reading);
    if (nextExtremes !== extremes) stores.extremes.setState(nextExtremes);
  }

  function replaceExtremes(extremes: Extremes): void {
    stores.extremes.setState(extremes);
    turnRollback.setCheckpoint();
  }

  return {
    resetExtremes: () => replaceExtremes(createEmptyExtremes(clock.getEpochMs())),
    dispose: combineSubscriptions([
      turnRollback.dispose,
      stores.tilt.subscribe(({ reading }, previous) => {
        if (reading !== null && reading !== previous.reading) addReading(reading);
      }),
      stores.settings.subscribe((settings, previous) => {
        if (getRollSign(settings) === getRollSign(previous)) return;
        replaceExtremes(negateRollExtremes(stores.extremes.getState()));
      }),
    ]),
  };
}
