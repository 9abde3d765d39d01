import { formatPhone } from '@alinha/functions/domain';
import { useWords } from '../Hooks/useWords';
import { Card } from './Card';
import { StatusChip } from './Chip';
import { Column, Row } from './Layout';
import { Caption, Text } from './Text';

export function LineIdentity({ line, children }) {
  const { t } = useWords();
  return (
    <Card gap="sm" testID="line-identity">
      <Column>
        <Row spread wrap>
          <Text variant="heading">{formatPhone(line.msisdn)}</Text>
          <StatusChip of="line" status={line.status} />
        </Row>
        <Text>{line.holderLabel || t('lines.noLabel')}</Text>
        <Caption>
          {line.planName} ·{' '}
          {t('lines.simEnding', { digits: line.iccid.slice(-4) })}
        </Caption>
      </Column>
      {children}
    </Card>
  );
}
