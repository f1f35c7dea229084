import {
  copyFile,
  DocumentDirectoryPath,
  exists,
  mkdir,
  stat,
  unlink,
} from '@dr.pogodin/react-native-fs';

import type { MediaFileStore } from '../mediaFileStore';

const DIRECTORY = `${DocumentDirectoryPath}/pending-media`;

const getFilePath = (fileName: string): string => `${DIRECTORY}/${fileName}`;

export const nativeMediaFileStore: MediaFileStore = {
  async saveFile(uri, fileName) {
    await mkdir(DIRECTORY, { NSURLIsExcludedFromBackupKey: true });
    // The library removes the `file://` prefix but does not decode the path.
    await copyFile(
      uri.startsWith('file://') ? decodeURIComponent(uri) : uri,
      getFilePath(fileName),
    );
    return (await stat(getFilePath(fileName))).size;
  },
  getFileUri: async fileName => `file://${getFilePath(fileName)}`,
  async appendToForm(form, partName, fileName) {
    // Without this check, the request would report a missing file as a network failure.
    if (!(await exists(getFilePath(fileName)))) {
      throw new Error(`Media file ${fileName} does not exist`);
    }
    const type = fileName.endsWith('.mp4') ? 'video/mp4' : 'image/jpeg';
    // React Native streams a part that has a `uri` from disk.
    form.append(partName, {
      uri: `file://${getFilePath(fileName)}`,
      name: fileName,
      type,
    } as unknown as Blob);
  },
  async deleteFile(fileName) {
    if (await exists(getFilePath(fileName))) {
      await unlink(getFilePath(fileName));
    }
  },
};
