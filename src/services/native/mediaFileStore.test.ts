import { copyFile, exists, unlink } from '@dr.pogodin/react-native-fs';

import { nativeMediaFileStore } from './mediaFileStore';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/documents',
  copyFile: jest.fn(),
  exists: jest.fn(),
  mkdir: jest.fn(),
  stat: jest.fn(async () => ({ size: 2048 })),
  unlink: jest.fn(),
}));

test('a file is copied to the documents directory from its decoded path', async () => {
  const byteCount = await nativeMediaFileStore.saveFile('file:///cache/My%20clip.mp4', 'a.mp4');

  expect(copyFile).toHaveBeenCalledWith(
    'file:///cache/My clip.mp4',
    '/documents/pending-media/a.mp4',
  );
  expect(byteCount).toBe(2048);
});

test('a form part refers to the file on disk', async () => {
  const form = { append: jest.fn() };
  exists.mockResolvedValue(true);

  await nativeMediaFileStore.appendToForm(form, 'file', 'a.mp4');

  expect(form.append).toHaveBeenCalledWith('file', {
    uri: 'file:///documents/pending-media/a.mp4',
    name: 'a.mp4',
    type: 'video/mp4',
  });
});

test('a missing file cannot be added to a form', async () => {
  exists.mockResolvedValue(false);

  await expect(nativeMediaFileStore.appendToForm(new FormData(), 'file', 'a.jpg')).rejects.toThrow(
    'a.jpg does not exist',
  );
});

test('deleting a missing file does nothing', async () => {
  exists.mockResolvedValue(false);

  await nativeMediaFileStore.deleteFile('a.jpg');

  expect(unlink).not.toHaveBeenCalled();
});
