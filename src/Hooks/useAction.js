import { useRef, useState } from 'react';
import { useIsOnline, useToast } from './usePhone';
import { useWords } from './useWords';

/**
 * Every action: refused offline, safe against a double tap, its error a sentence.
 * `run` resolves with whether it succeeded, and toasts `confirmationKey` if it did.
 */
export function useAction(perform, confirmationKey) {
  const toast = useToast();
  const isOnline = useIsOnline();
  const { explain } = useWords();
  const isRunning = useRef(false);
  const [{ busy, isDone, error }, setState] = useState({ busy: false });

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
      setState({ busy: false, isDone: true });
      if (confirmationKey) {
        toast(confirmationKey);
      }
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
    isDone,
    error: error ? explain(error.code ?? 'unexpected', error.values) : null,
  };
}
