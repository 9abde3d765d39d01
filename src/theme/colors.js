export const colors = {
  primary: '#17669B',
  primaryTint: '#E3F1FA',
  action: '#BF4F0B',
  actionTint: '#FCF0E8',
  background: '#F7F8F8',
  card: '#FFFFFF',
  track: '#ECEFF1',
  outline: '#87929D',
  text: '#1F2933',
  secondary: '#55606B',
  inverse: '#FFFFFF',
  success: '#146C36',
  warning: '#8A4B00',
  danger: '#B42318',
  amberBar: '#C77700',
  redBar: '#D92D20',
  onPrimaryVeil: 'rgba(255, 255, 255, 0.12)',
  scrim: 'rgba(0, 0, 0, 0.5)',
};

/** Text on a tint. Every pair is at least 4.5 to 1. */
export const tones = {
  primary: { color: 'primary', tint: colors.primaryTint },
  success: { color: 'success', tint: '#DDF7E6' },
  warning: { color: 'warning', tint: '#FFF1CC' },
  danger: { color: 'danger', tint: '#FDE7E5' },
  neutral: { color: 'secondary', tint: colors.track },
};
