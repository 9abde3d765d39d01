import { StyleSheet } from 'react-native';
import { useAnnouncement } from '../Hooks/useAnnouncement';
import { radius, tones } from '../theme';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

const ICONS = {
  primary: 'information-outline',
  neutral: 'information-outline',
  success: 'check-circle-outline',
  warning: 'alert-outline',
  danger: 'alert-circle-outline',
};

/** Draws nothing without a text. */
export function Note({ tone = 'primary', icon = ICONS[tone], text }) {
  useAnnouncement(tone === 'danger' && text);
  if (!text) {
    return null;
  }
  const { color, tint } = tones[tone];
  return (
    <Row
      role={tone === 'danger' ? 'alert' : undefined}
      style={[styles.note, { backgroundColor: tint }]}
    >
      <Icon name={icon} size={20} color={color} />
      <Text color={color} fill>
        {text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  note: { padding: 12, borderRadius: radius.control },
});
