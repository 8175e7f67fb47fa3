import type { ReactNode } from 'react';
import Svg, { G, Path, Rect } from 'react-native-svg';

import { fixedColors } from '../../styles/colors';
import { markPaths } from '../../styles/mark';

/** The app's icon. */
export function AppMark({ size }: { size: number }): ReactNode {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 140 140">
      <Rect width={140} height={140} rx={38} fill={fixedColors.brand} />
      <G transform="translate(20 20)">
        <Path d={markPaths.eye} fill={fixedColors.white} fillRule="evenodd" />
        <Path d={markPaths.centerLine} fill={fixedColors.brandAccent} />
      </G>
    </Svg>
  );
}
