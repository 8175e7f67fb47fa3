import type { ReactNode } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { Artwork } from './Artwork';
import { CyclistShape, PinShape, PlateShape, StreetMapShape, VanShape } from './shapes';
import { useColors } from '../../styles/theme';

/** A cyclist, a pedestrian and a witness on a map, all linked to one van. */
export function MatchArtwork(): ReactNode {
  const colors = useColors();
  return (
    <Artwork>
      <StreetMapShape />
      <Path
        d="M50 108q4 56 60 60M272 124q-4 46-60 46M250 292q-80 4-88-64"
        stroke={colors.primary}
        strokeWidth={4}
        strokeDasharray="0.1 9"
      />

      <Circle cx={160} cy={156} r={78} fill={colors.primary} opacity={0.12} />
      <Circle cx={160} cy={156} r={62} fill={colors.primary} stroke={colors.surface} strokeWidth={5} />
      <VanShape transform="translate(160 190) scale(0.62)" />
      <PlateShape transform="translate(160 216) scale(1.15)" />
      <Circle cx={206} cy={108} r={17} fill={colors.surface} />
      <G transform="translate(206 108) rotate(-40)">
        <Path d="M-3-5h-3a5 5 0 0 0 0 10h3M3-5h3a5 5 0 0 1 0 10H3M-4 0h8" stroke={colors.primary} strokeWidth={2.4} />
      </G>

      <PinShape transform="translate(50 104)" color={colors.primary}>
        <CyclistShape />
      </PinShape>
      <PinShape transform="translate(272 120)" color={colors.warning}>
        <Circle cx={1.5} cy={-12} r={1.3} />
        <Path d="M0-7l-1.5 9 5 5v7M-1.5 2L-6 14M-7 1v-5l7-3 3 5 5 2" />
      </PinShape>
      <PinShape transform="translate(256 290)" color={colors.success}>
        <Path d="M-14 0Q0-18 14 0Q0 18-14 0z" />
        <Circle r={3.5} />
      </PinShape>
    </Artwork>
  );
}
