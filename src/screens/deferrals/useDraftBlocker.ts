import {createApiError, type ApiError} from '../../api/apiError';
import {useActionBlocker, type Gate} from '../../hooks/useActionBlocker';

/** Why a request cannot be started. Being offline stops only its submission. */
export function useDraftBlocker(gate: Gate): ApiError | null {
  const blocker = useActionBlocker(gate);
  return blocker && blocker !== 'offline' ? createApiError(blocker) : null;
}
