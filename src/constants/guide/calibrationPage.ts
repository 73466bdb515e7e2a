import type { GuidePage } from './guidePage';

export const CALIBRATION_PAGE: GuidePage = {
  title: 'Calibration',
  summary: 'Teach Sidehill where level is',
  tasks: [
    {
      title: 'Set level',
      drawingId: 'levelGround',
      markdown: `
1. Park on level ground with your usual load. The engine can idle.
2. With the phone in its mount, open **Settings**, then **Calibration**.
3. Tap **Set level** and sit still for two seconds.

Do it again whenever you move the mount or turn the phone in it.
`,
    },
    {
      title: 'Set level on a slope',
      drawingId: 'slope',
      markdown: `
1. Park on firm, even ground and mark where the tyres stand.
2. Tap **No level ground?** and then **Measure**.
3. Turn the vehicle round and park on the same marks.
4. Tap **Measure again**. The slope cancels out.
`,
    },
    {
      title: 'Allow for a phone turned towards you',
      drawingId: 'mountAngle',
      markdown: `
1. Set level first. Keep location and **Motion correction** on.
2. Drive for a few minutes on an ordinary road, speeding up and braking as usual. A crawl is not enough.
3. Look under **Mount angle** for **Learned while driving**.

You can also set the angle by hand with **Screen faces**. Without it, some roll shows as pitch, and the alarm can come late.
`,
    },
  ],
};
