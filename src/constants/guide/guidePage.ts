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

export type GuideDrawingId =
  | 'alarmLevels'
  | 'alarmTimeline'
  | 'braking'
  | 'centerOfGravity'
  | 'dashboard'
  | 'exportFiles'
  | 'levelGround'
  | 'levelingBlocks'
  | 'mountAngle'
  | 'rollAndPitch'
  | 'slope'
  | 'trailMap';

export interface GuideTask {
  title: string;
  drawingId?: GuideDrawingId;
  /** One numbered list, then optional paragraphs. Bold marks a label that appears in the app. */
  markdown: string;
}

export interface GuidePage {
  title: string;
  summary: string;
  tasks: readonly GuideTask[];
}
