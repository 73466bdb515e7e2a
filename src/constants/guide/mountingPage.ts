import type { GuidePage } from './guidePage';

export const MOUNTING_PAGE: GuidePage = {
  title: 'Mounting',
  summary: 'Fix the phone and read the gauge',
  tasks: [
    {
      title: 'Fix the phone in the cab',
      drawingId: 'dashboard',
      markdown: `
1. Use a short, rigid mount. A long arm wobbles, and wobble reads as tilt.
2. Put it where a glance is enough, clear of the airbags and your view.
3. Clamp the phone upright, on its side or lying flat.
4. On level ground, tap **Set level** on the gauge and follow the steps.

The screen stays on while you drive. Plug the phone in, and shade it so that it doesn’t overheat.
`,
    },
    {
      title: 'Stop the screen from flipping',
      markdown: `
1. Open **Settings**, then **Display**.
2. Under **Screen orientation**, choose the way the phone sits. On **Auto**, a bump or a lean can flip it.
3. Set level with the screen the right way up. On a phone lying flat, the top of the screen is taken as the front.

On **Auto**, the gauge follows an upright phone that you turn in its mount. Until it does, the turn reads as a lean, so the alarm may sound for a second. Turn it in one quick movement. If it could have been the vehicle tipping, the gauge keeps its reading and asks you to set level.
`,
    },
    {
      title: 'Read the gauge',
      drawingId: 'rollAndPitch',
      markdown: `
1. In **Settings**, open **Sensors** and choose your **Driver side**.
2. Read **Roll** for the sideways lean. It is positive with the driver side down.
3. Read **Pitch** for the climb. It is positive with the nose up, and 45° is a 100% grade.
4. Tap either number to reset the min and max.
`,
    },
  ],
};
