import { api, call, type Answer } from './base';

export interface ReportTarget {
  kind: 'nights' | 'users';
  id: string;
}

export const reportsApi = api.injectEndpoints({
  endpoints: (build) => ({
    report: build.mutation<Answer<'POST /nights/:id/report'>, ReportTarget & { reason: string }>({
      query: ({ kind, id, reason }) => call(`POST /${kind}/:id/report`, { id, body: { reason } }),
      invalidatesTags: ['Reports'],
    }),
  }),
});
