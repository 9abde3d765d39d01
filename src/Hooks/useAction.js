import { useRef, useState } from 'react';
import { useIsOnline } from './usePhone';
import { useWords } from './useWords';

/**
 * Every action: refused offline, safe against a double tap, its error a sentence.
 * `run` resolves with whether it succeeded.
 */
export function useAction(perform) {
  const isOnline = useIsOnline();
  const { explain } = useWords();
  const isRunning = useRef(false);
  const [{ busy, error }, setState] = useState({ busy: false });

  async function run(...args) {
    if (isRunning.current) {
      return false;
    }
    if (!isOnline) {
      setState({ busy: false, error: { code: 'offline' } });
      return false;
    }
    isRunning.current = true;
    setState({ busy: true });
    try {
      await perform(...args);
      setState({ busy: false });
      return true;
    } catch (caught) {
      setState({ busy: false, error: caught });
      return false;
    } finally {
      isRunning.current = false;
    }
  }

  return {
    run,
    busy,
    error: error ? explain(error.code ?? 'unexpected', error.values) : null,
  };
}
