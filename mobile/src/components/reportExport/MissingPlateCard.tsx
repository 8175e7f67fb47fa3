import type { ReactNode } from 'react';
import { Controller, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ExportOptions } from '../../types/reportExport';
import { normalizePlate } from '../../utils/plates';
import { PlateInput } from '../reportForm/PlateInput';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';

/** Asks for a plate that was entered on another phone. */
export function MissingPlateCard(): ReactNode {
  const { t } = useTranslation();
  const { control } = useFormContext<ExportOptions>();
  return (
    <Card>
      <Controller
        control={control}
        name="plate"
        rules={{ validate: (plate) => !plate.trim() || normalizePlate(plate) !== null || t('errors.invalid_plate') }}
        render={({ field, fieldState }) => (
          <PlateInput
            ref={field.ref}
            value={field.value}
            placeholder={t('reportExport.incident.platePlaceholder')}
            error={fieldState.error?.message}
            onChangeText={field.onChange}
          />
        )}
      />
      <Text variant="caption" color="textSecondary">
        {t('reportExport.incident.plateMissing')}
      </Text>
    </Card>
  );
}
