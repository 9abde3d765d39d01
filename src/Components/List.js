import { FlashList } from '@shopify/flash-list';
import { Keyboard, StyleSheet, View } from 'react-native';
import { spacing } from '../theme';

const idOf = item => item.id;

export const positionOf = (_, index) => String(index);

// Otherwise a new first row would arrive above the top edge, unseen.
const FOLLOW_THE_TOP = { disabled: true };

function Gap() {
  return <View style={styles.gap} />;
}

export function List(props) {
  return (
    <FlashList
      keyExtractor={idOf}
      ItemSeparatorComponent={Gap}
      maintainVisibleContentPosition={FOLLOW_THE_TOP}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
      tabIndex={0}
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.md },
  gap: { height: 12 },
});
