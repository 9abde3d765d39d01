import { StyleSheet } from 'react-native';
import { colors, radius } from '../theme';
import { Column } from './Layout';
import { Caption, Text } from './Text';

/** A number to read out or copy. */
export function CodeBox({ label, code, variant = 'heading' }) {
  return (
    <Column style={styles.box}>
      <Caption centered>{label}</Caption>
      <Text variant={variant} centered testID="code">
        {code}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  box: {
    paddingVertical: 12,
    borderRadius: radius.control,
    backgroundColor: colors.track,
  },
});
