import type {
  CodeDelivery,
  Credentials,
  EmailCodeRequest,
  EmailRegistration,
  CodeEntry,
  PasswordReset,
  SmsCodeRequest,
  SmsRegistration,
  SmsVerification,
  SmsVerificationResult,
} from '@tebdila/domain/schemas/auth';
import type { Account, Session } from '@tebdila/domain/schemas/user';

import { baseApi } from './base-api';

export const authApi = baseApi.injectEndpoints({
  endpoints: build => ({
    requestSmsCode: build.mutation<CodeDelivery, SmsCodeRequest>({
      query: data => ({ method: 'POST', url: '/auth/sms/request', data }),
    }),
    verifySmsCode: build.mutation<SmsVerificationResult, SmsVerification>({
      query: data => ({ method: 'POST', url: '/auth/sms/verify', data }),
    }),
    registerWithPhone: build.mutation<Session, SmsRegistration>({
      query: data => ({ method: 'POST', url: '/auth/sms/register', data }),
    }),
    registerWithEmail: build.mutation<Session, EmailRegistration>({
      query: data => ({ method: 'POST', url: '/auth/register', data }),
    }),
    signInWithPassword: build.mutation<Session, Credentials>({
      query: data => ({ method: 'POST', url: '/auth/login', data }),
    }),
    requestPasswordReset: build.mutation<CodeDelivery, EmailCodeRequest>({
      query: data => ({ method: 'POST', url: '/auth/password/request', data }),
    }),
    resetPassword: build.mutation<Session, PasswordReset>({
      query: data => ({ method: 'POST', url: '/auth/password/reset', data }),
    }),
    requestEmailConfirmation: build.mutation<CodeDelivery, EmailCodeRequest>({
      query: data => ({ method: 'POST', url: '/auth/email/request', data }),
      invalidatesTags: ['Account'],
    }),
    confirmEmail: build.mutation<Account, CodeEntry>({
      query: data => ({ method: 'POST', url: '/auth/email/verify', data }),
    }),
  }),
});

export const {
  useRequestSmsCodeMutation,
  useVerifySmsCodeMutation,
  useRegisterWithPhoneMutation,
  useRegisterWithEmailMutation,
  useSignInWithPasswordMutation,
  useRequestPasswordResetMutation,
  useResetPasswordMutation,
  useRequestEmailConfirmationMutation,
  useConfirmEmailMutation,
} = authApi;
