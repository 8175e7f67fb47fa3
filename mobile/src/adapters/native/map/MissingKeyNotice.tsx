import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconCircle } from '../../../components/ui/IconCircle';
import { Text } from '../../../components/ui/Text';
import { spacing } from '../../../styles/layout';

export function MissingKeyNotice({ bottomInset = 0 }: { bottomInset?: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={[StyleSheet.absoluteFill, styles.notice, { bottom: bottomInset }]}>
      <IconCircle icon="map-outline" />
      <Text variant="bodyStrong" align="center">
        {t('device.mapUnavailableTitle')}
      </Text>
      <Text variant="caption" color="textSecondary" align="center">
        {t('device.mapUnavailableMessage')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { alignItems: 'center', justifyContent: 'center', gap: spacing.xs, paddingHorizontal: spacing.xl },
});
