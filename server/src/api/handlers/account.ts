import {submitFacePhoto} from '../../features/accounts/claims';
import {closeAccount} from '../../features/accounts/closeAccount';
import {changeHomeRegion, userQuery} from '../../features/accounts/profile';
import {registerAccount} from '../../features/accounts/registration';
import {endSession} from '../../features/auth/sessions';
import {signInWithCode} from '../../features/auth/signIn';
import {sendSignInCode} from '../../features/auth/signInCodes';
import {runInTransaction} from '../../features/common/transaction';
import type {Handlers} from '../handlerTypes';

export const accountHandlers = {
  requestCode: (context, {body, clientAddress}, {codeSender}) =>
    sendSignInCode(context, codeSender, body.phone, clientAddress),
  verifyCode: (context, {body}) => signInWithCode(context, body),
  signOut: endSession,
  registerAccount: (context, {body}) => registerAccount(context, body),
  uploadFacePhoto: (context, {photo}) => submitFacePhoto(context, photo),
  getAccount: userQuery,
  updateAccount: (context, {body}) =>
    changeHomeRegion(context, body.homeRegion),
  deleteAccount: context =>
    runInTransaction(context, transaction =>
      closeAccount(transaction, context.account.id),
    ),
} satisfies Partial<Handlers>;
