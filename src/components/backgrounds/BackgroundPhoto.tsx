import { useState, type ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';

import { DEFAULT_BACKGROUND } from '../../constants/backgrounds/backgroundCatalog';
import { BackgroundDrawing } from './BackgroundDrawing';

interface BackgroundPhotoProps {
  uri: string;
}

/** Fills its parent with a photo, or with the default background if the file cannot be decoded. */
export function BackgroundPhoto({ uri }: BackgroundPhotoProps): ReactElement {
  const [failedUri, setFailedUri] = useState<string | null>(null);
  if (failedUri === uri) return <BackgroundDrawing background={DEFAULT_BACKGROUND} />;
  return (
    <Image
      testID="background-photo"
      source={{ uri }}
      resizeMode="cover"
      // By default Android decodes for the view's size, which is too small after a rotation.
      resizeMethod="scale"
      accessibilityIgnoresInvertColors
      onError={() => setFailedUri(uri)}
      style={StyleSheet.absoluteFill}
    />
  );
}
