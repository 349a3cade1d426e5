import {useCallback, useEffect, useState, type ReactNode} from 'react';
import {
  ConfirmationContext,
  type AskConfirmation,
  type Confirmation,
} from '../../context/dialog';
import {useStoreSelector} from '../../hooks/useStore';
import {ConfirmationDialog} from './ConfirmationDialog';

interface OpenDialog extends Confirmation {
  resolve(isConfirmed: boolean): void;
}

export function DialogHost({children}: {children: ReactNode}): ReactNode {
  const token = useStoreSelector(state => state.runtime.token);
  const [dialog, setDialog] = useState<OpenDialog>();
  const askConfirmation = useCallback<AskConfirmation>(
    confirmation =>
      new Promise(resolve => setDialog({...confirmation, resolve})),
    [],
  );

  // A dialog can name the user's records, so it ends with the session.
  useEffect(() => setDialog(undefined), [token]);

  function closeDialog(isConfirmed: boolean): void {
    setDialog(undefined);
    dialog?.resolve(isConfirmed);
  }

  return (
    <ConfirmationContext value={askConfirmation}>
      {children}
      {dialog && (
        <ConfirmationDialog confirmation={dialog} onClose={closeDialog} />
      )}
    </ConfirmationContext>
  );
}
