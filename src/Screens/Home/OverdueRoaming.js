import { formatPhone } from '@alinha/functions/domain';
import { Button } from '../../Components/Button';
import { Card } from '../../Components/Card';
import { Note } from '../../Components/Note';
import { ActionRow } from '../../Components/Rows';
import { useOpenScreen } from '../../Hooks/useOpenScreen';
import { useWords } from '../../Hooks/useWords';

/** Lines whose roaming the carrier has not switched off after its last day. */
export function OverdueRoaming({
  read: { data: lines = [], hasMore, loadMore },
}) {
  const { t, format } = useWords();
  const open = useOpenScreen();
  return (
    lines.length > 0 && (
      <Card gap="sm">
        <Note tone="warning" text={t('roaming.stillOn')} />
        {lines.map(line => (
          <ActionRow
            key={line.id}
            icon="airplane-alert"
            tone="warning"
            label={formatPhone(line.msisdn)}
            detail={t('roaming.lastDayWas', {
              day: format.day(line.roamingUntil),
            })}
            onPress={() => open('LineDetail', { lineId: line.id })}
          />
        ))}
        {hasMore && (
          <Button
            variant="plain"
            title={t('common.showMore')}
            onPress={loadMore}
          />
        )}
      </Card>
    )
  );
}
