import { isAxiosError } from 'axios';
import { z } from 'zod';

const problemSchema = z.looseObject({ code: z.string() });

/** The `error` of every query and mutation. */
export interface ApiError {
  /** The HTTP status, or null if no response arrived. */
  status: number | null;
  /** The problem document's `code`, or `network`, `timeout` or `unknown`. */
  code: string;
  /** The RFC 9457 problem document, including its extension members. */
  problem: Record<string, unknown> | null;
  retryAfterSeconds: number | null;
}

export function isApiError(error: unknown): error is ApiError {
  return typeof error === 'object' && error !== null && 'code' in error && 'problem' in error;
}

export function toApiError(error: unknown): ApiError {
  const emptyError = { status: null, code: 'unknown', problem: null, retryAfterSeconds: null };
  if (!isAxiosError(error)) {
    return emptyError;
  }
  if (error.response === undefined) {
    const isTimeout = error.code === 'ECONNABORTED' || error.code === 'ETIMEDOUT';
    return { ...emptyError, code: isTimeout ? 'timeout' : 'network' };
  }
  const problem = problemSchema.safeParse(error.response.data).data ?? null;
  const retryAfterSeconds = Number.parseInt(String(error.response.headers['retry-after']), 10);
  return {
    status: error.response.status,
    code: problem?.code ?? 'unknown',
    problem,
    retryAfterSeconds: Number.isNaN(retryAfterSeconds) ? null : retryAfterSeconds,
  };
}
