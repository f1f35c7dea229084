import axios, { AxiosError } from 'axios';

import { createProblem } from '../../tests/fakes/server';
import { createTestStore } from '../../tests/renderApp';
import { baseApi } from './baseApi';

const { readThing, writeThing } = baseApi.injectEndpoints({
  endpoints: build => ({
    readThing: build.query({ query: params => ({ url: '/thing', params }) }),
    writeThing: build.mutation({ query: () => ({ url: '/thing', method: 'POST' }) }),
  }),
}).endpoints;

const BUSY = createProblem(503, 'overloaded', { headers: { 'retry-after': '2' } });

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test("an error carries the problem document's code and members", async () => {
  const routes = { 'GET /thing': createProblem(409, 'conflict', { detail: 'taken' }) };
  const { store } = await createTestStore({ routes });

  const { error } = await store.dispatch(readThing.initiate());

  expect(error).toMatchObject({ status: 409, code: 'conflict', problem: { detail: 'taken' } });
});

test.each([
  [AxiosError.ERR_NETWORK, 'network'],
  [AxiosError.ECONNABORTED, 'timeout'],
])('%s becomes the code %s', async (axiosCode, expectedCode) => {
  const routes = { 'GET /thing': () => Promise.reject(new AxiosError('failed', axiosCode)) };
  const { store } = await createTestStore({ routes });

  const { error } = await store.dispatch(readThing.initiate());

  expect(error).toMatchObject({ status: null, code: expectedCode });
});

test("a captive portal's HTML page is an error, not data", async () => {
  const { store } = await createTestStore();
  axios.defaults.adapter = async config => ({ status: 200, headers: {}, config, data: '<html>' });

  const result = await store.dispatch(readThing.initiate());

  expect(result).toMatchObject({ isError: true, error: { code: 'unknown' } });
});

test.each([
  [0, 2000],
  [0.75, 3500],
])('with the random value %d, a refused read is repeated after %i ms', async (random, delayMs) => {
  jest.spyOn(Math, 'random').mockReturnValue(random);
  const { store, server } = await createTestStore({ routes: { 'GET /thing': BUSY } });

  store.dispatch(readThing.initiate());
  await jest.advanceTimersByTimeAsync(delayMs - 1);
  expect(server.requests).toHaveLength(1);

  await jest.advanceTimersByTimeAsync(1);
  expect(server.requests).toHaveLength(2);
});

test('a repeated read returns its data', async () => {
  const respond = jest.fn().mockReturnValueOnce(BUSY).mockReturnValue({ name: 'thing' });
  const { store } = await createTestStore({ routes: { 'GET /thing': respond } });

  const request = store.dispatch(readThing.initiate());
  await jest.advanceTimersByTimeAsync(4000);

  expect((await request).data).toEqual({ name: 'thing' });
});

test('a read with a long Retry-After fails without a wait', async () => {
  const refusal = createProblem(429, 'rate_limited', { headers: { 'retry-after': '60' } });
  const { store } = await createTestStore({ routes: { 'GET /thing': refusal } });

  const { error } = await store.dispatch(readThing.initiate());

  expect(error).toMatchObject({ status: 429, retryAfterSeconds: 60 });
});

test('a read that stays refused fails after three attempts', async () => {
  const { store, server } = await createTestStore({ routes: { 'GET /thing': BUSY } });

  const request = store.dispatch(readThing.initiate());
  await jest.advanceTimersByTimeAsync(20_000);

  expect((await request).error).toMatchObject({ status: 503, retryAfterSeconds: 2 });
  expect(server.requests).toHaveLength(3);
});

test('a refused write is not repeated', async () => {
  const { store, server } = await createTestStore({ routes: { 'POST /thing': BUSY } });

  await store.dispatch(writeThing.initiate());

  expect(server.requests).toHaveLength(1);
});
