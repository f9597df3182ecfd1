export const LIGHT_COLORS = {
  background: '#F4F4F5',
  surface: '#FFFFFF',
  controlBackground: '#E8E8EB',
  controlSelected: '#FFFFFF',
  switchTrack: '#DCDCE0',
  tile: '#F4F4F5',
  text: '#18181B',
  textSecondary: '#68686F',
  accent: '#D0443B',
  accentSoft: 'rgba(208, 68, 59, 0.14)',
  onAccent: '#FFFFFF',
  floatingBar: 'rgba(255, 255, 255, 0.94)',
  border: 'rgba(0, 0, 0, 0.08)',
  backdrop: 'rgba(0, 0, 0, 0.35)',
  success: '#1E7F4F',
  successSoft: 'rgba(30, 127, 79, 0.13)',
  warning: '#9A5B00',
  warningSoft: 'rgba(154, 91, 0, 0.13)',
  danger: '#B8322A',
  illustration: ['#D0443B', '#B4B4BB', '#CDCDD2', '#E0E0E4']
};

export const DARK_COLORS = {
  background: '#111113',
  surface: '#1D1D20',
  controlBackground: '#2A2A2E',
  controlSelected: '#4A4A50',
  switchTrack: '#3C3C42',
  tile: '#2A2A2E',
  text: '#F4F4F5',
  textSecondary: '#A0A0A8',
  accent: '#FF7A70',
  accentSoft: 'rgba(255, 122, 112, 0.14)',
  onAccent: '#18181B',
  floatingBar: 'rgba(36, 36, 40, 0.95)',
  border: 'rgba(255, 255, 255, 0.1)',
  backdrop: 'rgba(0, 0, 0, 0.55)',
  success: '#5FD39A',
  successSoft: 'rgba(95, 211, 154, 0.14)',
  warning: '#F2B354',
  warningSoft: 'rgba(242, 179, 84, 0.14)',
  danger: '#FF8D84',
  illustration: ['#FF7A70', '#55555C', '#3C3C42', '#2A2A2E']
};

/** Colors that are the same in both themes. */
export const FIXED_COLORS = {
  black: '#000000',
  white: '#FFFFFF',
  toast: '#18181B',
  toastBorder: 'rgba(255, 255, 255, 0.16)',
  onToast: '#FFFFFF',
  toastAction: '#FF8D84',
  photoScrim: 'rgba(0, 0, 0, 0.55)',
  photoGuide: 'rgba(255, 255, 255, 0.6)',
  brandBackground: '#FFF8F0',
  brandFan: ['#F1544D', '#F6B445', '#2A9D9A', '#1E3A5F']
};

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const PAGE_MARGIN = SPACING.lg;
export const RADIUS = { tile: 12, strip: 18, card: 20, sheet: 28, capsule: 999 };

export const SIZES = {
  touchTarget: 44,
  button: 50,
  topBar: 52,
  tabBar: 56,
  maxContentWidth: 560
};

export const SHADOWS = {
  floating: '0px 6px 24px rgba(0, 0, 0, 0.16)',
  control: '0px 1px 3px rgba(0, 0, 0, 0.18)'
};

export const DURATIONS_MS = { fade: 220, sheet: 260 };
export const SPRING = { mass: 1, stiffness: 260, damping: 32, overshootClamping: true };

export const FONTS = {
  title: 'BricolageGrotesque_700Bold',
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  mono: 'JetBrainsMono_400Regular',
  monoSemibold: 'JetBrainsMono_600SemiBold'
};

export const TYPOGRAPHY = {
  largeTitle: { fontFamily: FONTS.title, fontSize: 34, lineHeight: 41, letterSpacing: -0.7 },
  title: { fontFamily: FONTS.title, fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
  headline: { fontFamily: FONTS.semibold, fontSize: 16, lineHeight: 21 },
  label: { fontFamily: FONTS.medium, fontSize: 16, lineHeight: 21 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 23 },
  smallHeadline: { fontFamily: FONTS.semibold, fontSize: 14, lineHeight: 19 },
  smallLabel: { fontFamily: FONTS.medium, fontSize: 14, lineHeight: 19 },
  small: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 20 },
  section: { fontFamily: FONTS.semibold, fontSize: 13, lineHeight: 17 },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 17 },
  badge: { fontFamily: FONTS.semibold, fontSize: 11, lineHeight: 15 },
  hex: { fontFamily: FONTS.monoSemibold, fontSize: 20, lineHeight: 25 },
  smallHex: { fontFamily: FONTS.monoSemibold, fontSize: 15, lineHeight: 19 },
  rgb: { fontFamily: FONTS.mono, fontSize: 12, lineHeight: 16 }
};
