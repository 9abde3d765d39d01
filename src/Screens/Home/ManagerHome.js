import { StyleSheet } from 'react-native';
import { Card } from '../../Components/Card';
import { IconCircle } from '../../Components/Icon';
import { Row } from '../../Components/Layout';
import { Page } from '../../Components/Page';
import { Screen } from '../../Components/Screen';
import { Heading, Text } from '../../Components/Text';
import { SCREEN_ICONS } from '../../Constants/tabs';
import { useManagerHome } from '../../Hooks/useManagerHome';
import { useOpenScreen } from '../../Hooks/useOpenScreen';
import { useWords } from '../../Hooks/useWords';
import { spacing } from '../../theme';
import { DueBillCard } from './DueBillCard';
import { Figures } from './Figures';
import { OverdueRoaming } from './OverdueRoaming';

const QUICK_ACTIONS = ['UsageOverview', 'Benefits', 'Assistant'];

export function ManagerHome({ header }) {
  const { t } = useWords();
  const open = useOpenScreen();

  return (
    <Screen header={header} read={useManagerHome()}>
      {({ unpaidBills, lineCounts, openTickets, overdueRoaming }) => (
        <Page>
          <DueBillCard bills={unpaidBills} />
          <OverdueRoaming read={overdueRoaming} />
          <Figures lineCounts={lineCounts} openTickets={openTickets} />
          <Heading>{t('home.quickActions')}</Heading>
          <Row wrap style={styles.actions}>
            {QUICK_ACTIONS.map(name => (
              <Card
                key={name}
                gap="sm"
                onPress={() => open(name)}
                style={styles.action}
              >
                <IconCircle name={SCREEN_ICONS[name]} />
                <Text variant="tag">{t(`screens.${name}`)}</Text>
              </Card>
            ))}
          </Row>
        </Page>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { columnGap: 12, rowGap: 12 },
  action: {
    flexGrow: 1,
    minWidth: '29%',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
  },
});
