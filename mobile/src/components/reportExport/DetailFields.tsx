import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ExportOptions } from '../../types/reportExport';
import { Card } from '../ui/Card';
import { Footnote } from '../ui/Footnote';
import { FormTextField } from '../ui/FormTextField';
import { Section } from '../ui/Section';

/** What police forms ask for and the report does not hold. */
export function DetailFields(): ReactNode {
  const { t } = useTranslation();
  const { control, setFocus } = useFormContext<ExportOptions>();
  return (
    <>
      <Section label={t('reportExport.incident.section')}>
        <Card>
          <FormTextField
            control={control}
            name="landmark"
            label={t('reportExport.incident.landmark')}
            placeholder={t('reportExport.incident.landmarkPlaceholder')}
            autoComplete="off"
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => setFocus('driverDescription')}
          />
          <FormTextField
            control={control}
            name="driverDescription"
            label={t('reportExport.incident.driver')}
            placeholder={t('reportExport.incident.driverPlaceholder')}
            multiline
            style={styles.twoLines}
          />
        </Card>
        <Footnote>{t('reportExport.incident.note')}</Footnote>
      </Section>
      <Section label={t('reportExport.reporter.section')}>
        <Card>
          <FormTextField
            control={control}
            name="name"
            label={t('reportExport.reporter.name')}
            autoComplete="name"
            autoCapitalize="words"
            autoCorrect={false}
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => setFocus('address')}
          />
          <FormTextField
            control={control}
            name="address"
            label={t('reportExport.reporter.address')}
            autoComplete="street-address"
            autoCapitalize="words"
            autoCorrect={false}
            multiline
            style={styles.twoLines}
          />
          <FormTextField
            control={control}
            name="phone"
            label={t('reportExport.reporter.phone')}
            autoComplete="tel"
            inputMode="tel"
          />
        </Card>
        <Footnote>{t('reportExport.reporter.note')}</Footnote>
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  twoLines: { minHeight: 72 },
});
