import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ListRow } from './ListRow';
import { spacing } from '../../styles/layout';
import type { IconName } from '../../types/iconName';

/** In dp at the default text size, including the icon. */
const MIN_TEXT_WIDTHS = { titleOnly: 118, withSubtitle: 150 };

interface ControlRowProps {
  icon: IconName;
  title: string;
  subtitle?: string;
  children: ReactNode;
}

/** A row with a wide control, which moves below the text when there is no room beside it. */
export function ControlRow({ children, ...rowProps }: ControlRowProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  const minTextWidth = rowProps.subtitle ? MIN_TEXT_WIDTHS.withSubtitle : MIN_TEXT_WIDTHS.titleOnly;
  return (
    <View role="group" aria-label={rowProps.title} style={styles.row}>
      <View style={[styles.text, { flexBasis: minTextWidth * fontScale }]}>
        <ListRow {...rowProps} />
      </View>
      <View style={styles.control}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
  },
  text: { flexGrow: 1, flexShrink: 1 },
  control: { maxWidth: '100%', paddingVertical: spacing.sm },
});
