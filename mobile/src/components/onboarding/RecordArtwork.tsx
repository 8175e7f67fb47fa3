import type { ReactNode } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { Artwork } from './Artwork';
import { CardShape, CyclistShape, PlateShape, VanShape } from './shapes';
import { fixedColors, vehicleColors } from '../../styles/colors';
import { useColors } from '../../styles/theme';

const WAVEFORM_PATH = [4, 10, 20, 12, 24, 16, 6, 14, 22, 26, 12, 18, 8, 20, 14, 6]
  .map((height, index) => `M${58 + index * 7} ${26 - height / 2}v${height}`)
  .join('');

/** A street with a van in a viewfinder, and a running voice recording. */
export function RecordArtwork(): ReactNode {
  const colors = useColors();
  return (
    <Artwork>
      <Rect width={320} height={320} fill={colors.primaryContainer} />
      <Circle cx={222} cy={42} r={17} fill={fixedColors.brandAccent} />
      <Path d="M84 36h38M98 27h14" stroke={colors.mapRoad} strokeWidth={12} />

      <Path d="M52 170V88h40v28h34v-16h66v22h34V92h44v78z" fill={colors.primary} opacity={0.16} />
      <Path d="M0 170V44l58 26v100zM320 170V52l-56 26v92z" fill={colors.primary} opacity={0.38} />
      <Path
        d="M14 72v10M38 80v10M14 102v10M38 108v10M306 80v10M284 88v10M306 110v10M284 116v10"
        stroke={colors.primaryContainer}
        strokeWidth={8}
        strokeLinecap="butt"
      />

      <Rect y={168} width={320} height={152} fill={colors.mapLand} />
      <Path d="M124 168h72l190 152H-66z" fill={vehicleColors.grey} />
      <Path d="M124 168h72l190 152H-66z" fill={fixedColors.plateText} opacity={0.5} />
      <Path d="M184 168h12l190 152h-106z" fill={fixedColors.brand} />
      <Path d="M184 168l96 152" stroke={fixedColors.white} strokeWidth={3} />
      <Path d="M140 168L22 320" stroke={fixedColors.brandAccent} strokeWidth={4} strokeDasharray="20 18" />
      <G transform="matrix(1.2 0 0.5 0.75 268 252)" stroke={fixedColors.white} strokeWidth={2}>
        <CyclistShape />
      </G>

      <Path d="M30 200v-36M292 196v-32" stroke={vehicleColors.brown} strokeWidth={5} />
      <G fill={vehicleColors.green}>
        <Circle cx={30} cy={158} r={20} />
        <Circle cx={30} cy={139} r={14} />
        <Circle cx={292} cy={160} r={17} />
        <Circle cx={292} cy={144} r={12} />
      </G>

      <VanShape transform="translate(160 218) scale(1.08)" />
      <PlateShape transform="translate(160 172) scale(0.72)" />
      <Path
        d="M82 96V84q0-12 12-12h12M238 96V84q0-12-12-12h-12M82 208v12q0 12 12 12h12M238 208v12q0 12-12 12h-12"
        stroke={fixedColors.brandAccent}
        strokeWidth={5}
      />

      <CardShape transform="translate(52 250)" width={184} height={52}>
        <Circle cx={28} cy={26} r={17} fill={vehicleColors.red} />
        <Rect x={24.5} y={16} width={7} height={13} rx={3.5} fill={fixedColors.white} />
        <Path d="M21 25a7 7 0 0 0 14 0M28 33v3" stroke={fixedColors.white} strokeWidth={1.8} />
        <Path d={WAVEFORM_PATH} stroke={colors.primary} strokeWidth={3.5} />
      </CardShape>
    </Artwork>
  );
}
