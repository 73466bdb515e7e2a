import type { AlarmPlayer } from './AlarmPlayer';
import type { BarometerSource, MagnetometerSource } from './AmbientSensor';
import type { AppLifecycle } from './AppLifecycle';
import type { Clock } from './Clock';
import type { FileExchange } from './FileExchange';
import type { FileStorage } from './FileStorage';
import type { Haptics } from './Haptics';
import type { KeyValueStorage } from './KeyValueStorage';
import type { LocationSource } from './LocationSource';
import type { MotionSource } from './MotionSource';
import type { PhotoPicker } from './PhotoPicker';
import type { ScreenControl } from './ScreenControl';
import type { ScreenRotation } from './ScreenRotation';
import type { OpenSqlDatabase } from './SqlDatabase';
import type { SystemBridge } from './SystemBridge';

/** Everything the app needs from the phone. An entry point creates it once. */
export interface AppServices {
  alarmPlayer: AlarmPlayer;
  barometer: BarometerSource;
  clock: Clock;
  fileExchange: FileExchange;
  fileStorage: FileStorage;
  haptics: Haptics;
  keyValueStorage: KeyValueStorage;
  lifecycle: AppLifecycle;
  location: LocationSource;
  magnetometer: MagnetometerSource;
  motion: MotionSource;
  openDatabase: OpenSqlDatabase;
  photoPicker: PhotoPicker;
  screenControl: ScreenControl;
  screenRotation: ScreenRotation;
  system: SystemBridge;
}
