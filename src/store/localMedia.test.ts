import { createTestStore } from '../../tests/renderApp';
import { MAX_BYTE_COUNTS } from '../domain/media';
import { addDraftMedia, discardDraft, discardLocalContributions, importMedia } from './localMedia';
import {
  draftChanged,
  draftMediaAdded,
  selectUploads,
  uploadQueued,
} from './slices/contributionsSlice';

const PHOTO = { kind: 'image', uri: 'file:///cache/photo.heic', durationSeconds: null };
const VIDEO = { kind: 'video', uri: 'file:///cache/video.mov', durationSeconds: 12 };

test('a photo is compressed to 2048 px and copied out of the cache', async () => {
  const { store, services } = await createTestStore();

  const { media } = await store.dispatch(importMedia(PHOTO));

  expect(services.mediaCompressor.compressImage).toHaveBeenCalledWith(PHOTO.uri, 2048);
  expect(services.mediaFileStore.files.get(media.fileName)).toBe(`${PHOTO.uri}.compressed`);
});

test('a video over 60 s is rejected before it is compressed', async () => {
  const { store, services } = await createTestStore();

  const result = await store.dispatch(importMedia({ ...VIDEO, durationSeconds: 61 }));

  expect(result).toEqual({ rejection: 'video_too_long' });
  expect(services.mediaCompressor.compressVideo).not.toHaveBeenCalled();
});

test('a video that the camera stopped at the limit is accepted', async () => {
  const { store } = await createTestStore();

  expect(await store.dispatch(importMedia({ ...VIDEO, durationSeconds: 60.07 }))).toHaveProperty(
    'media',
  );
});

test.each([
  [PHOTO, 'image_too_large'],
  [VIDEO, 'video_too_large'],
])('a file over the size limit is rejected and not kept (%#)', async (picked, rejection) => {
  const { store, services } = await createTestStore();
  const { files, saveFile } = services.mediaFileStore;
  saveFile.mockImplementation(async (uri, fileName) => {
    files.set(fileName, uri);
    return MAX_BYTE_COUNTS[picked.kind] + 1;
  });

  expect(await store.dispatch(importMedia(picked))).toEqual({ rejection });
  expect(files.size).toBe(0);
});

test('a file that cannot be decoded is rejected', async () => {
  const { store, services } = await createTestStore();
  services.mediaCompressor.compressImage.mockRejectedValue(new Error('Decode failed'));

  expect(await store.dispatch(importMedia(PHOTO))).toEqual({ rejection: 'unreadable_media' });
});

test('full storage is reported as such', async () => {
  const { store, services } = await createTestStore();
  services.mediaFileStore.saveFile.mockRejectedValue(new Error('ENOSPC'));

  expect(await store.dispatch(importMedia(PHOTO))).toEqual({ rejection: 'media_not_saved' });
});

test('a video is accepted without a poster', async () => {
  const { store, services } = await createTestStore();
  services.mediaCompressor.createPoster.mockRejectedValue(new Error('No frame'));

  const { media } = await store.dispatch(importMedia(VIDEO));

  expect(media).toMatchObject({ kind: 'video', thumbnailFileName: null });
});

test('discarding a draft deletes its files', async () => {
  const { store, services } = await createTestStore({ actions: [draftChanged({ id: 'draft' })] });
  const { media } = await store.dispatch(importMedia(VIDEO));
  store.dispatch(draftMediaAdded(media));

  store.dispatch(discardDraft());

  expect(services.mediaFileStore.files.size).toBe(0);
});

test('media that finishes compressing after its draft was discarded is deleted', async () => {
  const { store, services } = await createTestStore({
    actions: [draftChanged({ id: 'newer-draft' })],
  });
  const { media } = await store.dispatch(importMedia(VIDEO));

  store.dispatch(addDraftMedia('discarded-draft', media));

  expect(services.mediaFileStore.files.size).toBe(0);
});

test("deleting an account deletes its unfinished uploads, and no one else's", async () => {
  const { store } = await createTestStore();
  for (const ownerId of ['deleted-user', 'other-user']) {
    const { media } = await store.dispatch(importMedia(PHOTO));
    store.dispatch(
      uploadQueued({ media, ownerId, shelterId: 'shelter', uploadSessionId: 'session' }),
    );
  }

  store.dispatch(discardLocalContributions('deleted-user'));

  expect(selectUploads(store.getState()).map(upload => upload.ownerId)).toEqual(['other-user']);
});
