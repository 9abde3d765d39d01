import { Button } from '../../Components/Button';
import { SupportContact } from '../../Components/SupportContact';
import { useSession } from '../../Hooks/useSession';
import { useWords } from '../../Hooks/useWords';
import { Doorway } from './Doorway';

export function UnlinkedScreen() {
  const { t } = useWords();
  const { signOut } = useSession();
  return (
    <Doorway title={t('unlinked.title')} text={t('unlinked.text')}>
      <SupportContact />
      <Button variant="plain" title={t('more.signOut')} onPress={signOut} />
    </Doorway>
  );
}
