import { PortalProvider } from '@gorhom/portal';
import { createContext, type Dispatch, type ReactNode, type SetStateAction, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { DoubleTapGuard } from './DoubleTapGuard';

export const SetSheetCountContext = createContext<Dispatch<SetStateAction<number>>>(() => {});

/** Draws open sheets above `children`, and hides `children` from TalkBack meanwhile. */
export function SheetHost({ children }: { children: ReactNode }): ReactNode {
  const [sheetCount, setSheetCount] = useState(0);
  return (
    <SetSheetCountContext value={setSheetCount}>
      <PortalProvider>
        <View
          collapsable={false}
          importantForAccessibility={sheetCount > 0 ? 'no-hide-descendants' : 'auto'}
          style={styles.content}
        >
          {children}
          {sheetCount === 0 && <DoubleTapGuard />}
        </View>
      </PortalProvider>
    </SetSheetCountContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
