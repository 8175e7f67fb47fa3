import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useCopyText } from '../../hooks/useCopyText';
import { useAdapters } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { contactKindIcons, createContactUrl, getContactKind } from '../../utils/contactDetails';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';
import { WrapRow } from '../ui/WrapRow';

/** The other person's e-mail address or phone number. */
export function RevealedDetail({ detail }: { detail: string }): ReactNode {
  const { t } = useTranslation();
  const { linking } = useAdapters();
  const { showFailure } = useToast();
  const copyText = useCopyText();
  const kind = getContactKind(detail);

  function openDetail(): void {
    linking.openUrl(createContactUrl(detail)).catch(() => showFailure(t('contacts.openFailed')));
  }

  return (
    <Section label={t(`contacts.theirDetail.${kind}`)}>
      <Card>
        <Text selectable variant="subheading">
          {detail}
        </Text>
        <WrapRow>
          <Button
            isCompact
            icon={contactKindIcons[kind]}
            label={t(`contacts.openDetail.${kind}`)}
            onPress={openDetail}
          />
          <Button
            isCompact
            variant="secondary"
            icon="copy-outline"
            label={t('contacts.copyDetail')}
            onPress={() => copyText(detail)}
          />
        </WrapRow>
      </Card>
      <Notice icon="shield" tone="warning" message={t('contacts.safetyAdvice')} />
    </Section>
  );
}
