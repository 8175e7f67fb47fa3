import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PlateInput } from './PlateInput';
import { useReportFormContext, userInputOptions } from '../../hooks/reportForm';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

export function PlateField({ autoFocus }: { autoFocus?: boolean }): ReactNode {
  const { t } = useTranslation();
  const { control, setValue } = useReportFormContext();
  const {
    field: { ref, value, onChange },
    fieldState,
    formState,
  } = useController({ control, name: 'plate' });
  const keepsUnknownPlate = useWatch({ control, name: 'keepsUnknownPlate' });
  const hasUnknownPlate = formState.defaultValues?.keepsUnknownPlate;

  function setKeepsUnknownPlate(isKept: boolean): void {
    setValue('plate', '', userInputOptions);
    setValue('keepsUnknownPlate', isKept, userInputOptions);
  }

  if (keepsUnknownPlate) {
    return (
      <Notice
        icon="phone-portrait"
        title={t('report.plateOnAnotherPhone')}
        message={t('reportForm.unknownPlateMessage')}
      >
        <Button
          isCompact
          variant="surface"
          label={t('reportForm.replacePlate')}
          onPress={() => setKeepsUnknownPlate(false)}
        />
      </Notice>
    );
  }
  return (
    <>
      <PlateInput
        ref={ref}
        value={value}
        placeholder={t('reportForm.platePlaceholder')}
        error={fieldState.error?.message}
        autoFocus={autoFocus}
        onChangeText={onChange}
      />
      {hasUnknownPlate && (
        <Notice icon="warning" tone="warning" message={t('reportForm.emptyPlateHint')}>
          <Button
            isCompact
            variant="surface"
            label={t('reportForm.keepPlate')}
            onPress={() => setKeepsUnknownPlate(true)}
          />
        </Notice>
      )}
    </>
  );
}
