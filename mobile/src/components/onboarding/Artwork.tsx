import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg from 'react-native-svg';

import { spacing } from '../../styles/layout';

const MAX_WINDOW_HEIGHT_FRACTION = 0.4;

/** A rounded square that shows SVG `children` in a 320 × 320 view box. */
export function Artwork({ children }: { children: ReactNode }): ReactNode {
  const { width, height } = useWindowDimensions();
  const size = Math.min(width - 2 * spacing.xl, height * MAX_WINDOW_HEIGHT_FRACTION);
  return (
    <View aria-hidden style={styles.frame}>
      <Svg width={size} height={size} viewBox="0 0 320 320" fill="none" strokeLinecap="round" strokeLinejoin="round">
        {children}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'center', overflow: 'hidden', borderRadius: 36 },
});
