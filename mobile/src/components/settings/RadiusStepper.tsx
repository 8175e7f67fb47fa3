import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';

import { radii, spacing } from '../../styles/layout';
import { createThemedStyles } from '../../styles/theme';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';

const MIN_RADIUS_KM = 1;
const MAX_RADIUS_KM = 10;

interface RadiusStepperProps {
  radiusKm: number;
  isDisabled: boolean;
  onChange(radiusKm: number): void;
}

export function RadiusStepper({ radiusKm, isDisabled, onChange }: RadiusStepperProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();

  function changeRadius(newRadiusKm: number): void {
    onChange(newRadiusKm);
    AccessibilityInfo.announceForAccessibility(t('settings.alerts.radiusValue', { radiusKm: newRadiusKm }));
  }

  return (
    <View style={styles.stepper}>
      <IconButton
        icon="remove"
        label={t('settings.alerts.decreaseRadius')}
        isDisabled={isDisabled || radiusKm <= MIN_RADIUS_KM}
        onPress={() => changeRadius(radiusKm - 1)}
      />
      <Text variant="bodyStrong" color={isDisabled ? 'textSecondary' : 'text'} align="center" style={styles.value}>
        {t('settings.alerts.radiusValue', { radiusKm })}
      </Text>
      <IconButton
        icon="add"
        label={t('settings.alerts.increaseRadius')}
        isDisabled={isDisabled || radiusKm >= MAX_RADIUS_KM}
        onPress={() => changeRadius(radiusKm + 1)}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.surfaceMuted,
  },
  // It overlaps the padding of the buttons, so that the stepper fits beside its label on a small phone.
  value: { minWidth: 46, marginHorizontal: -spacing.sm, pointerEvents: 'none', fontVariant: ['tabular-nums'] },
}));
