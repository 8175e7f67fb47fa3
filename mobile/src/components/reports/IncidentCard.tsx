import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAdapters } from '../../hooks/useServices';
import { spacing } from '../../styles/layout';
import type { Report } from '../../types/api';
import { formatCoordinates } from '../../utils/geo';
import { describeVehicle } from '../../utils/vehicles';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Plate } from '../ui/Plate';
import { Text } from '../ui/Text';
import { WrapRow } from '../ui/WrapRow';

const MAP_SPAN_M = 800;

interface IncidentCardProps {
  incident: Pick<Report, 'lat' | 'lng' | 'vehicleType' | 'vehicleColour'>;
  plate: string | null;
  statusPill: ReactNode;
  children: ReactNode;
}

/** The map and the vehicle of a report or a draft, above its description and media. */
export function IncidentCard({ incident, plate, statusPill, children }: IncidentCardProps): ReactNode {
  const { t } = useTranslation();
  const { MapView } = useAdapters();
  const { lat, lng } = incident;
  const region = useMemo(() => ({ center: { lat, lng }, spanM: MAP_SPAN_M }), [lat, lng]);
  return (
    <Card
      cover={
        <MapView
          region={region}
          pin={region.center}
          isInteractive={false}
          label={t('report.mapLabel')}
          style={styles.map}
        />
      }
    >
      <WrapRow>
        {plate ? <Plate plate={plate} /> : null}
        <Text color="textSecondary" style={styles.vehicle}>
          {describeVehicle(incident, t)}
        </Text>
        {statusPill}
      </WrapRow>
      {children}
      <View style={styles.coordinates}>
        <Icon name="location" size={14} color="textSecondary" />
        <Text selectable variant="caption" color="textSecondary" maxFontSizeMultiplier={1.5}>
          {formatCoordinates(incident)}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  map: { height: 120 },
  coordinates: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  vehicle: { flexGrow: 1 },
});
