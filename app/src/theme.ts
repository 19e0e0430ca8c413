import type { TextStyle, ViewStyle } from 'react-native';

export const palette = {
  brand: '#228B22',
  /** The green of text and behind white text: `brand` has too little contrast in sunlight. */
  brandStrong: '#1A6B1A',
  iconAccent: '#8B6244',
  pageBackground: '#F8FBF8',
  surface: '#FFFFFF',
  foreground: '#1C3D1C',
  foregroundMuted: '#4A5C4A',
  placeholder: '#6B7280',
  outline: '#D9EAD3',
  outlineFaint: '#E8F5E8',
  inputOutline: '#7C977C',
  track: '#E5E7EB',
  forecastShade: '#F1F3F5',
  rain: '#2563EB',
  wetness: '#0E9AB5',
  scrim: 'rgba(12, 28, 12, 0.5)',
} as const;

export const brandGradient = ['#1F7F1F', palette.brandStrong] as const;

/** `text` on `tint` has a contrast of at least 4.5. `mark` is for gauges and bars. */
export const tones = {
  critical: { text: '#B91C1C', tint: '#FEE2E2', outline: '#FECACA', mark: '#EF4444' },
  warning: { text: '#92400E', tint: '#FEF3C7', outline: '#FDE68A', mark: '#F59E0B' },
  info: { text: '#1D4ED8', tint: '#DBEAFE', outline: '#BFDBFE', mark: '#3B82F6' },
  low: { text: '#047857', tint: '#D1FAE5', outline: '#A7F3D0', mark: '#10B981' },
  unknown: { text: '#4B5563', tint: '#F3F4F6', outline: '#E5E7EB', mark: '#9CA3AF' },
} as const;
export type Tone = keyof typeof tones;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export const radii = { sm: 8, md: 12, lg: 16, pill: 999 } as const;
export const iconSize = { inline: 16, action: 20, card: 24, empty: 56 } as const;
export const MIN_TOUCH_SIZE = 44;

export const fonts = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export const textVariants = {
  display: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 34 },
  screenTitle: { fontFamily: fonts.bold, fontSize: 24, lineHeight: 30 },
  title: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 26 },
  heading: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 23 },
  bodyStrong: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: fonts.semibold, fontSize: 14, lineHeight: 19 },
  secondary: {
    fontFamily: fonts.regular,
    fontSize: 14,
    lineHeight: 20,
    color: palette.foregroundMuted,
  },
  caption: {
    fontFamily: fonts.regular,
    fontSize: 12,
    lineHeight: 16,
    color: palette.foregroundMuted,
  },
  captionStrong: { fontFamily: fonts.semibold, fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextStyle>;

export const cardShadow: ViewStyle = { boxShadow: '0 2px 8px rgba(34, 139, 34, 0.10)' };

export const inputBox = {
  minHeight: 48,
  paddingHorizontal: space.md,
  borderWidth: 1,
  borderColor: palette.inputOutline,
  borderRadius: radii.md,
  backgroundColor: palette.surface,
} satisfies ViewStyle;

export const inputText = {
  fontFamily: fonts.regular,
  fontSize: 16,
  color: palette.foreground,
} satisfies TextStyle;
