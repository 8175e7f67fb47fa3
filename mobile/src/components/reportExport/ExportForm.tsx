import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DetailFields } from './DetailFields';
import { DocumentSummary } from './DocumentSummary';
import { FileSection } from './FileSection';
import { MissingPlateCard } from './MissingPlateCard';
import { SectionToggles } from './SectionToggles';
import { SharePdfFooter } from './SharePdfFooter';
import { VerificationLinkSection } from './VerificationLinkSection';
import type { ExportSource } from '../../types/reportExport';
import { Notice } from '../ui/Notice';
import { ScrollContent } from '../ui/ScrollContent';

export function ExportForm({ source }: { source: ExportSource }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <ScrollContent>
        <DocumentSummary source={source} />
        <Notice
          icon="time"
          tone="warning"
          title={t('reportExport.policeTitle')}
          message={t('reportExport.policeMessage')}
        />
        {source.hasPlate && !source.plate && <MissingPlateCard />}
        <SectionToggles source={source} />
        <DetailFields />
        <FileSection source={source} />
        {source.report && <VerificationLinkSection report={source.report} />}
      </ScrollContent>
      <SharePdfFooter source={source} />
    </>
  );
}
