import {useSyncExternalStore} from 'react';

/** The panel's switches by label. The first option is the default. */
export const SWITCH_OPTIONS = {
  Network: ['on', 'off'],
  'Phone language': ['browser', 'en', 'zh'],
  'Camera permission': ['granted', 'denied'],
  'Library permission': ['granted', 'denied'],
  'Location permission': ['not asked', 'granted', 'denied'],
  Position: [
    'Beijing',
    'Beijing, approximate',
    'Shanghai',
    'Shenzhen',
    'London',
    'switched off',
    'no signal',
  ],
  'Map apps': ['Amap and Baidu', 'all', 'none'],
} as const;

export type SwitchName = keyof typeof SWITCH_OPTIONS;

export type PhoneState = {
  [Name in SwitchName]: (typeof SWITCH_OPTIONS)[Name][number];
} & {
  /** What the app last handed to the system: a link, or shared or copied text. */
  lastHandOff?: string;
};

const STORAGE_KEY = 'preview:phone';
const listeners = new Set<() => void>();

let state: PhoneState = {
  ...Object.fromEntries(
    Object.entries(SWITCH_OPTIONS).map(([name, options]) => [name, options[0]]),
  ),
  ...JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '{}'),
};

export function getPhoneState(): PhoneState {
  return state;
}

export function updatePhoneState(changes: Partial<PhoneState>): void {
  state = {...state, ...changes};
  localStorage.setItem(STORAGE_KEY, JSON.stringify(state));
  listeners.forEach(listener => listener());
}

export function subscribeToPhoneState(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function usePhoneState(): PhoneState {
  return useSyncExternalStore(subscribeToPhoneState, getPhoneState);
}
