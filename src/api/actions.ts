import {createAction} from '@reduxjs/toolkit';

/** Sign-out, a 401 and account deletion all dispatch this one action. */
export const sessionEnded = createAction<'signed_out' | 'expired'>(
  'session/ended',
);

/** The payload is the server's clock minus the phone's, in milliseconds. */
export const clockOffsetMeasured = createAction<number>('clock/offsetMeasured');
