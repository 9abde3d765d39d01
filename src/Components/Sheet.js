import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useWords } from '../Hooks/useWords';
import { colors, radius, spacing } from '../theme';
import { IconButton } from './Button';
import { Row } from './Layout';
import { OfflineBanner } from './OfflineBanner';
import { Heading } from './Text';

/** Shown for as long as it is mounted. A `tall` one holds a list that scrolls by itself. */
export function Sheet({ title, onClose, tall, children }) {
  const { t } = useWords();
  const insets = useSafeAreaInsets();

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <View style={[styles.scrim, { paddingTop: insets.top + spacing.lg }]}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <View
          style={[
            styles.sheet,
            tall && styles.tall,
            { paddingBottom: insets.bottom },
          ]}
        >
          <Row style={styles.top}>
            <Heading variant="heading" fill>
              {title}
            </Heading>
            <IconButton
              icon="close"
              label={t('common.close')}
              onPress={onClose}
            />
          </Row>
          <OfflineBanner />
          {tall ? (
            children
          ) : (
            <ScrollView contentContainerStyle={styles.body}>
              {children}
            </ScrollView>
          )}
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  tall: { flex: 1, backgroundColor: colors.background },
  top: {
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
    paddingLeft: spacing.lg,
    paddingRight: 12,
  },
  body: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.sm },
});
