import {createContext} from 'react';
import {useRequiredContext} from './requiredContext';

export type ShowToast = (message: string) => void;

export const ShowToastContext = createContext<ShowToast | null>(null);

export function useShowToast(): ShowToast {
  return useRequiredContext(ShowToastContext);
}
