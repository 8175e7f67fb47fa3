import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from './IconButton';
import { Text } from './Text';
import { sizes, spacing } from '../../styles/layout';

interface ScreenHeaderProps {
  title: string;
  /** Shows a close button instead of a back button. */
  isModal?: boolean;
  trailing?: ReactNode;
}

/** The header of a screen in the stack. */
export function ScreenHeader({ title, isModal, trailing }: ScreenHeaderProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <View style={styles.side}>
        <IconButton
          icon={isModal ? 'close' : 'chevron-back'}
          label={isModal ? t('common.close') : t('common.back')}
          onPress={navigation.goBack}
        />
      </View>
      <Text role="heading" variant="subheading" align="center" maxFontSizeMultiplier={1.4} style={styles.title}>
        {title}
      </Text>
      <View style={[styles.side, styles.trailing]}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', padding: spacing.xs },
  side: { flex: 1, flexDirection: 'row', minWidth: sizes.touchTarget },
  trailing: { justifyContent: 'flex-end' },
  title: { flexShrink: 1 },
});
