import { useEffect, useEffectEvent } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { useAnnouncement } from '../Hooks/useAnnouncement';
import { useLatestToast } from '../Hooks/usePhone';
import { useWords } from '../Hooks/useWords';
import { colors, radius, shadow, spacing } from '../theme';
import { say } from '../Utils/sentences';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

const SHOWN_MS = { success: 4000, danger: 8000 };
// Clears the tab bar and a button above it.
const BOTTOM_OFFSET = 132;

const ICONS = { success: 'check-circle', danger: 'alert-circle' };

function ToastCard({ tone, phrases }) {
  const text = say(useWords().t, phrases);
  useAnnouncement(text);

  return (
    <Row role="alert" testID="toast" style={[styles.toast, styles[tone]]}>
      <Icon name={ICONS[tone]} color="inverse" />
      <Text color="inverse" fill>
        {text}
      </Text>
    </Row>
  );
}

// "success" is the library's default type, and the only one used.
const CONFIG = {
  success: ({ isVisible, props }) => isVisible && <ToastCard {...props} />,
};

export function Toasts() {
  const toast = useLatestToast();
  const insets = useSafeAreaInsets();
  // The library's own keyboard avoidance works only on iOS.
  const bottomOffset = useEffectEvent(
    () =>
      BOTTOM_OFFSET +
      (KeyboardController.isVisible()
        ? KeyboardController.state().height
        : insets.bottom),
  );

  useEffect(() => {
    if (toast) {
      Toast.show({
        props: toast,
        visibilityTime: SHOWN_MS[toast.tone],
        bottomOffset: bottomOffset(),
      });
    } else {
      Toast.hide();
    }
  }, [toast]);

  return <Toast config={CONFIG} position="bottom" avoidKeyboard={false} />;
}

const styles = StyleSheet.create({
  toast: {
    ...shadow,
    alignSelf: 'stretch',
    marginHorizontal: spacing.md,
    padding: spacing.md,
    borderRadius: radius.row,
  },
  success: { backgroundColor: colors.text },
  danger: { backgroundColor: colors.danger },
});
