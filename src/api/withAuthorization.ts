import { selectSessionToken, sessionEnded, type SessionState } from '../store/slices/sessionSlice';
import type { ApiBaseQuery } from './axiosBaseQuery';

/**
 * Adds the session's bearer header, and ends the session when the server rejects its token.
 * A request that has its own `Authorization` header does not involve the session.
 */
export function withAuthorization(baseQuery: ApiBaseQuery): ApiBaseQuery {
  return async (request, api, extraOptions) => {
    const getToken = (): string | null =>
      selectSessionToken(api.getState() as { session: SessionState });
    const token = getToken();
    if (token === null || request.headers?.Authorization) {
      return baseQuery(request, api, extraOptions);
    }
    const headers = { ...request.headers, Authorization: `Bearer ${token}` };
    const result = await baseQuery({ ...request, headers }, api, extraOptions);
    // A late rejection of an earlier token must not end the session that replaced it.
    if (result.error?.status === 401 && getToken() === token) {
      api.dispatch(sessionEnded());
    }
    return result;
  };
}
