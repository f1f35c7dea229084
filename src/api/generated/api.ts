// Generated from server/openapi.json by `npm run generate:api`. Do not edit.
import { baseApi as api } from "../baseApi";
export const addTagTypes = ["health"] as const;
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: (build) => ({
      getHealth: build.query<GetHealthApiResponse, GetHealthApiArg>({
        query: () => ({ url: `/health` }),
        providesTags: ["health"],
      }),
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as generatedApi };
export type GetHealthApiResponse = /** status 200 undefined */ Health;
export type GetHealthApiArg = void;
export type Health = {
  /** Version of the server. */
  version: string;
};
export type FieldError = {
  detail: string;
  /** Path of the parameter or body field, such as `accommodation.pets`. */
  field: string;
};
export type Problem = {
  /** Stable identifier that clients translate. */
  code: string;
  /** Technical description, not for display. */
  detail: string;
  /** The invalid fields, for the code `invalid_request`. */
  errors: FieldError[];
  status: number;
  title: string;
};
export const { useGetHealthQuery, useLazyGetHealthQuery } = injectedRtkApi;
