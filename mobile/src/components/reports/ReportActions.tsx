import { useNavigation } from '@react-navigation/native';
import { isFuture } from 'date-fns/isFuture';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { radii, sizes, spacing } from '../../styles/layout';
import type { Report } from '../../types/api';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { ScreenFooter } from '../ui/ScreenFooter';

/** At 100% text size. */
const MIN_WIDTH_FOR_TWO_LABELS = 385;

export function ReportActions({ report }: { report: Report }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const EditButton = width / fontScale >= MIN_WIDTH_FOR_TWO_LABELS ? Button : IconButton;
  const params = { reportId: report.id };
  return (
    <ScreenFooter>
      <View style={styles.row}>
        {isFuture(report.editableUntil) && (
          <EditButton
            variant="secondary"
            icon="create-outline"
            label={t('report.edit')}
            onPress={() => navigation.navigate('EditReport', params)}
            style={styles.edit}
          />
        )}
        <Button
          icon="document-text-outline"
          label={t('report.export')}
          onPress={() => navigation.navigate('ReportExport', params)}
          style={styles.export}
        />
      </View>
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  edit: { minWidth: sizes.mainAction, borderRadius: radii.button },
  export: { flex: 1, paddingHorizontal: spacing.md },
});
