import type { OperationName } from '../../../dev/preview/createSuspendableServices';
import type { AppDriver } from '../support/appDriver';

type Step = (app: AppDriver) => Promise<unknown>;

/**
 * Each entry brings a freshly opened app into the state that its key names. The rotation test
 * selects states by the last word of the key.
 */
export type ScreenStates = Record<string, Step>;

export function combineSteps(...steps: Step[]): Step {
  return async (app) => {
    for (const runStep of steps) await runStep(app);
  };
}

export function openScreen(href: string): Step {
  return (app) => app.openScreen(href);
}

export function pressControl(name: string | RegExp, role?: string): Step {
  return (app) => app.pressControl(name, role);
}

export function waitForText(text: string | RegExp): Step {
  return (app) =>
    app.getText(text).evaluate((element) => element.scrollIntoView({ block: 'nearest' }));
}

export function waitForProgress(name: string): Step {
  return (app) =>
    app
      .getControl(name, 'progressbar')
      .evaluate((element) => element.scrollIntoView({ block: 'nearest' }));
}

export function suspendOperation(name: OperationName, allowedCallCount = 0): Step {
  return (app) =>
    app.page.evaluate((args) => sidehill.suspendOperation(...args), [name, allowedCallCount]);
}

export function allowConsoleError(pattern: RegExp): Step {
  return async (app) => app.expectedErrorPatterns.push(pattern);
}

export function tiltVehicle(rollDeg: number, pitchDeg: number): Step {
  return (app) => app.tiltVehicle({ rollDeg, pitchDeg });
}

export function setSettings(settings: object): Step {
  return (app) => app.setSettings(settings);
}

export function setPhoneState(state: object): Step {
  return (app) => app.setPhoneState(state);
}

export function setFaults(...faults: string[]): Step {
  return setPhoneState({ faults });
}

export function typeValue(label: string, text: string): Step {
  return async (app) => {
    await app.getControl(label, 'textbox').fill(text);
    await app.page.keyboard.press('Enter');
  };
}

export function pickTextFile(controlName: string, name: string, text: string): Step {
  return (app) =>
    app.pickFile(controlName, { name, mimeType: 'text/plain', buffer: Buffer.from(text) });
}

export const relaunchApp: Step = (app) => app.relaunchApp();

export function openSettingsRow(label: string): Step {
  return combineSteps(pressControl('Settings', 'tab'), pressControl(label));
}
