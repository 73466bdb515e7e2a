import type { AppServices } from '../../services/AppServices';
import { combineSubscriptions } from '../../utils/combineSubscriptions';
import type { AppStores } from '../runtime/appStores';
import type { Controller } from '../runtime/Controller';
import { getRollSign } from '../tilt/tiltAngles';
import type { TiltAngles } from '../tilt/tiltState';
import { createEmptyExtremes, extendExtremes, negateRollExtremes } from './extremes';
import { createRestDetector } from './restDetector';

export interface ExtremesController extends Controller {
  resetExtremes: () => void;
  /** Restores the extremes from when the phone was last at rest, before a turn in its cradle. */
  discardExtremesSinceRest: () => void;
}

export function startExtremesController(
  { clock }: Pick<AppServices, 'clock'>,
  stores: Pick<AppStores, 'extremes' | 'monitoring' | 'settings' | 'tilt'>,
): ExtremesController {
  const detectRest = createRestDetector();
  let extremesAtRest = stores.extremes.getState();

  function addReading(reading: TiltAngles): void {
    const extremes = stores.extremes.getState();
    const { isMonitoring } = stores.monitoring.getState();
    const nextExtremes = isMonitoring ? extendExtremes(extremes, reading) : extremes;
    if (nextExtremes !== extremes) stores.extremes.setState(nextExtremes);
    if (detectRest(reading, clock.getMonotonicMs())) extremesAtRest = nextExtremes;
  }

  const unsubscribe = combineSubscriptions([
    stores.tilt.subscribe(({ reading }, previous) => {
      if (reading !== null && reading !== previous.reading) addReading(reading);
    }),
    stores.settings.subscribe((settings, previous) => {
      if (getRollSign(settings) === getRollSign(previous)) return;
      extremesAtRest = negateRollExtremes(extremesAtRest);
      stores.extremes.setState(negateRollExtremes);
    }),
  ]);
  return {
    resetExtremes() {
      extremesAtRest = createEmptyExtremes(clock.getEpochMs());
      stores.extremes.setState(extremesAtRest);
    },
    discardExtremesSinceRest: () => stores.extremes.setState(extremesAtRest),
    dispose: unsubscribe,
  };
}
