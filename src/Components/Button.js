import { StyleSheet } from 'react-native';
import { useIsOnline } from '../Hooks/usePhone';
import { useWords } from '../Hooks/useWords';
import { colors, radius, spacing, tones } from '../theme';
import { Icon, Spinner } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const INK = {
  action: 'inverse',
  secondary: 'primary',
  plain: 'primary',
  danger: 'danger',
};

/** `action` is the screen's one orange button. */
export function Button({
  title,
  icon,
  variant = 'action',
  busy,
  disabled,
  needsNetwork,
  onPress,
  ...props
}) {
  const { explain } = useWords();
  const isCutOff = !useIsOnline() && needsNetwork;
  const color = INK[variant];

  return (
    <Touchable
      aria-label={title}
      aria-busy={busy}
      accessibilityHint={isCutOff ? explain('offline') : undefined}
      disabled={Boolean(disabled || busy || isCutOff)}
      onPress={() => onPress()}
      style={[styles.button, styles[variant]]}
      {...props}
    >
      {busy ? (
        <Spinner color={color} />
      ) : (
        icon && <Icon name={icon} size={20} color={color} />
      )}
      <Text variant="label" color={color} centered style={styles.title}>
        {title}
      </Text>
    </Touchable>
  );
}

export function IconButton({ icon, label, color, style, onPress, ...props }) {
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.iconButton, style]}
      {...props}
    >
      <Icon name={icon} size={24} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 48,
    paddingVertical: spacing.sm,
    paddingHorizontal: 20,
    borderRadius: radius.pill,
  },
  action: { backgroundColor: colors.action, minHeight: 52 },
  secondary: { backgroundColor: colors.primaryTint },
  danger: { backgroundColor: tones.danger.tint },
  title: { flexShrink: 1 },
  iconButton: { alignItems: 'center', borderRadius: radius.pill },
});
