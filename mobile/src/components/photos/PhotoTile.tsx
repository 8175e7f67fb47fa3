import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PhotoImage } from './PhotoImage';
import { radii } from '../../styles/layout';
import { createThemedStyles } from '../../styles/theme';
import type { AnyPhoto } from '../../types/photo';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

/** Four tiles fit a card on a 390 dp screen, and three on a 320 dp screen. */
export const tileShape = {
  width: 75,
  height: 75,
  alignItems: 'center',
  justifyContent: 'center',
  borderRadius: radii.thumbnail,
} as const;

interface PhotoTileProps {
  photo: AnyPhoto;
  /** All photos of the viewer that the tile opens, including `photo`. */
  photos: readonly AnyPhoto[];
}

export function PhotoTile({ photo, photos }: PhotoTileProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const index = photos.indexOf(photo);
  return (
    <Touchable
      aria-label={t('photos.position', { number: index + 1, total: photos.length })}
      onPress={() => navigation.navigate('PhotoViewer', { photos, initialIndex: index })}
      style={styles.tile}
    >
      <Icon name="image-outline" size={24} color="outline" />
      <PhotoImage photo={photo} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: { ...tileShape, overflow: 'hidden', backgroundColor: colors.surfaceMuted },
}));
