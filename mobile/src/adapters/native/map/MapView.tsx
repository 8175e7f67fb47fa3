import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../../../styles/theme';
import type { MapViewProps } from '../../location';
import { hasMapsKey } from '../configuration';
import { GoogleMap } from './GoogleMap';
import { MissingKeyNotice } from './MissingKeyNotice';

export function MapView({ label, style, ...mapProps }: MapViewProps): ReactNode {
  const styles = useStyles();
  const [widthDp, setWidthDp] = useState(0);
  const { isInteractive, bottomInset } = mapProps;

  // Google Maps crashes the app when it is mounted without a key. Only a development build can lack one.
  if (!hasMapsKey()) {
    return (
      <View style={[styles.container, style]}>
        <MissingKeyNotice bottomInset={bottomInset} />
      </View>
    );
  }

  return (
    <View
      accessible={!isInteractive}
      role={isInteractive ? 'group' : 'img'}
      aria-label={label}
      pointerEvents={isInteractive ? 'auto' : 'none'}
      style={[styles.container, style]}
      onLayout={({ nativeEvent }) => setWidthDp(nativeEvent.layout.width)}
    >
      {widthDp > 0 && <GoogleMap widthDp={widthDp} {...mapProps} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { overflow: 'hidden', backgroundColor: colors.mapLand },
}));
