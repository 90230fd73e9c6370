import {
  codeDeliverySchema,
  credentialsSchema,
  emailCodeRequestSchema,
  emailRegistrationSchema,
  codeEntrySchema,
  passwordResetSchema,
  smsCodeRequestSchema,
  smsRegistrationSchema,
  smsVerificationResultSchema,
  smsVerificationSchema,
} from '@tebdila/domain/schemas/auth';
import { accountSchema, sessionSchema } from '@tebdila/domain/schemas/user';
import { z } from 'zod';

import type { Context } from '../../context';
import { getViewer } from '../../http/authentication';
import type { HttpApp } from '../../http/http-app';
import { requestCode } from './code-operations';
import { confirmEmail, requestEmailConfirmation } from './email-confirmation-operations';
import { registerWithEmail, resetPassword, signInWithPassword } from './password-operations';
import { revokeSession } from './session-operations';
import { registerWithPhone, verifySmsCode } from './sms-auth-operations';

function registerSmsRoutes(app: HttpApp, context: Context): void {
  app.post(
    '/auth/sms/request',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Send a sign-in code by SMS',
        body: smsCodeRequestSchema,
        response: { 200: codeDeliverySchema },
      },
    },
    ({ body, ip }) =>
      requestCode(context, { contact: body.phone, purpose: 'sign_in', language: body.language, ip }),
  );

  app.post(
    '/auth/sms/verify',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Sign in with an SMS code, or get a registration token for a new number',
        body: smsVerificationSchema,
        response: { 200: smsVerificationResultSchema },
      },
    },
    request => verifySmsCode(context, request.body),
  );

  app.post(
    '/auth/sms/register',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Create the account of a verified number',
        body: smsRegistrationSchema,
        response: { 201: sessionSchema },
      },
    },
    async (request, reply) => reply.code(201).send(await registerWithPhone(context, request.body)),
  );
}

function registerPasswordRoutes(app: HttpApp, context: Context): void {
  app.post(
    '/auth/register',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Create an account with an e-mail address and a password',
        body: emailRegistrationSchema,
        response: { 201: sessionSchema },
      },
    },
    async (request, reply) => reply.code(201).send(await registerWithEmail(context, request.body)),
  );

  app.post(
    '/auth/login',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Sign in with an e-mail address and a password',
        body: credentialsSchema,
        response: { 200: sessionSchema },
      },
    },
    request => signInWithPassword(context, request.body),
  );

  app.post(
    '/auth/password/request',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Mail a password reset code, if an account has the address',
        body: emailCodeRequestSchema,
        response: { 200: codeDeliverySchema },
      },
    },
    ({ body, ip }) => requestCode(context, { contact: body.email, purpose: 'password_reset', ip }),
  );

  app.post(
    '/auth/password/reset',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Set a new password and replace every session with a new one',
        body: passwordResetSchema,
        response: { 200: sessionSchema },
      },
    },
    request => resetPassword(context, request.body),
  );
}

function registerEmailConfirmationRoutes(app: HttpApp, context: Context): void {
  app.post(
    '/auth/email/request',
    {
      config: { access: 'member' },
      schema: {
        summary: 'Mail a confirmation code. With email, correct the unconfirmed address first',
        body: emailCodeRequestSchema.partial().nullish(),
        response: { 200: codeDeliverySchema },
      },
    },
    request =>
      requestEmailConfirmation(context, {
        userId: getViewer(request).userId,
        correctedEmail: request.body?.email,
        ip: request.ip,
      }),
  );

  app.post(
    '/auth/email/verify',
    {
      config: { access: 'member' },
      schema: {
        summary: 'Confirm the e-mail address',
        body: codeEntrySchema,
        response: { 200: accountSchema },
      },
    },
    request => confirmEmail(context, getViewer(request).userId, request.body.code),
  );
}

export function registerAuthRoutes(app: HttpApp, context: Context): void {
  registerSmsRoutes(app, context);
  registerPasswordRoutes(app, context);
  registerEmailConfirmationRoutes(app, context);

  app.post(
    '/auth/logout',
    {
      config: { access: 'account' },
      schema: { summary: 'Revoke the current session', response: { 200: z.object({}) } },
    },
    async request => {
      await revokeSession(context, getViewer(request).sessionId);
      return {};
    },
  );
}
