import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { radii, sizes, spacing } from '../../styles/layout';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { ScreenFooter } from '../ui/ScreenFooter';

/** At 100% text size. */
const MIN_WIDTH_FOR_TWO_LABELS = 385;

interface IncidentActionsProps {
  /** Without it, there is no Edit button. */
  onEdit?(): void;
  onExport(): void;
}

/** The footer of a report or a draft. */
export function IncidentActions({ onEdit, onExport }: IncidentActionsProps): ReactNode {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const EditButton = width / fontScale >= MIN_WIDTH_FOR_TWO_LABELS ? Button : IconButton;
  return (
    <ScreenFooter>
      <View style={styles.row}>
        {onEdit && (
          <EditButton
            variant="secondary"
            icon="create-outline"
            label={t('report.edit')}
            onPress={onEdit}
            style={styles.edit}
          />
        )}
        <Button icon="document-text-outline" label={t('report.export')} onPress={onExport} style={styles.export} />
      </View>
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  edit: { minWidth: sizes.mainAction, borderRadius: radii.button },
  export: { flex: 1, paddingHorizontal: spacing.md },
});
