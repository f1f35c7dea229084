import { useEffect, useState } from 'react';

import { useServices } from '../services/ServicesContext';

/** Returns the URI of a file in the media file store, or null while it is unknown or missing. */
export function useLocalMediaUri(fileName: string | null): string | null {
  const { mediaFileStore } = useServices();
  const [file, setFile] = useState<{ fileName: string; uri: string } | null>(null);

  useEffect(() => {
    if (fileName !== null) {
      mediaFileStore.getFileUri(fileName).then(
        uri => setFile({ fileName, uri }),
        () => setFile(null),
      );
    }
  }, [fileName, mediaFileStore]);

  return file?.fileName === fileName ? file.uri : null;
}
