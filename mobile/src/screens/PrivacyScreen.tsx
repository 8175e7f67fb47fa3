import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OperatorContactRow } from '../components/settings/OperatorContactRow';
import { ListRow } from '../components/ui/ListRow';
import { RowGroup } from '../components/ui/RowGroup';
import { Screen } from '../components/ui/Screen';
import { ScreenHeader } from '../components/ui/ScreenHeader';
import { ScrollContent } from '../components/ui/ScrollContent';
import { Section } from '../components/ui/Section';

const SECTIONS = [
  {
    name: 'hidden',
    tone: 'success',
    topics: [
      { name: 'identity', icon: 'person' },
      { name: 'position', icon: 'location' },
      { name: 'evidence', icon: 'images' },
    ],
  },
  {
    name: 'shared',
    tone: 'primary',
    topics: [
      { name: 'match', icon: 'link' },
      { name: 'appeal', icon: 'megaphone' },
      { name: 'statement', icon: 'eye' },
      { name: 'contact', icon: 'chatbubbles' },
    ],
  },
  {
    name: 'risks',
    tone: 'warning',
    topics: [
      { name: 'driver', icon: 'car' },
      { name: 'content', icon: 'create' },
    ],
  },
  {
    name: 'stored',
    tone: 'neutral',
    topics: [
      { name: 'server', icon: 'server' },
      { name: 'phone', icon: 'phone-portrait' },
      { name: 'maps', icon: 'map' },
    ],
  },
] as const;

export function PrivacyScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t('settings.privacy.title')} />
      <ScrollContent>
        {SECTIONS.map((section) => (
          <Section key={section.name} label={t(`settings.privacy.sections.${section.name}`)}>
            <RowGroup>
              {section.topics.map(({ name, icon }) => (
                <ListRow
                  key={name}
                  icon={icon}
                  tone={section.tone}
                  title={t(`settings.privacy.topics.${name}.title`)}
                  subtitle={t(`settings.privacy.topics.${name}.message`)}
                />
              ))}
            </RowGroup>
          </Section>
        ))}
        <RowGroup>
          <OperatorContactRow />
        </RowGroup>
      </ScrollContent>
    </Screen>
  );
}
