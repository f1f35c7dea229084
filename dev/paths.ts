import { fileURLToPath } from 'node:url';

export const REPOSITORY_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));

/** Local state that git ignores. */
export const LOCAL_DATA_DIRECTORY = fileURLToPath(new URL('../.data', import.meta.url));
