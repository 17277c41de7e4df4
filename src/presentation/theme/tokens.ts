export type Tone = 'primary' | 'success' | 'warning' | 'danger' | 'neutral';

export interface ToneColors {
  /** For text and icons on a card, the page or `tint`. */
  text: string;
  tint: string;
  /** For bars, dots and chart marks. */
  graphic: string;
}

export interface Theme {
  isDark: boolean;
  page: string;
  card: string;
  /** The background of an unread or selected row. */
  highlight: string;
  border: string;
  fieldBorder: string;
  text1: string;
  text2: string;
  text3: string;
  onPrimary: string;
  tones: Record<Tone, ToneColors>;
}

export const lightTheme: Theme = {
  isDark: false,
  page: '#F1F5F9',
  card: '#FFFFFF',
  highlight: '#EFF6FF',
  border: '#E2E8F0',
  fieldBorder: '#7C8BA1',
  text1: '#0F172A',
  text2: '#475569',
  text3: '#5B6B82',
  onPrimary: '#FFFFFF',
  tones: {
    primary: { text: '#1E40AF', tint: '#DBEAFE', graphic: '#1E40AF' },
    success: { text: '#047857', tint: '#D1FAE5', graphic: '#10B981' },
    warning: { text: '#92400E', tint: '#FEF3C7', graphic: '#F59E0B' },
    danger: { text: '#B91C1C', tint: '#FEE2E2', graphic: '#DC2626' },
    neutral: { text: '#475569', tint: '#E2E8F0', graphic: '#64748B' },
  },
};

export const darkTheme: Theme = {
  isDark: true,
  page: '#0F172A',
  card: '#1E293B',
  highlight: '#1E3150',
  border: '#334155',
  fieldBorder: '#7C8BA1',
  text1: '#F1F5F9',
  text2: '#CBD5E1',
  text3: '#94A3B8',
  onPrimary: '#0F172A',
  tones: {
    primary: { text: '#60A5FA', tint: '#1E3A5F', graphic: '#60A5FA' },
    success: { text: '#6EE7B7', tint: '#064E3B', graphic: '#34D399' },
    warning: { text: '#FDE68A', tint: '#78350F', graphic: '#FBBF24' },
    danger: { text: '#FCA5A5', tint: '#7F1D1D', graphic: '#F87171' },
    neutral: { text: '#CBD5E1', tint: '#334155', graphic: '#94A3B8' },
  },
};

/** Colours that are the same in both themes. Content on `blue` and `navy` uses the dark theme's text colours. */
export const brand = {
  blue: '#1E40AF',
  navy: '#0D2347',
  white: '#FFFFFF',
  translucentWhite: 'rgba(255, 255, 255, 0.16)',
  badge: '#DC2626',
} as const;

export const spacing = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32, xxl: 48 } as const;

/** The gap between a tile and its text, and the padding of compact cards. */
export const COMPACT_SPACING = 12;

export const radius = { sm: 6, field: 10, md: 12, lg: 16, xl: 24, pill: 999 } as const;

export const typeScale = {
  caption: { fontSize: 11, lineHeight: 16 },
  small: { fontSize: 13, lineHeight: 20 },
  body: { fontSize: 15, lineHeight: 22 },
  title: { fontSize: 17, lineHeight: 24 },
  heading: { fontSize: 20, lineHeight: 28 },
  large: { fontSize: 24, lineHeight: 32 },
  display: { fontSize: 30, lineHeight: 38 },
} as const;

export const FONT_FAMILY = 'Roboto';
export const MIN_TOUCH_SIZE = 44;
export const CARD_SHADOW = '0px 1px 4px rgba(0, 0, 0, 0.06)';
