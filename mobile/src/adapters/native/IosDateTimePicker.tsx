import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/ui/Button';
import { Sheet } from '../../components/ui/Sheet';
import type { DateTimePickerProps } from '../system';

export function IosDateTimePicker({
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactNode {
  const { t } = useTranslation();
  const [selectedDate, setSelectedDate] = useState(value);
  return (
    <Sheet title={t('device.dateTimePickerTitle')} onClose={onCancel}>
      <NativeDateTimePicker
        mode="datetime"
        display="spinner"
        value={selectedDate}
        minimumDate={minimumDate}
        maximumDate={maximumDate}
        style={styles.picker}
        onValueChange={(_event, date) => setSelectedDate(date)}
      />
      <Button label={t('common.done')} onPress={() => onConfirm(selectedDate)} />
      <Button variant="neutral" label={t('common.cancel')} onPress={onCancel} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
