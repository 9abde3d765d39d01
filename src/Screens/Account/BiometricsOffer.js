import { Button } from '../../Components/Button';
import { Note } from '../../Components/Note';
import { Sheet } from '../../Components/Sheet';
import { Text } from '../../Components/Text';
import { useBiometrics } from '../../Hooks/useBiometrics';
import { useWords } from '../../Hooks/useWords';

export function BiometricsOffer() {
  const { t } = useWords();
  const { isOffered, change, decline } = useBiometrics();
  return (
    isOffered && (
      <Sheet title={t('biometrics.offerTitle')} onClose={decline}>
        <Text color="secondary">{t('biometrics.offerText')}</Text>
        <Note tone="danger" text={change.error} />
        <Button
          icon="fingerprint"
          title={t('biometrics.turnOn')}
          needsNetwork
          busy={change.busy}
          onPress={() => change.run(true)}
        />
        <Button
          variant="plain"
          title={t('biometrics.notNow')}
          onPress={decline}
        />
      </Sheet>
    )
  );
}
