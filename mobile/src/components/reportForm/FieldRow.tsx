import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles/layout';
import { FieldError } from '../ui/FieldError';
import { ListRow, type ListRowProps } from '../ui/ListRow';

/** A row that opens a picker, with its validation message underneath. */
export function FieldRow({ error, ...rowProps }: ListRowProps & { error: string | undefined }): ReactNode {
  return (
    <View style={error !== undefined && styles.invalid}>
      <ListRow {...rowProps} />
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  invalid: { paddingBottom: spacing.md },
});
