import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { isApiError } from '../api/apiError';
import { NAMESPACES } from '../i18n/createI18n';

const FALLBACK_CODES_BY_STATUS: Record<number, string> = {
  400: 'invalid_request',
  401: 'unauthorized',
  403: 'forbidden',
  404: 'not_found',
  422: 'invalid_request',
  429: 'busy',
  503: 'busy',
};

/** Returns a function that translates an error by `errors.<code>` in any namespace, else by its status. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation(NAMESPACES, { nsMode: 'fallback' });

  return useCallback(
    error => {
      const codes = isApiError(error)
        ? [error.code, FALLBACK_CODES_BY_STATUS[error.status ?? 0]]
        : [];
      const keys = codes.filter(code => code && code !== 'unknown').map(code => `errors.${code}`);
      return t([...keys, 'errors.unknown'], { defaultValue: '' });
    },
    [t],
  );
}
