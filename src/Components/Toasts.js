import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { useLatestToast } from '../Hooks/usePhone';
import { colors, radius, shadow, spacing } from '../theme';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

const SHOWN_MS = { success: 4000, danger: 8000 };
// Clears the tab bar, or a form's button.
const BOTTOM_OFFSET = 88;

const toastIn =
  (icon, style) =>
  ({ text1, isVisible }) =>
    isVisible && (
      <Row role="alert" testID="toast" style={[styles.toast, styles[style]]}>
        <Icon name={icon} color="inverse" />
        <Text color="inverse" fill>
          {text1}
        </Text>
      </Row>
    );

const CONFIG = {
  success: toastIn('check-circle', 'success'),
  danger: toastIn('alert-circle', 'danger'),
};

export function Toasts() {
  const toast = useLatestToast();
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (toast) {
      Toast.show({
        type: toast.tone,
        text1: toast.text,
        visibilityTime: SHOWN_MS[toast.tone],
      });
      AccessibilityInfo.announceForAccessibility(toast.text);
    } else {
      Toast.hide();
    }
  }, [toast]);

  return (
    <Toast
      config={CONFIG}
      position="bottom"
      bottomOffset={insets.bottom + BOTTOM_OFFSET}
    />
  );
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
