import {sessionEnded} from '../api/actions';
import type {ThunkExtra} from '../api/baseQuery';
import type {StoreDispatch} from './createAppStore';

/** Clears local data at once. Offline, the server's session expires by itself. */
export function signOut(
  dispatch: StoreDispatch,
  _getState: unknown,
  {httpClient}: ThunkExtra,
): void {
  // Sent outside RTK Query, whose reset would abort it.
  httpClient
    .sendCall({endpoint: 'signOut'}, new AbortController().signal)
    .catch(() => undefined);
  dispatch(sessionEnded('signed_out'));
}
