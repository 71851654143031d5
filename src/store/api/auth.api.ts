import type {
  EmailInput,
  GoogleCredential,
  GoogleSignInInput,
  ResetPasswordInput,
  SignInInput,
  SignUpInput,
  User,
  VerifyEmailInput,
} from '../../types/api.generated';
import { api } from './api';
import { createSessionQueryFn, createUserQueryFn } from './sessionQueries';

const authApi = api.injectEndpoints({
  endpoints: build => ({
    signUp: build.mutation<User, SignUpInput>({
      queryFn: createSessionQueryFn('POST', '/auth/signup'),
    }),
    signIn: build.mutation<User, SignInInput>({
      queryFn: createSessionQueryFn('POST', '/auth/login'),
    }),
    signInWithGoogle: build.mutation<User, GoogleSignInInput>({
      queryFn: createSessionQueryFn('POST', '/auth/google'),
    }),
    sendGoogleLinkCode: build.mutation<void, GoogleCredential>({
      query: data => ({ url: '/auth/google/link-code', method: 'POST', data }),
    }),
    sendVerificationCode: build.mutation<void, void>({
      query: () => ({ url: '/auth/verification-code', method: 'POST' }),
    }),
    verifyEmail: build.mutation<User, VerifyEmailInput>({
      queryFn: createUserQueryFn('POST', '/auth/verify-email'),
    }),
    sendPasswordResetCode: build.mutation<void, EmailInput>({
      query: data => ({
        url: '/auth/password-reset-code',
        method: 'POST',
        data,
      }),
    }),
    resetPassword: build.mutation<User, ResetPasswordInput>({
      queryFn: createSessionQueryFn('POST', '/auth/reset-password'),
    }),
  }),
});

export const {
  useSignUpMutation,
  useSignInMutation,
  useSignInWithGoogleMutation,
  useSendGoogleLinkCodeMutation,
  useSendVerificationCodeMutation,
  useVerifyEmailMutation,
  useSendPasswordResetCodeMutation,
  useResetPasswordMutation,
} = authApi;
