import { ScrollView, StyleSheet, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, spacing } from '../theme';
import { Note } from './Note';

// Room under the caret for the field's error line and the form's button.
const CLEARANCE = 130;

export function Page(props) {
  return (
    <ScrollView
      tabIndex={0}
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

/** A form whose `button`, and any `error` of the whole form, ride above the keyboard. */
export function FormPage({ button, error, ...props }) {
  const insets = useSafeAreaInsets();
  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={CLEARANCE}
        keyboardShouldPersistTaps="handled"
        style={styles.fill}
        contentContainerStyle={styles.content}
        {...props}
      />
      <KeyboardStickyView offset={{ opened: insets.bottom }}>
        <View style={styles.footer}>
          <Note tone="danger" text={error} />
          {button}
        </View>
      </KeyboardStickyView>
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.md },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 12,
    borderTopWidth: 1,
    borderTopColor: colors.track,
    backgroundColor: colors.card,
  },
});
