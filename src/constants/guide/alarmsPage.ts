import type { GuidePage } from './guidePage';

export const ALARMS_PAGE: GuidePage = {
  title: 'Alarms',
  summary: 'Limits, delay, sounds and Mute',
  tasks: [
    {
      title: 'Set your limits',
      drawingId: 'alarmLevels',
      markdown: `
1. Open **Settings**, then **Alarms**.
2. Under **Starting points**, pick the one nearest your vehicle.
3. For each direction, set **Warning** where you want the gauge to turn yellow.
4. Set **Danger** higher. There the gauge turns red, and after the delay the phone sounds and vibrates.
`,
    },
    {
      title: 'Time the sound',
      drawingId: 'alarmTimeline',
      markdown: `
1. Set **Delay before sound**. A jolt into danger that is shorter than this stays quiet.
2. Once it sounds, ease the vehicle back below the warning limit to stop it.
3. Or tap **Mute**. The alarm is ready again once you are below warning.
`,
    },
    {
      title: 'Make sure you hear it',
      markdown: `
1. Choose a **Sound**, or tap **Pick mp3** for your own. Use one that is loud from the start.
2. With the engine running, tap **Preview**.
3. Turn up the media volume while it plays.

The alarm plays on silent and turns music down. With Bluetooth connected it goes to the stereo, so test that too. If your mp3 can’t be played, you hear **Pulse**.
`,
    },
    {
      title: 'Keep the alarm on watch',
      markdown: `
1. Stay on **Gauge** or **Trip** while you drive.
2. To have the alarm on every screen, tap **Record** or **Start trip**.
3. Keep Sidehill on screen. Locking the phone or switching apps pauses the alarm.

If you open Sidehill, or come back after five minutes away, with the phone already past a danger limit, it stays quiet until roll and pitch have both come under their limits. Recording or starting a trip arms it at once.
`,
    },
  ],
};
