import { useCopyText } from '../Hooks/useCopyText';
import { Button } from './Button';
import { Note } from './Note';

export function CopyButton({ text, confirmationKey, ...button }) {
  const copy = useCopyText(text, confirmationKey);
  return (
    <>
      <Button icon="content-copy" needsNetwork onPress={copy.run} {...button} />
      <Note tone="danger" text={copy.error} />
    </>
  );
}
