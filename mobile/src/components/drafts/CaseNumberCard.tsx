import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import { PendingMediaPill } from './PendingMediaPill';
import { useDraft, useUploadedReport } from '../../hooks/drafts';
import { useDraftStatus } from '../../hooks/uploadStatus';
import { useCopyText } from '../../hooks/useCopyText';
import type { Draft } from '../../stores/drafts';
import { spacing } from '../../styles/layout';
import type { Report } from '../../types/api';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Pill } from '../ui/Pill';
import { Text } from '../ui/Text';

/** Shows "pending" with its cause, and then the case number as it arrives. */
export function CaseNumberCard({ draftId }: { draftId: string }): ReactNode {
  const { t } = useTranslation();
  const draft = useDraft(draftId);
  const report = useUploadedReport(draftId);
  return (
    <Card style={styles.card}>
      <Text variant="sectionLabel" color="textSecondary">
        {t('drafts.caseNumber')}
      </Text>
      <Text variant="title" color={report ? 'text' : 'textSecondary'} numberOfLines={1} maxFontSizeMultiplier={1}>
        {report?.caseNumber ?? t('drafts.pending')}
      </Text>
      {report ? <UploadedDetails report={report} /> : draft && <PendingDetails draft={draft} />}
    </Card>
  );
}

function UploadedDetails({ report: { id, caseNumber } }: { report: Report }): ReactNode {
  const { t } = useTranslation();
  const copyText = useCopyText();

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(t('drafts.caseNumberAnnouncement', { caseNumber }));
  }, [caseNumber, t]);

  return (
    <>
      <Button
        isCompact
        variant="secondary"
        icon="copy-outline"
        label={t('report.copyCaseNumber')}
        onPress={() => copyText(caseNumber)}
      />
      <PendingMediaPill reportId={id} />
    </>
  );
}

function PendingDetails({ draft }: { draft: Draft }): ReactNode {
  const { explanation, ...status } = useDraftStatus(draft);
  return (
    <>
      <Pill {...status} />
      <Text aria-live="polite" variant="caption" color="textSecondary" align="center">
        {explanation}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: spacing.sm + 2, paddingVertical: spacing.xl - spacing.xs },
});
