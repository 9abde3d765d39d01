import { Button } from '../../Components/Button';
import { useInstalledApp, useOpenOutside } from '../../Hooks/usePhone';
import { useWords } from '../../Hooks/useWords';
import { Doorway } from './Doorway';

export function UpdateScreen() {
  const { t } = useWords();
  const { storeUrl } = useInstalledApp();
  const openOutside = useOpenOutside();
  return (
    <Doorway title={t('update.title')} text={t('update.text')}>
      <Button
        title={t('update.button')}
        needsNetwork
        onPress={() => openOutside(storeUrl)}
      />
    </Doorway>
  );
}
