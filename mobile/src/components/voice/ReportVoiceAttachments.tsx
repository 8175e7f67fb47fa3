import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AttachmentPlayer } from './AttachmentPlayer';
import { NotePlayer } from './NotePlayer';
import { TranscriptExcerpt } from './TranscriptExcerpt';
import { useReportMedia } from '../../hooks/mediaUploads';
import { useVoicePlayer } from '../../hooks/useVoicePlayer';
import { useVoiceNotes } from '../../hooks/voiceNotes';
import { spacing } from '../../styles/layout';
import type { Report } from '../../types/api';
import { UploadStatus } from '../drafts/UploadStatus';

/** A report's uploaded and queued recordings, as rows of the surrounding card. */
export function ReportVoiceAttachments({ report }: { report: Report }): ReactNode {
  const player = useVoicePlayer();
  const notes = useVoiceNotes();
  const { voiceAttachments, uploads } = useReportMedia(report);
  const queuedNotes = uploads.flatMap((upload) => {
    const note = upload.kind === 'voice' && notes.find(({ id }) => id === upload.voiceNoteId);
    return note ? [{ upload, note }] : [];
  });
  return (
    <>
      {voiceAttachments.map((attachment) => (
        <View key={attachment.id} style={styles.recording}>
          <AttachmentPlayer player={player} attachment={attachment} />
          <TranscriptExcerpt transcript={attachment.transcript} />
        </View>
      ))}
      {queuedNotes.map(({ upload, note }) => (
        <View key={upload.id} style={styles.recording}>
          <NotePlayer player={player} note={note} />
          <TranscriptExcerpt transcript={note.transcript} />
          <UploadStatus upload={upload} />
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  recording: { gap: spacing.sm },
});
