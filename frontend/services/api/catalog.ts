import type { City, University } from '@nightlife/contract';
import { api, itemsOf } from './base';

export const catalogApi = api.injectEndpoints({
  endpoints: (build) => ({
    cities: build.query<City[], void>({
      query: () => ({ path: '/cities' }),
      transformResponse: itemsOf<City>,
      providesTags: ['Catalog'],
    }),
    universities: build.query<University[], void>({
      query: () => ({ path: '/universities' }),
      transformResponse: itemsOf<University>,
      providesTags: ['Catalog'],
    }),
  }),
});
