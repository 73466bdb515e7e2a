import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import {
  CANVAS_SIZE,
  type Background,
  type BackgroundLayer,
} from '../../constants/backgrounds/Background';

const CANVAS_VIEW_BOX = `0 0 ${CANVAS_SIZE} ${CANVAS_SIZE}`;
const THUMBNAIL_VIEW_BOX = '190 220 620 620';

interface BackgroundDrawingProps {
  background: Background;
  isThumbnail?: boolean;
}

/** Fills its parent with a built-in background, cropped about the centre. */
export function BackgroundDrawing({
  background,
  isThumbnail = false,
}: BackgroundDrawingProps): ReactElement {
  const { thumbnailViewBox = THUMBNAIL_VIEW_BOX } = background;
  return (
    <View testID={`background-${background.id}`} style={StyleSheet.absoluteFill}>
      <Svg
        key={background.id}
        width="100%"
        height="100%"
        viewBox={isThumbnail ? thumbnailViewBox : CANVAS_VIEW_BOX}
        preserveAspectRatio="xMidYMid slice"
      >
        {background.createLayers().map((layer, index) => (
          <LayerPath key={index} {...layer} />
        ))}
      </Svg>
    </View>
  );
}

function LayerPath({ path, fill = 'none', ...attributes }: BackgroundLayer): ReactElement {
  const gradientId = useId();
  if (typeof fill === 'string') {
    return <Path d={path} fill={fill} strokeLinecap="round" {...attributes} />;
  }
  return (
    <>
      <Defs>
        <LinearGradient
          id={gradientId}
          gradientUnits="userSpaceOnUse"
          x1={0}
          y1={0}
          x2={0}
          y2={CANVAS_SIZE}
        >
          {fill.map(([y, color]) => (
            <Stop key={y} offset={y / CANVAS_SIZE} stopColor={color} />
          ))}
        </LinearGradient>
      </Defs>
      <Path d={path} fill={`url(#${gradientId})`} {...attributes} />
    </>
  );
}
