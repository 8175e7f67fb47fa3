import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { DictationTimer } from './DictationTimer';
import { LevelMeter } from './LevelMeter';
import { LiveTranscript } from './LiveTranscript';
import type { ActivePhaseName, Dictation } from '../../services/voice/dictation';
import type { TranscriptionAvailability } from '../../services/voice/speechAvailability';
import { radii, spacing } from '../../styles/layout';
import { createThemedStyles, useColors } from '../../styles/theme';
import { Card } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { Pill } from '../ui/Pill';
import { ScrollContent } from '../ui/ScrollContent';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface DictationRecorderProps {
  dictation: Dictation;
  phaseName: ActivePhaseName;
  availability: TranscriptionAvailability;
}

/** The timer, the meter and the transcript each subscribe to their own value, so an update re-renders only one of them. */
export function DictationRecorder({ dictation, phaseName, availability }: DictationRecorderProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const isBusy = phaseName !== 'recording';
  return (
    <ScrollContent>
      <View style={styles.controls}>
        <Pill icon="lock-closed" tone="success" label={t('dictate.staysOnPhone')} />
        <DictationTimer dictation={dictation} />
        <LevelMeter dictation={dictation} />
        <Touchable
          aria-label={t('dictate.stop')}
          aria-busy={isBusy}
          disabled={isBusy}
          onPress={() => void dictation.stop('user')}
          style={styles.stopButton}
        >
          <View style={styles.stopDisc}>
            {isBusy ? <ActivityIndicator aria-hidden color={colors.onPrimary} /> : <View style={styles.stopSymbol} />}
          </View>
        </Touchable>
        <Text variant="caption" color="textSecondary" align="center">
          {t(`dictate.hints.${phaseName}`)}
        </Text>
      </View>
      {availability === 'available' ? (
        <LiveTranscript dictation={dictation} />
      ) : (
        <>
          <Notice
            icon="information-circle"
            tone="warning"
            title={t('dictate.audioOnlyTitle')}
            message={t(`dictate.unavailableReasons.${availability}`)}
          />
          <Card>
            <Text role="heading" variant="sectionLabel" color="textSecondary">
              {t('dictate.promptLabel')}
            </Text>
            <Text variant="transcript">{t('dictate.prompt')}</Text>
          </Card>
        </>
      )}
    </ScrollContent>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // A tall phone's spare height is shared between these gaps and the transcript.
  controls: {
    flexGrow: 0.2,
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  stopButton: { padding: spacing.md, borderRadius: radii.full, backgroundColor: colors.dangerContainer },
  stopDisc: {
    width: 80,
    height: 80,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.danger,
  },
  stopSymbol: { width: 22, height: 22, borderRadius: spacing.xs, backgroundColor: colors.onPrimary },
}));
