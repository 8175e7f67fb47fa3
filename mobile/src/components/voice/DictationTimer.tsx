import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import type { Dictation } from '../../services/voice/dictation';
import { MAX_VOICE_NOTE_DURATION_SEC } from '../../stores/voiceNotes';
import { formatDuration } from '../../utils/duration';
import { Text } from '../ui/Text';

const WARNING_THRESHOLD_SEC = 30;

export function DictationTimer({ dictation }: { dictation: Dictation }): ReactNode {
  const { t } = useTranslation();
  const elapsedSec = useStore(dictation.store, (state) => state.elapsedSec);
  const remainingSec = MAX_VOICE_NOTE_DURATION_SEC - elapsedSec;
  return (
    <View accessible role="timer">
      <Text variant="timer" align="center" maxFontSizeMultiplier={1.2}>
        {formatDuration(elapsedSec)}
      </Text>
      {remainingSec > WARNING_THRESHOLD_SEC ? (
        <Text variant="caption" color="textSecondary" align="center">
          {t('dictate.timeLimit', { duration: formatDuration(MAX_VOICE_NOTE_DURATION_SEC) })}
        </Text>
      ) : (
        <Text variant="captionStrong" color="warning" align="center">
          {t('dictate.timeLeft', { duration: formatDuration(remainingSec) })}
        </Text>
      )}
    </View>
  );
}
