import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Button } from './Button';
import { spacing } from '../../styles/layout';
import { useColors } from '../../styles/theme';
import { loadNextPage, type PagedQuery } from '../../utils/pagination';

/** The end of a paged list: a spinner while the next page loads, or a button if it has not been loaded. */
export function NextPageIndicator({ query }: { query: PagedQuery }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  if (!query.hasNextPage) {
    return null;
  }
  if (query.isFetching) {
    return <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} style={styles.spinner} />;
  }
  const label = query.isFetchNextPageError ? t('common.tryAgain') : t('common.showMore');
  return <Button variant="plain" label={label} onPress={() => loadNextPage(query)} />;
}

const styles = StyleSheet.create({
  spinner: { padding: spacing.lg },
});
