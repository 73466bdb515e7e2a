import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { GUIDE_PAGES } from './guideCatalog';

const SOURCE_DIRECTORY = path.join(__dirname, '../..');

const appSourceText = readdirSync(SOURCE_DIRECTORY, { recursive: true, encoding: 'utf8' })
  .filter((filePath) => /\.tsx?$/.test(filePath) && !/guide|\.test\./.test(filePath))
  .map((filePath) => readFileSync(path.join(SOURCE_DIRECTORY, filePath), 'utf8'))
  .join('\n')
  .replace(/^ +/gm, '');

/** Matches a string literal, a JSX attribute or a line of JSX text. */
function isAppLabel(label: string) {
  return [`'${label}'`, `"${label}"`, `\n${label}\n`].some((literal) =>
    appSourceText.includes(literal),
  );
}

describe.each(Object.values(GUIDE_PAGES))('the guide page $title', ({ tasks }) => {
  it('names in bold only labels that exist in the app', () => {
    const boldLabels = tasks.flatMap(({ markdown }) =>
      markdown.split('**').filter((_, index) => index % 2 === 1),
    );
    expect(boldLabels.filter((label) => !isAppLabel(label))).toEqual([]);
  });

  it('starts every task with a numbered list', () => {
    expect(tasks.filter(({ markdown }) => !markdown.startsWith('\n1. '))).toEqual([]);
  });
});
