import { StackActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CaseNumberCard } from '../components/drafts/CaseNumberCard';
import { Button } from '../components/ui/Button';
import { IconCircle } from '../components/ui/IconCircle';
import { Notice } from '../components/ui/Notice';
import { Screen } from '../components/ui/Screen';
import { ScreenFooter } from '../components/ui/ScreenFooter';
import { ScreenHeader } from '../components/ui/ScreenHeader';
import { ScrollContent } from '../components/ui/ScrollContent';
import { Text } from '../components/ui/Text';
import { useUploadedReport } from '../hooks/drafts';
import { spacing } from '../styles/layout';

export function ReportSavedScreen({ route }: StaticScreenProps<{ draftId: string }>): ReactNode {
  const { draftId } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const report = useUploadedReport(draftId);
  const params = report ? { reportId: report.id } : { draftId };

  function openDetail(): void {
    navigation.dispatch(StackActions.replace(report ? 'ReportDetail' : 'DraftDetail', params));
  }

  return (
    <Screen>
      <ScreenHeader isModal title={t('reportForm.newTitle')} />
      <ScrollContent style={styles.content}>
        <View style={styles.introduction}>
          <IconCircle icon="checkmark" tone="success" size={72} />
          <Text role="heading" variant="heading" align="center" maxFontSizeMultiplier={1.5}>
            {t('drafts.savedTitle')}
          </Text>
        </View>
        <CaseNumberCard draftId={draftId} />
        <Notice icon="alert-circle" tone="warning" title={t('drafts.policeTitle')} message={t('drafts.policeMessage')}>
          <Button
            isCompact
            variant="surface"
            label={t('report.export')}
            onPress={() => navigation.navigate('ReportExport', params)}
          />
        </Notice>
        <Notice icon="link" message={t('drafts.matchPromise')} />
      </ScrollContent>
      <ScreenFooter>
        <Button label={t('drafts.viewReport')} onPress={openDetail} />
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
  introduction: { alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
