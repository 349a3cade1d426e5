import {useEffect, useReducer} from 'react';
import {getBeijingDate, type IsoDate} from '@lutong/contract';
import {useStoreSelector} from './useStore';

const DEFAULT_INTERVAL_MS = 30_000;

/** The server's clock in Unix milliseconds. Re-renders every `intervalMs`. */
export function useServerTime(intervalMs = DEFAULT_INTERVAL_MS): number {
  const offsetMs = useStoreSelector(state => state.clock.offsetMs);
  const [, forceRender] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    const timer = setInterval(forceRender, intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return Date.now() + offsetMs;
}

export function useToday(): IsoDate {
  return getBeijingDate(useServerTime());
}
