/** Colours that are the same in every theme. */
const FIXED_COLORS = {
  white: '#FFFFFF',
  transparent: 'transparent',
  brand: '#0000FF',
  feedBackground: '#05070F',
  accept: '#15803D',
  badge: '#DC2626',
  heart: '#FF2D55',
  star: '#FBBF24',
  verified: '#2B4BFF',
  /** Behind white text or icons on a photo. Keeps 4.5:1 over a white photo. */
  scrim: 'rgba(5, 7, 15, 0.58)',
  /** A chip or track on a darkened photo. */
  glass: 'rgba(255, 255, 255, 0.22)',
  illustrationRing: 'rgba(124, 92, 255, 0.24)',
  illustrationFill: 'rgba(107, 27, 255, 0.06)',
};

export const LIGHT_COLORS = {
  ...FIXED_COLORS,
  background: '#FFFFFF',
  canvas: '#F8FAFC',
  card: '#FFFFFF',
  field: '#F3F4FB',
  skeleton: '#E8EAF4',
  text: '#0F172A',
  muted: '#5B6880',
  primary: '#0000FF',
  onPrimary: '#FFFFFF',
  tint: '#E9EEFF',
  border: '#E5E7EB',
  success: '#166534',
  successFill: '#DCFCE7',
  warning: '#92400E',
  warningFill: '#FEF3C7',
  danger: '#DC2626',
  onDangerFill: '#B91C1C',
  dangerFill: '#FEE2E2',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  ...FIXED_COLORS,
  background: '#0B1020',
  canvas: '#0B1020',
  card: '#151D33',
  field: '#1B2540',
  skeleton: '#222D4B',
  text: '#F8FAFC',
  muted: '#94A3B8',
  primary: '#9C9CFF',
  onPrimary: '#0B1020',
  tint: '#252C5C',
  border: '#27314D',
  success: '#86EFAC',
  successFill: '#12351F',
  warning: '#FCD34D',
  warningFill: '#3B2A0B',
  danger: '#F87171',
  onDangerFill: '#FCA5A5',
  dangerFill: '#42161A',
};

/** The near-black palette of the feed and the photo viewer, in both themes. */
export const MEDIA_COLORS: Colors = {
  ...DARK_COLORS,
  background: FIXED_COLORS.feedBackground,
  canvas: FIXED_COLORS.feedBackground,
  card: '#14161E',
  field: '#25272E',
  skeleton: '#2A2D37',
  text: '#FFFFFF',
  muted: '#B4BDCC',
  primary: '#FFFFFF',
  onPrimary: FIXED_COLORS.brand,
  tint: '#25272E',
  border: '#34363D',
};

/** Pairs of a text colour and the fill behind it. */
export const TONES = {
  neutral: { foreground: 'muted', fill: 'field' },
  primary: { foreground: 'primary', fill: 'tint' },
  success: { foreground: 'success', fill: 'successFill' },
  warning: { foreground: 'warning', fill: 'warningFill' },
  danger: { foreground: 'onDangerFill', fill: 'dangerFill' },
  glass: { foreground: 'white', fill: 'glass' },
  scrim: { foreground: 'white', fill: 'scrim' },
} as const satisfies Record<string, { foreground: ColorName; fill: ColorName }>;

export type Tone = keyof typeof TONES;

export const GRADIENTS = {
  brand: ['#0000FF', '#6B1BFF', '#DC1FFF'],
  price: ['#2B4BFF', '#6B2FFF', '#B81FD6'],
  photoBottom: ['rgba(5, 7, 15, 0)', 'rgba(5, 7, 15, 0.78)', 'rgba(5, 7, 15, 0.94)'],
  photoTop: ['rgba(5, 7, 15, 0.68)', 'rgba(5, 7, 15, 0)'],
} as const;

export const AVATAR_COLORS = ['#6B2FFF', '#0F766E', '#B45309', '#BE185D', '#1D4ED8', '#7E22CE'];

export const CONFETTI_COLORS = ['#2B4BFF', '#DC1FFF', '#FBBF24', '#22C55E', '#FF2D55'];

export const PASTEL_COLORS = {
  blue: { light: '#DBEAFE', dark: '#1C3157' },
  amber: { light: '#FEF3C7', dark: '#41330F' },
  green: { light: '#DCFCE7', dark: '#143A27' },
  pink: { light: '#FCE7F3', dark: '#451C37' },
  indigo: { light: '#E0E7FF', dark: '#282C63' },
  cyan: { light: '#CFFAFE', dark: '#123A44' },
  orange: { light: '#FFEDD5', dark: '#472A14' },
  violet: { light: '#F3E8FF', dark: '#36215C' },
};

export const SHADOWS = {
  card: '0 2px 10px rgba(15, 23, 42, 0.07)',
  floating: '0 8px 24px rgba(5, 7, 15, 0.22)',
  footer: '0 -2px 10px rgba(15, 23, 42, 0.06)',
};
