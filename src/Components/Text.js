import { Text as NativeText, StyleSheet } from 'react-native';
import { colors, maxTextScale, typography } from '../theme';

export function Text({
  variant = 'body',
  color = 'text',
  centered,
  fill,
  style,
  ...props
}) {
  return (
    <NativeText
      maxFontSizeMultiplier={maxTextScale[variant]}
      style={[
        variants[variant],
        inks[color],
        centered && styles.centered,
        fill && styles.fill,
        style,
      ]}
      {...props}
    />
  );
}

export function Caption(props) {
  return <Text variant="caption" color="secondary" {...props} />;
}

export function Heading(props) {
  return <Text variant="strong" role="heading" aria-level={2} {...props} />;
}

const variants = StyleSheet.create({ ...typography });

const inks = StyleSheet.create(
  Object.fromEntries(
    Object.entries(colors).map(([name, color]) => [name, { color }]),
  ),
);

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  fill: { flex: 1 },
});
