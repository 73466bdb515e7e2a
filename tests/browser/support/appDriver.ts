import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

export type AppDriver = ReturnType<typeof createAppDriver>;

/** Operates the app as a user does, and the simulated phone through `globalThis.sidehill`. */
export function createAppDriver(page: Page) {
  const getControl = (name: string | RegExp, role = 'button') =>
    page.getByRole(role, { name, exact: true }).last();
  const pressControl = (name: string | RegExp, role = 'button') => getControl(name, role).click();

  return {
    page,
    /** A console error that matches one of these does not fail the test. */
    expectedErrorPatterns: [] as RegExp[],
    getControl,
    pressControl,
    getText: (text: string | RegExp) => page.getByText(text).filter({ visible: true }).last(),
    openScreen: (href: string) => page.evaluate((target) => sidehill.router.navigate(target), href),
    setSettings: (settings: object) =>
      page.evaluate((changes) => void sidehill.stores.settings.setState(changes), settings),
    setTrip: (trip: object) =>
      page.evaluate((changes) => void sidehill.stores.trip.setState(changes), trip),
    setPhoneState: (state: object) =>
      page.evaluate((changes) => sidehill.phone.setState(changes), state),
    setGpsSignal: (signal: string) =>
      page.evaluate((gpsSignal) => sidehill.simulator.controls.setState({ gpsSignal }), signal),
    setPose: (pose: object) =>
      page.evaluate((changes) => sidehill.simulator.setPose(changes), pose),
    addSampleSessions: () => page.evaluate(() => sidehill.addSampleSessions()),

    async relaunchApp() {
      const previousStores = await page.evaluateHandle(() => sidehill.stores);
      await page.evaluate(() => sidehill.relaunchApp());
      await page.waitForFunction((stores) => sidehill.stores !== stores, previousStores);
    },

    /** Holds the vehicle at these angles and waits until the reading has followed. */
    async tiltVehicle(angles: { rollDeg: number; pitchDeg: number }) {
      await this.setPose(angles);
      await page.waitForFunction(({ rollDeg, pitchDeg }) => {
        const { reading } = sidehill.stores.tilt.getState();
        return reading && Math.hypot(reading.rollDeg - rollDeg, reading.pitchDeg - pitchDeg) < 0.5;
      }, angles);
    },

    async pickFile(
      controlName: string | RegExp,
      file: string | { name: string; mimeType: string; buffer: Buffer },
    ) {
      const [chooser] = await Promise.all([
        page.waitForEvent('filechooser'),
        pressControl(controlName),
      ]);
      await chooser.setFiles(file);
    },

    async downloadFile(controlName: string | RegExp) {
      const [download] = await Promise.all([
        page.waitForEvent('download'),
        pressControl(controlName),
      ]);
      return readFile(await download.path());
    },

    /** Resizes the window and waits for the views that measure themselves to lay out again. */
    async resizeWindow(size: { width: number; height: number }) {
      await page.setViewportSize(size);
      await page.evaluate(async () => {
        for (let frameIndex = 0; frameIndex < 10; frameIndex += 1) {
          await new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
        }
      });
    },
  };
}
