import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useReceivedOfferList } from '../../hooks/offers';
import { useExportActions } from '../../hooks/reportExport';
import type { ExportSource } from '../../types/reportExport';
import { PhotoImage } from '../photos/PhotoImage';
import { NextPageIndicator } from '../ui/NextPageIndicator';
import { RowGroup } from '../ui/RowGroup';
import { Section } from '../ui/Section';
import { SectionFallback } from '../ui/SectionFallback';
import { ShareRow } from '../ui/ShareRow';

/** Shares each photo of the report's witnesses as a file of its own. */
export function WitnessPhotoSection({ source, reportId }: { source: ExportSource; reportId: string }): ReactNode {
  const { t } = useTranslation();
  const { shareWitnessPhoto } = useExportActions(source);
  const query = useReceivedOfferList(reportId);

  if (!query.data) {
    return (
      <Section label={t('reportExport.witnessPhotos.section')}>
        <SectionFallback query={query} />
      </Section>
    );
  }

  const offers = query.data.filter(({ photos }) => photos.length > 0).sort((a, b) => a.witnessNumber - b.witnessNumber);
  if (offers.length === 0 && !query.hasNextPage) {
    return null;
  }
  return (
    <Section label={t('reportExport.witnessPhotos.section')}>
      <RowGroup>
        {offers.flatMap(({ photos, witnessNumber }) =>
          photos.map((photo, index) => (
            <ShareRow
              key={photo.id}
              icon="image"
              title={t('reportExport.witnessPhotos.photo', { witnessNumber, number: index + 1 })}
              subtitle={t('reportExport.witnessPhotos.exhibit', { witnessNumber, number: index + 1 })}
              thumbnail={<PhotoImage photo={photo} />}
              onShare={() => shareWitnessPhoto(photo, witnessNumber, index)}
            />
          )),
        )}
        {query.hasNextPage && <NextPageIndicator query={query} />}
      </RowGroup>
    </Section>
  );
}
