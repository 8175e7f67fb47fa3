import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useDraftStatus } from '../../hooks/uploadStatus';
import { useTimeFormatter } from '../../hooks/useTimeFormatter';
import { useVoicePlayer } from '../../hooks/useVoicePlayer';
import { useVoiceNotes } from '../../hooks/voiceNotes';
import type { Draft } from '../../stores/drafts';
import { spacing } from '../../styles/layout';
import { createReportBody } from '../../utils/reportValues';
import { PhotoGallery } from '../photos/PhotoGallery';
import { IncidentCard } from '../reports/IncidentCard';
import { ExpandableText } from '../ui/ExpandableText';
import { Notice } from '../ui/Notice';
import { Pill } from '../ui/Pill';
import { Text } from '../ui/Text';
import { NotePlayer } from '../voice/NotePlayer';

/** `draft` must have passed validation. */
export function DraftContent({ draft }: { draft: Draft }): ReactNode {
  const { t } = useTranslation();
  const { formatFullDateAndTime } = useTimeFormatter();
  const { icon, tone, label, explanation } = useDraftStatus(draft);
  const player = useVoicePlayer();
  const notes = useVoiceNotes().filter(({ id }) => draft.values.voiceNoteIds.includes(id));
  const incident = createReportBody(draft.values);
  return (
    <>
      <View style={styles.heading}>
        <Text role="heading" variant="title" maxFontSizeMultiplier={1}>
          {t('drafts.pending')}
        </Text>
        <Text color="textSecondary">{formatFullDateAndTime(incident.occurredAt)}</Text>
      </View>
      <Notice icon={icon} tone={tone} title={label} message={explanation} />
      <IncidentCard
        incident={incident}
        plate={incident.plate}
        statusPill={incident.seekWitnesses && <Pill icon="megaphone" label={t('drafts.withAppeal')} />}
      >
        <ExpandableText text={incident.description} />
        <PhotoGallery photos={draft.values.photos} />
        {notes.map((note) => (
          <NotePlayer key={note.id} player={player} note={note} />
        ))}
      </IncidentCard>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { paddingLeft: spacing.xs },
});
