import { Button } from '../../Components/Button';
import { Meter } from '../../Components/Meter';
import { Note } from '../../Components/Note';
import { useBillDownload } from '../../Hooks/useBills';
import { useWords } from '../../Hooks/useWords';

export function DownloadButton({ bill, form }) {
  const { t } = useWords();
  const { run, busy, error, progress } = useBillDownload(bill, form);
  return (
    <>
      <Button
        variant="secondary"
        icon="tray-arrow-down"
        title={t(`bills.download.${form}`)}
        needsNetwork
        busy={busy}
        onPress={run}
      />
      {busy && (
        <Meter label={t('bills.downloading')} percent={progress * 100} />
      )}
      <Note tone="danger" text={error} />
      {error && (
        <Button
          variant="plain"
          title={t('common.tryAgain')}
          needsNetwork
          onPress={run}
        />
      )}
    </>
  );
}
