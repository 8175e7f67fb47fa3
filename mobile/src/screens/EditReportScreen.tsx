import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EditReportForm } from '../components/reportForm/EditReportForm';
import { QueryFallback } from '../components/ui/QueryFallback';
import { Screen } from '../components/ui/Screen';
import { ScreenHeader } from '../components/ui/ScreenHeader';
import { ScrollContent } from '../components/ui/ScrollContent';
import { Skeleton } from '../components/ui/Skeleton';
import type { FormInput } from '../hooks/formInput';
import { useReport } from '../hooks/reports';
import { hasErrorCode } from '../services/apiError';

export function EditReportScreen({ route }: StaticScreenProps<{ reportId: string; input?: FormInput }>): ReactNode {
  const { reportId, input } = route.params;
  const { t } = useTranslation();
  const query = useReport(reportId);
  return (
    <Screen>
      <ScreenHeader isModal title={t('reportForm.editTitle')} />
      {query.data && !hasErrorCode(query.error, 'not_found') ? (
        <EditReportForm report={query.data} input={input} />
      ) : (
        <ScrollContent>
          <QueryFallback
            query={query}
            skeleton={<Skeleton cards={['thumbnail', 'thumbnail', 'icon']} />}
            goneTitle={t('report.goneTitle')}
          />
        </ScrollContent>
      )}
    </Screen>
  );
}
