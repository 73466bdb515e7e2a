import fc from 'fast-check';

import { LIST_NAMES } from './backupFormat';
import { createBackupParser } from './backupParser';

function parseInChunks(text, chunkSizeBytes) {
  const bytes = new TextEncoder().encode(text);
  const parser = createBackupParser();
  const items = [];
  for (let offset = 0; offset < bytes.length; offset += chunkSizeBytes) {
    items.push(...parser.parseChunk(bytes.subarray(offset, offset + chunkSizeBytes)));
  }
  return items;
}

function formatItemPerLine(lists) {
  const formatItems = (items) => items.map((item) => JSON.stringify(item)).join(',\n');
  const fields = Object.entries(lists).map(
    ([key, items]) => `"${key}":[\n${formatItems(items)}\n]`,
  );
  return `{${fields.join(',\n')}}\n`;
}

const listArbitrary = fc.array(fc.jsonValue({ stringUnit: 'grapheme', maxDepth: 2 }));
const listsArbitrary = fc.record({
  sessions: listArbitrary,
  notes: listArbitrary,
  samples: listArbitrary,
  episodes: listArbitrary,
});

describe('the backup parser', () => {
  it.each([
    ['one item per line', formatItemPerLine],
    ['one line', (lists) => JSON.stringify(lists)],
    ['indented lines', (lists) => JSON.stringify(lists, null, 2)],
  ])('reads %s as JSON.parse does, in chunks of any size', (_, formatLists) => {
    fc.assert(
      fc.property(listsArbitrary, fc.integer({ min: 1, max: 300 }), (lists, chunkSizeBytes) => {
        const text = formatLists(lists);
        const expectedItems = LIST_NAMES.flatMap((listName) =>
          JSON.parse(text)[listName].map((value, index) => ({ listName, index, value })),
        );
        expect(parseInChunks(text, chunkSizeBytes)).toEqual(expectedItems);
      }),
    );
  });

  it.each([
    ['a missing comma', '{"samples":[\n1,\n2,\n3\n4,\n5,\n6\n]}'],
    ['a double comma', '{"samples":[\n1,\n2,\n,\n4,\n5,\n6\n]}'],
    ['a line break in a string', '{"samples":[\n1,\n2,"a\n3,\n4,\nb",\n6\n]}'],
  ])('rejects %s in chunks of any size', (_, text) => {
    for (let chunkSizeBytes = 1; chunkSizeBytes <= text.length; chunkSizeBytes += 1) {
      expect(() => parseInChunks(text, chunkSizeBytes)).toThrow('Unexpected');
    }
  });
});
