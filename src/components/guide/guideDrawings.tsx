import type { ReactElement } from 'react';

import type { GuideDrawingId } from '../../constants/guide/guidePage';
import { LevelGroundDrawing } from '../calibration/LevelGroundDrawing';
import { SlopeDrawing } from '../calibration/SlopeDrawing';
import { AlarmLevelsDrawing } from './drawings/AlarmLevelsDrawing';
import { AlarmTimelineDrawing } from './drawings/AlarmTimelineDrawing';
import { BrakingDrawing } from './drawings/BrakingDrawing';
import { CenterOfGravityDrawing } from './drawings/CenterOfGravityDrawing';
import { DashboardDrawing } from './drawings/DashboardDrawing';
import { ExportFilesDrawing } from './drawings/ExportFilesDrawing';
import { LevelingBlocksDrawing } from './drawings/LevelingBlocksDrawing';
import { RollAndPitchDrawing } from './drawings/RollAndPitchDrawing';
import { TrailMapDrawing } from './drawings/TrailMapDrawing';
import { TurnedPhoneDrawing } from './drawings/TurnedPhoneDrawing';

export const GUIDE_DRAWINGS: Record<GuideDrawingId, ReactElement> = {
  alarmLevels: <AlarmLevelsDrawing />,
  alarmTimeline: <AlarmTimelineDrawing />,
  braking: <BrakingDrawing />,
  centerOfGravity: <CenterOfGravityDrawing />,
  dashboard: <DashboardDrawing />,
  exportFiles: <ExportFilesDrawing />,
  levelGround: <LevelGroundDrawing />,
  levelingBlocks: <LevelingBlocksDrawing />,
  mountAngle: <TurnedPhoneDrawing />,
  rollAndPitch: <RollAndPitchDrawing />,
  slope: <SlopeDrawing isTurnedRound />,
  trailMap: <TrailMapDrawing />,
};
