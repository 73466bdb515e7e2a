import type { AppServices } from '../AppServices';
import { createDeviceAlarmPlayer } from './deviceAlarmPlayer';
import { createDeviceBarometerSource } from './deviceBarometerSource';
import { createDeviceClock } from './deviceClock';
import { createDeviceFileExchange } from './deviceFileExchange';
import { createDeviceFileStorage } from './deviceFileStorage';
import { createDeviceHaptics } from './deviceHaptics';
import { createDeviceKeyValueStorage } from './deviceKeyValueStorage';
import { createDeviceLifecycle } from './deviceLifecycle';
import { createDeviceLocationSource } from './deviceLocationSource';
import { createDeviceMagnetometerSource } from './deviceMagnetometerSource';
import { createDeviceMotionSource } from './deviceMotionSource';
import { createDevicePhotoPicker } from './devicePhotoPicker';
import { createDeviceScreenControl } from './deviceScreenControl';
import { createDeviceScreenRotation } from './deviceScreenRotation';
import { openDeviceDatabase } from './deviceSqlDatabase';
import { createDeviceSystemBridge } from './deviceSystemBridge';

export function createDeviceServices(): AppServices {
  return {
    alarmPlayer: createDeviceAlarmPlayer(),
    barometer: createDeviceBarometerSource(),
    clock: createDeviceClock(),
    fileExchange: createDeviceFileExchange(),
    fileStorage: createDeviceFileStorage(),
    haptics: createDeviceHaptics(),
    keyValueStorage: createDeviceKeyValueStorage(),
    lifecycle: createDeviceLifecycle(),
    location: createDeviceLocationSource(),
    magnetometer: createDeviceMagnetometerSource(),
    motion: createDeviceMotionSource(),
    openDatabase: openDeviceDatabase,
    photoPicker: createDevicePhotoPicker(),
    screenControl: createDeviceScreenControl(),
    screenRotation: createDeviceScreenRotation(),
    system: createDeviceSystemBridge(),
  };
}
