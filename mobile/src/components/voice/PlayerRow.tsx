import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { Waveform, type WaveformBar } from './Waveform';
import { useTrackPlayback } from '../../hooks/useVoicePlayer';
import type { Track, VoicePlayer } from '../../services/voice/player';
import { radii, spacing } from '../../styles/layout';
import { createThemedStyles, useColors } from '../../styles/theme';
import { formatDuration } from '../../utils/duration';
import { normalizeLevels, resampleLevels } from '../../utils/waveform';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const ICON_SIZE = 34;

interface PlayerRowProps {
  player: VoicePlayer;
  track: Track;
  /** The input levels measured while recording. Without any, the bars are flat. */
  waveform: readonly number[];
  /** The formatted time of the recording, which tells the rows of a screen apart for a screen reader. */
  time: string;
}

export function PlayerRow({ player, track, waveform, time }: PlayerRowProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const { state, togglePlayback } = useTrackPlayback(player, track);
  const isPlaying = state?.status === 'playing';
  const isLoading = state?.status === 'loading';

  function getBars(barCount: number): WaveformBar[] {
    return normalizeLevels(resampleLevels(waveform, barCount)).map((level, index) => ({
      level,
      isDimmed: state !== null && (index / barCount) * track.durationSec >= state.positionSec,
    }));
  }

  return (
    <Touchable
      aria-label={t(isPlaying ? 'voiceNotes.pause' : 'voiceNotes.play', { time })}
      accessibilityHint={formatDuration(track.durationSec)}
      aria-busy={isLoading}
      onPress={togglePlayback}
      style={styles.row}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors.primary} style={styles.spinner} />
      ) : (
        <Icon name={isPlaying ? 'pause-circle' : 'play-circle'} size={ICON_SIZE} />
      )}
      <View style={styles.waveform}>
        <Waveform height={26} getBars={getBars} />
      </View>
      <Text variant="caption" color="textSecondary" style={styles.time}>
        {formatDuration(state?.positionSec ?? track.durationSec)}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm + 2,
    minHeight: 56,
    paddingLeft: spacing.sm + 2,
    paddingRight: spacing.md,
    borderRadius: radii.thumbnail,
    backgroundColor: colors.surfaceMuted,
  },
  spinner: { width: ICON_SIZE },
  waveform: { flex: 1 },
  time: { fontVariant: ['tabular-nums'] },
}));
