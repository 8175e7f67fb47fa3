import { useMutation, useQuery } from '@tanstack/react-query';

import { useAdapters } from './useServices';
import { useToast } from './useToast';
import {
  getSpeechLanguageTag,
  getTranscriptionAvailability,
  type TranscriptionAvailability,
} from '../services/voice/speechAvailability';

interface SpeechModel {
  /** Undefined until it has been read. It is read again on each return to the foreground. */
  availability: TranscriptionAvailability | undefined;
  isDownloading: boolean;
  /** The system has accepted the download. It may finish it later, so `availability` can stay `model_missing`. */
  isDownloadRequested: boolean;
  downloadModel(): void;
}

export function useSpeechModel(): SpeechModel {
  const adapters = useAdapters();
  const { showError } = useToast();
  const { data: availability, refetch } = useQuery({
    queryKey: ['speechAvailability'],
    queryFn: () => getTranscriptionAvailability(adapters),
  });
  const download = useMutation({
    mutationFn: () => adapters.speechRecognizer.downloadModel(getSpeechLanguageTag(adapters)),
    onSuccess: () => refetch(),
    onError: showError,
  });
  return {
    availability,
    isDownloading: download.isPending,
    isDownloadRequested: download.isSuccess,
    downloadModel: () => download.mutate(),
  };
}
