import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { VehicleColourSwatches } from './VehicleColourSwatches';
import { VehicleTypeChips } from './VehicleTypeChips';
import { useReportFormContext } from '../../hooks/reportForm';
import { describeVehicle } from '../../utils/vehicles';
import { Text } from '../ui/Text';
import { WrapRow } from '../ui/WrapRow';

/** The type and the colour. The heading repeats the selection in words, which may be scrolled out of view. */
export function VehicleField(): ReactNode {
  const { t } = useTranslation();
  const { control } = useReportFormContext();
  const [vehicleType, vehicleColour] = useWatch({ control, name: ['vehicleType', 'vehicleColour'] });
  const hasSelection = vehicleType !== null || vehicleColour !== null;
  return (
    <View>
      <WrapRow justify="space-between">
        <Text variant="bodyStrong">{t('reportForm.vehicle')}</Text>
        <Text variant="caption" color="textSecondary">
          {hasSelection
            ? describeVehicle({ vehicleType: vehicleType ?? 'other', vehicleColour }, t)
            : t('reportForm.optional')}
        </Text>
      </WrapRow>
      <VehicleTypeChips />
      <VehicleColourSwatches />
    </View>
  );
}
