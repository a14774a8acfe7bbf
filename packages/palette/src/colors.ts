export const lightColors = {
  background: '#FFFFFF',
  surface: '#F3F4F2',
  faceplate: '#22262B',
  onFaceplate: '#FFFFFF',
  decimalWheel: '#B3261E',
  text: '#1A1D21',
  textMuted: '#484E56',
  rule: '#E0E2DF',
  outline: '#767C84',
  accent: '#FFC72C',
  onAccent: '#1A1D21',
  danger: '#9C1313',
  dangerTint: '#FDECEA',
  success: '#0F5A32',
  successTint: '#E5F4EA',
  warning: '#634400',
  warningTint: '#FFF4D1',
  scrim: 'rgba(0, 0, 0, 0.6)',
};

export type Colors = typeof lightColors;

export const darkColors: Colors = {
  ...lightColors,
  background: '#131517',
  surface: '#202327',
  faceplate: '#2A2E34',
  text: '#F3F4F2',
  textMuted: '#BCC1C8',
  rule: '#3A3F45',
  outline: '#8B9199',
  danger: '#FFB0A8',
  dangerTint: '#3D1B18',
  success: '#93DDB0',
  successTint: '#15301F',
  warning: '#FFD970',
  warningTint: '#372C0C',
};
