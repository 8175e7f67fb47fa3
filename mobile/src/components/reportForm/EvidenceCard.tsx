import { useNavigation, useRoute } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { DescriptionField } from './DescriptionField';
import { ReportPhotoField } from './ReportPhotoField';
import { useFormVoiceNotes } from '../../hooks/useFormVoiceNotes';
import { spacing } from '../../styles/layout';
import type { Report } from '../../types/api';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { WrapRow } from '../ui/WrapRow';
import { VoiceNoteField } from '../voice/VoiceNoteField';

interface EvidenceCardProps {
  formId: string;
  report?: Report;
}

/** The description, the photos and the voice notes. */
export function EvidenceCard({ formId, report }: EvidenceCardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { key: formKey } = useRoute();
  const { canAttachNote } = useFormVoiceNotes(report);

  function openDictation(): void {
    Keyboard.dismiss();
    navigation.navigate('Dictate', { formKey, canAttachNote });
  }

  return (
    <Card style={styles.card}>
      <WrapRow justify="space-between">
        <Text variant="bodyStrong" aria-hidden>
          {t('reportForm.description')}
        </Text>
        <Button isCompact variant="secondary" icon="mic" label={t('reportForm.dictate')} onPress={openDictation} />
      </WrapRow>
      <DescriptionField />
      <ReportPhotoField formId={formId} report={report} />
      <VoiceNoteField report={report} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm + 2, paddingTop: spacing.sm + 2 },
});
