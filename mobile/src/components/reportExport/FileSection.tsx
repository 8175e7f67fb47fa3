import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useExportActions } from '../../hooks/reportExport';
import { useIsKeyMissing } from '../../hooks/voiceNotes';
import type { VoiceNote } from '../../stores/voiceNotes';
import type { VoiceAttachment } from '../../types/api';
import type { ExportSource } from '../../types/reportExport';
import { formatDuration } from '../../utils/duration';
import { PhotoImage } from '../photos/PhotoImage';
import { Footnote } from '../ui/Footnote';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';
import { Section } from '../ui/Section';
import { ShareRow } from '../ui/ShareRow';

/** Shares each photo and recording as a file of its own. */
export function FileSection({ source }: { source: ExportSource }): ReactNode {
  const { t } = useTranslation();
  const { sharePhoto } = useExportActions(source);
  if (source.photos.length + source.recordings.length === 0) {
    return null;
  }
  return (
    <Section label={t('reportExport.files.section')}>
      <RowGroup>
        {source.photos.map((photo, index) => (
          <ShareRow
            key={photo.id}
            icon="image"
            title={t('reportExport.files.photo', { number: index + 1 })}
            subtitle={t('reportExport.files.exhibit', { number: index + 1 })}
            thumbnail={<PhotoImage photo={photo} />}
            onShare={() => sharePhoto(photo, index)}
          />
        ))}
        {source.recordings.map((recording, index) =>
          'encKeyRef' in recording ? (
            <AttachmentRow key={recording.id} source={source} recording={recording} index={index} />
          ) : (
            <NoteRow key={recording.id} source={source} recording={recording} index={index} />
          ),
        )}
      </RowGroup>
      <Footnote>{t('reportExport.files.note')}</Footnote>
    </Section>
  );
}

interface RecordingRowProps<Recording> {
  source: ExportSource;
  recording: Recording;
  index: number;
}

function AttachmentRow({ source, recording, index }: RecordingRowProps<VoiceAttachment>): ReactNode {
  const { t } = useTranslation();
  const { shareRecording } = useExportActions(source);
  const isKeyMissing = useIsKeyMissing(recording);
  const title = t('reportExport.files.recording', { number: index + 1 });
  if (isKeyMissing) {
    return <ListRow icon="lock-closed" tone="neutral" title={title} subtitle={t('reportExport.files.unreadable')} />;
  }
  const subtitle = t('reportExport.files.decrypted', { duration: formatDuration(recording.durationSec) });
  return <ShareRow icon="mic" title={title} subtitle={subtitle} onShare={() => shareRecording(recording, index)} />;
}

function NoteRow({ source, recording: { audio, durationSec }, index }: RecordingRowProps<VoiceNote>): ReactNode {
  const { t } = useTranslation();
  const { shareRecording } = useExportActions(source);
  const title = t('reportExport.files.recording', { number: index + 1 });
  if (!audio) {
    return <ListRow icon="mic-off" tone="neutral" title={title} subtitle={t('reportExport.files.noAudio')} />;
  }
  const subtitle = formatDuration(durationSec);
  return <ShareRow icon="mic" title={title} subtitle={subtitle} onShare={() => shareRecording(audio, index)} />;
}
