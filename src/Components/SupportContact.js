import { isTakingLong } from '@alinha/functions/domain';
import { useAppConfig, useNow, useOpenOutside } from '../Hooks/usePhone';
import { useWords } from '../Hooks/useWords';
import { Button } from './Button';
import { Column } from './Layout';
import { Note } from './Note';

/** A phone call needs no internet, so this works offline. */
export function SupportContact() {
  const { t } = useWords();
  const { supportPhone } = useAppConfig();
  const openOutside = useOpenOutside();
  if (!supportPhone) {
    return null;
  }
  return (
    <Button
      variant="secondary"
      icon="phone-outline"
      title={t('common.callSupport', {
        phone: supportPhone.replace(/ /g, '\u00a0'),
      })}
      onPress={() => openOutside(`tel:${supportPhone.replace(/[^\d+*]/g, '')}`)}
    />
  );
}

/** Shows once any of these orders has been pending for longer than usual. */
export function SlowOrderNote({ orders }) {
  const { t } = useWords();
  const now = useNow();
  if (!orders.some(order => order && isTakingLong(order.createdAt, now))) {
    return null;
  }
  return (
    <Column gap="sm">
      <Note
        tone="warning"
        icon="clock-alert-outline"
        text={t('common.takingLong')}
      />
      <SupportContact />
    </Column>
  );
}
