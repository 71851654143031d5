import type {
  ChangePasswordInput,
  DeletionSummary,
  ProfileInput,
  SettingsInput,
  User,
} from '../../types/api.generated';
import { api } from './api';
import { createSessionQueryFn, createUserQueryFn } from './sessionQueries';

export const accountApi = api.injectEndpoints({
  endpoints: build => ({
    getCurrentUser: build.query<User, void>({
      queryFn: createUserQueryFn('GET', '/me'),
      providesTags: ['CurrentUser'],
    }),
    updateProfile: build.mutation<User, ProfileInput>({
      queryFn: createUserQueryFn('PUT', '/me/profile'),
    }),
    updateSettings: build.mutation<User, SettingsInput>({
      queryFn: createUserQueryFn('PATCH', '/me/settings'),
    }),
    changePassword: build.mutation<User, ChangePasswordInput>({
      queryFn: createSessionQueryFn('PUT', '/me/password'),
    }),
    getDeletionSummary: build.query<DeletionSummary, void>({
      query: () => ({ url: '/me/deletion-summary' }),
      keepUnusedDataFor: 0,
    }),
    requestDeletion: build.mutation<void, void>({
      query: () => ({ url: '/me', method: 'DELETE' }),
    }),
  }),
});

export const {
  useGetCurrentUserQuery,
  useUpdateProfileMutation,
  useUpdateSettingsMutation,
  useChangePasswordMutation,
  useGetDeletionSummaryQuery,
  useRequestDeletionMutation,
} = accountApi;
