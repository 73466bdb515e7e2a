import type { GuidePage } from './guidePage';

export const LOGGING_PAGE: GuidePage = {
  title: 'Logging and backup',
  summary: 'Record, export and keep your sessions',
  tasks: [
    {
      title: 'Record and export a session',
      drawingId: 'exportFiles',
      markdown: `
1. Tap **Record** on the gauge. A red dot pulses while Sidehill is logging.
2. Keep Sidehill on screen, and tap the same button to stop.
3. Open **Log** and tap the session for its graph, route and samples.
4. Tap **Export**, then **Export CSV** for a spreadsheet or **Export GPX** for a map app.
`,
    },
    {
      title: 'Choose how often to log',
      markdown: `
1. Open **Settings**, then **Logging**.
2. Pick a **Frequency**. It applies from the next recording.

The steepest angles and every warning or danger are kept, even between samples.
`,
    },
    {
      title: 'Back up and restore',
      markdown: `
1. Open **Log** and tap **Backup**.
2. Save the file somewhere off this phone. It holds every session and your settings.
3. To bring them back on any phone, tap **Restore** and pick that file.

Restoring adds to the sessions you already have. Sidehill has no cloud copy, so back up before you change phones or delete the app.
`,
    },
  ],
};
