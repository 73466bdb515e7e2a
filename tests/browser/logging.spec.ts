import { expect, test } from './support/fixtures';

const CSV_HEADER = '\uFEFFtimestamp,pitch_deg,roll_deg,grade_pct,lat,lon,elevation_m,heading_deg';

test.beforeEach(async ({ app }) => {
  await app.setSettings({ motionCorrection: false });
  await app.tiltVehicle({ rollDeg: 12, pitchDeg: -5 });
  await expect(app.page.getByTestId('roll-value')).toHaveText('12.0°');
  await app.pressControl('Start recording');
  await expect(app.getText(/REC 0:(0[3-9]|[1-5])/)).toBeVisible();
  await app.pressControl('Stop recording');
  await app.pressControl('Log', 'tab');
  await expect(app.page.getByTestId('session-row')).toContainText('12.0°');
});

test('a recorded run opens with its samples', async ({ page }) => {
  await page.getByTestId('session-row').click();
  await expect(page.getByTestId('sample-row').first()).toContainText(/−5\.0°.*12\.0°/);
});

test('a recorded run is still there after a restart', async ({ page }) => {
  await page.reload();
  await expect(page.getByTestId('session-row')).toHaveCount(1);
});

test('a run exports as CSV', async ({ app, page }) => {
  await page.getByTestId('session-row').click();
  await app.pressControl('Export');
  const [header, firstRow] = (await app.downloadFile('Export CSV')).toString().split('\r\n');
  expect([header, ...firstRow.split(',').slice(1, 3).map(Math.round)]).toEqual([
    CSV_HEADER,
    -5,
    12,
  ]);
});

test('a run exports as GPX', async ({ app, page }) => {
  await page.getByTestId('session-row').click();
  await app.pressControl('Export');
  expect((await app.downloadFile('Export GPX')).toString()).toMatch(
    /<trkpt lat="38\.57\d+" lon="-109\.52\d+"/,
  );
});

test('erasing the only run empties the log', async ({ app, page }) => {
  await page.getByTestId('session-row').click();
  await app.pressControl('Erase session');
  await app.pressControl('Erase');
  await expect(app.getText('No logs yet')).toBeVisible();
});

test('a backup brings an erased run back', async ({ app, page }) => {
  const buffer = await app.downloadFile('Backup');
  await app.pressControl('Erase all');
  await app.pressControl('Erase 1 session');
  await expect(app.getText('No logs yet')).toBeVisible();
  await app.pickFile('Restore', { name: 'backup.json', mimeType: 'application/json', buffer });
  await expect(page.getByTestId('session-row')).toContainText('12.0°');
});
