import { JSONParser, TokenType } from '@streamparser/json';

import { LIST_NAMES, type ListName } from './backupFormat';

const LINE_FEED_BYTE = 0x0a;

export interface ListItem {
  listName: ListName;
  index: number;
  value: unknown;
}

/** The top-level fields that have been read so far. */
export interface BackupOutline {
  version?: unknown;
  settings?: unknown;
  listNames: Set<ListName>;
}

export interface BackupParser {
  outline: BackupOutline;
  /** Returns the list items that `bytes` completes. Throws if the text is not valid JSON. */
  parseChunk: (bytes: Uint8Array) => ListItem[];
  isEnded: () => boolean;
}

function findListName(key: unknown): ListName | undefined {
  return LIST_NAMES.find((listName) => listName === key);
}

/** Returns null unless `bytes` holds only whole JSON values, each followed by a comma. */
function parseValueLines(bytes: Uint8Array): unknown[] | null {
  try {
    const text = new TextDecoder('utf-8', { fatal: true }).decode(bytes);
    // The appended null makes the last comma valid.
    return (JSON.parse(`[${text}null]`) as unknown[]).slice(0, -1);
  } catch {
    return null;
  }
}

/**
 * Adds each list that `parser` enters to `listNames`, because an empty list emits no value. The
 * returned function gives the current list if the last token was a comma between its items.
 */
function trackLists(parser: JSONParser, listNames: Set<ListName>): () => ListName | undefined {
  let depth = 0;
  let topLevelKey: unknown;
  let listName: ListName | undefined;
  let lastToken: TokenType | undefined;
  parser.onToken = ({ token, value }) => {
    if (depth === 1) {
      if (token === TokenType.STRING) topLevelKey = value;
      listName = token === TokenType.LEFT_BRACKET ? findListName(topLevelKey) : undefined;
      if (listName) listNames.add(listName);
    }
    if (token === TokenType.LEFT_BRACE || token === TokenType.LEFT_BRACKET) depth += 1;
    if (token === TokenType.RIGHT_BRACE || token === TokenType.RIGHT_BRACKET) depth -= 1;
    lastToken = token;
  };
  return () => (depth === 2 && lastToken === TokenType.COMMA ? listName : undefined);
}

/** Splits a backup into unvalidated parts. Memory use does not depend on the length of its lists. */
export function createBackupParser(): BackupParser {
  const outline: BackupOutline = { listNames: new Set() };
  const items: ListItem[] = [];
  const itemCounts: Record<ListName, number> = { sessions: 0, samples: 0, episodes: 0 };
  const parser = new JSONParser({
    paths: ['$.version', '$.settings', ...LIST_NAMES.map((listName) => `$.${listName}.*`)],
    keepStack: false,
  });
  const getListAtItemBoundary = trackLists(parser, outline.listNames);

  function addItem(listName: ListName, value: unknown): void {
    items.push({ listName, index: itemCounts[listName], value });
    itemCounts[listName] += 1;
  }

  parser.onValue = ({ key, value, stack }) => {
    const listName = findListName(stack[1]?.key);
    if (!listName) outline[key as 'version' | 'settings'] = value;
    else if (typeof key === 'number') addItem(listName, value);
  };

  /** The app writes one item per line. Without a JIT, JSON.parse reads those many times faster. */
  function parseWholeLines(bytes: Uint8Array): void {
    const listName = getListAtItemBoundary();
    const values = listName && parseValueLines(bytes);
    if (values) values.forEach((value) => addItem(listName, value));
    else parser.write(bytes);
  }

  return {
    outline,
    parseChunk(bytes) {
      const firstLineEndIndex = bytes.indexOf(LINE_FEED_BYTE) + 1;
      const lastLineEndIndex = bytes.lastIndexOf(LINE_FEED_BYTE) + 1;
      parser.write(bytes.subarray(0, firstLineEndIndex));
      parseWholeLines(bytes.subarray(firstLineEndIndex, lastLineEndIndex));
      parser.write(bytes.subarray(lastLineEndIndex));
      return items.splice(0);
    },
    isEnded: () => parser.isEnded,
  };
}
