import type {ApiError} from '../../api/baseQuery';
import {useActionBlocker, type Gate} from '../../hooks/useActionBlocker';

/** Why a request cannot be started. Being offline stops only its submission. */
export function useDraftBlocker(gate: Gate): ApiError | null {
  const blocker = useActionBlocker(gate);
  return blocker && blocker !== 'offline'
    ? {code: blocker, message: blocker}
    : null;
}
