import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { radii } from '../../styles/layout';
import { createThemedStyles } from '../../styles/theme';

const BAR_WIDTH = 4;
const BAR_PITCH = 7;

export interface WaveformBar {
  /** From 0 to 1. */
  level: number;
  isDimmed: boolean;
}

interface WaveformProps {
  height: number;
  /** Receives the number of bars that fit the available width. */
  getBars(barCount: number): WaveformBar[];
}

export function Waveform({ height, getBars }: WaveformProps): ReactNode {
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  return (
    <View aria-hidden style={[styles.bars, { height }]} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
      {getBars(Math.floor(width / BAR_PITCH)).map(({ level, isDimmed }, index) => (
        <View
          key={index}
          style={[styles.bar, isDimmed && styles.dimmedBar, { height: BAR_WIDTH + level * (height - BAR_WIDTH) }]}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bars: { flexDirection: 'row', alignItems: 'center', alignSelf: 'stretch', justifyContent: 'space-between' },
  bar: { width: BAR_WIDTH, borderRadius: radii.full, backgroundColor: colors.primary },
  dimmedBar: { opacity: 0.25 },
}));
