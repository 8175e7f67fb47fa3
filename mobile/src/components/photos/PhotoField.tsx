import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { PhotoGallery } from './PhotoGallery';
import { PhotoPermissionNotice } from './PhotoPermissionNotice';
import { tileShape } from './PhotoTile';
import { type PhotoPickerOptions, usePhotoPicker } from '../../hooks/photos';
import { radii, spacing } from '../../styles/layout';
import { createThemedStyles, useColors } from '../../styles/theme';
import type { AnyPhoto } from '../../types/photo';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

const SOURCES = [
  { source: 'camera', icon: 'camera-outline' },
  { source: 'photoLibrary', icon: 'images-outline' },
] as const;

interface PhotoFieldProps<Photo> extends Omit<PhotoPickerOptions, 'remainingCount'> {
  photos: readonly Photo[];
  maxCount: number;
  onRemove(photo: Photo): void;
}

export function PhotoField<Photo extends AnyPhoto>({
  photos,
  maxCount,
  onRemove,
  ...pickerOptions
}: PhotoFieldProps<Photo>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const [photoToRemove, setPhotoToRemove] = useState<Photo | null>(null);
  const remainingCount = maxCount - photos.length;
  const { isDenied, isImporting, addPhotos } = usePhotoPicker({ ...pickerOptions, remainingCount });

  const renderRemoveButton = (photo: Photo, index: number): ReactNode => (
    <Touchable
      aria-label={t('photos.removeNumber', { number: index + 1 })}
      onPress={() => setPhotoToRemove(photo)}
      style={styles.removeButton}
    >
      <View style={styles.removeBadge}>
        <Icon name="close" size={14} color="surface" />
      </View>
    </Touchable>
  );

  return (
    <View style={styles.field}>
      <PhotoGallery photos={photos} renderOverlay={renderRemoveButton}>
        {isImporting && (
          <ActivityIndicator aria-label={t('photos.importing')} color={colors.primary} style={styles.addTile} />
        )}
        {!isImporting &&
          remainingCount > 0 &&
          SOURCES.map(({ source, icon }) => (
            <Touchable
              key={source}
              aria-label={t(`photos.sources.${source}`)}
              disabled={isDenied[source]}
              onPress={() => addPhotos(source)}
              style={styles.addTile}
            >
              <Icon name={icon} size={26} />
            </Touchable>
          ))}
      </PhotoGallery>
      {remainingCount > 0 && <PhotoPermissionNotice isDenied={isDenied} />}
      {photoToRemove && (
        <ConfirmSheet
          isDestructive
          title={t('photos.removeTitle')}
          message={t('photos.removeMessage')}
          confirmLabel={t('photos.remove')}
          onConfirm={async () => onRemove(photoToRemove)}
          onClose={() => setPhotoToRemove(null)}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: spacing.md },
  addTile: { ...tileShape, borderWidth: 1, borderStyle: 'dashed', borderColor: colors.outline },
  // It overhangs the corner, so that the tile's center still opens the viewer.
  removeButton: {
    position: 'absolute',
    top: -spacing.md,
    right: -spacing.sm,
    alignItems: 'flex-end',
    paddingTop: spacing.sm,
    paddingRight: spacing.xs,
  },
  removeBadge: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: radii.full,
    backgroundColor: colors.text,
  },
}));
