import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PhotoImage } from './PhotoImage';
import { radii, spacing } from '../../styles/layout';
import { createThemedStyles } from '../../styles/theme';
import type { AnyPhoto } from '../../types/photo';
import { Touchable } from '../ui/Touchable';

interface ThumbnailTabsProps {
  photos: readonly AnyPhoto[];
  selectedIndex: number;
  onSelect(index: number): void;
}

export function ThumbnailTabs({ photos, selectedIndex, onSelect }: ThumbnailTabsProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.row}>
      {photos.map((photo, index) => (
        <Touchable
          key={photo.id}
          role="tab"
          aria-selected={index === selectedIndex}
          aria-label={t('photos.showNumber', { number: index + 1 })}
          onPress={() => onSelect(index)}
          style={[styles.tab, index === selectedIndex && styles.selectedTab]}
        >
          <PhotoImage photo={photo} style={styles.thumbnail} />
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', justifyContent: 'center' },
  tab: {
    flexShrink: 1,
    width: 58,
    aspectRatio: 1,
    padding: 2,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: radii.thumbnail,
  },
  selectedTab: { borderColor: colors.primary },
  thumbnail: { flex: 1, borderRadius: radii.thumbnail - spacing.xs, backgroundColor: colors.surfaceMuted },
}));
