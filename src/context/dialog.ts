import {createContext} from 'react';
import {useRequiredContext} from './requiredContext';

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

/** Resolves true when the user confirms, false on any other dismissal. */
export type AskConfirmation = (confirmation: Confirmation) => Promise<boolean>;

export const ConfirmationContext = createContext<AskConfirmation | null>(null);

export function useAskConfirmation(): AskConfirmation {
  return useRequiredContext(ConfirmationContext);
}
