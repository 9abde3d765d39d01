import { StyleSheet, View } from 'react-native';
import { useHasLargeText, useIsOnline } from '../Hooks/usePhone';
import { colors, radius, spacing } from '../theme';
import { Icon, IconCircle, Spinner } from './Icon';
import { Column, Row } from './Layout';
import { Caption, Text } from './Text';
import { Touchable } from './Touchable';

export function ActionRow({
  icon,
  tone,
  label,
  detail,
  needsNetwork,
  disabled,
  onPress,
  trailing = <Icon name="chevron-right" />,
  ...props
}) {
  const hasLargeText = useHasLargeText();
  const isCutOff = !useIsOnline() && needsNetwork;
  return (
    <Touchable
      disabled={Boolean(disabled || isCutOff)}
      onPress={() => onPress()}
      {...props}
    >
      <Row style={styles.row}>
        {!hasLargeText && <IconCircle name={icon} tone={tone} />}
        <Column fill>
          <Text variant="label">{label}</Text>
          {Boolean(detail) && <Caption>{detail}</Caption>}
        </Column>
        {trailing}
      </Row>
    </Touchable>
  );
}

/** The whole row is the switch, which makes it a target that a thumb can hit. */
export function SwitchRow({ value, pending, disabled, onChange, ...props }) {
  return (
    <ActionRow
      role="switch"
      aria-checked={value}
      aria-busy={pending}
      disabled={disabled}
      onPress={() => !pending && onChange(!value)}
      trailing={
        <View
          style={[styles.track, value && styles.on, pending && styles.pending]}
        >
          <View style={styles.thumb}>
            {pending && <Spinner color="warning" />}
          </View>
        </View>
      }
      {...props}
    />
  );
}

export function FactRow({ label, value, color }) {
  return (
    <Row spread wrap>
      <Text color="secondary" style={styles.shrinks}>
        {label}
      </Text>
      <Text variant="label" color={color} style={styles.value}>
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { columnGap: 12, paddingVertical: spacing.xs },
  track: {
    width: 52,
    padding: 3,
    borderRadius: radius.pill,
    backgroundColor: colors.outline,
  },
  on: { alignItems: 'flex-end', backgroundColor: colors.primary },
  pending: { backgroundColor: colors.amberBar },
  thumb: {
    width: 26,
    height: 26,
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.card,
  },
  shrinks: { flexShrink: 1 },
  value: { flexShrink: 1, marginLeft: 'auto', textAlign: 'right' },
});
