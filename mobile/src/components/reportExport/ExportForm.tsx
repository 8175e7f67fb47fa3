import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DetailFields } from './DetailFields';
import { DocumentSummary } from './DocumentSummary';
import { FileSection } from './FileSection';
import { MissingPlateCard } from './MissingPlateCard';
import { SectionToggles } from './SectionToggles';
import { SharePdfFooter } from './SharePdfFooter';
import { VerificationLinkSection } from './VerificationLinkSection';
import { WitnessPhotoSection } from './WitnessPhotoSection';
import type { ExportSource } from '../../types/reportExport';
import { Notice } from '../ui/Notice';
import { ScrollContent } from '../ui/ScrollContent';

export function ExportForm({ source }: { source: ExportSource }): ReactNode {
  const { t } = useTranslation();
  const { report } = source;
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
        {report && report.offerCount > 0 && <WitnessPhotoSection source={source} reportId={report.id} />}
        {report && <VerificationLinkSection report={report} />}
      </ScrollContent>
      <SharePdfFooter source={source} />
    </>
  );
}
