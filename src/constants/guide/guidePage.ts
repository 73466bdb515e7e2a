/** In reading order. */
export const GUIDE_PAGE_IDS = [
  'mounting',
  'calibration',
  'modes',
  'alarms',
  'trip',
  'logging',
  'safety',
] as const;

export type GuidePageId = (typeof GUIDE_PAGE_IDS)[number];
