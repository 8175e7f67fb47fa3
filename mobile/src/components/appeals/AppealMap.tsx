import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useDeferredValue, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { AppealSearch } from '../../hooks/useAppealSearch';
import { useAdapters } from '../../hooks/useServices';
import { floatingShadow, spacing } from '../../styles/layout';
import { countAppealsByCell } from '../../utils/appealMap';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';

/** In dp at the default text size. On a narrower screen, a labelled button would cover the map's attribution. */
const MIN_WIDTH_FOR_LABEL = 340;

function MyStatementsButton(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const buttonProps = {
    variant: 'surface',
    icon: 'eye',
    label: t('offers.own.listTitle'),
    style: styles.floating,
    onPress: () => navigation.navigate('MyStatements'),
  } as const;
  return width / fontScale < MIN_WIDTH_FOR_LABEL ? (
    <IconButton {...buttonProps} />
  ) : (
    <Button isCompact {...buttonProps} />
  );
}

interface AppealMapProps {
  search: AppealSearch;
  /** The height of the collapsed sheet. */
  bottomInset: number;
  onCellPress(cellId: string): void;
}

export function AppealMap({ search, bottomInset, onCellPress }: AppealMapProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { MapView } = useAdapters();
  const { selectedCellId } = search;
  // Markers render after the list, so their number does not delay the first content.
  const appeals = useDeferredValue(search.appeals);
  const cells = useMemo(
    () =>
      countAppealsByCell(appeals).map(({ count, ...cell }) => ({
        ...cell,
        marker: { count, label: t('appeals.marker', { count }), isSelected: cell.id === selectedCellId },
      })),
    [appeals, selectedCellId, t],
  );

  return (
    <>
      <MapView
        isInteractive
        label={t('appeals.mapLabel')}
        region={search.region}
        cells={cells}
        userPosition={search.devicePosition}
        bottomInset={bottomInset}
        style={StyleSheet.absoluteFill}
        onCellPress={onCellPress}
        onCenterChange={search.setMapCenter}
      />
      <View style={[styles.controls, styles.topControls, { top: insets.top + spacing.md }]}>
        {search.canSearchMapCenter && (
          <Button
            isCompact
            variant="surface"
            icon="search"
            label={t('appeals.searchArea')}
            style={styles.floating}
            onPress={search.searchMapCenter}
          />
        )}
      </View>
      <View style={[styles.controls, { bottom: bottomInset + spacing.lg }]}>
        <MyStatementsButton />
        <IconButton
          variant="surface"
          icon={search.source === 'device' ? 'navigate' : 'navigate-outline'}
          label={t('appeals.locate')}
          style={styles.floating}
          onPress={search.searchDevicePosition}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  controls: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  topControls: { justifyContent: 'center' },
  floating: { flexShrink: 1, boxShadow: floatingShadow },
});
