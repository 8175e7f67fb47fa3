import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useReportPlate } from '../../hooks/reports';
import { useAdapters } from '../../hooks/useServices';
import type { Report } from '../../types/api';
import { describeVehicle } from '../../utils/vehicles';
import { ReportPhotos } from '../photos/ReportPhotos';
import { Card } from '../ui/Card';
import { Plate } from '../ui/Plate';
import { Text } from '../ui/Text';
import { WrapRow } from '../ui/WrapRow';
import { ReportVoiceAttachments } from '../voice/ReportVoiceAttachments';
import { ReportStatusPill } from './ReportStatusPill';

const MAP_SPAN_M = 800;

export function ReportContent({ report }: { report: Report }): ReactNode {
  const { t } = useTranslation();
  const { MapView } = useAdapters();
  const plate = useReportPlate(report);
  const { lat, lng } = report;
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
          {describeVehicle(report, t)}
        </Text>
        <ReportStatusPill report={report} />
      </WrapRow>
      {report.hasPlate && !plate && (
        <Text variant="caption" color="textSecondary">
          {t('report.plateOnAnotherPhone')}
        </Text>
      )}
      <Text selectable>{report.description}</Text>
      <ReportPhotos report={report} />
      <ReportVoiceAttachments report={report} />
    </Card>
  );
}

const styles = StyleSheet.create({
  map: { height: 120 },
  vehicle: { flexGrow: 1 },
});
