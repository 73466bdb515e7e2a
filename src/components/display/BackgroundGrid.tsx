import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { BACKGROUNDS } from '../../constants/backgrounds/backgroundCatalog';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { PHOTO_BACKGROUND_LABEL, useBackground } from '../../hooks/useBackground';
import { useSettings } from '../../hooks/useSettings';
import { useStoredFileUri } from '../../hooks/useStoredFileUri';
import { PHOTO_BACKGROUND_ID } from '../../lib/display/backgroundSelection';
import { BackgroundDrawing } from '../backgrounds/BackgroundDrawing';
import { BackgroundPhoto } from '../backgrounds/BackgroundPhoto';
import { OptionGrid } from '../settings/OptionGrid';
import { BackgroundTile } from './BackgroundTile';

/** The twelve built-in backgrounds fill every row at each of these counts. */
const COLUMN_COUNTS = [3, 4, 6];
/** Fits the longest word of a label at the default text size. */
const MIN_TILE_WIDTH = 76;

export function BackgroundGrid(): ReactElement {
  const { display } = useAppRuntime().controllers;
  const { photoUri, builtIn } = useBackground();
  const storedPhotoUri = useStoredFileUri(useSettings((settings) => settings.backgroundUri));
  const { fontScale } = useWindowDimensions();
  const isPhotoSelected = photoUri !== null;
  return (
    <OptionGrid
      accessibilityLabel="Background"
      columnCounts={COLUMN_COUNTS}
      minCellWidth={MIN_TILE_WIDTH * fontScale}
    >
      {BACKGROUNDS.map((background) => (
        <BackgroundTile
          key={background.id}
          label={background.label}
          isSelected={!isPhotoSelected && background === builtIn}
          onSelect={() => display.selectBackground(background.id)}
        >
          <BackgroundDrawing background={background} isThumbnail />
        </BackgroundTile>
      ))}
      {storedPhotoUri !== null && (
        <BackgroundTile
          label={PHOTO_BACKGROUND_LABEL}
          isSelected={isPhotoSelected}
          onSelect={() => display.selectBackground(PHOTO_BACKGROUND_ID)}
        >
          <BackgroundPhoto uri={storedPhotoUri} />
        </BackgroundTile>
      )}
    </OptionGrid>
  );
}
