import type { DateTimePickerProps } from '@sightline/mobile/src/adapters/system';
import { fixedColors } from '@sightline/mobile/src/styles/colors';
import { radii, sizes, spacing } from '@sightline/mobile/src/styles/layout';
import { createThemedStyles } from '@sightline/mobile/src/styles/theme';
import { typography } from '@sightline/mobile/src/styles/typography';
import { isValid } from 'date-fns/isValid';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { type ReactElement, useState } from 'react';
import { Modal, Pressable, Text, TextInput, View } from 'react-native';

/** It ignores `minimumDate` and `maximumDate`, so that the app's own validation can be reached. */
export function FakeDateTimePicker({ value, onConfirm, onCancel }: DateTimePickerProps): ReactElement {
  const styles = useStyles();
  const [date, setDate] = useState(lightFormat(value, 'yyyy-MM-dd'));
  const [time, setTime] = useState(lightFormat(value, 'HH:mm'));
  const [hasError, setHasError] = useState(false);

  function confirmValue(): void {
    const parsedValue = parseISO(`${date.trim()}T${time.trim().padStart(5, '0')}`);
    if (isValid(parsedValue)) {
      onConfirm(parsedValue);
    } else {
      setHasError(true);
    }
  }

  return (
    <Modal transparent aria-label="Choose when" onRequestClose={onCancel}>
      <View style={styles.backdrop}>
        <View style={styles.dialog}>
          <Text role="heading" style={styles.title}>
            Choose when
          </Text>
          <View style={styles.row}>
            <View style={styles.dateField}>
              <Text style={styles.label}>Date</Text>
              <TextInput aria-label="Date" style={styles.input} value={date} onChangeText={setDate} />
            </View>
            <View style={styles.timeField}>
              <Text style={styles.label}>Time</Text>
              <TextInput aria-label="Time" style={styles.input} value={time} onChangeText={setTime} />
            </View>
          </View>
          {hasError && (
            <Text role="alert" style={styles.error}>
              Enter the date as YYYY-MM-DD and the time as HH:MM.
            </Text>
          )}
          <View style={styles.row}>
            <Pressable role="button" style={styles.button} onPress={onCancel}>
              <Text style={styles.cancelLabel}>Cancel</Text>
            </Pressable>
            <Pressable role="button" style={[styles.button, styles.doneButton]} onPress={confirmValue}>
              <Text style={styles.doneLabel}>Done</Text>
            </Pressable>
          </View>
        </View>
      </View>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.lg,
    backgroundColor: fixedColors.scrim,
  },
  dialog: {
    width: '100%',
    maxWidth: 342,
    gap: spacing.lg,
    padding: spacing.xl,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  title: { ...typography.heading, color: colors.text },
  row: { flexDirection: 'row', gap: spacing.md },
  dateField: { flex: 3, gap: spacing.xs },
  timeField: { flex: 2, gap: spacing.xs },
  label: { ...typography.captionStrong, color: colors.textSecondary },
  input: {
    ...typography.body,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderRadius: radii.input,
    borderColor: colors.outline,
    color: colors.text,
  },
  error: { ...typography.caption, color: colors.danger },
  button: {
    flex: 1,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.button,
    backgroundColor: colors.primaryContainer,
  },
  doneButton: { backgroundColor: colors.primary },
  cancelLabel: { ...typography.button, color: colors.primary },
  doneLabel: { ...typography.button, color: colors.onPrimary },
}));
