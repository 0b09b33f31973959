// How old the information on each screen is, for its banner.
import { NavigationRouteContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { createStore, useStore } from 'zustand';
import { Layer } from '../../context/inView';

const showing = createStore(() => ({ reads: [] }));

function usePlace() {
  const layer = useContext(Layer);
  return useContext(NavigationRouteContext)?.key ?? layer;
}

/** Infinity when nothing has been read. */
const oldest = (times) => Math.min(...times.filter(Boolean));

/** Records that this screen or sheet shows information that was read at these times. */
export function useReadAt(times) {
  const place = usePlace();
  const at = oldest(times);
  useEffect(() => {
    const read = { place, at };
    showing.setState(({ reads }) => ({ reads: [...reads, read] }));
    return () => showing.setState(({ reads }) => ({ reads: reads.filter((other) => other !== read) }));
  }, [place, at]);
}

/** When the oldest information here was read, or null if there is none. */
export function useOldestRead() {
  const place = usePlace();
  const at = useStore(showing, ({ reads }) => oldest(reads.map((read) => read.place === place && read.at)));
  return at === Infinity ? null : at;
}
