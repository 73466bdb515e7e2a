import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing, type TypographyVariant } from '../../constants/theme';
import { useSettings } from '../../hooks/useSettings';
import type { LogSample } from '../../lib/logging/logTypes';
import {
  SAMPLE_COLUMNS,
  type SampleColumn,
  type SampleRowLayout,
} from '../../lib/sessionReview/sampleColumns';
import { NO_VALUE } from '../../utils/formatters';
import { AppText } from '../common/AppText';
import { TableBand } from './TableBand';

interface SampleHeaderRowProps {
  layout: SampleRowLayout;
}

/** Hidden from screen readers, because each row's label names its fields. */
export function SampleHeaderRow({ layout }: SampleHeaderRowProps): ReactElement {
  return (
    <TableBand aria-hidden style={styles.header}>
      <RowCells
        layout={layout}
        variant="labelSmall"
        overflowVariant="labelSmall"
        color={colors.textSecondary}
        getText={({ abbreviation, label }) => abbreviation ?? label}
      />
    </TableBand>
  );
}

interface SampleRowProps extends SampleHeaderRowProps {
  sample: LogSample;
  isSelected: boolean;
}

export function SampleRow({ sample, layout, isSelected }: SampleRowProps): ReactElement {
  const elevationUnit = useSettings(({ units }) => units.elevation);
  const getText = (column: SampleColumn): string => column.formatCell(sample, elevationUnit);
  return (
    <TableBand
      testID="sample-row"
      accessible
      aria-label={SAMPLE_COLUMNS.map((column) => `${column.label} ${getText(column)}`).join(', ')}
      aria-selected={isSelected}
      style={isSelected && styles.selected}
    >
      <RowCells
        layout={layout}
        variant="numberCell"
        overflowVariant="numberCaption"
        color={colors.textMain}
        getText={getText}
      />
    </TableBand>
  );
}

interface RowCellsProps extends SampleHeaderRowProps {
  variant: TypographyVariant;
  overflowVariant: TypographyVariant;
  color: string;
  getText: (column: SampleColumn) => string;
}

function RowCells({
  layout,
  variant,
  overflowVariant,
  color,
  getText,
}: RowCellsProps): ReactElement {
  return (
    <>
      <View style={styles.line}>
        {layout.columns.map((column, index) => (
          <AppText
            key={column.label}
            variant={variant}
            color={color}
            style={{ flex: column.minWidth, textAlign: index === 0 ? 'left' : 'right' }}
          >
            {getText(column)}
          </AppText>
        ))}
      </View>
      {layout.overflowColumns.some((column) => getText(column) !== NO_VALUE) && (
        <View style={styles.overflowLine}>
          {layout.overflowColumns.map((column) => (
            <AppText
              key={column.label}
              variant={overflowVariant}
              color={colors.textSecondary}
              style={[styles.overflowCell, { minWidth: column.minWidth }]}
            >
              {getText(column)}
            </AppText>
          ))}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { backgroundColor: colors.raised },
  selected: { backgroundColor: colors.accentSurface },
  line: { flexDirection: 'row' },
  overflowLine: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end' },
  overflowCell: { paddingLeft: spacing.xs, textAlign: 'right' },
});
