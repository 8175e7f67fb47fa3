import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { useIsOnline } from '../../hooks/useIsOnline';
import { radii, spacing } from '../../styles/layout';
import { createThemedStyles } from '../../styles/theme';

/** Sits under the header of a screen whose cached content stays readable offline. */
export function OfflineBanner(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  if (useIsOnline()) {
    return null;
  }
  return (
    <View aria-live="polite" style={styles.banner}>
      <Icon name="cloud-offline" size={16} color="warning" />
      <Text variant="captionStrong" color="warning" maxFontSizeMultiplier={1.4} style={styles.text}>
        {t('common.offlineBanner')}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: spacing.lg,
    marginBottom: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.thumbnail,
    backgroundColor: colors.warningContainer,
  },
  text: { flex: 1 },
}));
