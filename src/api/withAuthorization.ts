import {
  selectSessionToken,
  sessionRejected,
  type SessionState,
} from '../store/slices/sessionSlice';
import type { ApiBaseQuery } from './axiosBaseQuery';

/** Adds the session's bearer header, and ends the session when the server rejects its token. */
export function withAuthorization(baseQuery: ApiBaseQuery): ApiBaseQuery {
  return async (request, api, extraOptions) => {
    const token = selectSessionToken(api.getState() as { session: SessionState });
    if (token === null) {
      return baseQuery(request, api, extraOptions);
    }
    const headers = { Authorization: `Bearer ${token}`, ...request.headers };
    const result = await baseQuery({ ...request, headers }, api, extraOptions);
    if (result.error?.status === 401) {
      api.dispatch(sessionRejected());
    }
    return result;
  };
}
