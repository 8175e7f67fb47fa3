import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Screen } from '../components/ui/Screen';
import { ScreenHeader } from '../components/ui/ScreenHeader';
import { DeleteVoiceNoteButton } from '../components/voice/DeleteVoiceNoteButton';
import { DictationFailure } from '../components/voice/DictationFailure';
import { DictationRecorder } from '../components/voice/DictationRecorder';
import { DictationResult } from '../components/voice/DictationResult';
import { useStartReport } from '../hooks/drafts';
import { useReturnToForm } from '../hooks/formInput';
import { useDictation } from '../hooks/useDictation';
import type { VoiceNote } from '../stores/voiceNotes';

/** Only a report form passes parameters. */
type DictateScreenProps = StaticScreenProps<{ formKey: string; canAttachNote: boolean } | undefined>;

export function DictateScreen({ route: { params: form } }: DictateScreenProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const startReport = useStartReport('replace');
  const returnToForm = useReturnToForm();
  const { dictation, restartDictation } = useDictation();
  const phase = useStore(dictation.store, (state) => state.phase);
  const availability = useStore(dictation.store, (state) => state.availability);

  function addToReport({ id, transcript, createdAt }: VoiceNote, attachesRecording: boolean): void {
    if (form) {
      returnToForm(form.formKey, { transcript, voiceNoteId: attachesRecording ? id : undefined });
    } else {
      startReport({ occurredAt: createdAt, description: transcript, voiceNoteIds: attachesRecording ? [id] : [] });
    }
  }

  function renderPhase(): ReactNode {
    switch (phase.name) {
      case 'starting':
      case 'recording':
      case 'saving':
        return <DictationRecorder dictation={dictation} phaseName={phase.name} availability={availability} />;
      case 'saved':
        return (
          <DictationResult
            note={phase.note}
            stopReason={phase.stopReason}
            availability={availability}
            hasOpenForm={form !== undefined}
            isReportFull={form?.canAttachNote === false}
            onAddToReport={({ attachesRecording }) => addToReport(phase.note, attachesRecording)}
          />
        );
      default:
        return (
          <DictationFailure
            phaseName={phase.name}
            onRetry={restartDictation}
            onTypeInstead={form ? navigation.goBack : startReport}
          />
        );
    }
  }

  return (
    <Screen>
      <ScreenHeader
        isModal
        title={t(phase.name === 'saved' ? 'dictate.savedTitle' : 'dictate.title')}
        trailing={phase.name === 'saved' && <DeleteVoiceNoteButton note={phase.note} onDeleted={navigation.goBack} />}
      />
      {renderPhase()}
    </Screen>
  );
}
