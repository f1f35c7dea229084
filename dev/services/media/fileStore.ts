import { del, get, set } from 'idb-keyval';

import type { MediaFileStore } from '../../../src/services/mediaFileStore';

async function readFile(fileName: string): Promise<Blob> {
  const blob = await get<Blob>(fileName);
  if (!blob) throw new Error(`Media file ${fileName} does not exist`);
  return blob;
}

export const browserMediaFileStore: MediaFileStore = {
  async saveFile(uri, fileName) {
    const blob = await (await fetch(uri)).blob();
    await set(fileName, blob);
    return blob.size;
  },
  getFileUri: async fileName => URL.createObjectURL(await readFile(fileName)),
  appendToForm: async (form, partName, fileName) =>
    form.append(partName, await readFile(fileName), fileName),
  deleteFile: fileName => del(fileName),
};
