import { useMemo } from 'react';

import { useServices } from './useServices';
import { getErrorMessage } from '../services/apiError';

interface Toaster {
  showSuccess(message: string): void;
  showFailure(message: string): void;
  /** Shows the cause of a rejected API call in the user's words. */
  showError(error: unknown): void;
}

export function useToast(): Toaster {
  const { i18n, toastStore } = useServices();
  return useMemo(() => {
    const showFailure = (message: string): void => toastStore.setState({ toast: { kind: 'error', message } });
    return {
      showSuccess: (message) => toastStore.setState({ toast: { kind: 'success', message } }),
      showFailure,
      showError: (error) => showFailure(getErrorMessage(error, i18n.t)),
    };
  }, [i18n, toastStore]);
}
