import { memo, useCallback, useLayoutEffect, useRef } from 'react';

/** As `memo`, but a new function for the prop named `handler` is no reason to draw the control again. */
export function steady(handler, Control) {
  const Drawn = memo(Control);
  return function Steady(props) {
    const latest = useRef(null);
    useLayoutEffect(() => {
      latest.current = props[handler];
    });
    const lasting = useCallback((...args) => latest.current?.(...args), []);
    return <Drawn {...props} {...{ [handler]: lasting }} />;
  };
}
