/** From this window width on, the backup panel is in a column beside the session list. */
export const MIN_TWO_COLUMN_WIDTH = 760;
export const SIDE_COLUMN_WIDTH = '45%';
