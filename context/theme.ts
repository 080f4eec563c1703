export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADIUS = { sm: 8, md: 12, lg: 20, pill: 999 } as const;
export const TOUCH_TARGET_SIZE = 48;

export const FONT_FAMILY = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

const LIGHT_COLORS = {
  background: '#FFFFFF',
  surface: '#F8FAFC',
  surfaceMuted: '#F1F5F9',
  surfaceRaised: '#FFFFFF',
  border: '#E2E8F0',
  /** The outline of a control that has no fill, such as an unchecked box. */
  outline: '#7C8BA1',
  text: '#0F172A',
  textSecondary: '#5B6B82',
  primary: '#1D4ED8',
  onPrimary: '#FFFFFF',
  primaryText: '#1D4ED8',
  danger: '#C81E1E',
  dangerFill: '#DC2626',
  pageBackdrop: '#E2E8F0',
  paper: '#FFFFFF',
  /** Labels that float over content: page numbers and toasts. */
  overlay: '#1E293B',
  onOverlay: '#F8FAFC',
  onOverlayAccent: '#BFDBFE',
  scrim: '#0F172A8C',
};

export type ColorName = keyof typeof LIGHT_COLORS;

const DARK_COLORS: Record<ColorName, string> = {
  background: '#0F172A',
  surface: '#1E293B',
  surfaceMuted: '#1E293B',
  surfaceRaised: '#334155',
  border: '#334155',
  outline: '#7C8BA1',
  text: '#F8FAFC',
  textSecondary: '#94A3B8',
  primary: '#2563EB',
  onPrimary: '#FFFFFF',
  primaryText: '#93C5FD',
  danger: '#FCA5A5',
  dangerFill: '#DC2626',
  pageBackdrop: '#020617',
  paper: '#FFFFFF',
  overlay: '#334155',
  onOverlay: '#F8FAFC',
  onOverlayAccent: '#BFDBFE',
  scrim: '#000000A6',
};

/** Per tone: the icon colour, the text colour in the light theme, and both in the dark theme. */
const TONE_SHADES = {
  blue: { base: '#1D4ED8', darker: '#1D4ED8', lighter: '#93C5FD' },
  teal: { base: '#0D9488', darker: '#0F6B64', lighter: '#5EEAD4' },
  violet: { base: '#7C3AED', darker: '#6D28D9', lighter: '#C4B5FD' },
  amber: { base: '#D97706', darker: '#92400E', lighter: '#FCD34D' },
  rose: { base: '#E11D48', darker: '#BE123C', lighter: '#FDA4AF' },
  sky: { base: '#0284C7', darker: '#0369A1', lighter: '#7DD3FC' },
  indigo: { base: '#4F46E5', darker: '#4338CA', lighter: '#A5B4FC' },
  green: { base: '#059669', darker: '#046C4E', lighter: '#6EE7B7' },
  red: { base: '#DC2626', darker: '#B91C1C', lighter: '#FCA5A5' },
  slate: { base: '#5B6B82', darker: '#475569', lighter: '#CBD5E1' },
};

export type Tone = keyof typeof TONE_SHADES;

interface ToneColors {
  icon: string;
  text: string;
  /** A translucent fill for icon tiles, badges and notices. */
  tint: string;
}

export interface Theme {
  isDark: boolean;
  colors: Record<ColorName, string>;
  tones: Record<Tone, ToneColors>;
}

/** 11% opacity. */
const TINT_ALPHA_HEX = '1C';

function createTones(isDark: boolean): Theme['tones'] {
  const entries = Object.entries(TONE_SHADES).map(([tone, { base, darker, lighter }]) => {
    const icon = isDark ? lighter : base;
    return [tone, { icon, text: isDark ? lighter : darker, tint: icon + TINT_ALPHA_HEX }];
  });
  return Object.fromEntries(entries) as Theme['tones'];
}

export const LIGHT_THEME: Theme = {
  isDark: false,
  colors: LIGHT_COLORS,
  tones: createTones(false),
};
export const DARK_THEME: Theme = { isDark: true, colors: DARK_COLORS, tones: createTones(true) };
