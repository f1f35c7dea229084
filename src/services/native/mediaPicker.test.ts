import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { request } from 'react-native-permissions';

import { nativeMediaPicker } from './mediaPicker';

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));

beforeEach(() => jest.clearAllMocks());

test('photos and videos from the library keep their order and duration', async () => {
  launchImageLibrary.mockResolvedValue({
    assets: [
      { uri: 'file:///a.jpg', type: 'image/jpeg' },
      { uri: 'file:///b.mov', type: 'video/quicktime', duration: 12.5 },
    ],
  });

  const { items } = await nativeMediaPicker.pickMedia('library', 10);

  expect(items).toEqual([
    { kind: 'image', uri: 'file:///a.jpg', durationSeconds: null },
    { kind: 'video', uri: 'file:///b.mov', durationSeconds: 12.5 },
  ]);
});

test('cancelling picks nothing', async () => {
  launchImageLibrary.mockResolvedValue({ didCancel: true });

  expect(await nativeMediaPicker.pickMedia('library', 10)).toEqual({ status: 'picked', items: [] });
});

test('the camera stops a recording at 60 s', async () => {
  launchCamera.mockResolvedValue({ didCancel: true });

  await nativeMediaPicker.pickMedia('videoCamera', 1);

  expect(launchCamera).toHaveBeenCalledWith(
    expect.objectContaining({ mediaType: 'video', durationLimit: 60 }),
  );
});

test('a blocked camera permission does not open the camera', async () => {
  request.mockResolvedValueOnce('blocked');

  expect(await nativeMediaPicker.pickMedia('photoCamera', 1)).toEqual({
    status: 'media_permission_denied',
  });
  expect(launchCamera).not.toHaveBeenCalled();
});

test.each([
  ['permission', 'media_permission_denied'],
  ['camera_unavailable', 'camera_unavailable'],
  ['others', 'media_picker_failed'],
])('the error code %s gives %s', async (errorCode, status) => {
  launchCamera.mockResolvedValue({ errorCode });

  expect(await nativeMediaPicker.pickMedia('photoCamera', 1)).toEqual({ status });
});
