import type { MatchReason } from '../types/api';
import type { IconName } from '../types/iconName';

export const matchIcons: Record<MatchReason, IconName> = { plate: 'link', proximity: 'locate' };
