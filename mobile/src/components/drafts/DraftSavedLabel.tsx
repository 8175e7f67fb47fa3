import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useIsDraftTouched } from '../../hooks/drafts';
import { spacing } from '../../styles/layout';
import { Text } from '../ui/Text';

/** Appears once the draft holds input, which is when closing its form keeps it. */
export function DraftSavedLabel({ draftId }: { draftId: string }): ReactNode {
  const { t } = useTranslation();
  if (!useIsDraftTouched(draftId)) {
    return null;
  }
  return (
    <Text variant="caption" color="textSecondary" align="right" maxFontSizeMultiplier={1} style={styles.label}>
      {t('reportForm.draftSaved')}
    </Text>
  );
}

const styles = StyleSheet.create({
  label: { flexShrink: 1, paddingRight: spacing.md },
});
