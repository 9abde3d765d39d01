import { Card } from '../../Components/Card';
import { IconCircle, Spinner } from '../../Components/Icon';
import { Column, Row } from '../../Components/Layout';
import { Caption, Heading, Text } from '../../Components/Text';
import { useWords } from '../../Hooks/useWords';

const BADGES = {
  pending: { name: 'clock-outline', tone: 'warning' },
  active: { name: 'check', tone: 'success' },
  failed: { name: 'close', tone: 'danger' },
};

export function PurchaseProgress({ step, purchase, error, line }) {
  const { t, format, explain } = useWords();
  const facts = purchase && {
    deadline: format.time(purchase.deadlineAt),
    allowance:
      purchase.kind === 'data'
        ? format.data(line.dataAllowanceMb)
        : format.voice(line.voiceAllowanceMin),
  };

  return (
    <Card gap="sm" testID="purchase-progress" aria-live="polite">
      <Row gap="md">
        {BADGES[step] ? <IconCircle {...BADGES[step]} /> : <Spinner />}
        <Column fill>
          <Heading>{t(`packages.steps.${step}.title`)}</Heading>
          {purchase && <Caption>{purchase.name}</Caption>}
        </Column>
      </Row>
      {step === 'failed' && (
        <Text>{error ?? explain(purchase.reason ?? 'notConfirmed')}</Text>
      )}
      <Text variant={['active', 'failed'].includes(step) ? 'label' : 'body'}>
        {t(`packages.steps.${step}.text`, facts)}
      </Text>
    </Card>
  );
}
