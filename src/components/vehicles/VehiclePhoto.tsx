import { useState, type ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';

interface VehiclePhotoProps {
  uri: string;
  width: number;
  height: number;
  testID: string;
  onError: () => void;
}

/** Scales an image to fit `width` by `height`, centred and standing on the bottom edge. */
export function VehiclePhoto({
  uri,
  width,
  height,
  testID,
  onError,
}: VehiclePhotoProps): ReactElement {
  // `contain` centres a wide image vertically, which would lift it off the dial's ground line.
  const [aspectRatio, setAspectRatio] = useState(width / height);

  function measureImage(): void {
    Image.getSize(uri, (widthPx, heightPx) => setAspectRatio(widthPx / heightPx), onError);
  }

  return (
    <View style={[styles.frame, { width, height }]}>
      <Image
        testID={testID}
        source={{ uri }}
        resizeMode="contain"
        onLoad={measureImage}
        onError={onError}
        style={{ width, height: Math.min(height, width / aspectRatio) }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { justifyContent: 'flex-end' },
});
