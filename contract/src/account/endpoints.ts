import {z} from 'zod';
import type {EndpointTable} from '../common/endpoint';
import {emptySchema, timestampSchema} from '../common/schemas';
import {
  codeRequestSchema,
  codeVerificationSchema,
  registrationSchema,
  userSchema,
} from './schemas';

export const accountEndpoints = {
  requestCode: {
    method: 'post',
    path: '/auth/code',
    summary: 'Send a sign-in code by SMS',
    access: 'public',
    body: codeRequestSchema,
    response: z.object({resendAt: timestampSchema}),
  },
  verifyCode: {
    method: 'post',
    path: '/auth/verify',
    summary: 'Exchange a sign-in code for a session token',
    access: 'public',
    body: codeVerificationSchema,
    response: z.object({token: z.string(), user: userSchema.nullable()}),
  },
  signOut: {
    method: 'delete',
    path: '/auth/session',
    summary: 'End the current session',
    access: 'session',
    response: emptySchema,
  },
  registerAccount: {
    method: 'post',
    path: '/account',
    summary: 'Register, or correct an identity that is not verified',
    access: 'session',
    body: registrationSchema,
    response: userSchema,
  },
  uploadFacePhoto: {
    method: 'put',
    path: '/account/face',
    summary: 'Upload the face photo and submit the identity for review',
    access: 'account',
    upload: true,
    response: userSchema,
  },
  getAccount: {
    method: 'get',
    path: '/account',
    summary: 'Read the profile',
    access: 'account',
    response: userSchema,
  },
  updateAccount: {
    method: 'patch',
    path: '/account',
    summary: 'Change the home region',
    access: 'account',
    body: registrationSchema.pick({homeRegion: true}),
    businessWrite: true,
    response: userSchema,
  },
  deleteAccount: {
    method: 'delete',
    path: '/account',
    summary: 'Delete the account; official records stay',
    access: 'account',
    response: emptySchema,
  },
} as const satisfies EndpointTable;
