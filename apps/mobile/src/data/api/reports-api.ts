import type { Page } from '@tebdila/domain/schemas/common';
import type {
  NewReport,
  Report,
  ReportAction,
  ReportDetail,
  ReportStatus,
} from '@tebdila/domain/schemas/report';

import { baseApi, CURSOR_PAGINATION, type Cursor } from './base-api';

const reportsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    createReport: build.mutation<Report, NewReport>({
      query: data => ({ method: 'POST', url: '/reports', data }),
      invalidatesTags: ['Reports'],
    }),
    listReports: build.infiniteQuery<Page<ReportDetail>, ReportStatus, Cursor>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ queryArg: status, pageParam: cursor }) => ({ url: '/reports', params: { status, cursor } }),
      providesTags: ['Reports'],
    }),
    resolveReport: build.mutation<Report, { reportId: string; action: ReportAction }>({
      query: ({ reportId, action }) => ({
        method: 'POST',
        url: `/reports/${reportId}/resolve`,
        data: { action },
      }),
      invalidatesTags: ['Reports', 'Listing', 'Feed'],
    }),
    liftSuspension: build.mutation<unknown, string>({
      query: userId => ({ method: 'DELETE', url: `/users/${userId}/suspension` }),
      invalidatesTags: ['Reports'],
    }),
  }),
});

export const {
  useCreateReportMutation,
  useListReportsInfiniteQuery,
  useResolveReportMutation,
  useLiftSuspensionMutation,
} = reportsApi;
