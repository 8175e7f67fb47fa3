import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { useTimeFormatter } from '../../hooks/useTimeFormatter';
import { lightColors } from '../../styles/colors';
import { spacing } from '../../styles/layout';
import type { ExportSource } from '../../types/reportExport';
import { describeVehicle } from '../../utils/vehicles';
import { Card } from '../ui/Card';
import { Plate } from '../ui/Plate';
import { Text } from '../ui/Text';
import { WrapRow } from '../ui/WrapRow';

export function DocumentSummary({ source }: { source: ExportSource }): ReactNode {
  const { t } = useTranslation();
  const { formatFullDateAndTime } = useTimeFormatter();
  return (
    <Card>
      <View style={styles.row}>
        <PageThumbnail />
        <View style={styles.text}>
          <Text variant="subheading" maxFontSizeMultiplier={1.2}>
            {source.report?.caseNumber ?? t('pdf.notUploaded')}
          </Text>
          <Text variant="caption" color="textSecondary">
            {formatFullDateAndTime(source.occurredAt)}
          </Text>
          <WrapRow>
            {source.plate ? <Plate plate={source.plate} /> : null}
            <Text variant="caption" color="textSecondary">
              {describeVehicle(source, t)}
            </Text>
          </WrapRow>
        </View>
      </View>
      {!source.report && (
        <Text variant="caption" color="textSecondary">
          {t('reportExport.draftNote')}
        </Text>
      )}
    </Card>
  );
}

/** Paper is white in both themes. */
function PageThumbnail(): ReactNode {
  return (
    <Svg aria-hidden width={54} height={74} viewBox="0 0 54 74" fill="none" strokeLinecap="round">
      <Rect x={0.5} y={0.5} width={53} height={73} rx={5} fill={lightColors.surface} stroke={lightColors.outline} />
      <Path d="M9 11h18" stroke={lightColors.primary} strokeWidth={4} />
      <Path d="M8 18h38" stroke={lightColors.primary} />
      <Path d="M8 25h38M8 31h28" stroke={lightColors.outline} strokeWidth={2} opacity={0.5} />
      <Path d="M7 37h19v14H7zM28 37h19v14H28z" fill={lightColors.mapWater} />
      <Path d="M8 64c4-10 7-8 5-1 4-6 5 2 8-1s4 1 8 0" stroke={lightColors.text} />
      <Path d="M38 57h4v4h-4zM43 57h4v4h-4zM38 62h4v4h-4zM44 63h2v2h-2z" fill={lightColors.text} />
    </Svg>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  text: { flex: 1, gap: spacing.xs },
});
