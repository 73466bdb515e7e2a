import type { AppServices } from '../../services/AppServices';
import type { Unsubscribe } from '../../services/types';
import type { AppStores } from '../runtime/appStores';
import { getRollSign } from '../tilt/tiltAngles';
import type { TiltAngles } from '../tilt/tiltState';
import {
  smoothSlope,
  updateLevelingReading,
  type LevelingReading,
  type VehicleSlope,
} from './levelingReading';

/**
 * Calls `listener` with each change of the leveling reading, and with null when tilt stops.
 * Gives a haptic tick and an announcement whenever the vehicle becomes level.
 */
export function subscribeLevelingReading(
  { haptics, system }: Pick<AppServices, 'haptics' | 'system'>,
  { settings, tilt }: Pick<AppStores, 'settings' | 'tilt'>,
  listener: (reading: LevelingReading | null) => void,
): Unsubscribe {
  let smoothedSlope: VehicleSlope | null = null;
  let reading: LevelingReading | null = null;

  function toVehicleSlope({ pitchDeg, rollDeg }: TiltAngles): VehicleSlope {
    return { noseUpDeg: pitchDeg, leftDownDeg: rollDeg * getRollSign(settings.getState()) };
  }

  function handleAngles(angles: TiltAngles | null): void {
    const previousReading = reading;
    smoothedSlope = angles && smoothSlope(smoothedSlope, toVehicleSlope(angles));
    reading = smoothedSlope && updateLevelingReading(previousReading, smoothedSlope);
    if (reading === previousReading) return;

    if (reading?.isLevel && !previousReading?.isLevel) {
      haptics.playFeedback('success');
      system.announceMessage('The vehicle is level.');
    }
    listener(reading);
  }

  handleAngles(tilt.getState().reading);
  return tilt.subscribe((state) => handleAngles(state.reading));
}
