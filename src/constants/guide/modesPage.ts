import type { GuidePage } from './guidePage';

export const MODES_PAGE: GuidePage = {
  title: 'Modes',
  summary: 'Get a steady, true reading',
  tasks: [
    {
      title: 'Choose a mode',
      drawingId: 'braking',
      markdown: `
1. Open **Settings**, then **Sensors**.
2. For driving, keep **Gyroscope fusion** with **Motion correction** on. It tells a slope from braking and cornering.
3. If the reading drifts on your phone, try **Gravity removed**.
4. Without a gyroscope, use **Accelerometer**, or **Flat orientation** for a phone lying flat. Trust these two only when parked or crawling.

Motion correction is best with location on. Open Sidehill before you move off: opened in a bend, it can be 10° out at first. A mode is greyed out when your phone has no sensor for it.
`,
    },
    {
      title: 'Calm a jumpy reading',
      markdown: `
1. Tighten the mount first.
2. Turn on **Spike reduction**. If rocks still make the number jump, lower the **Spike threshold**.
3. Lower the **Sensitivity** one step at a time.

A steadier number follows the vehicle more slowly, so the alarm comes later too.
`,
    },
    {
      title: 'Check left and right',
      markdown: `
1. Park with the driver’s side a little lower.
2. Check that the drawn vehicle leans as yours does. If not, switch **Invert roll**.
3. Check that the gauge says **Driver side down**. If not, change **Driver side**.
`,
    },
  ],
};
