import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useWords } from '../Hooks/useWords';
import { Button } from './Button';
import { Sheet } from './Sheet';

/** Closes a form once it `isDone`, and asks before anything else closes it with typed text. */
export function FormExit({ hasTyped, isDone }) {
  const { t } = useWords();
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState(null);
  const stay = () => setLeaving(null);

  usePreventRemove(hasTyped && !isDone, ({ data }) => setLeaving(data.action));
  useEffect(() => {
    if (isDone && navigation.isFocused()) {
      navigation.goBack();
    }
  }, [isDone, navigation]);

  function leave() {
    stay();
    navigation.dispatch(leaving);
  }

  return (
    leaving && (
      <Sheet title={t('formExit.question')} onClose={stay}>
        <Button title={t('formExit.stay')} onPress={stay} />
        <Button variant="danger" title={t('formExit.leave')} onPress={leave} />
      </Sheet>
    )
  );
}
