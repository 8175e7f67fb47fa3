import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DraftExport } from '../components/reportExport/DraftExport';
import { UploadedReportExport } from '../components/reportExport/UploadedReportExport';
import { Screen } from '../components/ui/Screen';
import { ScreenHeader } from '../components/ui/ScreenHeader';
import { useExportForm } from '../hooks/reportExport';

type ReportExportParams = { reportId: string } | { draftId: string };

export function ReportExportScreen({ route: { params } }: StaticScreenProps<ReportExportParams>): ReactNode {
  const { t } = useTranslation();
  const form = useExportForm();
  return (
    <Screen>
      <ScreenHeader title={t('reportExport.title')} />
      <FormProvider {...form}>
        {'reportId' in params ? (
          <UploadedReportExport reportId={params.reportId} />
        ) : (
          <DraftExport draftId={params.draftId} />
        )}
      </FormProvider>
    </Screen>
  );
}
