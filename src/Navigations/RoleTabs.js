import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../Components/Icon';
import { SCREEN_ICONS, TABS } from '../Constants/tabs';
import { useMembership } from '../Hooks/useMembership';
import { useWords } from '../Hooks/useWords';
import { colors, typography } from '../theme';
import { guardScreen } from './guardScreen';
import { SCREEN_COMPONENTS } from './screenComponents';

const Tabs = createBottomTabNavigator();

const BAR_HEIGHT = 58;

const iconOf =
  name =>
  ({ focused }) =>
    (
      <Icon
        name={SCREEN_ICONS[name]}
        size={24}
        color={focused ? 'primary' : 'secondary'}
      />
    );

export function RoleTabs() {
  const { t } = useWords();
  const { role } = useMembership();
  const insets = useSafeAreaInsets();

  return (
    <Tabs.Navigator
      screenLayout={guardScreen}
      screenOptions={({ route: { name } }) => ({
        headerShown: false,
        title: t(`screens.${name}`),
        tabBarAccessibilityLabel: t(`screens.${name}`),
        tabBarIcon: iconOf(name),
        tabBarActiveTintColor: colors.primary,
        tabBarActiveBackgroundColor: colors.primaryTint,
        tabBarInactiveTintColor: colors.secondary,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: styles.label,
        tabBarAllowFontScaling: false,
        tabBarStyle: [styles.bar, { height: BAR_HEIGHT + insets.bottom }],
      })}
    >
      {TABS[role].map(name => (
        <Tabs.Screen
          key={name}
          name={name}
          component={SCREEN_COMPONENTS[name]}
        />
      ))}
    </Tabs.Navigator>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopColor: colors.track, backgroundColor: colors.card },
  label: { ...typography.tab, marginHorizontal: -5, maxWidth: '120%' },
});
