import type { Dispatch } from '@reduxjs/toolkit';

import { sheltersChanged } from '../store/realtimeActions';
import { infiniteQueryOptions, type Cursor } from './cursorPagination';
import {
  generatedApi,
  type ListModerationQueueApiArg,
  type ModerationLogPage,
  type QueuePage,
} from './generated/api';

export type QueueFilter = NonNullable<ListModerationQueueApiArg['filter']>;

/** Refreshes every view of a shelter after a write, without waiting for the socket's event. */
const shelterWrite = {
  invalidatesTags: ['moderation', 'ratings', 'media', 'feed', 'contributions'],
  async onQueryStarted(
    _: unknown,
    lifecycle: { dispatch: Dispatch; queryFulfilled: Promise<unknown> },
  ): Promise<void> {
    await Promise.allSettled([lifecycle.queryFulfilled]);
    lifecycle.dispatch(sheltersChanged());
  },
} as const;

export const moderationApi = generatedApi
  .enhanceEndpoints({
    endpoints: {
      approveShelter: shelterWrite,
      hideShelter: shelterWrite,
      dismissReports: shelterWrite,
      restoreShelter: shelterWrite,
      mergeShelter: shelterWrite,
      removeMedia: shelterWrite,
      removeComment: shelterWrite,
      suspendUser: shelterWrite,
      reinstateUser: shelterWrite,
      closeShelters: shelterWrite,
      setOperatingStatus: shelterWrite,
      confirmOperatingStatus: shelterWrite,
    },
  })
  .injectEndpoints({
    endpoints: build => ({
      getQueuePages: build.infiniteQuery<QueuePage, QueueFilter, Cursor>({
        infiniteQueryOptions,
        query: ({ queryArg, pageParam }) => ({
          url: '/moderation/queue',
          params: { filter: queryArg, cursor: pageParam },
        }),
        providesTags: ['moderation'],
      }),
      getLogPages: build.infiniteQuery<ModerationLogPage, void, Cursor>({
        infiniteQueryOptions,
        query: ({ pageParam }) => ({
          url: '/moderation/log',
          params: { cursor: pageParam },
        }),
        providesTags: ['moderation'],
      }),
    }),
  });

export const {
  useConfirmOperatingStatusMutation,
  useGetLogPagesInfiniteQuery,
  useGetQueuePagesInfiniteQuery,
  useSetOperatingStatusMutation,
} = moderationApi;
