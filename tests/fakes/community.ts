/** `files` maps the name of each stored file to the URI that it was copied from. */
function createFakeMediaFileStore() {
  const files = new Map();
  return {
    files,
    saveFile: jest.fn(async (uri, fileName) => {
      files.set(fileName, uri);
      return 1000;
    }),
    getFileUri: async fileName => `file:///documents/${fileName}`,
    async appendToForm(form, partName, fileName) {
      if (!files.has(fileName)) {
        throw new Error(`Media file ${fileName} does not exist`);
      }
      form.append(partName, fileName);
    },
    async deleteFile(fileName) {
      files.delete(fileName);
    },
  };
}

export function createFakeCommunityServices() {
  return {
    mediaPicker: { pickMedia: jest.fn(async () => ({ status: 'picked', items: [] })) },
    mediaCompressor: {
      compressImage: jest.fn(async uri => `${uri}.compressed`),
      compressVideo: jest.fn(async uri => `${uri}.compressed`),
      createPoster: jest.fn(async uri => `${uri}.poster`),
    },
    mediaFileStore: createFakeMediaFileStore(),
    VideoPlayer: () => null,
  };
}
