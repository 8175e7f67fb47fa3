import type { ReactNode } from 'react';
import { Controller, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { IconName } from '../../types/iconName';
import type { ExportOptions, ExportSection, ExportSource } from '../../types/reportExport';
import { listAvailableSections } from '../../utils/exportSource';
import { RowGroup } from '../ui/RowGroup';
import { Section } from '../ui/Section';
import { ToggleRow } from '../ui/ToggleRow';

const ICONS: Record<ExportSection, IconName> = {
  photos: 'images',
  transcripts: 'mic',
  statements: 'eye',
  matches: 'link',
  contacts: 'call',
  verificationLink: 'qr-code',
};

export function SectionToggles({ source }: { source: ExportSource }): ReactNode {
  const { t } = useTranslation();
  const { control } = useFormContext<ExportOptions>();
  const sections = listAvailableSections(source);
  if (sections.length === 0) {
    return null;
  }
  return (
    <Section label={t('reportExport.contentSection')}>
      <RowGroup>
        {sections.map(({ name, itemCount }) => (
          <Controller
            key={name}
            control={control}
            name={`sections.${name}`}
            render={({ field }) => (
              <ToggleRow
                icon={ICONS[name]}
                title={t(`reportExport.sections.${name}.title`)}
                subtitle={t(`reportExport.sections.${name}.subtitle`, { count: itemCount })}
                value={field.value}
                onChange={field.onChange}
              />
            )}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
