import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DeleteVoiceNoteButton } from './DeleteVoiceNoteButton';
import { NotePlayer } from './NotePlayer';
import { TranscriptExcerpt } from './TranscriptExcerpt';
import { VoiceNoteHeading } from './VoiceNoteHeading';
import { useStartReport } from '../../hooks/drafts';
import { useCopyText } from '../../hooks/useCopyText';
import type { VoicePlayer } from '../../services/voice/player';
import type { VoiceNote } from '../../stores/voiceNotes';
import { spacing } from '../../styles/layout';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';

export function VoiceNoteCard({ player, note }: { player: VoicePlayer; note: VoiceNote }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const startReport = useStartReport();
  const copyText = useCopyText();
  return (
    <Card>
      <VoiceNoteHeading note={note} />
      <NotePlayer player={player} note={note} />
      {/* The list recycles cards, so the key resets the expanded state. */}
      <TranscriptExcerpt key={note.id} transcript={note.transcript} />
      <View style={styles.actions}>
        {note.audio ? (
          <Button
            isCompact
            variant="secondary"
            label={t('voiceNotes.attach')}
            onPress={() => navigation.navigate('AttachVoiceNote', { noteId: note.id })}
          />
        ) : (
          <Button
            isCompact
            variant="secondary"
            label={t('voiceNotes.newReport')}
            onPress={() => startReport({ occurredAt: note.createdAt, description: note.transcript })}
          />
        )}
        <View style={styles.iconButtons}>
          {note.transcript ? (
            <IconButton
              icon="copy-outline"
              label={t('voiceNotes.copyTranscript')}
              onPress={() => copyText(note.transcript)}
            />
          ) : null}
          <DeleteVoiceNoteButton note={note} />
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  iconButtons: { flexDirection: 'row', marginLeft: 'auto', marginRight: -spacing.sm },
});
