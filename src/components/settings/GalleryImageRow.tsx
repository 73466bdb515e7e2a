import { useState, type ReactElement } from 'react';
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '../../constants/theme';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { useSettings } from '../../hooks/useSettings';
import { useStoredFileUri } from '../../hooks/useStoredFileUri';
import type { GalleryImageKey, ImageImportOutcome } from '../../lib/display/galleryImages';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { PressableArea } from '../common/PressableArea';
import { RowLabel } from '../common/RowLabel';
import { ImageImportFailure } from './ImageImportFailure';

const LABELS: Record<GalleryImageKey, string> = {
  backgroundUri: 'Background photo',
  customRearUri: 'Rear picture',
  customSideUri: 'Side picture',
};

interface GalleryImageRowProps {
  settingKey: GalleryImageKey;
}

/** Chooses, replaces and removes one gallery image. */
export function GalleryImageRow({ settingKey }: GalleryImageRowProps): ReactElement {
  const { display } = useAppRuntime().controllers;
  const uri = useStoredFileUri(useSettings((settings) => settings[settingKey]));
  const [importStatus, setImportStatus] = useState<ImageImportOutcome | 'busy' | null>(null);
  const [isConfirming, setIsConfirming] = useState(false);

  function importImage(): void {
    setImportStatus('busy');
    void display.importImage(settingKey).then(setImportStatus);
  }

  function removeImage(): void {
    setImportStatus(null);
    display.removeImage(settingKey);
  }

  const label = LABELS[settingKey];
  const isBusy = importStatus === 'busy';
  const actionText = uri === null ? 'Choose from gallery' : 'Replace from gallery';
  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <PressableArea
          aria-label={`${label}, ${actionText}`}
          aria-busy={isBusy}
          onPress={isBusy ? undefined : importImage}
          style={[styles.row, styles.importButton]}
        >
          <View style={styles.thumbnail}>
            <ThumbnailContent uri={uri} isBusy={isBusy} />
          </View>
          <RowLabel label={label} hint={isBusy ? 'Adding your picture…' : actionText} />
          {uri === null && <Icon name="chevron-forward" color={colors.textMuted} />}
        </PressableArea>
        {uri !== null && (
          <IconButton
            icon="trash-outline"
            accessibilityLabel={`Remove ${label.toLowerCase()}`}
            color={colors.textError}
            disabled={isBusy}
            onPress={() => setIsConfirming(true)}
          />
        )}
      </View>
      {importStatus !== null && !isBusy && <ImageImportFailure outcome={importStatus} />}
      <ConfirmSheet
        isVisible={isConfirming}
        title={`Remove ${label.toLowerCase()}?`}
        message="Sidehill deletes its own copy. The original stays in your gallery."
        confirmLabel="Remove"
        onConfirm={removeImage}
        onClose={() => setIsConfirming(false)}
      />
    </View>
  );
}

interface ThumbnailContentProps {
  uri: string | null;
  isBusy: boolean;
}

function ThumbnailContent({ uri, isBusy }: ThumbnailContentProps): ReactElement {
  if (isBusy) return <ActivityIndicator color={colors.accent} />;
  if (uri === null)
    return <Icon name="image-outline" size={sizes.iconLarge} color={colors.accent} />;
  return <Image source={{ uri }} style={StyleSheet.absoluteFill} />;
}

const styles = StyleSheet.create({
  container: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center' },
  importButton: { flex: 1, gap: spacing.md },
  thumbnail: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    overflow: 'hidden',
    borderRadius: radii.md,
    backgroundColor: colors.raised,
  },
});
