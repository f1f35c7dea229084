import { isApiError } from './apiError';

const TOO_MANY_REQUESTS = 429;

/** Returns true if repeating the same request later can succeed. */
export function isTransientError(error: unknown): boolean {
  if (!isApiError(error)) {
    return false;
  }
  return error.status === null || error.status === TOO_MANY_REQUESTS || error.status >= 500;
}
