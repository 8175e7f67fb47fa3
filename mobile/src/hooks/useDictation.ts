import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from './useAccount';
import { useSessionState } from './useSessionState';
import { useToast } from './useToast';
import { createDictation, type Dictation } from '../services/voice/dictation';

/** Records from the moment the screen opens, and saves what exists when the screen loses the focus. */
export function useDictation(): { dictation: Dictation; restartDictation(): void } {
  const { t } = useTranslation();
  const account = useAccount();
  const { token } = useSessionState();
  const { showSuccess, showFailure } = useToast();

  function confirmSave(isPersisted: boolean): void {
    if (isPersisted) {
      showSuccess(t('dictate.saved'));
    } else {
      showFailure(t('dictate.notPersisted'));
    }
  }

  const [dictation, setDictation] = useState(() => createDictation(account, confirmSave));

  useFocusEffect(
    useCallback(() => {
      void dictation.start();
      return () => void dictation.stop('interruption');
    }, [dictation]),
  );

  // After a refused token, sign-in covers the screen without taking its focus.
  useEffect(() => {
    if (!token) {
      void dictation.stop('interruption');
    }
  }, [dictation, token]);

  return { dictation, restartDictation: () => setDictation(createDictation(account, confirmSave)) };
}
