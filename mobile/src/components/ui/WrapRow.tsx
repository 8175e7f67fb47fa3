import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles/layout';

interface WrapRowProps {
  justify?: 'space-between';
  children: ReactNode;
}

/** A row that continues on the next line when a small phone or large text leaves no room. */
export function WrapRow({ justify, children }: WrapRowProps): ReactNode {
  return <View style={[styles.row, { justifyContent: justify }]}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
});
