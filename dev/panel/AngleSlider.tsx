import type { ReactElement } from 'react';

import { SliderRow } from '../../src/components/common/SliderRow';
import { formatNumber } from '../../src/utils/formatters';

interface AngleSliderProps {
  label: string;
  value: number;
  min: number;
  max: number;
  onChange: (angleDeg: number) => void;
}

export function AngleSlider(props: AngleSliderProps): ReactElement {
  return <SliderRow {...props} step={1} valueText={`${formatNumber(props.value)}°`} />;
}
