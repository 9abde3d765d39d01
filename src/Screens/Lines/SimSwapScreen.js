import {
  MAX_SWAP_REASON_LENGTH,
  newIccidFault,
  swapReasonFault,
  textLength,
} from '@alinha/functions/domain';
import { useState } from 'react';
import { Button } from '../../Components/Button';
import { Field } from '../../Components/Field';
import { FormExit } from '../../Components/FormExit';
import { LineIdentity } from '../../Components/LineIdentity';
import { Note } from '../../Components/Note';
import { FormPage } from '../../Components/Page';
import { Screen } from '../../Components/Screen';
import { useLine, useLineOrder } from '../../Hooks/useLines';
import { useWords } from '../../Hooks/useWords';

function SimSwapForm({ line }) {
  const { t, explain } = useWords();
  const { place, intent, order, error } = useLineOrder(line, 'sim');
  const [iccid, setIccid] = useState('');
  const [reason, setReason] = useState('');
  const [hasTried, setHasTried] = useState(false);
  const faults = {
    iccid: newIccidFault(iccid, line),
    reason: swapReasonFault(reason),
  };

  function submit() {
    setHasTried(true);
    if (!faults.iccid && !faults.reason) {
      place('simSwap', { iccid, reason });
    }
  }

  return (
    <FormPage
      error={error}
      button={
        <Button
          title={t('simSwap.submit')}
          needsNetwork
          busy={Boolean(intent)}
          onPress={submit}
        />
      }
    >
      <LineIdentity line={line} />
      <Field
        label={t('simSwap.iccid')}
        hint={t('simSwap.iccidHint')}
        inputMode="numeric"
        value={iccid}
        onChangeText={setIccid}
        error={hasTried && explain(faults.iccid)}
      />
      <Field
        label={t('simSwap.reason')}
        hint={t('simSwap.reasonHint')}
        value={reason}
        onChangeText={setReason}
        error={hasTried && explain(faults.reason)}
        counter={{ length: textLength(reason), max: MAX_SWAP_REASON_LENGTH }}
      />
      <Note text={t('simSwap.effect')} />
      <FormExit
        hasTyped={iccid + reason !== '' && !intent}
        isDone={Boolean(order)}
      />
    </FormPage>
  );
}

export function SimSwapScreen({ route }) {
  const { t } = useWords();
  return (
    <Screen title={t('screens.SimSwap')} read={useLine(route.params.lineId)}>
      {line => <SimSwapForm line={line} />}
    </Screen>
  );
}
