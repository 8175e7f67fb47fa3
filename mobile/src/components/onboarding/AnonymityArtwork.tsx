import type { ReactNode } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { Artwork } from './Artwork';
import { CardShape, CyclistShape, StreetMapShape } from './shapes';
import { fixedColors } from '../../styles/colors';
import { useColors } from '../../styles/theme';

/** A cyclist behind a shield in a map cell, and a profile whose name is masked. */
export function AnonymityArtwork(): ReactNode {
  const colors = useColors();
  return (
    <Artwork>
      <StreetMapShape />
      <Rect
        x={66}
        y={34}
        width={188}
        height={188}
        rx={22}
        fill={colors.primary}
        fillOpacity={0.14}
        stroke={colors.primary}
        strokeWidth={2.5}
        strokeDasharray="9 9"
      />

      <G transform="translate(160 128)">
        <Path
          d="M0-66q26 17 56 19v38C56 28 32 54 0 68-32 54-56 28-56-9v-38q30-2 56-19z"
          fill={colors.primary}
          stroke={colors.surface}
          strokeWidth={6}
        />
        <Path d="M0-62q25 15 53 18v35C53 26 31 51 0 65z" fill={fixedColors.black} opacity={0.12} />
        <G transform="translate(0 -2) scale(2.3)" stroke={colors.onPrimary} strokeWidth={2.2}>
          <CyclistShape />
        </G>
      </G>

      <CardShape transform="translate(46 236)" width={228} height={60}>
        <Circle cx={32} cy={30} r={19} fill={colors.primaryContainer} />
        <Circle cx={32} cy={24} r={6} fill={colors.primary} />
        <Path d="M21 40a11 8 0 0 1 22 0z" fill={colors.primary} />
        <Path d="M67 23h90" stroke={colors.text} strokeWidth={8} strokeDasharray="0.1 12.5" />
        <Path d="M66 40h62" stroke={colors.divider} strokeWidth={7} />
        <Circle cx={198} cy={30} r={16} fill={colors.successContainer} />
        <Path d="M194 28v-3a4 4 0 0 1 8 0v3" stroke={colors.success} strokeWidth={2.2} />
        <Rect x={191} y={27} width={14} height={11} rx={3} fill={colors.success} />
      </CardShape>
    </Artwork>
  );
}
