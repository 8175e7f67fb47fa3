import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { Portal } from '@gorhom/portal';
import { NavigationContext } from '@react-navigation/native';
import { type ReactNode, use, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DoubleTapGuard } from './DoubleTapGuard';
import { sheetAppearance } from './sheetAppearance';
import { SetSheetCountContext } from './SheetHost';
import { Text } from './Text';
import { useHardwareBackButton } from '../../hooks/useHardwareBackButton';
import { fixedColors } from '../../styles/colors';
import { sizes, spacing } from '../../styles/layout';

interface SheetProps {
  title: string;
  children: ReactNode;
  /** Prevents closing. */
  isLocked?: boolean;
  onClose(): void;
}

/**
 * A modal bottom sheet that is open while it is mounted. `children` render in `SheetHost`, outside the screen's own
 * contexts. Text inputs belong on a screen instead.
 */
export function Sheet({ title, children, isLocked, onClose }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const navigation = use(NavigationContext);
  const setSheetCount = use(SetSheetCountContext);

  useEffect(() => {
    Keyboard.dismiss();
    setSheetCount((count) => count + 1);
    return () => setSheetCount((count) => count - 1);
  }, [setSheetCount]);

  function requestClose(): void {
    if (!isLocked) {
      onClose();
    }
  }

  useHardwareBackButton(requestClose);

  // A tapped notification can open another screen, which the sheet would appear to belong to.
  useEffect(() => navigation?.addListener('blur', () => onClose()), [navigation, onClose]);

  return (
    <Portal>
      <View
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={requestClose}
        style={StyleSheet.absoluteFill}
      >
        <Pressable role="button" aria-label={t('common.dismiss')} onPress={requestClose} style={styles.scrim} />
        <BottomSheet
          {...sheetAppearance}
          enablePanDownToClose={!isLocked}
          topInset={insets.top + sizes.touchTarget}
          onClose={onClose}
        >
          <BottomSheetScrollView>
            <View style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}>
              <Text role="heading" variant="heading" maxFontSizeMultiplier={1.5}>
                {title}
              </Text>
              {children}
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
        <DoubleTapGuard />
      </View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: fixedColors.scrim },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg + spacing.xs },
});
