import { infiniteQueryOptions, type Cursor } from './cursorPagination';
import {
  generatedApi,
  type FeedPage,
  type MediaItem,
  type MediaPage,
  type OwnMediaPage,
  type OwnNoticePage,
  type OwnRatingPage,
  type OwnReportPage,
  type OwnShelterPage,
  type RatingPage,
} from './generated/api';

const RATINGS_PAGE_SIZE = 5;
/** Allows a 100 MB video at about 0.5 Mbit/s. */
const UPLOAD_TIMEOUT_MS = 30 * 60_000;

interface MediaFileRequest {
  shelterId: string;
  uploadSessionId: string;
  idempotencyKey: string;
  form: FormData;
  /** Receives a fraction from 0 to 1. */
  onProgress: (progress: number) => void;
}

/** The endpoints that the generator cannot express: infinite queries, and an upload with progress. */
export const communityApi = generatedApi.injectEndpoints({
  endpoints: build => {
    function defineOwnPages<Page extends { nextCursor: Cursor }>(path: string) {
      return build.infiniteQuery<Page, void, Cursor>({
        infiniteQueryOptions,
        query: ({ pageParam }) => ({
          url: `/contributions/${path}`,
          params: { cursor: pageParam },
        }),
        providesTags: ['contributions'],
        // A moderator may have changed a status since the last visit.
        keepUnusedDataFor: 0,
      });
    }

    return {
      feedPages: build.infiniteQuery<FeedPage, void, Cursor>({
        infiniteQueryOptions,
        query: ({ pageParam }) => ({ url: '/feed', params: { cursor: pageParam } }),
        providesTags: ['feed'],
      }),
      shelterMediaPages: build.infiniteQuery<MediaPage, string, Cursor>({
        infiniteQueryOptions,
        query: ({ queryArg, pageParam }) => ({
          url: `/shelters/${encodeURIComponent(queryArg)}/media`,
          params: { cursor: pageParam },
        }),
        providesTags: ['media', 'shelters'],
      }),
      shelterRatingPages: build.infiniteQuery<RatingPage, string, Cursor>({
        infiniteQueryOptions,
        query: ({ queryArg, pageParam }) => ({
          url: `/shelters/${encodeURIComponent(queryArg)}/ratings`,
          params: { cursor: pageParam, limit: RATINGS_PAGE_SIZE },
        }),
        providesTags: ['ratings', 'shelters'],
      }),
      ownShelterPages: defineOwnPages<OwnShelterPage>('shelters'),
      ownMediaPages: defineOwnPages<OwnMediaPage>('media'),
      ownRatingPages: defineOwnPages<OwnRatingPage>('ratings'),
      ownReportPages: defineOwnPages<OwnReportPage>('reports'),
      ownNoticePages: defineOwnPages<OwnNoticePage>('notices'),
      sendMediaFile: build.mutation<MediaItem, MediaFileRequest>({
        query: ({ shelterId, uploadSessionId, idempotencyKey, form, onProgress }) => ({
          url: '/media',
          method: 'POST',
          params: { shelterId, uploadSessionId },
          // The platform appends the boundary. Without the type, axios on Android sends a URL-encoded one.
          headers: { 'Idempotency-Key': idempotencyKey, 'Content-Type': 'multipart/form-data' },
          body: form,
          timeoutMs: UPLOAD_TIMEOUT_MS,
          onUploadProgress: event => onProgress(event.progress ?? 0),
        }),
      }),
    };
  },
});

export const {
  useFeedPagesInfiniteQuery,
  useShelterMediaPagesInfiniteQuery,
  useShelterRatingPagesInfiniteQuery,
  useOwnShelterPagesInfiniteQuery,
  useOwnMediaPagesInfiniteQuery,
  useOwnRatingPagesInfiniteQuery,
  useOwnReportPagesInfiniteQuery,
  useOwnNoticePagesInfiniteQuery,
} = communityApi;
