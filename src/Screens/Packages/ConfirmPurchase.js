import { formatMoney, formatPhone } from '@alinha/functions/domain';
import { Button } from '../../Components/Button';
import { Column } from '../../Components/Layout';
import { Note } from '../../Components/Note';
import { FactRow } from '../../Components/Rows';
import { Sheet } from '../../Components/Sheet';
import { SCREEN_ICONS } from '../../Constants/tabs';
import { useWords } from '../../Hooks/useWords';

export function ConfirmPurchase({ offer, line, onConfirm, onClose }) {
  const { t, format } = useWords();
  return (
    <Sheet title={offer.name} onClose={onClose}>
      <Column gap="sm">
        <FactRow
          label={t('screens.LineDetail')}
          value={formatPhone(line.msisdn)}
        />
        <FactRow
          label={t(`usage.${offer.kind}`)}
          value={format[offer.kind](offer.amount)}
        />
        <FactRow
          label={t('packages.validity')}
          value={t('packages.days', { count: offer.validityDays })}
        />
        <FactRow
          label={t('packages.price')}
          value={formatMoney(offer.priceCents)}
        />
      </Column>
      <Note icon={SCREEN_ICONS.Bills} text={t('packages.onCompanyBill')} />
      <Button title={t('packages.confirm')} needsNetwork onPress={onConfirm} />
      <Button variant="plain" title={t('common.cancel')} onPress={onClose} />
    </Sheet>
  );
}
