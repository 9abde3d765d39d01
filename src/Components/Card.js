import { StyleSheet, View } from 'react-native';
import { colors, radius, shadow, spacing } from '../theme';
import { Touchable } from './Touchable';

export function Card({ gap = 'md', style, ...props }) {
  const Frame = props.onPress ? Touchable : View;
  return (
    <Frame style={[styles.card, { gap: spacing[gap] }, style]} {...props} />
  );
}

const styles = StyleSheet.create({
  card: {
    ...shadow,
    justifyContent: 'flex-start',
    padding: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
});
