import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useAccount } from './useAccount';
import { useToast } from './useToast';
import { UnreadableRecordingError } from '../services/voice/blob';
import {
  createVoicePlayer,
  PlaybackError,
  type Track,
  type TrackState,
  type VoicePlayer,
} from '../services/voice/player';

/** The player that a screen's recordings share. It stops when the screen loses the focus. */
export function useVoicePlayer(): VoicePlayer {
  const { t } = useTranslation();
  const account = useAccount();
  const { showError, showFailure } = useToast();

  function handleError(error: unknown): void {
    if (error instanceof UnreadableRecordingError) {
      showFailure(t('voiceNotes.unreadableTitle'));
    } else if (error instanceof PlaybackError) {
      showFailure(t('voiceNotes.playbackFailed'));
    } else {
      showError(error);
    }
  }

  const [player] = useState(() => createVoicePlayer(account, handleError));
  useFocusEffect(useCallback(() => player.stopPlayback, [player]));
  return player;
}

interface TrackPlayback {
  /** Null unless `track` is the player's current track. */
  state: TrackState | null;
  togglePlayback(): void;
}

export function useTrackPlayback(player: VoicePlayer, track: Track): TrackPlayback {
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

  return { state, togglePlayback: () => void player.togglePlayback(track) };
}
