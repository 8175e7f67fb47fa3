import { useEffect } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { useAccount } from './useAccount';
import { useServices } from './useServices';
import { getPhotoFileName, getWitnessPhotoFileName } from '../services/reportExport/fileNames';
import { sharePhoto, shareRecording } from '../services/reportExport/mediaFiles';
import { sharePdf } from '../services/reportExport/sharePdf';
import { obtainVerificationUrl, revokeVerificationUrl } from '../services/reportExport/verificationLink';
import type { AudioFile } from '../stores/voiceNotes';
import type { VoiceAttachment } from '../types/api';
import type { AnyPhoto } from '../types/photo';
import type { ExportOptions, ExportSource } from '../types/reportExport';

const DEFAULT_SECTIONS: ExportOptions['sections'] = {
  photos: true,
  transcripts: true,
  statements: true,
  matches: true,
  contacts: false,
  verificationLink: true,
};

/** The reporter's details are stored on the phone as they are typed. The other values are for one export. */
export function useExportForm(): UseFormReturn<ExportOptions> {
  const { reporterDetails } = useAccount();
  const form = useForm<ExportOptions>({
    defaultValues: {
      ...reporterDetails.getState(),
      plate: '',
      landmark: '',
      driverDescription: '',
      sections: DEFAULT_SECTIONS,
    },
  });
  const { subscribe } = form;

  useEffect(
    () =>
      subscribe({
        name: ['name', 'address', 'phone'],
        formState: { values: true },
        callback: ({ values: { name, address, phone } }) => reporterDetails.setState({ name, address, phone }),
      }),
    [reporterDetails, subscribe],
  );
  return form;
}

interface ExportActions {
  sharePdf(options: ExportOptions): Promise<void>;
  sharePhoto(photo: AnyPhoto, index: number): Promise<void>;
  shareWitnessPhoto(photo: AnyPhoto, witnessNumber: number, index: number): Promise<void>;
  shareRecording(audio: AudioFile | VoiceAttachment, index: number): Promise<void>;
}

export function useExportActions(source: ExportSource): ExportActions {
  const account = useAccount();
  const { i18n } = useServices();
  return {
    sharePdf: (options) => sharePdf(account, { source, options, i18n }),
    sharePhoto: (photo, index) => sharePhoto(account, photo, getPhotoFileName(source, index)),
    shareWitnessPhoto: (photo, witnessNumber, index) =>
      sharePhoto(account, photo, getWitnessPhotoFileName(source, witnessNumber, index)),
    shareRecording: (audio, index) => shareRecording(account, { source, audio, index }),
  };
}

interface VerificationLinkActions {
  copyLink(): Promise<void>;
  revokeLink(): Promise<void>;
}

export function useVerificationLinkActions(reportId: string): VerificationLinkActions {
  const account = useAccount();
  return {
    copyLink: async () => account.adapters.clipboard.copyText(await obtainVerificationUrl(account, reportId)),
    revokeLink: () => revokeVerificationUrl(account, reportId),
  };
}
