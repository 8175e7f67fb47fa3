import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import type { Dictation } from '../../services/voice/dictation';
import { radii, spacing } from '../../styles/layout';
import { createThemedStyles } from '../../styles/theme';
import { Text } from '../ui/Text';

/** Fills the rest of the screen, and keeps the latest words in view. */
export function LiveTranscript({ dictation }: { dictation: Dictation }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const scrollViewRef = useRef<ScrollView>(null);
  const { committedText, interimText } = useStore(dictation.store, (state) => state.transcript);
  return (
    <View style={styles.card}>
      <Text role="heading" variant="sectionLabel" color="textSecondary" maxFontSizeMultiplier={1.4}>
        {t('dictate.liveTranscript')}
      </Text>
      <View style={styles.viewport}>
        <ScrollView
          ref={scrollViewRef}
          nestedScrollEnabled
          tabIndex={0}
          onContentSizeChange={() => scrollViewRef.current?.scrollToEnd({ animated: false })}
          style={StyleSheet.absoluteFill}
        >
          <Text variant="transcript">
            {committedText}
            <Text variant="transcript" color="textSecondary">
              {committedText ? ` ${interimText}` : interimText || t('dictate.prompt')}
            </Text>
          </Text>
        </ScrollView>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    flexGrow: 1,
    gap: spacing.sm + 2,
    padding: spacing.lg,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  viewport: { flexGrow: 1, minHeight: 81 },
}));
