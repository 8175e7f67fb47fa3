import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { AnonymityArtwork } from './AnonymityArtwork';
import { MatchArtwork } from './MatchArtwork';
import { RecordArtwork } from './RecordArtwork';
import { radii, spacing } from '../../styles/layout';
import { createThemedStyles } from '../../styles/theme';
import { Button } from '../ui/Button';
import { PageIntro } from '../ui/PageIntro';
import { ScreenFooter } from '../ui/ScreenFooter';

const PAGES = [
  { name: 'record', PageArtwork: RecordArtwork },
  { name: 'match', PageArtwork: MatchArtwork },
  { name: 'anonymity', PageArtwork: AnonymityArtwork },
] as const;

export function IntroPager({ onFinish }: { onFinish(): void }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const pagerRef = useRef<ScrollView>(null);
  const [pageIndex, setPageIndex] = useState(0);

  function showNextPage(): void {
    if (pageIndex < PAGES.length - 1) {
      pagerRef.current?.scrollTo({ x: (pageIndex + 1) * width, animated: !isMotionReduced });
    } else {
      onFinish();
    }
  }

  return (
    <>
      <View style={styles.header}>
        <View
          accessible
          role="img"
          aria-label={t('onboarding.pagePosition', { number: pageIndex + 1, total: PAGES.length })}
          style={styles.dots}
        >
          {PAGES.map(({ name }, index) => (
            <View key={name} style={[styles.dot, index === pageIndex && styles.currentDot]} />
          ))}
        </View>
        <Button variant="plain" isCompact label={t('onboarding.skip')} onPress={onFinish} />
      </View>
      <ScrollView contentContainerStyle={styles.body}>
        <ScrollView
          ref={pagerRef}
          horizontal
          pagingEnabled
          tabIndex={0}
          showsHorizontalScrollIndicator={false}
          scrollEventThrottle={16}
          style={styles.pager}
          onScroll={({ nativeEvent }) => setPageIndex(Math.round(nativeEvent.contentOffset.x / width))}
        >
          {PAGES.map(({ name, PageArtwork }, index) => (
            <View key={name} aria-hidden={index !== pageIndex} style={[styles.page, { width }]}>
              <PageArtwork />
              <PageIntro
                align="center"
                title={t(`onboarding.pages.${name}.title`)}
                message={t(`onboarding.pages.${name}.message`)}
              />
            </View>
          ))}
        </ScrollView>
      </ScrollView>
      <ScreenFooter>
        <Button label={t('onboarding.next')} onPress={showNextPage} />
      </ScreenFooter>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: spacing.xl,
    paddingRight: spacing.sm,
  },
  dots: { flexDirection: 'row', gap: spacing.xs + 2 },
  dot: { width: 8, height: 8, borderRadius: radii.full, backgroundColor: colors.outline },
  currentDot: { width: 24, backgroundColor: colors.primary },
  body: { flexGrow: 1, justifyContent: 'center' },
  pager: { flexGrow: 0 },
  page: { gap: spacing.xl, paddingHorizontal: spacing.xl, paddingBottom: spacing.lg },
}));
