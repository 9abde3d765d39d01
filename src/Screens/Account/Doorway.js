import { StatusBar, StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Column } from '../../Components/Layout';
import { Mark } from '../../Components/Mark';
import { OfflineBanner } from '../../Components/OfflineBanner';
import { Heading, Text } from '../../Components/Text';
import { colors, spacing } from '../../theme';

// Keeps the password field and the button in view while the first field has the focus.
const CLEARANCE = 220;

/** The frame of the screens that stand outside any company. */
export function Doorway({ title, text, children }) {
  return (
    <View style={styles.ground}>
      <StatusBar barStyle="dark-content" />
      <View style={[styles.shape, styles.upperShape]} />
      <View style={[styles.shape, styles.lowerShape]} />
      <SafeAreaView style={styles.fill}>
        <OfflineBanner />
        <KeyboardAwareScrollView
          bottomOffset={CLEARANCE}
          keyboardShouldPersistTaps="handled"
          style={styles.fill}
          contentContainerStyle={styles.content}
        >
          <Column gap="sm" style={styles.brand}>
            <Mark size={72} />
            <Heading variant="title" aria-level={1} centered>
              {title}
            </Heading>
            <Text color="secondary" centered>
              {text}
            </Text>
          </Column>
          {children}
        </KeyboardAwareScrollView>
      </SafeAreaView>
    </View>
  );
}

const styles = StyleSheet.create({
  ground: { flex: 1, overflow: 'hidden', backgroundColor: colors.card },
  fill: { flex: 1 },
  shape: {
    position: 'absolute',
    width: 560,
    height: 320,
    borderRadius: 80,
    transform: [{ rotate: '-30deg' }],
  },
  upperShape: { top: -150, left: -170, backgroundColor: colors.primaryTint },
  lowerShape: { right: -220, bottom: -230, backgroundColor: colors.actionTint },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.lg,
  },
  brand: { alignItems: 'center', marginBottom: spacing.sm },
});
