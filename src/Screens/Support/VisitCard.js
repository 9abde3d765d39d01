import { Card } from '../../Components/Card';
import { StatusChip } from '../../Components/Chip';
import { Icon } from '../../Components/Icon';
import { Row } from '../../Components/Layout';
import { Caption, Text } from '../../Components/Text';
import { useWords } from '../../Hooks/useWords';

export function VisitCard({
  visit: { date, period, status, address, movedFrom },
  onPress,
}) {
  const { t, format } = useWords();
  return (
    <Card gap="xs" testID="visit" onPress={onPress}>
      <Text variant="strong">{format.dayWithWeekday(date)}</Text>
      <Row>
        <Icon name="clock-outline" size={18} />
        <Text fill>{t(`visits.periods.${period}`)}</Text>
        <StatusChip of="visit" status={status} />
      </Row>
      <Row>
        <Icon name="map-marker-outline" size={18} />
        <Text color="secondary" fill>
          {address}
        </Text>
      </Row>
      {movedFrom && (
        <Caption color="warning">
          {t('visits.movedFrom', {
            day: format.day(movedFrom.date),
            period: t(`visits.periods.${movedFrom.period}`).toLowerCase(),
          })}
        </Caption>
      )}
    </Card>
  );
}
