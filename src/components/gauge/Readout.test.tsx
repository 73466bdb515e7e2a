import { render, screen } from '@testing-library/react-native';
import { PixelRatio, StyleSheet } from 'react-native';

import { Readout } from './Readout';

const WIDTH_EM = 2.64;

it.each([21.1, 58.01, 64])(
  'fits its longest text when the font size %d is rounded up to a whole pixel',
  (fontSize) => {
    render(
      <Readout fontSize={fontSize} widthEm={WIDTH_EM} textAlign="right">
        179.9°
      </Readout>,
    );
    const roundedFontSize = Math.ceil(fontSize * PixelRatio.get()) / PixelRatio.get();
    const { width } = StyleSheet.flatten(screen.getByText('179.9°').props.style);
    expect(width).toBeGreaterThanOrEqual(WIDTH_EM * roundedFontSize);
  },
);
