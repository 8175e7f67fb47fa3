import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useUploadProgress } from './mediaUploads';
import { useAccount } from './useAccount';
import { useIsOnline } from './useIsOnline';
import type { Draft, DraftStatus } from '../stores/drafts';
import type { MediaUpload } from '../stores/mediaUploads';
import type { Tone } from '../styles/colors';
import type { IconName } from '../types/iconName';

interface StatusAppearance {
  icon: IconName;
  tone: Tone;
}

export const statusAppearances = {
  unfinished: { icon: 'create', tone: 'neutral' },
  uploading: { icon: 'cloud-upload', tone: 'primary' },
  offline: { icon: 'cloud-offline', tone: 'warning' },
  retrying: { icon: 'refresh', tone: 'warning' },
  dailyLimit: { icon: 'hourglass', tone: 'warning' },
  failed: { icon: 'alert-circle', tone: 'danger' },
} satisfies Record<string, StatusAppearance>;

type StatusName = keyof typeof statusAppearances;

function getDraftStatusName(status: DraftStatus, errorCode: Draft['errorCode'], isOnline: boolean): StatusName {
  if (status === 'unfinished') {
    return 'unfinished';
  }
  if (status === 'rejected') {
    return 'failed';
  }
  if (!isOnline || errorCode === 'network' || errorCode === 'timeout') {
    return 'offline';
  }
  if (errorCode === 'daily_limit_reached') {
    return 'dailyLimit';
  }
  return errorCode ? 'retrying' : 'uploading';
}

/** Describes why `draft` has no case number yet. */
export function useDraftStatus(draft: Draft): StatusAppearance & { label: string; explanation: string } {
  const { t } = useTranslation();
  // Only the first draft of the queue is sent, and its failure blocks the others too.
  const queueErrorCode = useStore(
    useAccount().drafts,
    (drafts) =>
      Object.values(drafts).find(({ status, errorCode }) => status === 'pending_upload' && errorCode)?.errorCode ??
      null,
  );
  const name = getDraftStatusName(draft.status, queueErrorCode, useIsOnline());
  // The explanation adds the full stop, which the messages of form fields lack.
  const reason = t([`errors.${draft.errorCode ?? 'unexpected'}`, 'errors.unexpected']).replace(/\.$/, '');
  return {
    ...statusAppearances[name],
    label: t(`drafts.statuses.${name}`),
    explanation: t(`drafts.explanations.${name}`, { reason }),
  };
}

export function useUploadStatus(upload: MediaUpload): StatusAppearance & { label: string } {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const fraction = useUploadProgress(upload.id);
  if (upload.status === 'failed') {
    return { ...statusAppearances.failed, label: t('drafts.uploadFailed') };
  }
  if (!isOnline) {
    return { ...statusAppearances.offline, label: t('drafts.statuses.offline') };
  }
  const label =
    fraction === null ? t('drafts.uploadQueued') : t('drafts.uploadProgress', { percent: Math.round(fraction * 100) });
  return { ...statusAppearances.uploading, label };
}
