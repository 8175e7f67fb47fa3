import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { NotePlayer } from './NotePlayer';
import { SpeechModelNotice } from './SpeechModelNotice';
import { VoiceNoteHeading } from './VoiceNoteHeading';
import { useVoicePlayer } from '../../hooks/useVoicePlayer';
import type { StopReason } from '../../services/voice/dictation';
import type { TranscriptionAvailability } from '../../services/voice/speechAvailability';
import type { VoiceNote } from '../../stores/voiceNotes';
import { MAX_DESCRIPTION_LENGTH } from '../../utils/reportValidation';
import { countCharacters } from '../../utils/text';
import { describeVoiceUpload } from '../../utils/voiceUploadNotice';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ExpandableText } from '../ui/ExpandableText';
import { Notice } from '../ui/Notice';
import { RowGroup } from '../ui/RowGroup';
import { ScreenFooter } from '../ui/ScreenFooter';
import { ScrollContent } from '../ui/ScrollContent';
import { Text } from '../ui/Text';
import { ToggleRow } from '../ui/ToggleRow';

interface DictationResultProps {
  note: VoiceNote;
  stopReason: StopReason;
  availability: TranscriptionAvailability;
  /** Whether the note goes into an open form, instead of starting a report. */
  hasOpenForm: boolean;
  isReportFull: boolean;
  onAddToReport(options: { attachesRecording: boolean }): void;
}

export function DictationResult({
  note,
  stopReason,
  availability,
  hasOpenForm,
  isReportFull,
  onAddToReport,
}: DictationResultProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const player = useVoicePlayer();
  const hasTranscript = note.transcript !== '';
  // Without a transcript, the recording is all that can be added.
  const [attachesRecording, setAttachesRecording] = useState(!hasTranscript && !isReportFull);
  const attachmentHint = isReportFull ? t('dictate.reportIsFull') : describeVoiceUpload([note], t);
  const formActionLabel = t(hasTranscript ? 'dictate.insertTranscript' : 'voiceNotes.attach');
  return (
    <>
      <ScrollContent>
        {stopReason !== 'user' && (
          <Notice icon="information-circle" tone="warning" message={t(`dictate.stopReasons.${stopReason}`)} />
        )}
        {countCharacters(note.transcript) > MAX_DESCRIPTION_LENGTH && (
          <Notice icon="document-text" message={t('dictate.transcriptTooLong')} />
        )}
        <Card>
          <VoiceNoteHeading note={note} />
          <NotePlayer player={player} note={note} />
          {hasTranscript ? (
            <ExpandableText text={note.transcript} />
          ) : (
            <Text variant="excerpt" color="textSecondary">
              {t(
                availability === 'available'
                  ? 'dictate.noWordsRecognized'
                  : `dictate.unavailableReasons.${availability}`,
              )}
            </Text>
          )}
        </Card>
        {!hasTranscript && <Notice icon="attach" tone="neutral" message={attachmentHint} />}
        {hasTranscript && note.audio && (
          <RowGroup>
            <ToggleRow
              icon="attach"
              title={t('dictate.attachRecording')}
              subtitle={attachmentHint}
              value={attachesRecording}
              isDisabled={isReportFull}
              onChange={setAttachesRecording}
            />
          </RowGroup>
        )}
        {availability === 'model_missing' && <SpeechModelNotice />}
      </ScrollContent>
      <ScreenFooter>
        {(hasTranscript || attachesRecording) && (
          <Button
            label={hasOpenForm ? formActionLabel : t('dictate.startReport')}
            onPress={() => onAddToReport({ attachesRecording })}
          />
        )}
        <Button variant="secondary" label={t('dictate.keepForLater')} onPress={navigation.goBack} />
      </ScreenFooter>
    </>
  );
}
