import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { radii, spacing } from '../../styles/layout';
import { createThemedStyles } from '../../styles/theme';
import { type ContactKind, contactKindIcons, contactKinds } from '../../utils/contactDetails';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface ContactKindPickerProps {
  value: ContactKind;
  onChange(kind: ContactKind): void;
}

export function ContactKindPicker({ value, onChange }: ContactKindPickerProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={t('contacts.form.heading')} style={styles.track}>
      {contactKinds.map((kind) => {
        const isSelected = kind === value;
        const color = isSelected ? 'onPrimary' : 'text';
        return (
          <Touchable
            key={kind}
            role="radio"
            aria-checked={isSelected}
            aria-label={t(`contacts.form.kinds.${kind}`)}
            style={[styles.segment, isSelected && styles.selectedSegment]}
            onPress={() => onChange(kind)}
          >
            <Icon name={contactKindIcons[kind]} size={18} color={color} />
            <Text variant="bodyStrong" color={color} maxFontSizeMultiplier={1.5}>
              {t(`contacts.form.kinds.${kind}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { flexDirection: 'row', borderRadius: radii.full, backgroundColor: colors.surfaceMuted },
  segment: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.surfaceMuted,
  },
  selectedSegment: { backgroundColor: colors.primary },
}));
