import { usageLevel, usagePercent } from '@alinha/functions/domain';
import { useWords } from '../Hooks/useWords';
import { Card } from './Card';
import { Chip } from './Chip';
import { Icon } from './Icon';
import { Column, Divider, Row } from './Layout';
import { Meter } from './Meter';
import { Note } from './Note';
import { Caption, Text } from './Text';

const BAR_COLORS = { normal: 'primary', amber: 'amberBar', red: 'redBar' };
const CHIP_TONES = { normal: 'primary', amber: 'warning', red: 'danger' };
const ICONS = { data: 'web', voice: 'phone-outline' };

function UsageBar({ kind, used, allowance }) {
  const { t, format } = useWords();
  const level = usageLevel(used, allowance);
  const percent = usagePercent(used, allowance);
  const figures = t('usage.usedOf', {
    used: format[kind](used),
    allowance: format[kind](allowance),
  });

  return (
    <Column gap="sm">
      <Row spread wrap>
        <Row>
          <Icon name={ICONS[kind]} size={20} color="primary" />
          <Text variant="strong">{t(`usage.${kind}`)}</Text>
        </Row>
        <Chip
          tone={CHIP_TONES[level]}
          text={t('usage.percentUsed', { percent: Math.floor(percent) })}
        />
      </Row>
      <Meter
        percent={percent}
        color={BAR_COLORS[level]}
        label={t(`usage.${kind}`)}
        valueText={figures}
      />
      <Row spread wrap>
        <Caption>{figures}</Caption>
        <Text variant="tag">
          {t('usage.left', {
            amount: format[kind](Math.max(0, allowance - used)),
          })}
        </Text>
      </Row>
    </Column>
  );
}

export function MeasuredAt({ usage: { measuredAt }, centered }) {
  const { t, format } = useWords();
  return (
    <Caption centered={centered}>
      {measuredAt
        ? t('usage.measuredAt', { time: format.dayAndTime(measuredAt) })
        : t('usage.notMeasured')}
    </Caption>
  );
}

export function UsageCard({ line, usage, cycle, forecast, children }) {
  const { t, format } = useWords();
  return (
    <Card>
      <UsageBar
        kind="data"
        used={usage.dataMb}
        allowance={line.dataAllowanceMb}
      />
      <Note
        tone="warning"
        icon="speedometer"
        text={
          forecast?.runsOutOn &&
          t('usage.runsOut', { day: format.shortDay(forecast.runsOutOn) })
        }
      />
      <UsageBar
        kind="voice"
        used={usage.voiceMin}
        allowance={line.voiceAllowanceMin}
      />
      <Divider />
      <Column>
        <Text variant="label">
          {t('usage.resetsOn', { day: format.day(cycle.resetsOn) })}
        </Text>
        <MeasuredAt usage={usage} />
      </Column>
      {children}
    </Card>
  );
}
