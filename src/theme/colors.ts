export const LIGHT_COLORS = {
  primary: '#152D5E',
  onPrimary: '#FFFFFF',
  page: '#F5F6FA',
  card: '#FFFFFF',
  border: '#E5E7EB',
  fieldBorder: '#8A93A2',
  text: '#111827',
  muted: '#5B6472',
  mutedTint: '#ECEEF3',
  accent: '#2563EB',
  accentTint: '#EFF6FF',
  accentBorder: '#CFE0FB',
  success: '#166534',
  successTint: '#DCFCE7',
  warning: '#92400E',
  warningTint: '#FEF3C7',
  danger: '#B91C1C',
  dangerTint: '#FEE2E2',
  heroStart: '#1E3A8A',
  heroEnd: '#0F172A',
  heroInset: 'rgba(255, 255, 255, 0.12)',
  onHero: '#FFFFFF',
  onHeroMuted: '#D3DCEB',
  backdrop: 'rgba(5, 10, 20, 0.6)',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorRole = keyof Colors;

/** A role that has a matching `…Tint` background. */
export type Tone = 'muted' | 'accent' | 'success' | 'warning' | 'danger';

export const DARK_COLORS: Colors = {
  ...LIGHT_COLORS,
  primary: '#60A5FA',
  onPrimary: '#0B1320',
  page: '#0B1320',
  card: '#1A2438',
  border: '#2E3B52',
  fieldBorder: '#66758F',
  text: '#F3F4F6',
  muted: '#A3B1C6',
  mutedTint: '#253149',
  accent: '#93C5FD',
  accentTint: '#223553',
  accentBorder: '#223553',
  success: '#34D399',
  successTint: '#1E3E47',
  warning: '#FBBF24',
  warningTint: '#3C3B35',
  danger: '#FC8B8B',
  dangerTint: '#3B3041',
};

export const LOGO_COLORS = {
  background: LIGHT_COLORS.primary,
  road: LIGHT_COLORS.onPrimary,
  markings: LIGHT_COLORS.accent,
};
