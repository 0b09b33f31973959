import { useRef, useState } from 'react';

/** A button's work: `run` ignores taps while it is busy, and keeps a failure in `error`. */
export function useAction(work) {
  const running = useRef(false);
  const [state, setState] = useState({ busy: false, error: null });
  async function run(...args) {
    if (running.current) return;
    running.current = true;
    setState({ busy: true, error: null });
    try {
      await work(...args);
      setState({ busy: false, error: null });
    } catch (error) {
      setState({ busy: false, error });
    }
    running.current = false;
  }
  return { ...state, run };
}
