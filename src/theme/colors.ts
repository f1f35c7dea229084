export type Tone = 'neutral' | 'info' | 'success' | 'warning' | 'danger';

/** Each tone has a foreground colour and a tint that it contrasts with. */
export type Colors = typeof lightColors;

export const lightColors = {
  primary: '#2563EB',
  onPrimary: '#FFFFFF',
  background: '#F8FAFC',
  surface: '#FFFFFF',
  surfaceMuted: '#F1F5F9',
  text: '#0F172A',
  textSecondary: '#475569',
  border: '#E2E8F0',
  borderStrong: '#64748B',
  neutral: '#475569',
  neutralTint: '#EAEFF5',
  info: '#1D4ED8',
  infoTint: '#DBEAFE',
  success: '#047857',
  successTint: '#D1FAE5',
  warning: '#92400E',
  warningTint: '#FEF3C7',
  danger: '#B91C1C',
  dangerTint: '#FEE2E2',
  emergency: '#991B1B',
  onEmergency: '#FFFFFF',
  inverse: '#334155',
  onInverse: '#FFFFFF',
  inverseAccent: '#BFDBFE',
  star: '#B45309',
  scrim: 'rgba(2, 6, 23, 0.55)',
  mediaBackground: '#000000',
  onMedia: '#FFFFFF',
};

export const darkColors: Colors = {
  ...lightColors,
  primary: '#60A5FA',
  onPrimary: '#0F172A',
  background: '#0F172A',
  surface: '#1E293B',
  surfaceMuted: '#334155',
  text: '#F8FAFC',
  textSecondary: '#CBD5E1',
  border: '#334155',
  borderStrong: '#94A3B8',
  neutral: '#CBD5E1',
  neutralTint: '#334155',
  info: '#93C5FD',
  infoTint: '#172554',
  success: '#6EE7B7',
  successTint: '#064E3B',
  warning: '#FCD34D',
  warningTint: '#451A03',
  danger: '#FCA5A5',
  dangerTint: '#450A0A',
  star: '#FCD34D',
  scrim: 'rgba(2, 6, 23, 0.7)',
};

/** Pins have an outline, so the same colours work on every map style. */
export const pinColors = {
  open: '#047857',
  verified: '#2563EB',
  unverified: '#B45309',
  unavailable: '#475569',
  cluster: '#1E3A8A',
  outline: '#FFFFFF',
  userHalo: 'rgba(37, 99, 235, 0.22)',
};

export type ColorName = keyof Colors;
