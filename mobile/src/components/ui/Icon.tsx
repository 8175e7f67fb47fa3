import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';

import type { ColorName } from '../../styles/colors';
import { useColors } from '../../styles/theme';
import type { IconName } from '../../types/iconName';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** A decorative glyph. The control or text next to it carries the accessible name. */
export function Icon({ name, size = 20, color = 'primary' }: IconProps): ReactNode {
  const colors = useColors();
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}
