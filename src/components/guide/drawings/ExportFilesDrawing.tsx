import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { colors } from '../../../constants/theme';
import { DrawingFrame } from './DrawingFrame';
import { DrawingLabel } from './DrawingLabel';

const FILES = [
  {
    label: 'CSV',
    purpose: 'Spreadsheets',
    centerY: 32,
    symbolPath: 'M-8-4H8V11H-8zM-8 1H8M-8 6H8M-2-4V11',
  },
  {
    label: 'GPX',
    purpose: 'Map apps',
    centerY: 80,
    symbolPath: 'M0 12C-10 2-6-5 0-5S10 2 0 12zM0 0v2',
  },
  {
    label: 'Backup',
    purpose: 'A new phone',
    centerY: 128,
    symbolPath: 'M0-5V5M-4 1l4 4 4-4M-8 6v5H8V6',
  },
];

export function ExportFilesDrawing(): ReactElement {
  return (
    <DrawingFrame accessibilityLabel="A recorded session leaves the phone as a CSV file, a GPX file or a backup">
      {FILES.map(({ label, purpose, centerY, symbolPath }) => (
        <G key={label}>
          <Path
            d={`M110 80C146 80 138 ${centerY} 174 ${centerY}`}
            stroke={colors.accent}
            strokeWidth={1.6}
            strokeDasharray="0.5 5"
          />
          <G transform={`translate(196 ${centerY})`}>
            <G stroke={colors.accent} strokeWidth={1.4}>
              <Path d="M-15-19H5L15-9V19H-15z" fill={colors.accentSurface} />
              <Path d={`M5-19V-9H15${symbolPath}`} />
            </G>
            <DrawingLabel x={25} y={-3} textAnchor="start" fontSize={14}>
              {label}
            </DrawingLabel>
            <DrawingLabel x={25} y={14} textAnchor="start" fill={colors.textSecondary}>
              {purpose}
            </DrawingLabel>
          </G>
        </G>
      ))}
      <RecordingPhone />
    </DrawingFrame>
  );
}

function RecordingPhone(): ReactElement {
  return (
    <G transform="translate(32 12)">
      <Rect
        width={72}
        height={136}
        rx={12}
        fill={colors.card}
        stroke={colors.textMain}
        strokeWidth={1.6}
      />
      <Path d="M29 8H43M26 129H46" stroke={colors.textMuted} strokeWidth={2} />
      <Circle cx={21} cy={25} r={6.5} fill={colors.dangerSurface} />
      <Circle cx={21} cy={25} r={3.5} fill={colors.danger} />
      <DrawingLabel x={43} y={29}>
        REC
      </DrawingLabel>
      <Rect x={7} y={39} width={58} height={42} rx={5} fill={colors.canvas} />
      <Rect x={7} y={85} width={58} height={37} rx={5} fill={colors.canvas} />
      <G strokeWidth={1.5}>
        <Path d="M11 58l6 8 6-3 6 9 7-8 6 3 6-11 6 5 7-4" stroke={colors.pitchSeries} />
        <Path d="M11 66l6-11 5 4 6-5 5 3 5-12 6 15 6 10 5-4 6 2" stroke={colors.rollSeries} />
        <Path d="M16 114c14 2 4-18 16-18s10 16 24-2" stroke={colors.accent} />
      </G>
      <Circle cx={16} cy={114} r={2.5} fill={colors.accent} />
      <Circle cx={56} cy={94} r={2.5} fill={colors.textMain} />
    </G>
  );
}
