import type { ApiBaseQuery } from './axiosBaseQuery';
import { getJitteredDelayMs } from './retryDelay';

const MAX_RETRY_COUNT = 2;
const MAX_RETRY_AFTER_SECONDS = 10;

/** Repeats a read that the server refused with a short Retry-After. Writes are never repeated. */
export function withRetryAfter(baseQuery: ApiBaseQuery): ApiBaseQuery {
  return async (request, api, extraOptions) => {
    let result = await baseQuery(request, api, extraOptions);
    for (let retryCount = 0; retryCount < MAX_RETRY_COUNT && api.type === 'query'; retryCount++) {
      const retryAfterSeconds = result.error?.retryAfterSeconds ?? Infinity;
      if (retryAfterSeconds > MAX_RETRY_AFTER_SECONDS) {
        break;
      }
      await new Promise<void>(resolve =>
        setTimeout(resolve, getJitteredDelayMs(retryAfterSeconds)),
      );
      result = await baseQuery(request, api, extraOptions);
    }
    return result;
  };
}
