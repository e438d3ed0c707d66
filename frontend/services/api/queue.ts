import { api, pages } from './base';

// Apart from the rest of moderation, because the tab's badge needs it before those screens load.
export const queueApi = api.injectEndpoints({
  endpoints: (build) => ({
    queue: build.infiniteQuery({ ...pages('GET /moderation/queue'), providesTags: ['Reports'] }),
  }),
});
