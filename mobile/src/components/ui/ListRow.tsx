import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { IconCircle } from './IconCircle';
import { Text } from './Text';
import { Touchable } from './Touchable';
import type { Tone } from '../../styles/colors';
import { spacing } from '../../styles/layout';
import type { IconName } from '../../types/iconName';

export interface ListRowProps {
  icon: IconName;
  tone?: Tone;
  /** An image that fills its parent. It covers the icon once it has loaded. */
  thumbnail?: ReactNode;
  title: string;
  subtitle?: string;
  subtitleLineCount?: number;
  /** Replaces the chevron of a pressable row; null leaves the end empty. */
  trailing?: ReactNode;
  isDisabled?: boolean;
  onPress?(): void;
}

export function ListRow({
  icon,
  tone,
  thumbnail,
  title,
  subtitle,
  subtitleLineCount,
  trailing,
  isDisabled,
  onPress,
}: ListRowProps): ReactNode {
  const content = (
    <>
      <View style={styles.leading}>
        <IconCircle icon={icon} tone={tone} />
        {thumbnail}
      </View>
      <View style={styles.text}>
        <Text variant="bodyStrong" color={tone === 'danger' ? 'danger' : 'text'}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textSecondary" numberOfLines={subtitleLineCount}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing}
    </>
  );
  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Touchable disabled={isDisabled} onPress={() => onPress()} style={styles.row}>
      {content}
      {trailing === undefined && <Icon name="chevron-forward" size={18} color="textSecondary" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: 60 },
  leading: { overflow: 'hidden', borderRadius: spacing.sm },
  text: { flex: 1, paddingVertical: spacing.sm + 2 },
});
