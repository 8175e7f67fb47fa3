import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { useAdapters } from '../../hooks/useServices';

/** Opens the system settings, where a denied permission can be granted. */
export function OpenSettingsButton(props: Pick<ComponentProps<typeof Button>, 'variant' | 'isCompact'>): ReactNode {
  const { t } = useTranslation();
  const { linking } = useAdapters();
  return <Button label={t('common.openSettings')} onPress={() => void linking.openSettings()} {...props} />;
}
