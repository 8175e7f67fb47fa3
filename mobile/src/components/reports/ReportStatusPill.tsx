import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Report } from '../../types/api';
import { Pill } from '../ui/Pill';

export function ReportStatusPill({ report }: { report: Report }): ReactNode {
  const { t } = useTranslation();
  return (
    <Pill
      icon={report.appealStatus === 'none' ? 'checkmark' : undefined}
      label={t(`report.statuses.${report.appealStatus}`)}
    />
  );
}
