import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AttachmentPlayer } from './AttachmentPlayer';
import { NotePlayer } from './NotePlayer';
import { VoiceNotePickerSheet } from './VoiceNotePickerSheet';
import { useFormVoiceNotes } from '../../hooks/useFormVoiceNotes';
import { useTimeFormatter } from '../../hooks/useTimeFormatter';
import { useVoicePlayer } from '../../hooks/useVoicePlayer';
import { useVoiceNotes } from '../../hooks/voiceNotes';
import { spacing } from '../../styles/layout';
import type { Report } from '../../types/api';
import { toPhoneTimestamp } from '../../utils/timestamps';
import { describeVoiceUpload } from '../../utils/voiceUploadNotice';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { WrapRow } from '../ui/WrapRow';

/** The voice notes of a report form, as rows of the surrounding card. `report` is the one that is being edited. */
export function VoiceNoteField({ report }: { report?: Report }): ReactNode {
  const { t } = useTranslation();
  const player = useVoicePlayer();
  const { attachments, notes, canAttachNote, addNote, removeNote, removeAttachment } = useFormVoiceNotes(report);
  const availableNotes = useVoiceNotes().filter(
    (note) => note.audio && !note.attachedReportId && !notes.includes(note),
  );
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <>
      {attachments.map((attachment) => (
        <RemovableRow
          key={attachment.id}
          timestamp={toPhoneTimestamp(attachment.createdAt)}
          onRemove={() => removeAttachment(attachment.id)}
        >
          <AttachmentPlayer player={player} attachment={attachment} />
        </RemovableRow>
      ))}
      {notes.map((note) => (
        <RemovableRow key={note.id} timestamp={note.createdAt} onRemove={() => removeNote(note.id)}>
          <NotePlayer player={player} note={note} />
        </RemovableRow>
      ))}
      {notes.length > 0 && (
        <Text variant="caption" color="textSecondary">
          {describeVoiceUpload(notes, t)}
        </Text>
      )}
      {!canAttachNote && (
        <Text variant="caption" color="textSecondary">
          {t('errors.voice_limit_reached')}
        </Text>
      )}
      {availableNotes.length > 0 && canAttachNote && (
        <WrapRow>
          <Button
            isCompact
            variant="neutral"
            icon="attach"
            label={t('voiceNotes.attachNote')}
            onPress={() => setIsPickerOpen(true)}
          />
        </WrapRow>
      )}
      {isPickerOpen && (
        <VoiceNotePickerSheet notes={availableNotes} onSelect={addNote} onClose={() => setIsPickerOpen(false)} />
      )}
    </>
  );
}

interface RemovableRowProps {
  timestamp: string;
  children: ReactNode;
  onRemove(): void;
}

function RemovableRow({ timestamp, children, onRemove }: RemovableRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatDayAndTime } = useTimeFormatter();
  return (
    <View style={styles.row}>
      <View style={styles.player}>{children}</View>
      <IconButton
        icon="close"
        label={t('voiceNotes.remove', { time: formatDayAndTime(timestamp) })}
        onPress={onRemove}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.md },
  player: { flex: 1 },
});
