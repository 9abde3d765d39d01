import { StyleSheet, View } from 'react-native';
import { Card } from '../../Components/Card';
import { IconCircle } from '../../Components/Icon';
import { Row } from '../../Components/Layout';
import { Caption, Text } from '../../Components/Text';
import { useOpenScreen } from '../../Hooks/useOpenScreen';
import { useHasLargeText } from '../../Hooks/usePhone';
import { useWords } from '../../Hooks/useWords';

const FIGURES = [
  {
    screen: 'Lines',
    filter: 'active',
    icon: 'cellphone-check',
    tone: 'success',
  },
  {
    screen: 'Lines',
    filter: 'suspended',
    icon: 'cellphone-lock',
    tone: 'warning',
  },
  { screen: 'Lines', filter: 'roaming', icon: 'airplane', tone: 'primary' },
  { screen: 'Support', filter: 'open', icon: 'lifebuoy', tone: 'primary' },
];

export function Figures({ lineCounts, openTickets }) {
  const { t, format } = useWords();
  const open = useOpenScreen();
  const hasLargeText = useHasLargeText();
  const counts = { ...lineCounts, open: openTickets };

  return (
    <View style={styles.grid}>
      {FIGURES.map(({ screen, filter, icon, tone }) => {
        const label = t(`home.figures.${filter}`);
        const count = format.number(counts[filter]);
        return (
          <Card
            key={filter}
            gap="sm"
            aria-label={`${label}: ${count}`}
            onPress={() => open(screen, { filter })}
            style={[styles.figure, hasLargeText && styles.wide]}
          >
            <Row wrap>
              <IconCircle name={icon} tone={tone} size={48} />
              <Text variant={count.length > 3 ? 'strong' : 'title'}>
                {count}
              </Text>
            </Row>
            <Caption>{label}</Caption>
          </Card>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
  figure: { flexGrow: 1, flexBasis: '40%', padding: 12 },
  wide: { flexBasis: '100%' },
});
