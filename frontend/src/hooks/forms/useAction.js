import { useEffect, useRef, useState } from 'react';
import { useOnline } from '../reads/useOnline';

const IDLE = { busy: false, error: null };

/**
 * A button's work: `run` ignores taps while it is busy, and keeps a failure in `error`.
 * An unconfirmed write is asked about again whenever the connection returns.
 */
export function useAction(work) {
  const running = useRef(false);
  const [state, setState] = useState(IDLE);
  async function run(...args) {
    if (running.current) return;
    running.current = true;
    setState({ busy: true, error: null });
    try {
      await work(...args);
      setState(IDLE);
    } catch (error) {
      setState({ busy: false, error });
    }
    running.current = false;
  }

  const online = useOnline();
  useEffect(() => {
    if (online)
      state.error?.findOut?.().then((done) => done && setState((now) => (now === state ? IDLE : now)));
  }, [online, state]);

  return { ...state, run };
}
