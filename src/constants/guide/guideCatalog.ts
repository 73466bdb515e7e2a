import { ALARMS_PAGE } from './alarmsPage';
import { CALIBRATION_PAGE } from './calibrationPage';
import type { GuidePage, GuidePageId } from './guidePage';
import { LOGGING_PAGE } from './loggingPage';
import { MODES_PAGE } from './modesPage';
import { MOUNTING_PAGE } from './mountingPage';
import { SAFETY_PAGE } from './safetyPage';
import { TRIP_PAGE } from './tripPage';

export const GUIDE_PAGES: Record<GuidePageId, GuidePage> = {
  mounting: MOUNTING_PAGE,
  calibration: CALIBRATION_PAGE,
  modes: MODES_PAGE,
  alarms: ALARMS_PAGE,
  trip: TRIP_PAGE,
  logging: LOGGING_PAGE,
  safety: SAFETY_PAGE,
};
