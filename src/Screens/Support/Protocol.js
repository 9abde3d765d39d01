import { CodeBox } from '../../Components/CodeBox';
import { CopyButton } from '../../Components/CopyButton';
import { useWords } from '../../Hooks/useWords';

export function Protocol({ protocol }) {
  const { t } = useWords();
  return (
    <>
      <CodeBox label={t('support.protocol')} code={protocol} />
      <CopyButton
        variant="secondary"
        title={t('support.copyProtocol')}
        text={protocol}
        confirmationKey="support.protocolCopied"
      />
    </>
  );
}
