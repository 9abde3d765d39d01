import { StyleSheet } from 'react-native';
import { useHasLargeText } from '../Hooks/usePhone';
import { spacing } from '../theme';
import { Column, Row } from './Layout';

/** Words with an amount or a button beside them, or under them when the text is large. */
export function PairRow({ trailing, children, ...props }) {
  return useHasLargeText() ? (
    <Column {...props}>
      {children}
      <Row style={styles.end}>{trailing}</Row>
    </Column>
  ) : (
    <Row {...props}>
      <Column fill>{children}</Column>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  end: { justifyContent: 'flex-end', marginBottom: spacing.sm },
});
