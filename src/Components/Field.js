import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { colors, maxTextScale, radius, spacing, typography } from '../theme';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Caption, Text } from './Text';

/** A form control with its label above, and its error or hint below. */
export function Labelled({ label, error, hint, counter, children }) {
  return (
    <Column gap="xs">
      <Text variant="label">{label}</Text>
      {children}
      {Boolean(error || hint || counter) && (
        <Row aria-live="polite" style={styles.below}>
          <Caption fill color={error ? 'danger' : 'secondary'}>
            {error || hint}
          </Caption>
          {counter && (
            <Caption
              color={counter.length > counter.max ? 'danger' : 'secondary'}
            >
              {counter.length}/{counter.max}
            </Caption>
          )}
        </Row>
      )}
    </Column>
  );
}

export function Field({
  label,
  error,
  hint,
  counter,
  icon,
  trailing,
  ...input
}) {
  const [hasFocus, setHasFocus] = useState(false);
  return (
    <Labelled label={label} error={error} hint={hint} counter={counter}>
      <Row
        style={[
          fieldFrame(error),
          icon && styles.tall,
          hasFocus && styles.focused,
        ]}
      >
        {icon && (
          <View style={styles.tile}>
            <Icon name={icon} color="primary" />
          </View>
        )}
        <BareInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          onFocus={() => setHasFocus(true)}
          onBlur={() => setHasFocus(false)}
          style={input.multiline && styles.multiline}
          {...input}
        />
        {trailing}
      </Row>
    </Labelled>
  );
}

export function BareInput({ style, ...props }) {
  return (
    <TextInput
      maxFontSizeMultiplier={maxTextScale.input}
      placeholderTextColor={colors.secondary}
      style={[styles.input, style]}
      {...props}
    />
  );
}

export const fieldFrame = error => [
  styles.frame,
  Boolean(error) && styles.faulty,
];

const styles = StyleSheet.create({
  frame: {
    minHeight: 52,
    paddingHorizontal: 10,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.row,
    backgroundColor: colors.card,
  },
  tall: { minHeight: 64, borderRadius: radius.card },
  focused: { boxShadow: `0 0 0 2px ${colors.primary}` },
  faulty: { borderColor: colors.danger },
  tile: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    backgroundColor: colors.primaryTint,
  },
  input: {
    ...typography.input,
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: spacing.xs,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: {
    minHeight: 128,
    maxHeight: 200,
    paddingVertical: 12,
    textAlignVertical: 'top',
  },
  below: { alignItems: 'flex-start' },
});
