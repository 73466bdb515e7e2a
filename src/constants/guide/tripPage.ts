import type { GuidePage } from './guidePage';

export const TRIP_PAGE: GuidePage = {
  title: 'Trip and compass',
  summary: 'Distance, heading and camp levelling',
  tasks: [
    {
      title: 'Track a trip',
      drawingId: 'trailMap',
      markdown: `
1. Open **Trip**. The first time, tap **Use my location** and allow precise location.
2. Wait for **Good GPS**, then tap **Start trip**.
3. Tap **Pause** for a stop, or **Reset** to go back to zero.

GPS needs open sky, but no mobile signal. Tilt and alarms work without either.

Keep Sidehill on screen. A stretch driven with it hidden counts as a straight line.
`,
    },
    {
      title: 'Set up compass and elevation',
      markdown: `
1. Open **Settings**, then **Sensors**.
2. Choose **GPS bearing** for your direction of travel, or **Magnetic** for a heading while parked or crawling. A magnetic mount can upset it.
3. Choose **True north** to match a map.
4. If your phone has one, choose **Barometer** for a steadier elevation. It needs one good GPS fix to start from.

GPS bearing shows a dash below walking pace, and points behind you when you reverse.
`,
    },
    {
      title: 'Level the vehicle at camp',
      drawingId: 'levelingBlocks',
      markdown: `
1. Leave the phone in its mount. On **Trip**, tap **Camp levelling**.
2. Enter your **Wheelbase** and **Track width** once.
3. Drive onto blocks of the height shown beside each wheel.
4. When it turns green, put the handbrake on and chock the wheels.

Don’t tap **Set level** on sloping ground: that slope would become your zero.
`,
    },
  ],
};
