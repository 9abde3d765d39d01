import { formatPhone } from '@alinha/functions/domain';
import { Card } from '../../Components/Card';
import { Icon } from '../../Components/Icon';
import { Page } from '../../Components/Page';
import { PairRow } from '../../Components/PairRow';
import { Screen } from '../../Components/Screen';
import { Caption, Heading, Text } from '../../Components/Text';
import { Touchable } from '../../Components/Touchable';
import { MeasuredAt } from '../../Components/UsageCard';
import { useOpenScreen } from '../../Hooks/useOpenScreen';
import { useUsageOverview } from '../../Hooks/useUsage';
import { useWords } from '../../Hooks/useWords';
import { DailyChart } from './DailyChart';

export function UsageOverviewScreen() {
  const { t, format } = useWords();
  const open = useOpenScreen();

  return (
    <Screen title={t('screens.UsageOverview')} read={useUsageOverview()}>
      {({ usage, cycle }) => (
        <Page>
          <DailyChart
            title={t('usage.companyByDay')}
            kind="data"
            days={usage.days}
            cycle={cycle}
          />
          {usage.top.length > 0 && (
            <Card gap="sm">
              <Heading>{t('usage.topLines')}</Heading>
              {usage.top.map(({ lineId, msisdn, holderLabel, dataMb }) => (
                <Touchable
                  key={lineId}
                  testID="top-line"
                  disabled={!msisdn}
                  onPress={() => open('LineDetail', { lineId })}
                >
                  <PairRow
                    trailing={
                      <>
                        <Text variant="label">{format.data(dataMb)}</Text>
                        <Icon name="chevron-right" />
                      </>
                    }
                  >
                    <Text>
                      {msisdn ? formatPhone(msisdn) : t('usage.removedLine')}
                    </Text>
                    <Caption>{holderLabel}</Caption>
                  </PairRow>
                </Touchable>
              ))}
            </Card>
          )}
          <MeasuredAt usage={usage} centered />
        </Page>
      )}
    </Screen>
  );
}
