import path from 'node:path';

import { launchChromium } from '../browser/chromium';

const REPOSITORY_DIRECTORY = path.join(__dirname, '../..');

export interface PngSource {
  /** Relative to the repository root. */
  filePath: string;
  /** Markup with one root element, whose size is the image's. Unpainted areas are transparent. */
  html: string;
}

export async function writePngFiles(sources: PngSource[]): Promise<void> {
  const browser = await launchChromium();
  try {
    const page = await browser.newPage();
    for (const { filePath, html } of sources) {
      await page.setContent(html);
      await page
        .locator('body > *')
        .screenshot({ path: path.join(REPOSITORY_DIRECTORY, filePath), omitBackground: true });
      console.log(`Wrote ${filePath}`);
    }
  } finally {
    await browser.close();
  }
}
