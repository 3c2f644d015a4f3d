const sharedColors = {
  brand: '#085CA7',
  onHeader: '#FFFFFF',
  onHeaderMuted: '#DCE9F6',
  headerTint: 'rgba(255, 255, 255, 0.14)',
  headerGrid: 'rgba(255, 255, 255, 0.08)',
  scrim: 'rgba(0, 0, 0, 0.55)',
  shadow: 'rgba(10, 20, 35, 0.22)',
  media: '#000000',
  onMedia: '#FFFFFF',
};

export const lightColors = {
  ...sharedColors,
  header: '#085CA7',
  primary: '#085CA7',
  onPrimary: '#FFFFFF',
  primaryTint: '#E4EFFA',
  background: '#F1F3F7',
  surface: '#FFFFFF',
  border: '#DDE2EA',
  inputBorder: '#8793A1',
  textPrimary: '#121820',
  textSecondary: '#55606E',
  neutral: '#55606E',
  neutralTint: '#DDE2EA',
  success: '#0B6B2B',
  successTint: '#E1F3E6',
  warning: '#8A4B00',
  warningTint: '#FFF0D4',
  danger: '#B3202F',
  dangerTint: '#FCE6E8',
};

export const darkColors = {
  ...sharedColors,
  header: '#16222F',
  primary: '#83B8EC',
  onPrimary: '#0B1520',
  primaryTint: '#1B3149',
  background: '#0E141B',
  surface: '#19222D',
  border: '#2B3745',
  inputBorder: '#8793A1',
  textPrimary: '#F2F5F8',
  textSecondary: '#A6B1BE',
  neutral: '#A6B1BE',
  neutralTint: '#2B3745',
  success: '#6FD08C',
  successTint: '#15321F',
  warning: '#FFC163',
  warningTint: '#3A2A0E',
  danger: '#FF949C',
  dangerTint: '#40191E',
};

/** Indexed by pest level. The same in both themes. */
export const PEST_LEVEL_COLORS = [
  { fill: '#0B6B2B', text: '#FFFFFF' },
  { fill: '#F2CB09', text: '#121820' },
  { fill: '#F59A23', text: '#121820' },
  { fill: '#C8321E', text: '#FFFFFF' },
  { fill: '#6E1038', text: '#FFFFFF' },
];
