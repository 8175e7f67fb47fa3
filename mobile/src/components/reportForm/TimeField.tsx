import { isSameMinute } from 'date-fns/isSameMinute';
import { type ReactNode, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FieldRow } from './FieldRow';
import { useReportFormContext, userInputOptions } from '../../hooks/reportForm';
import { useAgeMinutes } from '../../hooks/useAgeMinutes';
import { useAdapters } from '../../hooks/useServices';
import { useTimeFormatter } from '../../hooks/useTimeFormatter';
import { convertFromPickerDate, convertToPickerDate } from '../../utils/pickerTime';
import { MAX_INCIDENT_AGE_MS } from '../../utils/reportValidation';
import { toIncidentTimestamp } from '../../utils/timestamps';

export function TimeField(): ReactNode {
  const { t } = useTranslation();
  const { DateTimePicker } = useAdapters();
  const { formatDayAndTime } = useTimeFormatter();
  const { control, setValue } = useReportFormContext();
  const { field, fieldState } = useController({ control, name: 'occurredAt' });
  const occurredAt = field.value;
  const ageMinutes = useAgeMinutes(occurredAt);
  // The time at which the picker was opened, or null while it is closed.
  const [maximumDate, setMaximumDate] = useState<Date | null>(null);

  function describeAge(): string {
    if (ageMinutes === 0) {
      return t('reportForm.justNow');
    }
    return ageMinutes > 0 && ageMinutes < 60
      ? t('reportForm.minutesAgo', { count: ageMinutes })
      : t('reportForm.timeOfIncident');
  }

  function openPicker(): void {
    setMaximumDate(convertToPickerDate(toIncidentTimestamp(new Date().toISOString(), occurredAt)));
  }

  function confirmDate(date: Date): void {
    setMaximumDate(null);
    // The picker drops the seconds, which must not count as a change.
    if (!isSameMinute(date, convertToPickerDate(occurredAt))) {
      setValue('occurredAt', convertFromPickerDate(date, occurredAt), userInputOptions);
    }
  }

  return (
    <>
      <FieldRow
        icon="time"
        title={formatDayAndTime(occurredAt)}
        subtitle={describeAge()}
        error={fieldState.error?.message}
        onPress={openPicker}
      />
      {maximumDate && (
        <DateTimePicker
          value={convertToPickerDate(occurredAt)}
          minimumDate={new Date(maximumDate.getTime() - MAX_INCIDENT_AGE_MS)}
          maximumDate={maximumDate}
          onConfirm={confirmDate}
          onCancel={() => setMaximumDate(null)}
        />
      )}
    </>
  );
}
