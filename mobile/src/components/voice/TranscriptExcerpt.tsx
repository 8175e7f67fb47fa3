import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../styles/layout';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

/** About two lines. A shorter transcript is always shown in full. */
const MIN_COLLAPSED_LENGTH = 100;

/** The start of a transcript, which expands on a tap. */
export function TranscriptExcerpt({ transcript }: { transcript: string }): ReactNode {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  if (!transcript) {
    return (
      <Text variant="excerpt" color="textSecondary">
        {t('voiceNotes.noTranscript')}
      </Text>
    );
  }
  if (transcript.length < MIN_COLLAPSED_LENGTH) {
    return <Text variant="excerpt">{transcript}</Text>;
  }
  return (
    <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)} style={styles.row}>
      <Text variant="excerpt" numberOfLines={isExpanded ? undefined : 2} style={styles.text}>
        {transcript}
      </Text>
      <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm, paddingVertical: spacing.xs },
  text: { flex: 1 },
});
