import { mayOpen } from '@alinha/functions/domain';
import {
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useEffect, useState } from 'react';
import { TABS, TABS_ROUTE } from '../Constants/tabs';
import { useMembership } from '../Hooks/useMembership';
import { openAction } from '../Hooks/useOpenScreen';
import { useWaitingLink } from '../Hooks/useSession';
import { guardScreen } from './guardScreen';
import { RoleTabs } from './RoleTabs';
import { SCREEN_COMPONENTS } from './screenComponents';

const Stack = createStackNavigator();

// A covered list keeps its scroll position only while it stays attached.
const OPTIONS = {
  headerShown: false,
  detachPreviousScreen: false,
  cardStyle: { flex: 1 },
};

// Other params make another screen, so nothing typed for one line or bill shows under the next.
const idFromParams = ({ params }) => JSON.stringify(params ?? {});

/** Inner screens cover the tabs. What the role may not open is not registered. */
export function RoleNavigator() {
  const { id, role } = useMembership();
  const navigation = useNavigationContainerRef();
  const [isReady, setIsReady] = useState(false);
  const { target, markFollowed } = useWaitingLink();

  useEffect(() => {
    if (isReady && target?.membership?.id === id) {
      navigation.dispatch(openAction(role, target.screen, target.params));
      markFollowed();
    }
  }, [isReady, target, id, role, navigation, markFollowed]);

  return (
    <NavigationContainer ref={navigation} onReady={() => setIsReady(true)}>
      <Stack.Navigator screenOptions={OPTIONS} screenLayout={guardScreen}>
        <Stack.Screen name={TABS_ROUTE} component={RoleTabs} />
        {Object.entries(SCREEN_COMPONENTS)
          .filter(([name]) => mayOpen(role, name) && !TABS[role].includes(name))
          .map(([name, component]) => (
            <Stack.Screen
              key={name}
              name={name}
              component={component}
              getId={idFromParams}
            />
          ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
