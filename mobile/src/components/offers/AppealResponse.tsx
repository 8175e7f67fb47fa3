import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OwnOfferCard } from './OwnOfferCard';
import { StatementField } from './StatementField';
import { UnsentPhotos } from './UnsentPhotos';
import { useOwnOffer } from '../../hooks/offers';
import type { StatementForm } from '../../hooks/useStatementForm';
import type { Appeal } from '../../types/api';
import { PhotoField } from '../photos/PhotoField';
import { Card } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { Section } from '../ui/Section';
import { SectionFallback } from '../ui/SectionFallback';

const MAX_PHOTO_COUNT = 3;

export interface AppealResponseProps {
  appeal: Appeal;
  form: StatementForm;
  /** The offer to show instead of the form. */
  offerId: string | null;
}

function SentStatement({ offerId }: { offerId: string }): ReactNode {
  const navigation = useNavigation();
  const query = useOwnOffer(offerId);
  if (!query.data) {
    return <SectionFallback query={query} />;
  }
  return (
    <OwnOfferCard
      offer={query.data}
      onPress={() => navigation.navigate('StatementDetail', { offerId }, { pop: true })}
    />
  );
}

/** What follows an appeal: the "I saw this" form, the statement that was sent, or a note that the appeal is the user's. */
export function AppealResponse({ appeal, form, offerId }: AppealResponseProps): ReactNode {
  const { t } = useTranslation();
  const { photos } = form;
  if (appeal.isOwn) {
    return <Notice icon="megaphone" title={t('appeals.ownTitle')} message={t('appeals.ownMessage')} />;
  }
  if (offerId) {
    return (
      <Section label={t('offers.own.title')}>
        <UnsentPhotos photos={photos} />
        <SentStatement offerId={offerId} />
      </Section>
    );
  }
  return (
    <>
      <Notice icon="eye-off" message={t('offers.form.notice')} />
      <Card>
        <StatementField form={form} />
        <PhotoField
          formId={appeal.id}
          photos={photos.unsentPhotos}
          maxCount={MAX_PHOTO_COUNT}
          onAdd={photos.addPhoto}
          onRemove={photos.removePhoto}
        />
      </Card>
    </>
  );
}
