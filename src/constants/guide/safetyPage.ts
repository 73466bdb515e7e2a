import type { GuidePage } from './guidePage';

export const SAFETY_PAGE: GuidePage = {
  title: 'Safety and limits',
  summary: 'What a tilt meter can’t tell you',
  tasks: [
    {
      title: 'Leave a margin',
      drawingId: 'centerOfGravity',
      markdown: `
1. Set your limits well below any angle in the vehicle’s handbook.
2. Lower them for a roof load, a lift or a trailer. Weight up high reaches the downhill wheels sooner.
3. Crawl across side slopes. Speed, a rock or soft ground can tip you below your limit.

Sidehill measures the angle. It can’t know where your vehicle tips, and a rollover can be quicker than any alarm.
`,
    },
    {
      title: 'Check before each trail',
      markdown: `
1. Make sure the mount is tight.
2. On level ground, check that roll and pitch read close to 0°.
3. Look for a crossed-out bell on the gauge. It means an alarm is off.
4. In **Alarms**, tap **Preview** and check the volume.
`,
    },
    {
      title: 'When the alarm sounds',
      markdown: `
1. Keep your eyes on the trail and your arms inside the vehicle.
2. Slow down smoothly, and stop where it is safe.
3. Look at the line on foot, or ask a spotter, before you go on.

Change settings only while parked. If the vehicle ends up on its side, the alarm normally goes on until you tap **Mute**. With the screen on **Auto**, a quick, soft tip-over can be taken for a turned phone and read level. A fixed screen orientation prevents that. Leave **Set level** alone until you are back on level ground.
`,
    },
    {
      title: 'When the gauge shows a dash',
      markdown: `
1. Treat **Sensor stalled** as unknown, never as safe. Sidehill can’t see a new lean.
2. Stop, then close Sidehill and open it again.

An alarm that was already sounding goes on until you tap **Mute**. If the gauge says **Using the accelerometer**, alarms still work, but trust the reading only when parked or crawling.
`,
    },
  ],
};
