import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useAdapters } from '../../hooks/useServices';
import { spacing } from '../../styles/layout';
import { Touchable } from '../ui/Touchable';

interface OptionRowProps<Option> {
  label: string;
  options: readonly Option[];
  value: Option | null;
  getOptionLabel(option: Option): string;
  renderOption(option: Option, isSelected: boolean): ReactNode;
  /** Receives null when the selected option is pressed again. */
  onChange(value: NoInfer<Option> | null): void;
}

/** An optional single choice that scrolls sideways to the edges of its card. */
export function OptionRow<Option extends string>({
  label,
  options,
  value,
  getOptionLabel,
  renderOption,
  onChange,
}: OptionRowProps<Option>): ReactNode {
  const { haptics } = useAdapters();

  function toggleOption(option: Option): void {
    haptics.playFeedback('selection');
    onChange(option === value ? null : option);
  }

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
    >
      <View role="radiogroup" aria-label={label} style={styles.row}>
        {options.map((option) => (
          <Touchable
            key={option}
            role="radio"
            aria-checked={option === value}
            aria-label={getOptionLabel(option)}
            onPress={() => toggleOption(option)}
            style={styles.option}
          >
            {renderOption(option, option === value)}
          </Touchable>
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { marginHorizontal: -spacing.lg },
  row: { flexDirection: 'row', paddingHorizontal: spacing.md },
  option: { alignItems: 'center', justifyContent: 'center' },
});
