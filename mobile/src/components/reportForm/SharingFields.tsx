import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useReportFormContext } from '../../hooks/reportForm';
import type { Report } from '../../types/api';
import { countDaysUntil } from '../../utils/timestamps';
import { Notice } from '../ui/Notice';
import { RowGroup } from '../ui/RowGroup';
import { ToggleRow } from '../ui/ToggleRow';

export function SharingFields({ report }: { report?: Report }): ReactNode {
  const { t } = useTranslation();
  const { control } = useReportFormContext();
  const { field: appealField } = useController({ control, name: 'seekWitnesses' });
  const { field: sharingField } = useController({ control, name: 'shareDescriptionWithMatches' });
  const hasAppealExpired = report?.appealClosesAt ? countDaysUntil(report.appealClosesAt) === 0 : false;
  return (
    <>
      <RowGroup>
        <ToggleRow
          icon="megaphone"
          title={t('reportForm.seekWitnesses')}
          subtitle={hasAppealExpired ? t('reportForm.appealExpired') : t('reportForm.seekWitnessesHint')}
          isDisabled={hasAppealExpired}
          value={appealField.value}
          onChange={appealField.onChange}
        />
        <ToggleRow
          icon="link"
          title={t('reportForm.shareDescription')}
          subtitle={t('reportForm.shareDescriptionHint')}
          value={sharingField.value}
          onChange={sharingField.onChange}
        />
      </RowGroup>
      {appealField.value && <Notice icon="eye" message={t('reportForm.appealShowsDescription')} />}
    </>
  );
}
