import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useDraftStatus } from '../../hooks/uploadStatus';
import type { Draft } from '../../stores/drafts';
import { PhotoImage } from '../photos/PhotoImage';
import { ReportSummaryCard } from '../reports/ReportSummaryCard';
import { Pill } from '../ui/Pill';

export function DraftCard({ draft }: { draft: Draft }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { icon, tone, label } = useDraftStatus(draft);
  const { occurredAt, description, plate, vehicleType, photos } = draft.values;
  const isUnfinished = draft.status === 'unfinished';
  return (
    <ReportSummaryCard
      title={isUnfinished ? t('drafts.draft') : t('drafts.pending')}
      occurredAt={occurredAt}
      description={description.trim()}
      plate={plate.trim()}
      vehicleType={vehicleType ?? 'other'}
      thumbnail={photos[0] && <PhotoImage photo={photos[0]} />}
      onPress={() => navigation.navigate(isUnfinished ? 'NewReport' : 'DraftDetail', { draftId: draft.id })}
    >
      <Pill icon={icon} tone={tone} label={label} />
    </ReportSummaryCard>
  );
}
