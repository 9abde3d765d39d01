import {
  cleanLabel,
  labelFault,
  MAX_LABEL_LENGTH,
  textLength,
} from '@alinha/functions/domain';
import { useState } from 'react';
import { Button } from '../../Components/Button';
import { Field } from '../../Components/Field';
import { FormExit } from '../../Components/FormExit';
import { LineIdentity } from '../../Components/LineIdentity';
import { FormPage } from '../../Components/Page';
import { Screen } from '../../Components/Screen';
import { useLine, useRenameLine } from '../../Hooks/useLines';
import { useWords } from '../../Hooks/useWords';

function RenameForm({ line }) {
  const { t, explain } = useWords();
  const rename = useRenameLine(line.id);

  const [label, setLabel] = useState(line.holderLabel);
  const fault = labelFault(label);

  const submit = () => !fault && rename.run(label);

  return (
    <FormPage
      error={rename.error}
      button={
        <Button
          title={t('common.save')}
          needsNetwork
          busy={rename.busy}
          onPress={submit}
        />
      }
    >
      <LineIdentity line={line} />
      <Field
        label={t('lines.label')}
        hint={t('lines.labelHint')}
        value={label}
        onChangeText={setLabel}
        error={explain(fault)}
        counter={{
          length: textLength(cleanLabel(label)),
          max: MAX_LABEL_LENGTH,
        }}
        autoCapitalize="words"
        enterKeyHint="done"
        onSubmitEditing={submit}
      />
      <FormExit
        hasTyped={cleanLabel(label) !== line.holderLabel}
        isDone={rename.isDone}
      />
    </FormPage>
  );
}

export function RenameLineScreen({ route }) {
  const { t } = useWords();
  return (
    <Screen title={t('screens.RenameLine')} read={useLine(route.params.lineId)}>
      {line => <RenameForm line={line} />}
    </Screen>
  );
}
