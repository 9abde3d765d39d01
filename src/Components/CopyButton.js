import { useCopyText } from '../Hooks/useCopyText';
import { Button } from './Button';
import { Note } from './Note';

export function CopyButton({ text, confirmation, ...button }) {
  const copy = useCopyText(text, confirmation);
  return (
    <>
      <Button icon="content-copy" needsNetwork onPress={copy.run} {...button} />
      <Note tone="danger" text={copy.error} />
    </>
  );
}
