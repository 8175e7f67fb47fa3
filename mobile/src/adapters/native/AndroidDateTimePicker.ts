import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';

import type { DateTimePickerProps } from '../system';
import { readLocaleSettings } from './locale';

/** Android has no combined dialog, so a time dialog follows the date dialog. */
export function AndroidDateTimePicker({
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps): null {
  // The date dialog's result keeps the time of day of `value`.
  const [selectedDate, setSelectedDate] = useState<Date | null>(null);
  const mode = selectedDate ? 'time' : 'date';

  // An effect event, because opening the dialog again for changed props would reset the user's selection.
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode,
      value: selectedDate ?? value,
      minimumDate,
      maximumDate,
      is24Hour: readLocaleSettings().uses24HourClock,
      onValueChange: (_event, date) => (mode === 'date' ? setSelectedDate(date) : onConfirm(date)),
      onDismiss: onCancel,
      onError: () => onCancel(),
    });
  });

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}
