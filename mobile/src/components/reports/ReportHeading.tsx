import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useCopyText } from '../../hooks/useCopyText';
import { useTimeFormatter } from '../../hooks/useTimeFormatter';
import { spacing } from '../../styles/layout';
import type { Report } from '../../types/api';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';

export function ReportHeading({ report }: { report: Report }): ReactNode {
  const { t } = useTranslation();
  const copyText = useCopyText();
  const { formatFullDateAndTime } = useTimeFormatter();
  return (
    <View style={styles.heading}>
      <View style={styles.caseNumber}>
        <Text role="heading" variant="title" numberOfLines={1} maxFontSizeMultiplier={1}>
          {report.caseNumber}
        </Text>
        <IconButton
          icon="copy-outline"
          label={t('report.copyCaseNumber')}
          onPress={() => copyText(report.caseNumber)}
        />
      </View>
      <Text color="textSecondary">{formatFullDateAndTime(report.occurredAt)}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingLeft: spacing.xs },
  caseNumber: { flexDirection: 'row', alignItems: 'center', marginVertical: -spacing.xs - 2, marginRight: -spacing.md },
});
