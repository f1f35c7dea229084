import axios from 'axios';

import type { Delivery, PushRegistration } from '../../api/generated/api';

const REQUEST_TIMEOUT_MS = 15_000;

/** The push endpoints, called without RTK Query because a headless task has no store. */
export interface PushApi {
  putRegistration(token: string, registration: PushRegistration): Promise<void>;
  /** Succeeds also when the server holds no registration for `token`. */
  deleteRegistration(token: string): Promise<void>;
  requestTestDelivery(token: string): Promise<void>;
  listDeliveries(token: string): Promise<Delivery[]>;
  acknowledgeDeliveries(token: string, ids: number[]): Promise<void>;
}

export function isRegistrationMissing(error: unknown): boolean {
  return axios.isAxiosError(error) && error.response?.status === 404;
}

export function createPushApi(apiBaseUrl: string): PushApi {
  async function sendRequest<Body = void>(
    token: string,
    method: string,
    url: string,
    data?: unknown,
  ): Promise<Body> {
    const response = await axios.request<Body>({
      baseURL: apiBaseUrl,
      method,
      url,
      data,
      headers: { 'X-Device-Token': token },
      timeout: REQUEST_TIMEOUT_MS,
      // A captive portal answers 200 with HTML, which must not count as a registration.
      responseType: 'json',
      transitional: { silentJSONParsing: false },
    });
    return response.data;
  }

  return {
    putRegistration: (token, registration) =>
      sendRequest(token, 'PUT', '/push/registration', registration),
    deleteRegistration: token =>
      sendRequest(token, 'DELETE', '/push/registration').catch((error: unknown) => {
        if (!isRegistrationMissing(error)) {
          throw error;
        }
      }),
    requestTestDelivery: token => sendRequest(token, 'POST', '/push/test'),
    listDeliveries: async token =>
      (await sendRequest<{ items: Delivery[] }>(token, 'GET', '/push/deliveries')).items,
    acknowledgeDeliveries: (token, ids) =>
      sendRequest(token, 'POST', '/push/acknowledgements', { ids }),
  };
}
