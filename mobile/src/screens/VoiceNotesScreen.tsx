import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../components/ui/Button';
import { CardList } from '../components/ui/CardList';
import { EmptyState } from '../components/ui/EmptyState';
import { FLOATING_ACTIONS_INSET, FloatingActions } from '../components/ui/FloatingActions';
import { Screen } from '../components/ui/Screen';
import { TabHeader } from '../components/ui/TabHeader';
import { SpeechModelNotice } from '../components/voice/SpeechModelNotice';
import { VoiceNoteCard } from '../components/voice/VoiceNoteCard';
import { useSpeechModel } from '../hooks/useSpeechModel';
import { useVoicePlayer } from '../hooks/useVoicePlayer';
import { useVoiceNotes } from '../hooks/voiceNotes';

export function VoiceNotesScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const notes = useVoiceNotes();
  const player = useVoicePlayer();
  const { availability } = useSpeechModel();
  const hasNotes = notes.length > 0;
  const recordAction = {
    icon: 'mic',
    label: t('voiceNotes.record'),
    onPress: () => navigation.navigate('Dictate'),
  } as const;
  return (
    <Screen>
      <TabHeader
        title={t('voiceNotes.title')}
        subtitle={hasNotes ? t('voiceNotes.count', { count: notes.length }) : undefined}
      />
      <CardList
        items={notes}
        header={availability === 'model_missing' && <SpeechModelNotice />}
        fallback={
          <EmptyState icon="mic" title={t('voiceNotes.emptyTitle')} message={t('voiceNotes.emptyMessage')}>
            <Button {...recordAction} />
          </EmptyState>
        }
        bottomInset={FLOATING_ACTIONS_INSET}
        renderItem={(note) => <VoiceNoteCard player={player} note={note} />}
      />
      {hasNotes && <FloatingActions primaryAction={recordAction} />}
    </Screen>
  );
}
