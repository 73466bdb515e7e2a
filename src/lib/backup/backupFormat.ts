export const BACKUP_VERSION = 1;
export const MAX_BACKUP_SIZE_BYTES = 1_000_000_000;

/** The top-level arrays of a backup. */
export const LIST_NAMES = ['sessions', 'samples', 'episodes'] as const;
export type ListName = (typeof LIST_NAMES)[number];
