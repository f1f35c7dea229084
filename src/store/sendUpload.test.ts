import { createProblem } from '../../tests/fakes/server';
import { createTestStore } from '../../tests/renderApp';
import { importMedia } from './localMedia';
import { sendUpload } from './sendUpload';
import {
  selectActiveUpload,
  selectUploadAttempts,
  selectUploads,
  uploadQueued,
} from './slices/contributionsSlice';

async function queueUpload(routes) {
  const context = await createTestStore({ routes });
  const { media } = await context.store.dispatch(
    importMedia({ kind: 'image', uri: 'file:///cache/a.jpg', durationSeconds: null }),
  );
  const upload = { media, shelterId: 'shelter', ownerId: 'owner', uploadSessionId: 'session' };
  context.store.dispatch(uploadQueued(upload));
  return { ...context, upload, files: context.services.mediaFileStore.files };
}

test('a finished upload leaves the queue and the device', async () => {
  const { store, upload, files } = await queueUpload({ 'POST /media': { id: 'media' } });

  await store.dispatch(sendUpload(upload, new AbortController().signal));

  expect(selectUploads(store.getState())).toEqual([]);
  expect(files.size).toBe(0);
});

test('a failed upload keeps its file and waits for a retry', async () => {
  const { store, upload, files } = await queueUpload({});

  await store.dispatch(sendUpload(upload, new AbortController().signal));

  expect(files.size).toBe(1);
  expect(selectUploadAttempts(store.getState())[upload.media.id].error.code).toBe('network');
  expect(selectActiveUpload(store.getState(), 'owner')).toBeUndefined();
});

test('every attempt carries the same idempotency key', async () => {
  const { store, upload, server } = await queueUpload({});

  await store.dispatch(sendUpload(upload, new AbortController().signal));
  await store.dispatch(sendUpload(upload, new AbortController().signal));

  expect(server.requests.map(request => request.headers['Idempotency-Key'])).toEqual([
    upload.media.id,
    upload.media.id,
  ]);
});

test('an upload to a deleted shelter is dropped', async () => {
  const { store, upload } = await queueUpload({
    'POST /media': createProblem(404, 'shelter_not_found'),
  });

  await store.dispatch(sendUpload(upload, new AbortController().signal));

  expect(selectUploads(store.getState())).toEqual([]);
});

test('a missing file is reported without a request', async () => {
  const { store, upload, files, server } = await queueUpload({});
  files.clear();

  await store.dispatch(sendUpload(upload, new AbortController().signal));

  expect(selectUploadAttempts(store.getState())[upload.media.id].error.code).toBe(
    'media_file_missing',
  );
  expect(server.requests).toEqual([]);
});

test("one user's upload is not sent with another user's session", async () => {
  const { store, upload } = await queueUpload({});

  expect(selectActiveUpload(store.getState(), 'owner')).toEqual(upload);
  expect(selectActiveUpload(store.getState(), 'other-user')).toBeUndefined();
});

test('an aborted upload returns to the queue with its file', async () => {
  const controller = new AbortController();
  const { store, upload, files } = await queueUpload({
    'POST /media': () => new Promise(() => controller.abort()),
  });

  await store.dispatch(sendUpload(upload, controller.signal));

  expect(selectUploadAttempts(store.getState())[upload.media.id]).toBeUndefined();
  expect(files.size).toBe(1);
});
