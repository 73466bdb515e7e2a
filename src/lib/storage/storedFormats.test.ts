import { createFakeKeyValueStorage } from '../../../dev/fakes/fakeKeyValueStorage';
import { loadAppStores } from '../runtime/appStores';

// Never edit these values: every later release must load them whole. No field has its default.

const VERSION_1_SETTINGS = `{"state":{"mode":"accel","motionCorrection":false,"sensitivity":3,
"spikeReduction":false,"spikeThresholdDeg":7,"invertRoll":true,"driverSide":"right",
"calibration":{"pitchOffset":1.5,"rollOffset":-0.75,"refGravity":[8.4957,0.0312,4.905],
"screenOrientation":"landscape","mountYawDeg":-12.5,"mountYawSource":"learned"},
"compassSource":"magnetic","trueNorth":false,"elevationSource":"gps",
"units":{"angle":"percent","distance":"mi","elevation":"ft"},"wheelbaseM":3.01,"trackWidthM":1.52,
"logIntervalSec":5,"alarms":{"pitchEnabled":false,"rollEnabled":false,"delaySec":2,
"soundId":"custom","customSoundUri":"alarm-sound-5c1f0b52-7d0e-4a43-9b1a-2f6e8c3d4a71.mp3",
"customSoundName":"Air horn.mp3","axes":{
"rollDriver":{"warningDeg":18,"dangerDeg":28,"enabled":false},
"rollPassenger":{"warningDeg":17.5,"dangerDeg":27,"enabled":false},
"pitchMax":{"warningDeg":31,"dangerDeg":41,"enabled":false},
"pitchMin":{"warningDeg":32,"dangerDeg":42,"enabled":false}}},
"fullScreen":false,"brightness":0.8,"orientationLock":"reverseLandscape",
"customName":"Bjørn \\"4×4\\" 🚙","vehicleIconId":"twoDoorOpenTop",
"customRearUri":"image-0b9d6a1e-3c52-4f7b-8e14-6a2d9c5b7f30.png",
"customSideUri":"image-e4a7c2d9-81b6-4e05-a3f8-9d1c7b2e6f54.png",
"vehicleColor":"#112233","textColor":"#FFEEDD","backgroundId":null,
"backgroundUri":"image-72f3e8b0-4d19-46ac-b5e7-0c8a1f9d3b26.jpeg","splashColor":"#445566"},
"version":1}`;

const VERSION_1_EXTREMES = `{"state":{"maxPitch":16.8,"minPitch":-3.2,"maxRoll":31.2,"minRoll":-8.6,
"resetAt":"2027-01-02T10:42:00.000Z"},"version":1}`;

const VERSION_1_TRIP = `{"state":{"state":"paused","elapsedMs":5025000,"distanceM":12408.25,
"lastFix":{"lat":38.573317,"lon":-109.521877,"t":"2027-01-02T12:05:45.000Z"}},"version":1}`;

test.each([
  ['sidehill.settings', 'settings', VERSION_1_SETTINGS],
  ['sidehill.extremes', 'extremes', VERSION_1_EXTREMES],
  ['sidehill.trip', 'trip', VERSION_1_TRIP],
])('loads every field of a version 1 %s', async (storageKey, storeName, storedText) => {
  const storage = createFakeKeyValueStorage();
  storage.items.set(storageKey, storedText);
  const stores = await loadAppStores(storage);
  expect(stores[storeName].getState()).toMatchObject(JSON.parse(storedText).state);
});
