import { LineIdentity } from '../../Components/LineIdentity';
import { Page } from '../../Components/Page';
import { Screen } from '../../Components/Screen';
import { MeasuredAt } from '../../Components/UsageCard';
import { useLineWithUsage } from '../../Hooks/useUsage';
import { useWords } from '../../Hooks/useWords';
import { DailyChart } from './DailyChart';

export function LineUsageScreen({ route }) {
  const { t } = useWords();
  return (
    <Screen
      title={t('screens.LineUsage')}
      read={useLineWithUsage(route.params.lineId)}
    >
      {({ line, usage, cycle }) => (
        <Page>
          <LineIdentity line={line} />
          <DailyChart
            title={t('usage.dataByDay')}
            kind="data"
            days={usage.days}
            cycle={cycle}
          />
          <DailyChart
            title={t('usage.voiceByDay')}
            kind="voice"
            days={usage.days}
            cycle={cycle}
          />
          <MeasuredAt usage={usage} centered />
        </Page>
      )}
    </Screen>
  );
}
