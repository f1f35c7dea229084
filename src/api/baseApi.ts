import { createApi } from '@reduxjs/toolkit/query/react';

import { axiosBaseQuery } from './axiosBaseQuery';
import { withAuthorization } from './withAuthorization';
import { withRetryAfter } from './withRetryAfter';

/** The API slice that the generated client injects its endpoints into. */
export const baseApi = createApi({
  reducerPath: 'api',
  baseQuery: withRetryAfter(withAuthorization(axiosBaseQuery)),
  refetchOnReconnect: true,
  endpoints: () => ({}),
});
