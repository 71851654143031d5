import type {
  Agency,
  AgencyInput,
  AgencyProfile,
  LicenceFile,
} from '../../types/api.generated';
import { api } from './api';
import {
  createUploadRequest,
  type FileUpload,
  type Idempotent,
} from './requestOptions';

const agenciesApi = api.injectEndpoints({
  endpoints: build => ({
    uploadLicenceFile: build.mutation<LicenceFile, FileUpload>({
      query: upload => createUploadRequest('/licence-files', upload),
    }),
    registerAgency: build.mutation<Agency, Idempotent<AgencyInput>>({
      query: options => ({ url: '/agencies', method: 'POST', ...options }),
      invalidatesTags: ['CurrentUser'],
    }),
    resubmitAgency: build.mutation<Agency, { id: string; data: AgencyInput }>({
      query: ({ id, data }) => ({
        url: `/agencies/${id}`,
        method: 'PUT',
        data,
      }),
      invalidatesTags: ['CurrentUser'],
    }),
    getAgencyProfile: build.query<AgencyProfile, string>({
      query: id => ({ url: `/agencies/${id}/profile` }),
    }),
  }),
});

export const {
  useUploadLicenceFileMutation,
  useRegisterAgencyMutation,
  useResubmitAgencyMutation,
  useGetAgencyProfileQuery,
} = agenciesApi;
