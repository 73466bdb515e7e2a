import { shallow } from 'zustand/vanilla/shallow';

import type { AppServices } from '../../services/AppServices';
import type { AppStores } from '../runtime/appStores';
import type { Controller } from '../runtime/Controller';
import { getRollSign } from '../tilt/tiltAngles';
import type { TiltAngles } from '../tilt/tiltState';
import { createEmptyExtremes, extendExtremes, negateRollExtremes } from './extremes';

export interface ExtremesController extends Controller {
  resetExtremes: () => void;
  /** Records the current extremes as the state that `restoreCheckpoint` returns to. */
  saveCheckpoint: () => void;
  restoreCheckpoint: () => void;
}

export function startExtremesController(
  { clock }: Pick<AppServices, 'clock'>,
  stores: Pick<AppStores, 'extremes' | 'monitoring' | 'settings' | 'tilt'>,
): ExtremesController {
  let checkpoint = stores.extremes.getState();

  function addReading(reading: TiltAngles): void {
    const extremes = stores.extremes.getState();
    const nextExtremes = extendExtremes(extremes, reading);
    if (!shallow(extremes, nextExtremes)) stores.extremes.setState(nextExtremes);
  }

  const subscriptions = [
    stores.tilt.subscribe(({ reading }, previous) => {
      const isNewReading = reading !== null && reading !== previous.reading;
      if (isNewReading && stores.monitoring.getState().isMonitoring) addReading(reading);
    }),
    stores.settings.subscribe((settings, previous) => {
      if (getRollSign(settings) === getRollSign(previous)) return;
      checkpoint = negateRollExtremes(checkpoint);
      stores.extremes.setState(negateRollExtremes);
    }),
  ];
  return {
    resetExtremes() {
      checkpoint = createEmptyExtremes(clock.getEpochMs());
      stores.extremes.setState(checkpoint);
    },
    saveCheckpoint() {
      checkpoint = stores.extremes.getState();
    },
    restoreCheckpoint: () => stores.extremes.setState(checkpoint),
    dispose: () => subscriptions.forEach((unsubscribe) => unsubscribe()),
  };
}
