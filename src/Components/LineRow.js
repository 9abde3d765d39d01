import { formatPhone, isRoaming } from '@alinha/functions/domain';
import { memo } from 'react';
import { useWords } from '../Hooks/useWords';
import { Card } from './Card';
import { StatusChip } from './Chip';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Caption, Text } from './Text';

export const LineRow = memo(function LineRow({ line, onPress }) {
  const { t, format } = useWords();
  const roamingColor = line.roamingUntil ? 'primary' : 'warning';

  return (
    <Card gap="none" testID="line" onPress={() => onPress(line)}>
      <Row spread wrap>
        <Text variant="strong">{formatPhone(line.msisdn)}</Text>
        <StatusChip of="line" status={line.status} />
      </Row>
      <Text color="secondary">{line.holderLabel || t('lines.noLabel')}</Text>
      {isRoaming(line) && (
        <Row gap="xs">
          <Icon name="airplane" size={16} color={roamingColor} />
          <Caption color={roamingColor} fill>
            {line.roamingUntil
              ? t('roaming.until', { day: format.day(line.roamingUntil) })
              : t('roaming.withoutEnd')}
          </Caption>
        </Row>
      )}
    </Card>
  );
});
