import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useAccount } from './useAccount';
import { useToast } from './useToast';
import { UnreadableRecordingError } from '../services/voice/blob';
import { createVoicePlayer, type Track, type TrackState, type VoicePlayer } from '../services/voice/player';

/** The player that a screen's recordings share. It stops when the screen loses the focus. */
export function useVoicePlayer(): VoicePlayer {
  const account = useAccount();
  const [player] = useState(() => createVoicePlayer(account));
  useFocusEffect(useCallback(() => player.stopPlayback, [player]));
  return player;
}

interface TrackPlayback {
  /** Null unless `track` is the player's current track. */
  state: TrackState | null;
  togglePlayback(): void;
}

export function useTrackPlayback(player: VoicePlayer, track: Track): TrackPlayback {
  const { t } = useTranslation();
  const { showError, showFailure } = useToast();
  const state = useStore(player.store, ({ current }) => (current?.trackId === track.id ? current : null));

  // A track whose row is gone, because it was deleted, uploaded or scrolled away, could no longer be paused.
  useEffect(
    () => () => {
      if (player.store.getState().current?.trackId === track.id) {
        player.stopPlayback();
      }
    },
    [player, track.id],
  );

  function handleError(error: unknown): void {
    if (error instanceof UnreadableRecordingError) {
      showFailure(t('voiceNotes.unreadableTitle'));
    } else {
      showError(error);
    }
  }

  return { state, togglePlayback: () => void player.togglePlayback(track).catch(handleError) };
}
