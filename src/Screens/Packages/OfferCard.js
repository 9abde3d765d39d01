import { formatMoney } from '@alinha/functions/domain';
import { StyleSheet } from 'react-native';
import { Button } from '../../Components/Button';
import { Card } from '../../Components/Card';
import { Chip } from '../../Components/Chip';
import { Row } from '../../Components/Layout';
import { PairRow } from '../../Components/PairRow';
import { Caption, Text } from '../../Components/Text';
import { useWords } from '../../Hooks/useWords';
import { colors, radius } from '../../theme';

export function OfferCard({ offer, coversGap, disabled, onBuy }) {
  const { t, format } = useWords();
  return (
    <Card gap="sm" testID="offer" style={[styles.card, styles[offer.kind]]}>
      {coversGap && (
        <Row>
          <Chip tone="success" text={t('packages.coversGap')} />
        </Row>
      )}
      <PairRow
        trailing={
          <Button
            variant={coversGap ? 'action' : 'secondary'}
            title={t('packages.buy')}
            aria-label={`${t('packages.buy')} ${offer.name}`}
            needsNetwork
            disabled={disabled}
            onPress={onBuy}
          />
        }
      >
        <Text variant="label">{offer.name}</Text>
        <Caption>
          {format[offer.kind](offer.amount)} ·{' '}
          {t('packages.days', { count: offer.validityDays })}
        </Caption>
        <Text variant="heading">{formatMoney(offer.priceCents)}</Text>
      </PairRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderLeftWidth: 5, borderRadius: radius.row },
  data: { borderLeftColor: colors.primary },
  voice: { borderLeftColor: colors.success },
});
