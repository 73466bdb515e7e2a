import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '../../constants/theme';
import { useBackground } from '../../hooks/useBackground';
import { useSettings } from '../../hooks/useSettings';
import { SPLASH_OPACITY } from '../../lib/display/backdropColors';
import { BackgroundDrawing } from './BackgroundDrawing';
import { BackgroundPhoto } from './BackgroundPhoto';

/** Fills its parent with the user's background and colour splash. */
export function GaugeBackground(): ReactElement {
  const { photoUri, builtIn } = useBackground();
  const splashColor = useSettings((settings) => settings.splashColor);
  return (
    <View testID="gauge-background" style={styles.background}>
      {photoUri === null ? (
        <BackgroundDrawing background={builtIn} />
      ) : (
        <BackgroundPhoto uri={photoUri} />
      )}
      {splashColor !== null && (
        <View testID="color-splash" style={[styles.splash, { backgroundColor: splashColor }]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  background: {
    position: 'absolute',
    inset: 0,
    overflow: 'hidden',
    pointerEvents: 'none',
    backgroundColor: colors.canvas,
  },
  splash: { position: 'absolute', inset: 0, opacity: SPLASH_OPACITY },
});
