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

/** Shows once the carrier has been awaited for longer than usual, `since` any of these times. */
export function SlowCarrierNote({ since }) {
  const { t } = useWords();
  const now = useNow();
  if (!since.some(time => time && isTakingLong(time, now))) {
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
