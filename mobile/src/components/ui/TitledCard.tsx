import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from './Card';
import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';
import { spacing } from '../../styles/layout';

interface TitledCardProps extends Pick<ListRowProps, 'icon' | 'tone' | 'title' | 'subtitle' | 'onPress'> {
  children: ReactNode;
}

/** A card that starts with a circled icon, a title and a subtitle. */
export function TitledCard({ children, onPress, ...rowProps }: TitledCardProps): ReactNode {
  return (
    <Card style={styles.card} onPress={onPress}>
      <ListRow {...rowProps} trailing={onPress && <Icon name="chevron-forward" size={18} color="textSecondary" />} />
      <View style={styles.body}>{children}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2, paddingTop: spacing.xs + 2 },
  body: { gap: spacing.md },
});
