import { StyleSheet } from 'react-native';
import { CompanyTitle, HeaderBar } from '../../Components/Header';
import { Text } from '../../Components/Text';
import { Touchable } from '../../Components/Touchable';
import { useMembership } from '../../Hooks/useMembership';
import { useOpenScreen } from '../../Hooks/useOpenScreen';
import { useHasLargeText } from '../../Hooks/usePhone';
import { useSession } from '../../Hooks/useSession';
import { useWords } from '../../Hooks/useWords';
import { colors, radius } from '../../theme';
import { EmployeeHome } from './EmployeeHome';
import { ManagerHome } from './ManagerHome';

function HomeHeader() {
  const { t } = useWords();
  const open = useOpenScreen();
  const hasLargeText = useHasLargeText();
  const [firstName, ...otherNames] = useSession().user.name.trim().split(/\s+/);
  const initials = [firstName, ...otherNames.slice(-1)]
    .map(([letter]) => letter)
    .join('');

  return (
    <HeaderBar>
      <Touchable
        aria-label={t('screens.More')}
        onPress={() => open('More')}
        style={[styles.avatar, hasLargeText && styles.large]}
      >
        <Text variant="label" color="primary" centered>
          {initials.toUpperCase()}
        </Text>
      </Touchable>
      <CompanyTitle title={t('home.greeting', { name: firstName })} />
    </HeaderBar>
  );
}

export function HomeScreen() {
  const Home = useMembership().role === 'manager' ? ManagerHome : EmployeeHome;
  return <Home header={<HomeHeader />} />;
}

const styles = StyleSheet.create({
  avatar: { borderRadius: radius.pill, backgroundColor: colors.card },
  large: { minWidth: 64, minHeight: 64 },
});
