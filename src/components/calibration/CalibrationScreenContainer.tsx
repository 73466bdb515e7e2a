import type { ReactElement, ReactNode } from 'react';

import { useAppStore } from '../../hooks/useAppStore';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import { ErrorPanel } from '../common/ErrorPanel';
import { ScreenContainer } from '../common/ScreenContainer';
import { GuideButton } from '../guide/GuideButton';
import { returnToGauge } from '../navigation/returnToGauge';

interface CalibrationScreenContainerProps {
  title: string;
  children: ReactNode;
}

/** Shows `children`, or an explanation on a phone that has no motion sensor to calibrate. */
export function CalibrationScreenContainer({
  title,
  children,
}: CalibrationScreenContainerProps): ReactElement {
  const hasSensor = useAppStore('tilt', ({ status }) => status !== 'unavailable');
  const isLandscape = useIsLandscape();
  return (
    <ScreenContainer
      title={title}
      isWide={isLandscape}
      headerAction={<GuideButton pageId="calibration" />}
    >
      {hasSensor ? (
        children
      ) : (
        <ErrorPanel
          title="Tilt sensor unavailable"
          message="This device reports no motion sensor, so there is nothing to calibrate."
          action={{ label: 'Back to gauge', onPress: returnToGauge }}
        />
      )}
    </ScreenContainer>
  );
}
