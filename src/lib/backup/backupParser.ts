import { JSONParser, TokenType } from '@streamparser/json';

import { LIST_NAMES, type ListName } from './backupFormat';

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

/** Splits a backup into unvalidated parts. Memory use does not depend on the length of its lists. */
export function createBackupParser(): BackupParser {
  const outline: BackupOutline = { listNames: new Set() };
  const items: ListItem[] = [];
  const parser = new JSONParser({
    paths: ['$.version', '$.settings', ...LIST_NAMES.map((listName) => `$.${listName}.*`)],
    keepStack: false,
  });

  parser.onValue = ({ key, value, stack }) => {
    const listName = findListName(stack[1]?.key);
    if (!listName) outline[key as 'version' | 'settings'] = value;
    else if (typeof key === 'number') items.push({ listName, index: key, value });
  };

  // An empty list emits no value, so only the tokens tell it from a missing one.
  let depth = 0;
  let topLevelKey: unknown;
  parser.onToken = ({ token, value }) => {
    if (depth === 1 && token === TokenType.STRING) topLevelKey = value;
    const listName = depth === 1 && token === TokenType.LEFT_BRACKET && findListName(topLevelKey);
    if (listName) outline.listNames.add(listName);
    if (token === TokenType.LEFT_BRACE || token === TokenType.LEFT_BRACKET) depth += 1;
    if (token === TokenType.RIGHT_BRACE || token === TokenType.RIGHT_BRACKET) depth -= 1;
  };

  return {
    outline,
    parseChunk(bytes) {
      parser.write(bytes);
      return items.splice(0);
    },
    isEnded: () => parser.isEnded,
  };
}
