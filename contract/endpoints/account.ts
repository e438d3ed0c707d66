import { z } from 'zod';
import {
  alert,
  me,
  passwordChange,
  passwordProof,
  profileChanges,
  sessionRequest,
  signInForm,
  signInPageQuery,
} from '../schemas/accounts';
import { id, listOf, pageQuery } from '../schemas/common';
import { namedDate } from '../schemas/nights';
import type { Endpoint } from './endpoint';

const hostedForm = {
  access: 'public',
  body: signInForm,
  consumes: 'application/x-www-form-urlencoded',
  produces: 'text/html',
} as const;

export const accountEndpoints = {
  health: {
    route: 'GET /health',
    summary: 'Whether the server can serve',
    access: 'public',
    response: z.object({ status: z.literal('ok') }),
  },
  appConfig: {
    route: 'GET /config',
    summary: 'Settings that the app needs',
    access: 'member',
    response: z.object({ mapboxToken: z.string().nullable(), mapboxPhoneToken: z.string().nullable() }),
  },

  signInPage: {
    route: 'GET /auth/sign-in',
    summary: 'The hosted sign-in page',
    access: 'public',
    query: signInPageQuery,
    produces: 'text/html',
  },
  signIn: { route: 'POST /auth/sign-in', summary: 'Sign in and redirect to the app', ...hostedForm },
  signUp: { route: 'POST /auth/sign-up', summary: 'Create an account', ...hostedForm },
  recover: { route: 'POST /auth/recover', summary: 'Set a new password with the recovery code', ...hostedForm },
  openSession: {
    route: 'POST /auth/session',
    summary: 'Trade a sign-in code for a token',
    access: 'public',
    body: sessionRequest,
    response: z.object({ token: z.string() }),
  },
  closeSession: { route: 'DELETE /auth/session', summary: 'Sign out', access: 'account', whileSuspended: true },
  changePassword: {
    route: 'POST /me/password',
    summary: 'Set a new password, and end your other sessions',
    access: 'account',
    whileSuspended: true,
    body: passwordChange,
  },
  renewRecoveryCode: {
    route: 'POST /me/recovery-code',
    summary: 'Get a new recovery code in place of the old one',
    access: 'account',
    whileSuspended: true,
    body: passwordProof,
    response: z.object({ recoveryCode: z.string() }),
  },

  readMe: { route: 'GET /me', summary: 'Your profile and level', access: 'account', response: me },
  updateMe: {
    route: 'PATCH /me',
    summary: 'Onboard, or change your profile',
    access: 'account',
    whileSuspended: true,
    body: profileChanges,
    response: me,
  },
  deleteMe: { route: 'DELETE /me', summary: 'Delete your account', access: 'account', whileSuspended: true },
  becomeOrganizer: {
    route: 'POST /me/organizer',
    summary: 'Accept the organizer terms',
    access: 'member',
    body: z.object({ acceptTerms: z.literal(true) }),
    response: me,
  },
  listLostMarks: {
    route: 'GET /me/lost-marks',
    summary: 'The marks that you would lose at another university, or at none',
    access: 'member',
    query: z.object({ universityId: id.optional() }),
    response: listOf(namedDate),
  },
  readAlerts: {
    route: 'POST /notifications/read',
    summary: 'Mark your alerts as read',
    access: 'member',
    whileSuspended: true,
  },
  listAlerts: {
    route: 'GET /notifications',
    summary: 'Your alerts, newest first',
    access: 'member',
    query: pageQuery,
    response: listOf(alert),
  },
} as const satisfies Record<string, Endpoint>;
