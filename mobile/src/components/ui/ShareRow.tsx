import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';
import { useSharing } from '../../hooks/useSharing';
import { useToast } from '../../hooks/useToast';
import { useColors } from '../../styles/theme';

interface ShareRowProps extends Pick<ListRowProps, 'icon' | 'thumbnail' | 'title' | 'subtitle'> {
  /** Prepares a file and opens the share sheet. A rejection is shown as a toast. */
  onShare(): Promise<void>;
}

export function ShareRow({ onShare, ...rowProps }: ShareRowProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { isPending, isBlocked, startSharing } = useSharing(useToast().showError);
  return (
    <ListRow
      {...rowProps}
      isDisabled={isBlocked}
      trailing={
        isPending ? (
          <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} />
        ) : (
          <Icon name="share-outline" />
        )
      }
      onPress={() => startSharing(onShare)}
    />
  );
}
