import BottomSheet, { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { useFocusEffect } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { TFunction } from 'i18next';
import { type ReactNode, useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppealListFallback } from './AppealListFallback';
import { AppealRow } from './AppealRow';
import { SEARCH_RADIUS_KM } from '../../hooks/appeals';
import type { AppealSearch } from '../../hooks/useAppealSearch';
import { useAdapters } from '../../hooks/useServices';
import { hasErrorCode } from '../../services/apiError';
import { spacing } from '../../styles/layout';
import type { Appeal } from '../../types/api';
import { loadNextPage } from '../../utils/pagination';
import { Divider } from '../ui/Divider';
import { IconButton } from '../ui/IconButton';
import { NextPageIndicator } from '../ui/NextPageIndicator';
import { sheetAppearance } from '../ui/sheetAppearance';
import { Text } from '../ui/Text';

interface AppealSheetProps {
  search: AppealSearch;
  collapsedHeight: number;
}

function describeResults(
  { appeals, locationStatus, query, selectedAppeals, source }: AppealSearch,
  t: TFunction,
): { title: string; subtitle?: string } {
  const selectedCount = selectedAppeals.length;
  if (selectedCount > 0) {
    const title = t('appeals.counts.map', { count: selectedCount, total: selectedCount });
    return { title, subtitle: t('appeals.cellScope') };
  }
  if (source && query.data) {
    const count = appeals.length;
    const title = t(`appeals.counts.${source}`, { count, total: query.hasNextPage ? `${count}+` : count });
    return { title, subtitle: t('appeals.searchScope', { radiusKm: SEARCH_RADIUS_KM }) };
  }
  if (query.error) {
    return { title: hasErrorCode(query.error, 'network') ? t('common.offlineTitle') : t('common.loadFailedTitle') };
  }
  const isLocating = !source && locationStatus === 'locating';
  return { title: t('appeals.listTitle'), subtitle: isLocating ? t('appeals.location.locating') : undefined };
}

export function AppealSheet({ search, collapsedHeight }: AppealSheetProps): ReactNode {
  const { t } = useTranslation();
  const { lifecycle } = useAdapters();
  const insets = useSafeAreaInsets();
  const [isExpanded, setIsExpanded] = useState(false);
  const snapPoints = useMemo(() => [collapsedHeight, '100%'], [collapsedHeight]);
  const refresh = useMutation({ mutationFn: () => search.query.refetch() });
  const hasSelection = search.selectedAppeals.length > 0;
  const { title, subtitle } = describeResults(search, t);

  useFocusEffect(
    useCallback(
      () =>
        lifecycle.onBackPress(() => {
          setIsExpanded(false);
          return isExpanded;
        }),
      [isExpanded, lifecycle],
    ),
  );

  return (
    <BottomSheet
      {...sheetAppearance}
      index={isExpanded ? 1 : 0}
      snapPoints={snapPoints}
      topInset={insets.top + spacing.sm}
      enableDynamicSizing={false}
      onChange={(index) => setIsExpanded(index === 1)}
    >
      <View style={styles.header}>
        <View aria-live="polite" style={styles.headerText}>
          <Text role="heading" variant="heading" maxFontSizeMultiplier={1.2}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.3}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        {hasSelection && (
          <IconButton
            variant="neutral"
            icon="close"
            label={t('appeals.showAll')}
            onPress={() => search.selectCell(null)}
          />
        )}
        <IconButton
          icon={isExpanded ? 'map-outline' : 'list'}
          label={isExpanded ? t('appeals.showMap') : t('appeals.showList')}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      </View>
      <BottomSheetFlatList<Appeal>
        data={hasSelection ? search.selectedAppeals : search.appeals}
        renderItem={({ item }) => <AppealRow appeal={item} devicePosition={search.devicePosition} />}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <View style={styles.fallback}>
            <AppealListFallback search={search} />
          </View>
        }
        ListFooterComponent={search.query.data && <NextPageIndicator query={search.query} />}
        contentContainerStyle={styles.list}
        refreshing={refresh.isPending}
        onRefresh={search.source ? () => refresh.mutate() : undefined}
        onEndReached={search.query.isSuccess ? () => loadNextPage(search.query) : undefined}
      />
    </BottomSheet>
  );
}

const SIDE_PADDING = spacing.lg + spacing.xs;

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', paddingLeft: SIDE_PADDING, paddingRight: spacing.sm },
  headerText: { flex: 1, paddingBottom: spacing.xs },
  list: { paddingHorizontal: SIDE_PADDING, paddingBottom: spacing.lg },
  fallback: { paddingTop: spacing.sm },
});
