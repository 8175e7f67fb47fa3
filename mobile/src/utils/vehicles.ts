import type { TFunction } from 'i18next';

import type { VehicleColour, VehicleType } from '../types/api';
import type { IconName } from '../types/iconName';

export const vehicleIcons: Record<VehicleType, IconName> = {
  car: 'car',
  van: 'car',
  truck: 'bus',
  bus: 'bus',
  motorcycle: 'bicycle',
  bicycle: 'bicycle',
  other: 'speedometer',
};

interface Vehicle {
  vehicleType: VehicleType;
  vehicleColour: VehicleColour | null;
}

/** `White van`, or `Van` without a colour. */
export function describeVehicle({ vehicleType, vehicleColour }: Vehicle, t: TFunction): string {
  if (!vehicleColour) {
    return t(`vehicles.names.${vehicleType}`);
  }
  return t(`vehicles.colouredNames.${vehicleType}`, { colour: t(`vehicles.colourStems.${vehicleColour}`) });
}
