import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { WrapRow } from './WrapRow';
import { type Tone, tones } from '../../styles/colors';
import { radii, spacing } from '../../styles/layout';
import { useColors } from '../../styles/theme';
import type { IconName } from '../../types/iconName';

interface NoticeProps {
  icon: IconName;
  tone?: Tone;
  title?: string;
  message: string;
  /** Compact buttons under the message. */
  children?: ReactNode;
}

export function Notice({ icon, tone = 'primary', title, message, children }: NoticeProps): ReactNode {
  const colors = useColors();
  const { foreground, background } = tones[tone];
  return (
    <View style={[styles.notice, { backgroundColor: colors[background] }]}>
      <Icon name={icon} size={18} color={foreground} />
      <View style={styles.body}>
        <View>
          {title ? (
            <Text variant="captionStrong" color={foreground}>
              {title}
            </Text>
          ) : null}
          <Text variant="caption" color={foreground}>
            {message}
          </Text>
        </View>
        {children ? <WrapRow>{children}</WrapRow> : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: spacing.sm + 2, padding: spacing.md, borderRadius: radii.input },
  body: { flex: 1, gap: spacing.sm },
});
