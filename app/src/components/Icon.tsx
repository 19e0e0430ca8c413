import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { iconSize, palette, type Tone } from '../theme';

export type IconName = keyof typeof Ionicons.glyphMap;

export const TONE_ICONS: Record<Tone, IconName> = {
  critical: 'alert-circle-outline',
  warning: 'warning-outline',
  info: 'information-circle-outline',
  low: 'checkmark-circle-outline',
  unknown: 'help-circle-outline',
};

interface IconProps {
  name: IconName;
  size?: keyof typeof iconSize;
  color?: string;
}

/** Decorative: the text or label beside it carries the meaning. */
export function Icon({ name, size = 'action', color = palette.iconAccent }: IconProps): ReactNode {
  return <Ionicons aria-hidden name={name} size={iconSize[size]} color={color} />;
}
