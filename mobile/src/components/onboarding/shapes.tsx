import type { ReactNode } from 'react';
import { Circle, G, Path, Rect, Text } from 'react-native-svg';

import { fixedColors, vehicleColors } from '../../styles/colors';
import { useColors } from '../../styles/theme';
import { fontFamilies } from '../../styles/typography';

interface ShapeProps {
  transform: string;
}

export function StreetMapShape(): ReactNode {
  const colors = useColors();
  return (
    <>
      <Rect width={320} height={320} fill={colors.mapLand} />
      <G transform="rotate(-14 160 160)">
        <Path d="M232 20h70v64h-70zM-40 150h66v70h-66zM92 -44h68v64h-68z" fill={colors.mapPark} />
        <Path d="M-50 262c80 44 130 36 200 26s130 4 220 50" stroke={colors.mapWater} strokeWidth={30} />
        <Path
          d="M26-50v420M160-50v316M302-50v420M-50 20h420M-50 84h420M-50 150h420"
          stroke={colors.mapRoad}
          strokeWidth={4}
        />
        <Path d="M92-50v420M232-50v420M-50 220h420" stroke={colors.mapRoad} strokeWidth={11} />
      </G>
    </>
  );
}

/** A floating card with its top left corner at the origin. */
export function CardShape({
  transform,
  width,
  height,
  children,
}: ShapeProps & { width: number; height: number; children: ReactNode }): ReactNode {
  const colors = useColors();
  return (
    <G transform={transform}>
      <Rect y={4} width={width} height={height} rx={18} fill={fixedColors.black} opacity={0.1} />
      <Rect width={width} height={height} rx={18} fill={colors.surface} stroke={colors.divider} />
      {children}
    </G>
  );
}

/** A licence plate of 96 × 26, centered on the origin. */
export function PlateShape({ transform }: ShapeProps): ReactNode {
  return (
    <G transform={transform}>
      <Rect x={-48} y={-13} width={96} height={26} rx={5} fill={fixedColors.white} />
      <Path d="M-43-13h5v26h-5a5 5 0 0 1-5-5V-8a5 5 0 0 1 5-5z" fill={fixedColors.brand} />
      <Rect x={-48} y={-13} width={96} height={26} rx={5} stroke={fixedColors.plateText} strokeWidth={2} />
      <Text x={5} y={5.5} textAnchor="middle" fontFamily={fontFamilies.bold} fontSize={15} fill={fixedColors.plateText}>
        B-AB 123
      </Text>
    </G>
  );
}

/** A van seen from behind, 100 wide and 120 high, standing on the origin. */
export function VanShape({ transform }: ShapeProps): ReactNode {
  return (
    <G transform={transform}>
      <Rect x={-58} y={-6} width={116} height={12} rx={6} fill={fixedColors.black} opacity={0.2} />
      <Path d="M-35-16v9M35-16v9" stroke={vehicleColors.black} strokeWidth={17} />
      <Path d="M-56-84v10M56-84v10" stroke={vehicleColors.black} strokeWidth={8} />
      <Path d="M-56-76H56" stroke={vehicleColors.black} strokeWidth={3} />
      <Path d="M-31-120h62q13 0 15 13l4 37v52H-50v-52l4-37q2-13 15-13z" fill={vehicleColors.white} />
      <Path d="M0-120h31q13 0 15 13l4 37v52H0z" fill={vehicleColors.silver} opacity={0.25} />
      <Path
        d="M-33-102h26v23h-29zM33-102H7v23h29z"
        fill={fixedColors.brand}
        stroke={fixedColors.brand}
        strokeWidth={6}
      />
      <Path d="M-28-84l9-13M16-84l9-13" stroke={fixedColors.white} strokeWidth={3} opacity={0.3} />
      <Path d="M0-110v88M7-66h10" stroke={vehicleColors.silver} strokeWidth={2} />
      <Path d="M-44-60v18M44-60v18" stroke={vehicleColors.red} strokeWidth={7} />
      <Path d="M-8-115H8" stroke={vehicleColors.red} strokeWidth={3} />
      <Rect x={-53} y={-26} width={106} height={13} rx={5} fill={vehicleColors.grey} />
    </G>
  );
}

/** A map pin with its tip at the origin. `children` are centered on its head. */
export function PinShape({
  transform,
  color,
  children,
}: ShapeProps & { color: string; children: ReactNode }): ReactNode {
  const colors = useColors();
  return (
    <G transform={transform}>
      <Circle r={18} fill={color} opacity={0.18} />
      <Path d="M0 0c-8-11-25-26-25-43a25 25 0 0 1 50 0C25-26 8-11 0 0z" fill={color} />
      <G transform="translate(0 -43)" stroke={colors.onPrimary} strokeWidth={2.2}>
        {children}
      </G>
    </G>
  );
}

/** A line drawing of 30 × 26, centered on the origin. It inherits its stroke. */
export function CyclistShape(): ReactNode {
  return (
    <>
      <Circle cx={-9} cy={6} r={5.5} />
      <Circle cx={9} cy={6} r={5.5} />
      <Circle cx={5} cy={-12} r={1.2} />
      <Path d="M0 7V1l-4.5-3.5L1-8l3.5 4.5H9" />
    </>
  );
}
