import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useAdapters } from '../../hooks/useServices';
import { useTimeFormatter } from '../../hooks/useTimeFormatter';
import { spacing } from '../../styles/layout';
import type { SharedView } from '../../types/api';
import { getCellId } from '../../utils/appealMap';
import { toPhoneTimestamp } from '../../utils/timestamps';
import { describeVehicle } from '../../utils/vehicles';
import { Card } from '../ui/Card';
import { ExpandableText } from '../ui/ExpandableText';
import { Pill } from '../ui/Pill';
import { Text } from '../ui/Text';
import { WrapRow } from '../ui/WrapRow';

const MAP_SPAN_M = 900;

interface AppealCardProps {
  appeal: SharedView;
  /** Pills that follow the time. */
  children?: ReactNode;
}

/** A report as other users see it. */
export function AppealCard({ appeal, children }: AppealCardProps): ReactNode {
  const { t } = useTranslation();
  const { MapView } = useAdapters();
  const { formatApproximateTime } = useTimeFormatter();
  const { cellLat: lat, cellLng: lng } = appeal;
  const region = useMemo(() => ({ center: { lat, lng }, spanM: MAP_SPAN_M }), [lat, lng]);
  const cells = [{ id: getCellId(appeal), center: region.center }];
  return (
    <Card
      style={styles.body}
      cover={
        <MapView
          isInteractive={false}
          label={t('appeals.areaLabel')}
          region={region}
          cells={cells}
          style={styles.map}
        />
      }
    >
      <Text role="heading" variant="heading" maxFontSizeMultiplier={1.5}>
        {describeVehicle(appeal, t)}
      </Text>
      <WrapRow>
        <Pill icon="time" label={formatApproximateTime(toPhoneTimestamp(appeal.occurredAt))} />
        {children}
      </WrapRow>
      <ExpandableText text={appeal.description} />
    </Card>
  );
}

const styles = StyleSheet.create({
  map: { height: 120 },
  body: { gap: spacing.sm },
});
