import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { OptionRow } from './OptionRow';
import { useReportFormContext } from '../../hooks/reportForm';
import { radii, spacing } from '../../styles/layout';
import { createThemedStyles } from '../../styles/theme';
import type { VehicleType } from '../../types/api';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

const VEHICLE_TYPES: readonly VehicleType[] = ['car', 'van', 'truck', 'bus', 'motorcycle', 'bicycle', 'other'];

export function VehicleTypeChips(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { control } = useReportFormContext();
  const { field } = useController({ control, name: 'vehicleType' });
  return (
    <OptionRow
      label={t('reportForm.vehicleType')}
      options={VEHICLE_TYPES}
      value={field.value}
      onChange={field.onChange}
      getOptionLabel={(type) => t(`vehicles.names.${type}`)}
      renderOption={(type, isSelected) => (
        <View style={[styles.chip, isSelected && styles.selectedChip]}>
          {isSelected && <Icon name="checkmark" size={16} color="onPrimary" />}
          <Text variant={isSelected ? 'bodyStrong' : 'body'} color={isSelected ? 'onPrimary' : 'text'}>
            {t(`vehicles.names.${type}`)}
          </Text>
        </View>
      )}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: 40,
    marginHorizontal: spacing.xs,
    paddingHorizontal: spacing.md + 2,
    borderRadius: radii.full,
    backgroundColor: colors.surfaceMuted,
  },
  selectedChip: { backgroundColor: colors.primary },
}));
