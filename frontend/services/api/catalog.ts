import { api, lists, onceFetched } from './base';

export const catalogApi = api.injectEndpoints({
  endpoints: (build) => ({
    cities: build.query({ ...lists('GET /cities'), providesTags: onceFetched('Catalog') }),
    universities: build.query({ ...lists('GET /universities'), providesTags: onceFetched('Catalog') }),
  }),
});
