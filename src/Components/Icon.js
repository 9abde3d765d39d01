import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, radius, tones } from '../theme';

// Icons always stand beside words or a label, so screen readers skip them.

export function Icon({ name, size = 22, color = 'secondary' }) {
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
    />
  );
}

export function IconCircle({ name, tone = 'primary', size = 40 }) {
  return (
    <View
      style={[
        styles.circle,
        { width: size, height: size, backgroundColor: tones[tone].tint },
      ]}
    >
      <Icon name={name} size={size / 2} color={tones[tone].color} />
    </View>
  );
}

export function Spinner({ color = 'primary' }) {
  return <ActivityIndicator aria-hidden color={colors[color]} />;
}

const styles = StyleSheet.create({
  circle: {
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
