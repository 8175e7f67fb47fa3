import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { OptionRow } from './OptionRow';
import { useReportFormContext } from '../../hooks/reportForm';
import { vehicleColors } from '../../styles/colors';
import { radii, spacing } from '../../styles/layout';
import { createThemedStyles } from '../../styles/theme';
import type { VehicleColour } from '../../types/api';

const VEHICLE_COLOURS = Object.keys(vehicleColors) as VehicleColour[];

export function VehicleColourSwatches(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { control } = useReportFormContext();
  const { field } = useController({ control, name: 'vehicleColour' });
  return (
    <OptionRow
      label={t('reportForm.vehicleColour')}
      options={VEHICLE_COLOURS}
      value={field.value}
      onChange={field.onChange}
      getOptionLabel={(colour) => t(`vehicles.colours.${colour}`)}
      renderOption={(colour, isSelected) => (
        <View style={[styles.ring, isSelected && styles.selectedRing]}>
          <View style={[styles.swatch, { backgroundColor: vehicleColors[colour] }]} />
        </View>
      )}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  ring: {
    marginRight: spacing.sm + 2,
    padding: 2,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: radii.full,
  },
  selectedRing: { borderColor: colors.primary },
  swatch: { width: 34, height: 34, borderWidth: 1, borderColor: colors.outline, borderRadius: radii.full },
}));
