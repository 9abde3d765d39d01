import { notActiveFault } from '@alinha/functions/domain';
import { Button } from '../../Components/Button';
import { Card } from '../../Components/Card';
import { Column } from '../../Components/Layout';
import { LineIdentity } from '../../Components/LineIdentity';
import { Note } from '../../Components/Note';
import { Page } from '../../Components/Page';
import { Screen } from '../../Components/Screen';
import { Caption, Heading, Text } from '../../Components/Text';
import { UsageCard } from '../../Components/UsageCard';
import { useOpenScreen } from '../../Hooks/useOpenScreen';
import { useActivePackages, useOwnLine } from '../../Hooks/usePackages';
import { useWords } from '../../Hooks/useWords';

function ActivePackages({ line }) {
  const { t, format } = useWords();
  const packages = useActivePackages(line);
  return (
    packages.length > 0 && (
      <Card gap="sm">
        <Heading>{t('packages.active')}</Heading>
        {packages.map(({ id, name, expiresAt }) => (
          <Column key={id}>
            <Text variant="label">{name}</Text>
            <Caption>
              {t('common.validUntil', { day: format.dayAndTime(expiresAt) })}
            </Caption>
          </Column>
        ))}
      </Card>
    )
  );
}

export function EmployeeHome({ header }) {
  const { t } = useWords();
  const open = useOpenScreen();

  return (
    <Screen header={header} read={useOwnLine()}>
      {own => (
        <Page>
          <LineIdentity line={own.line} />
          <UsageCard {...own}>
            <Note
              tone="warning"
              text={
                notActiveFault(own.line) &&
                t(`packages.cannotBuy.${own.line.status}`)
              }
            />
            <Note
              icon="clock-outline"
              text={own.line.pending.purchase && t('packages.pendingOnHome')}
            />
            <Button
              title={t('packages.buyPackage')}
              needsNetwork
              disabled={notActiveFault(own.line)}
              onPress={() => open('Packages')}
            />
          </UsageCard>
          <ActivePackages line={own.line} />
        </Page>
      )}
    </Screen>
  );
}
