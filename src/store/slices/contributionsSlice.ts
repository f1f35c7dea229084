import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import type { ApiError } from '../../api/apiError';
import { localMediaSchema, type LocalMedia } from '../../domain/media';
import { EMPTY_SHELTER_FORM, shelterFormValuesSchema } from '../../domain/shelterForm';
import { createValidItemsSchema, pickValidFields } from '../partialParsing';

/** An invalid part takes its initial value, so that the rest of the draft is kept. */
const draftSchema = z.object({
  /** Also the idempotency key of the submission and the upload session of its media. */
  id: z.string(),
  stepIndex: z.int().min(0).max(4).catch(0),
  values: z.looseObject({}).transform(values => ({
    ...EMPTY_SHELTER_FORM,
    ...pickValidFields(values, shelterFormValuesSchema),
  })),
  media: createValidItemsSchema(localMediaSchema).catch([]),
});

const uploadSchema = z.object({
  media: localMediaSchema,
  shelterId: z.string(),
  ownerId: z.string(),
  uploadSessionId: z.string(),
});

/** The draft and the upload queue share one entry, so that one write moves media between them. */
export const storedContributionsSchema = z.object({
  draft: draftSchema.nullable(),
  uploads: createValidItemsSchema(uploadSchema),
});

type Draft = z.infer<typeof draftSchema>;
export type Upload = z.infer<typeof uploadSchema>;
export type UploadAttempt =
  { status: 'uploading'; progress: number } | { status: 'failed'; error: ApiError };

interface ContributionsState extends z.infer<typeof storedContributionsSchema> {
  /** By media id. An upload without an attempt is waiting; that is every upload after a restart. */
  attempts: Record<string, UploadAttempt | undefined>;
}

const initialState: ContributionsState = { draft: null, uploads: [], attempts: {} };

export function createDraft(id: string): Draft {
  return { id, stepIndex: 0, values: EMPTY_SHELTER_FORM, media: [] };
}

export const contributionsSlice = createSlice({
  name: 'contributions',
  initialState,
  reducers: {
    /** Creates the draft on its first change. */
    draftChanged(state, { payload }: PayloadAction<Pick<Draft, 'id'> & Partial<Draft>>) {
      state.draft = { ...(state.draft ?? createDraft(payload.id)), ...payload };
    },
    draftMediaAdded(state, { payload }: PayloadAction<LocalMedia>) {
      state.draft?.media.push(payload);
    },
    draftSubmitted(state, { payload }: PayloadAction<Pick<Upload, 'shelterId' | 'ownerId'>>) {
      if (state.draft) {
        const uploadSessionId = state.draft.id;
        state.uploads.push(
          ...state.draft.media.map(media => ({ ...payload, media, uploadSessionId })),
        );
        state.draft = null;
      }
    },
    draftDiscarded(state) {
      state.draft = null;
    },
    uploadQueued(state, { payload }: PayloadAction<Upload>) {
      state.uploads.push(payload);
    },
    uploadAttemptChanged(
      state,
      { payload }: PayloadAction<{ mediaId: string; attempt?: UploadAttempt }>,
    ) {
      state.attempts[payload.mediaId] = payload.attempt;
    },
    failedUploadsRequeued(state) {
      for (const [mediaId, attempt] of Object.entries(state.attempts)) {
        if (attempt?.status === 'failed') {
          delete state.attempts[mediaId];
        }
      }
    },
    /** Removes the media from the draft or from the upload queue. */
    localMediaRemoved(state, { payload: mediaId }: PayloadAction<string>) {
      if (state.draft) {
        state.draft.media = state.draft.media.filter(media => media.id !== mediaId);
      }
      state.uploads = state.uploads.filter(upload => upload.media.id !== mediaId);
      delete state.attempts[mediaId];
    },
  },
  selectors: {
    selectDraft: state => state.draft,
    selectUploads: state => state.uploads,
    selectUploadAttempts: state => state.attempts,
    /** Uploads run one at a time, so that a weak connection completes them in turn. */
    selectActiveUpload({ uploads, attempts }, ownerId: string | undefined) {
      const ownUploads = uploads.filter(upload => upload.ownerId === ownerId);
      return (
        ownUploads.find(upload => attempts[upload.media.id]?.status === 'uploading') ??
        ownUploads.find(upload => attempts[upload.media.id] === undefined)
      );
    },
  },
});

export const {
  draftChanged,
  draftMediaAdded,
  draftSubmitted,
  draftDiscarded,
  uploadQueued,
  uploadAttemptChanged,
  failedUploadsRequeued,
  localMediaRemoved,
} = contributionsSlice.actions;
export const { selectDraft, selectUploads, selectUploadAttempts, selectActiveUpload } =
  contributionsSlice.selectors;
