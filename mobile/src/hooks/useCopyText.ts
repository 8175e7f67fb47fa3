import { useTranslation } from 'react-i18next';

import { useAdapters } from './useServices';
import { useToast } from './useToast';

/** Returns a function that copies text and confirms it with a toast. */
export function useCopyText(): (text: string) => void {
  const { t } = useTranslation();
  const { clipboard } = useAdapters();
  const { showSuccess, showError } = useToast();
  return (text) => void clipboard.copyText(text).then(() => showSuccess(t('common.copied')), showError);
}
