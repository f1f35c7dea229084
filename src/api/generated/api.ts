// Generated from server/openapi.json by `npm run generate:api`. Do not edit.
import { baseApi as api } from "../baseApi";
export const addTagTypes = [
  "accounts",
  "alerts",
  "sign_in",
  "blocks",
  "contributions",
  "feed",
  "geocoding",
  "health",
  "media",
  "media_files",
  "moderation",
  "push",
  "ratings",
  "reports",
  "routing",
  "shelters",
  "arrivals",
  "operatingStatus",
  "tips",
  "realtime",
] as const;
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: (build) => ({
      getAppleAppSiteAssociation: build.query<
        GetAppleAppSiteAssociationApiResponse,
        GetAppleAppSiteAssociationApiArg
      >({
        query: () => ({ url: `/.well-known/apple-app-site-association` }),
        providesTags: ["accounts"],
      }),
      getAndroidAssetLinks: build.query<
        GetAndroidAssetLinksApiResponse,
        GetAndroidAssetLinksApiArg
      >({
        query: () => ({ url: `/.well-known/assetlinks.json` }),
        providesTags: ["accounts"],
      }),
      getAccount: build.query<GetAccountApiResponse, GetAccountApiArg>({
        query: () => ({ url: `/account` }),
        providesTags: ["accounts"],
      }),
      deleteAccount: build.mutation<
        DeleteAccountApiResponse,
        DeleteAccountApiArg
      >({
        query: () => ({ url: `/account`, method: "DELETE" }),
        invalidatesTags: ["accounts"],
      }),
      updateAccount: build.mutation<
        UpdateAccountApiResponse,
        UpdateAccountApiArg
      >({
        query: (queryArg) => ({
          url: `/account`,
          method: "PATCH",
          body: queryArg.accountUpdate,
        }),
        invalidatesTags: ["accounts"],
      }),
      listAlerts: build.query<ListAlertsApiResponse, ListAlertsApiArg>({
        query: (queryArg) => ({
          url: `/alerts`,
          params: {
            lat: queryArg.lat,
            lon: queryArg.lon,
          },
        }),
        providesTags: ["alerts"],
      }),
      getAlert: build.query<GetAlertApiResponse, GetAlertApiArg>({
        query: (queryArg) => ({
          url: `/alerts/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ["alerts"],
      }),
      verifyFederatedIdentity: build.mutation<
        VerifyFederatedIdentityApiResponse,
        VerifyFederatedIdentityApiArg
      >({
        query: (queryArg) => ({
          url: `/auth/federated`,
          method: "POST",
          body: queryArg.federatedVerification,
        }),
        invalidatesTags: ["sign_in"],
      }),
      createFederatedChallenge: build.mutation<
        CreateFederatedChallengeApiResponse,
        CreateFederatedChallengeApiArg
      >({
        query: () => ({ url: `/auth/federated/challenge`, method: "POST" }),
        invalidatesTags: ["sign_in"],
      }),
      listSignInMethods: build.query<
        ListSignInMethodsApiResponse,
        ListSignInMethodsApiArg
      >({
        query: () => ({ url: `/auth/methods` }),
        providesTags: ["accounts"],
      }),
      createPasskeyChallenge: build.mutation<
        CreatePasskeyChallengeApiResponse,
        CreatePasskeyChallengeApiArg
      >({
        query: (queryArg) => ({
          url: `/auth/passkey/challenge`,
          method: "POST",
          body: queryArg.passkeyChallengeRequest,
        }),
        invalidatesTags: ["sign_in"],
      }),
      verifyPasskey: build.mutation<
        VerifyPasskeyApiResponse,
        VerifyPasskeyApiArg
      >({
        query: (queryArg) => ({
          url: `/auth/passkey/verify`,
          method: "POST",
          body: queryArg.passkeyVerification,
        }),
        invalidatesTags: ["sign_in"],
      }),
      signOut: build.mutation<SignOutApiResponse, SignOutApiArg>({
        query: () => ({ url: `/auth/sign-out`, method: "POST" }),
        invalidatesTags: ["accounts"],
      }),
      listBlockedUsers: build.query<
        ListBlockedUsersApiResponse,
        ListBlockedUsersApiArg
      >({
        query: () => ({ url: `/blocks` }),
        providesTags: ["blocks"],
      }),
      blockUser: build.mutation<BlockUserApiResponse, BlockUserApiArg>({
        query: (queryArg) => ({
          url: `/blocks/${encodeURIComponent(String(queryArg.id))}`,
          method: "PUT",
        }),
        invalidatesTags: ["blocks"],
      }),
      unblockUser: build.mutation<UnblockUserApiResponse, UnblockUserApiArg>({
        query: (queryArg) => ({
          url: `/blocks/${encodeURIComponent(String(queryArg.id))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["blocks"],
      }),
      listOwnMedia: build.query<ListOwnMediaApiResponse, ListOwnMediaApiArg>({
        query: (queryArg) => ({
          url: `/contributions/media`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["contributions"],
      }),
      listOwnNotices: build.query<
        ListOwnNoticesApiResponse,
        ListOwnNoticesApiArg
      >({
        query: (queryArg) => ({
          url: `/contributions/notices`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["contributions"],
      }),
      listOwnRatings: build.query<
        ListOwnRatingsApiResponse,
        ListOwnRatingsApiArg
      >({
        query: (queryArg) => ({
          url: `/contributions/ratings`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["contributions"],
      }),
      listOwnReports: build.query<
        ListOwnReportsApiResponse,
        ListOwnReportsApiArg
      >({
        query: (queryArg) => ({
          url: `/contributions/reports`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["contributions"],
      }),
      listOwnShelters: build.query<
        ListOwnSheltersApiResponse,
        ListOwnSheltersApiArg
      >({
        query: (queryArg) => ({
          url: `/contributions/shelters`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["contributions"],
      }),
      listFeed: build.query<ListFeedApiResponse, ListFeedApiArg>({
        query: (queryArg) => ({
          url: `/feed`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["feed"],
      }),
      searchPlaces: build.query<SearchPlacesApiResponse, SearchPlacesApiArg>({
        query: (queryArg) => ({
          url: `/geocode`,
          params: {
            q: queryArg.q,
            lat: queryArg.lat,
            lon: queryArg.lon,
          },
        }),
        providesTags: ["geocoding"],
      }),
      getHealth: build.query<GetHealthApiResponse, GetHealthApiArg>({
        query: () => ({ url: `/health` }),
        providesTags: ["health"],
      }),
      uploadMedia: build.mutation<UploadMediaApiResponse, UploadMediaApiArg>({
        query: (queryArg) => ({
          url: `/media`,
          method: "POST",
          body: queryArg.mediaUploadForm,
          headers: {
            "Idempotency-Key": queryArg["Idempotency-Key"],
          },
          params: {
            shelterId: queryArg.shelterId,
            uploadSessionId: queryArg.uploadSessionId,
          },
        }),
        invalidatesTags: ["media"],
      }),
      deleteMedia: build.mutation<DeleteMediaApiResponse, DeleteMediaApiArg>({
        query: (queryArg) => ({
          url: `/media/${encodeURIComponent(String(queryArg.id))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["media"],
      }),
      getMediaFile: build.query<GetMediaFileApiResponse, GetMediaFileApiArg>({
        query: (queryArg) => ({
          url: `/media/${encodeURIComponent(String(queryArg.id))}/file`,
          params: {
            token: queryArg.token,
          },
        }),
        providesTags: ["media_files"],
      }),
      getMediaThumbnail: build.query<
        GetMediaThumbnailApiResponse,
        GetMediaThumbnailApiArg
      >({
        query: (queryArg) => ({
          url: `/media/${encodeURIComponent(String(queryArg.id))}/thumbnail`,
          params: {
            token: queryArg.token,
          },
        }),
        providesTags: ["media_files"],
      }),
      closeShelters: build.mutation<
        CloseSheltersApiResponse,
        CloseSheltersApiArg
      >({
        query: (queryArg) => ({
          url: `/moderation/close-shelters`,
          method: "POST",
          body: queryArg.bulkCloseInput,
        }),
        invalidatesTags: ["moderation"],
      }),
      listModerationLog: build.query<
        ListModerationLogApiResponse,
        ListModerationLogApiArg
      >({
        query: (queryArg) => ({
          url: `/moderation/log`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["moderation"],
      }),
      removeMedia: build.mutation<RemoveMediaApiResponse, RemoveMediaApiArg>({
        query: (queryArg) => ({
          url: `/moderation/media/${encodeURIComponent(String(queryArg.id))}/remove`,
          method: "POST",
          body: queryArg.reasonInput,
        }),
        invalidatesTags: ["moderation"],
      }),
      listOpenShelters: build.query<
        ListOpenSheltersApiResponse,
        ListOpenSheltersApiArg
      >({
        query: (queryArg) => ({
          url: `/moderation/open-shelters`,
          params: {
            lat: queryArg.lat,
            lon: queryArg.lon,
          },
        }),
        providesTags: ["moderation"],
      }),
      listModerationQueue: build.query<
        ListModerationQueueApiResponse,
        ListModerationQueueApiArg
      >({
        query: (queryArg) => ({
          url: `/moderation/queue`,
          params: {
            filter: queryArg.filter,
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["moderation"],
      }),
      getReviewItem: build.query<GetReviewItemApiResponse, GetReviewItemApiArg>(
        {
          query: (queryArg) => ({
            url: `/moderation/queue/${encodeURIComponent(String(queryArg.id))}`,
          }),
          providesTags: ["moderation"],
        },
      ),
      removeComment: build.mutation<
        RemoveCommentApiResponse,
        RemoveCommentApiArg
      >({
        query: (queryArg) => ({
          url: `/moderation/ratings/${encodeURIComponent(String(queryArg.id))}/remove-comment`,
          method: "POST",
          body: queryArg.reasonInput,
        }),
        invalidatesTags: ["moderation"],
      }),
      reinstateUser: build.mutation<
        ReinstateUserApiResponse,
        ReinstateUserApiArg
      >({
        query: (queryArg) => ({
          url: `/moderation/users/${encodeURIComponent(String(queryArg.id))}/reinstate`,
          method: "POST",
          body: queryArg.reasonInput,
        }),
        invalidatesTags: ["moderation"],
      }),
      suspendUser: build.mutation<SuspendUserApiResponse, SuspendUserApiArg>({
        query: (queryArg) => ({
          url: `/moderation/users/${encodeURIComponent(String(queryArg.id))}/suspend`,
          method: "POST",
          body: queryArg.reasonInput,
        }),
        invalidatesTags: ["moderation"],
      }),
      approveShelter: build.mutation<
        ApproveShelterApiResponse,
        ApproveShelterApiArg
      >({
        query: (queryArg) => ({
          url: `/moderation/${encodeURIComponent(String(queryArg.id))}/approve`,
          method: "POST",
          body: queryArg.decisionInput,
        }),
        invalidatesTags: ["moderation"],
      }),
      dismissReports: build.mutation<
        DismissReportsApiResponse,
        DismissReportsApiArg
      >({
        query: (queryArg) => ({
          url: `/moderation/${encodeURIComponent(String(queryArg.id))}/dismiss`,
          method: "POST",
          body: queryArg.decisionInput,
        }),
        invalidatesTags: ["moderation"],
      }),
      hideShelter: build.mutation<HideShelterApiResponse, HideShelterApiArg>({
        query: (queryArg) => ({
          url: `/moderation/${encodeURIComponent(String(queryArg.id))}/hide`,
          method: "POST",
          body: queryArg.decisionInput,
        }),
        invalidatesTags: ["moderation"],
      }),
      mergeShelter: build.mutation<MergeShelterApiResponse, MergeShelterApiArg>(
        {
          query: (queryArg) => ({
            url: `/moderation/${encodeURIComponent(String(queryArg.id))}/merge`,
            method: "POST",
            body: queryArg.mergeInput,
          }),
          invalidatesTags: ["moderation"],
        },
      ),
      restoreShelter: build.mutation<
        RestoreShelterApiResponse,
        RestoreShelterApiArg
      >({
        query: (queryArg) => ({
          url: `/moderation/${encodeURIComponent(String(queryArg.id))}/restore`,
          method: "POST",
          body: queryArg.decisionInput,
        }),
        invalidatesTags: ["moderation"],
      }),
      acknowledgePushDeliveries: build.mutation<
        AcknowledgePushDeliveriesApiResponse,
        AcknowledgePushDeliveriesApiArg
      >({
        query: (queryArg) => ({
          url: `/push/acknowledgements`,
          method: "POST",
          body: queryArg.deliveryAcknowledgements,
          headers: {
            "X-Device-Token": queryArg["X-Device-Token"],
          },
        }),
        invalidatesTags: ["push"],
      }),
      listPushDeliveries: build.query<
        ListPushDeliveriesApiResponse,
        ListPushDeliveriesApiArg
      >({
        query: (queryArg) => ({
          url: `/push/deliveries`,
          headers: {
            "X-Device-Token": queryArg["X-Device-Token"],
          },
        }),
        providesTags: ["push"],
      }),
      getPushRegistration: build.query<
        GetPushRegistrationApiResponse,
        GetPushRegistrationApiArg
      >({
        query: (queryArg) => ({
          url: `/push/registration`,
          headers: {
            "X-Device-Token": queryArg["X-Device-Token"],
          },
        }),
        providesTags: ["push"],
      }),
      putPushRegistration: build.mutation<
        PutPushRegistrationApiResponse,
        PutPushRegistrationApiArg
      >({
        query: (queryArg) => ({
          url: `/push/registration`,
          method: "PUT",
          body: queryArg.pushRegistration,
          headers: {
            "X-Device-Token": queryArg["X-Device-Token"],
          },
        }),
        invalidatesTags: ["push"],
      }),
      deletePushRegistration: build.mutation<
        DeletePushRegistrationApiResponse,
        DeletePushRegistrationApiArg
      >({
        query: (queryArg) => ({
          url: `/push/registration`,
          method: "DELETE",
          headers: {
            "X-Device-Token": queryArg["X-Device-Token"],
          },
        }),
        invalidatesTags: ["push"],
      }),
      sendTestNotification: build.mutation<
        SendTestNotificationApiResponse,
        SendTestNotificationApiArg
      >({
        query: (queryArg) => ({
          url: `/push/test`,
          method: "POST",
          headers: {
            "X-Device-Token": queryArg["X-Device-Token"],
          },
        }),
        invalidatesTags: ["push"],
      }),
      deleteRating: build.mutation<DeleteRatingApiResponse, DeleteRatingApiArg>(
        {
          query: (queryArg) => ({
            url: `/ratings/${encodeURIComponent(String(queryArg.id))}`,
            method: "DELETE",
          }),
          invalidatesTags: ["ratings"],
        },
      ),
      deleteReport: build.mutation<DeleteReportApiResponse, DeleteReportApiArg>(
        {
          query: (queryArg) => ({
            url: `/reports/${encodeURIComponent(String(queryArg.id))}`,
            method: "DELETE",
          }),
          invalidatesTags: ["reports"],
        },
      ),
      updateReport: build.mutation<UpdateReportApiResponse, UpdateReportApiArg>(
        {
          query: (queryArg) => ({
            url: `/reports/${encodeURIComponent(String(queryArg.id))}`,
            method: "PATCH",
            body: queryArg.reportInput,
          }),
          invalidatesTags: ["reports"],
        },
      ),
      getRoute: build.query<GetRouteApiResponse, GetRouteApiArg>({
        query: (queryArg) => ({
          url: `/route`,
          params: {
            mode: queryArg.mode,
            fromLat: queryArg.fromLat,
            fromLon: queryArg.fromLon,
            toLat: queryArg.toLat,
            toLon: queryArg.toLon,
            stepFree: queryArg.stepFree,
          },
        }),
        providesTags: ["routing"],
      }),
      listDuplicateShelters: build.query<
        ListDuplicateSheltersApiResponse,
        ListDuplicateSheltersApiArg
      >({
        query: (queryArg) => ({
          url: `/shelter-duplicates`,
          params: {
            name: queryArg.name,
            lat: queryArg.lat,
            lon: queryArg.lon,
          },
        }),
        providesTags: ["shelters"],
      }),
      listNearestShelters: build.query<
        ListNearestSheltersApiResponse,
        ListNearestSheltersApiArg
      >({
        query: (queryArg) => ({
          url: `/shelters`,
          params: {
            lat: queryArg.lat,
            lon: queryArg.lon,
            radius: queryArg.radius,
            limit: queryArg.limit,
            cursor: queryArg.cursor,
            hazards: queryArg.hazards,
            tags: queryArg.tags,
            accommodation: queryArg.accommodation,
            includeUnknown: queryArg.includeUnknown,
            verifiedOnly: queryArg.verifiedOnly,
            openNow: queryArg.openNow,
          },
        }),
        providesTags: ["shelters"],
      }),
      createShelter: build.mutation<
        CreateShelterApiResponse,
        CreateShelterApiArg
      >({
        query: (queryArg) => ({
          url: `/shelters`,
          method: "POST",
          body: queryArg.newShelter,
        }),
        invalidatesTags: ["shelters"],
      }),
      listAreaShelters: build.query<
        ListAreaSheltersApiResponse,
        ListAreaSheltersApiArg
      >({
        query: (queryArg) => ({
          url: `/shelters/area`,
          params: {
            lat: queryArg.lat,
            lon: queryArg.lon,
            radius: queryArg.radius,
            limit: queryArg.limit,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ["shelters"],
      }),
      listShelterPins: build.query<
        ListShelterPinsApiResponse,
        ListShelterPinsApiArg
      >({
        query: (queryArg) => ({
          url: `/shelters/pins`,
          params: {
            south: queryArg.south,
            west: queryArg.west,
            north: queryArg.north,
            east: queryArg.east,
            hazards: queryArg.hazards,
            tags: queryArg.tags,
            accommodation: queryArg.accommodation,
            includeUnknown: queryArg.includeUnknown,
            verifiedOnly: queryArg.verifiedOnly,
            openNow: queryArg.openNow,
          },
        }),
        providesTags: ["shelters"],
      }),
      getShelter: build.query<GetShelterApiResponse, GetShelterApiArg>({
        query: (queryArg) => ({
          url: `/shelters/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ["shelters"],
      }),
      deleteShelter: build.mutation<
        DeleteShelterApiResponse,
        DeleteShelterApiArg
      >({
        query: (queryArg) => ({
          url: `/shelters/${encodeURIComponent(String(queryArg.id))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["shelters"],
      }),
      updateShelter: build.mutation<
        UpdateShelterApiResponse,
        UpdateShelterApiArg
      >({
        query: (queryArg) => ({
          url: `/shelters/${encodeURIComponent(String(queryArg.id))}`,
          method: "PATCH",
          body: queryArg.shelterPatch,
        }),
        invalidatesTags: ["shelters"],
      }),
      getArrivals: build.query<GetArrivalsApiResponse, GetArrivalsApiArg>({
        query: (queryArg) => ({
          url: `/shelters/${encodeURIComponent(String(queryArg.id))}/arrivals`,
        }),
        providesTags: ["arrivals"],
      }),
      reportArrival: build.mutation<
        ReportArrivalApiResponse,
        ReportArrivalApiArg
      >({
        query: (queryArg) => ({
          url: `/shelters/${encodeURIComponent(String(queryArg.id))}/arrivals`,
          method: "POST",
          body: queryArg.arrivalInput,
        }),
        invalidatesTags: ["arrivals"],
      }),
      listShelterMedia: build.query<
        ListShelterMediaApiResponse,
        ListShelterMediaApiArg
      >({
        query: (queryArg) => ({
          url: `/shelters/${encodeURIComponent(String(queryArg.id))}/media`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["media"],
      }),
      setOperatingStatus: build.mutation<
        SetOperatingStatusApiResponse,
        SetOperatingStatusApiArg
      >({
        query: (queryArg) => ({
          url: `/shelters/${encodeURIComponent(String(queryArg.id))}/operating-status`,
          method: "PUT",
          body: queryArg.operatingStatusInput,
        }),
        invalidatesTags: ["operatingStatus"],
      }),
      confirmOperatingStatus: build.mutation<
        ConfirmOperatingStatusApiResponse,
        ConfirmOperatingStatusApiArg
      >({
        query: (queryArg) => ({
          url: `/shelters/${encodeURIComponent(String(queryArg.id))}/operating-status/confirm`,
          method: "POST",
        }),
        invalidatesTags: ["operatingStatus"],
      }),
      listRatings: build.query<ListRatingsApiResponse, ListRatingsApiArg>({
        query: (queryArg) => ({
          url: `/shelters/${encodeURIComponent(String(queryArg.id))}/ratings`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["ratings"],
      }),
      rateShelter: build.mutation<RateShelterApiResponse, RateShelterApiArg>({
        query: (queryArg) => ({
          url: `/shelters/${encodeURIComponent(String(queryArg.id))}/ratings`,
          method: "POST",
          body: queryArg.ratingInput,
        }),
        invalidatesTags: ["ratings"],
      }),
      reportShelter: build.mutation<
        ReportShelterApiResponse,
        ReportShelterApiArg
      >({
        query: (queryArg) => ({
          url: `/shelters/${encodeURIComponent(String(queryArg.id))}/reports`,
          method: "POST",
          body: queryArg.reportInput,
        }),
        invalidatesTags: ["reports"],
      }),
      listTips: build.query<ListTipsApiResponse, ListTipsApiArg>({
        query: (queryArg) => ({
          url: `/tips`,
          params: {
            since: queryArg.since,
            locale: queryArg.locale,
          },
        }),
        providesTags: ["tips"],
      }),
      openSocket: build.query<OpenSocketApiResponse, OpenSocketApiArg>({
        query: () => ({ url: `/ws` }),
        providesTags: ["realtime"],
      }),
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as generatedApi };
export type GetAppleAppSiteAssociationApiResponse =
  /** status 200 undefined */ object;
export type GetAppleAppSiteAssociationApiArg = void;
export type GetAndroidAssetLinksApiResponse =
  /** status 200 undefined */ object[];
export type GetAndroidAssetLinksApiArg = void;
export type GetAccountApiResponse = /** status 200 undefined */ Account;
export type GetAccountApiArg = void;
export type DeleteAccountApiResponse = unknown;
export type DeleteAccountApiArg = void;
export type UpdateAccountApiResponse = /** status 200 undefined */ Account;
export type UpdateAccountApiArg = {
  accountUpdate: AccountUpdate;
};
export type ListAlertsApiResponse = /** status 200 undefined */ AlertList;
export type ListAlertsApiArg = {
  lat: Latitude;
  lon: Longitude;
};
export type GetAlertApiResponse = /** status 200 undefined */ AlertDetail;
export type GetAlertApiArg = {
  /** The NWS message id */
  id: string;
};
export type VerifyFederatedIdentityApiResponse =
  /** status 200 undefined */ Session;
export type VerifyFederatedIdentityApiArg = {
  federatedVerification: FederatedVerification;
};
export type CreateFederatedChallengeApiResponse =
  /** status 200 undefined */ FederatedChallenge;
export type CreateFederatedChallengeApiArg = void;
export type ListSignInMethodsApiResponse =
  /** status 200 undefined */ SignInMethods;
export type ListSignInMethodsApiArg = void;
export type CreatePasskeyChallengeApiResponse =
  /** status 200 undefined */ PasskeyChallenge;
export type CreatePasskeyChallengeApiArg = {
  passkeyChallengeRequest: PasskeyChallengeRequest;
};
export type VerifyPasskeyApiResponse = /** status 200 undefined */ Session;
export type VerifyPasskeyApiArg = {
  passkeyVerification: PasskeyVerification;
};
export type SignOutApiResponse = unknown;
export type SignOutApiArg = void;
export type ListBlockedUsersApiResponse =
  /** status 200 undefined */ BlockedUserList;
export type ListBlockedUsersApiArg = void;
export type BlockUserApiResponse = unknown;
export type BlockUserApiArg = {
  /** User id */
  id: string;
};
export type UnblockUserApiResponse = unknown;
export type UnblockUserApiArg = {
  /** User id */
  id: string;
};
export type ListOwnMediaApiResponse = /** status 200 undefined */ OwnMediaPage;
export type ListOwnMediaApiArg = {
  /** The `nextCursor` of the previous page. */
  cursor?: string;
  limit?: number;
};
export type ListOwnNoticesApiResponse =
  /** status 200 undefined */ OwnNoticePage;
export type ListOwnNoticesApiArg = {
  /** The `nextCursor` of the previous page. */
  cursor?: string;
  limit?: number;
};
export type ListOwnRatingsApiResponse =
  /** status 200 undefined */ OwnRatingPage;
export type ListOwnRatingsApiArg = {
  /** The `nextCursor` of the previous page. */
  cursor?: string;
  limit?: number;
};
export type ListOwnReportsApiResponse =
  /** status 200 undefined */ OwnReportPage;
export type ListOwnReportsApiArg = {
  /** The `nextCursor` of the previous page. */
  cursor?: string;
  limit?: number;
};
export type ListOwnSheltersApiResponse =
  /** status 200 undefined */ OwnShelterPage;
export type ListOwnSheltersApiArg = {
  /** The `nextCursor` of the previous page. */
  cursor?: string;
  limit?: number;
};
export type ListFeedApiResponse = /** status 200 undefined */ FeedPage;
export type ListFeedApiArg = {
  /** The `nextCursor` of the previous page. */
  cursor?: string;
  limit?: number;
};
export type SearchPlacesApiResponse =
  /** status 200 undefined */ GeocodeResultList;
export type SearchPlacesApiArg = {
  /** A city, ZIP code, neighborhood, street, address or shelter name, or the start of one. */
  q: string;
  /** With `lon`, ranks nearer places higher. */
  lat?: Latitude;
  lon?: Longitude;
};
export type GetHealthApiResponse = /** status 200 undefined */ Health;
export type GetHealthApiArg = void;
export type UploadMediaApiResponse = /** status 201 undefined */ MediaItem;
export type UploadMediaApiArg = {
  shelterId: string;
  /** Chosen by the client for the items that the user adds together; at most 10 share one.
    Without it, the account's uploads to this shelter in the last 10 minutes form the session. */
  uploadSessionId?: string;
  /** A retry with the same key returns the first result. */
  "Idempotency-Key"?: string;
  mediaUploadForm: MediaUploadForm;
};
export type DeleteMediaApiResponse = unknown;
export type DeleteMediaApiArg = {
  id: string;
};
export type GetMediaFileApiResponse =
  /** status 200 undefined */ Blob | /** status 206 undefined */ Blob;
export type GetMediaFileApiArg = {
  /** Present in the URLs of a hidden shelter's media. */
  token?: string;
  id: string;
};
export type GetMediaThumbnailApiResponse =
  /** status 200 undefined */ Blob | /** status 206 undefined */ Blob;
export type GetMediaThumbnailApiArg = {
  /** Present in the URLs of a hidden shelter's media. */
  token?: string;
  id: string;
};
export type CloseSheltersApiResponse =
  /** status 200 undefined */ BulkCloseResult;
export type CloseSheltersApiArg = {
  bulkCloseInput: BulkCloseInput;
};
export type ListModerationLogApiResponse =
  /** status 200 undefined */ ModerationLogPage;
export type ListModerationLogApiArg = {
  /** The `nextCursor` of the previous page. */
  cursor?: string;
  limit?: number;
};
export type RemoveMediaApiResponse = unknown;
export type RemoveMediaApiArg = {
  /** Media id */
  id: string;
  reasonInput: ReasonInput;
};
export type ListOpenSheltersApiResponse =
  /** status 200 undefined */ OpenShelterList;
export type ListOpenSheltersApiArg = {
  lat?: Latitude;
  lon?: Longitude;
};
export type ListModerationQueueApiResponse =
  /** status 200 undefined */ QueuePage;
export type ListModerationQueueApiArg = {
  filter?: "all" | "reported" | "pending" | "hidden";
  /** The `nextCursor` of the previous page. */
  cursor?: string;
  limit?: number;
};
export type GetReviewItemApiResponse = /** status 200 undefined */ ReviewItem;
export type GetReviewItemApiArg = {
  /** Shelter id */
  id: string;
};
export type RemoveCommentApiResponse = unknown;
export type RemoveCommentApiArg = {
  /** Rating id */
  id: string;
  reasonInput: ReasonInput;
};
export type ReinstateUserApiResponse = unknown;
export type ReinstateUserApiArg = {
  /** User id */
  id: string;
  reasonInput: ReasonInput;
};
export type SuspendUserApiResponse = unknown;
export type SuspendUserApiArg = {
  /** User id */
  id: string;
  reasonInput: ReasonInput;
};
export type ApproveShelterApiResponse =
  /** status 200 undefined */ DecisionResult;
export type ApproveShelterApiArg = {
  /** Shelter id */
  id: string;
  decisionInput: DecisionInput;
};
export type DismissReportsApiResponse =
  /** status 200 undefined */ DecisionResult;
export type DismissReportsApiArg = {
  /** Shelter id */
  id: string;
  decisionInput: DecisionInput;
};
export type HideShelterApiResponse = /** status 200 undefined */ DecisionResult;
export type HideShelterApiArg = {
  /** Shelter id */
  id: string;
  decisionInput: DecisionInput;
};
export type MergeShelterApiResponse = unknown;
export type MergeShelterApiArg = {
  /** Id of the duplicate */
  id: string;
  mergeInput: MergeInput;
};
export type RestoreShelterApiResponse =
  /** status 200 undefined */ DecisionResult;
export type RestoreShelterApiArg = {
  /** Shelter id */
  id: string;
  decisionInput: DecisionInput;
};
export type AcknowledgePushDeliveriesApiResponse = unknown;
export type AcknowledgePushDeliveriesApiArg = {
  /** A random secret that the device generates. */
  "X-Device-Token": string;
  deliveryAcknowledgements: DeliveryAcknowledgements;
};
export type ListPushDeliveriesApiResponse =
  /** status 200 undefined */ DeliveryList;
export type ListPushDeliveriesApiArg = {
  /** A random secret that the device generates. */
  "X-Device-Token": string;
};
export type GetPushRegistrationApiResponse =
  /** status 200 undefined */ PushRegistration;
export type GetPushRegistrationApiArg = {
  /** A random secret that the device generates. */
  "X-Device-Token": string;
};
export type PutPushRegistrationApiResponse =
  /** status 200 undefined */ PushRegistration;
export type PutPushRegistrationApiArg = {
  /** A random secret that the device generates. */
  "X-Device-Token": string;
  pushRegistration: PushRegistration;
};
export type DeletePushRegistrationApiResponse = unknown;
export type DeletePushRegistrationApiArg = {
  /** A random secret that the device generates. */
  "X-Device-Token": string;
};
export type SendTestNotificationApiResponse = unknown;
export type SendTestNotificationApiArg = {
  /** A random secret that the device generates. */
  "X-Device-Token": string;
};
export type DeleteRatingApiResponse = unknown;
export type DeleteRatingApiArg = {
  id: string;
};
export type DeleteReportApiResponse = unknown;
export type DeleteReportApiArg = {
  id: string;
};
export type UpdateReportApiResponse = /** status 200 undefined */ Report;
export type UpdateReportApiArg = {
  id: string;
  reportInput: ReportInput;
};
export type GetRouteApiResponse = /** status 200 The route */ RouteResponse;
export type GetRouteApiArg = {
  mode: "walk" | "drive";
  fromLat: Latitude;
  fromLon: Longitude;
  toLat: Latitude;
  toLon: Longitude;
  /** Avoid stairs and stiles. Has no effect on driving. */
  stepFree?: boolean;
};
export type ListDuplicateSheltersApiResponse =
  /** status 200 undefined */ DuplicateList;
export type ListDuplicateSheltersApiArg = {
  name: string;
  lat: Latitude;
  lon: Longitude;
};
export type ListNearestSheltersApiResponse =
  /** status 200 undefined */ NearestShelterList;
export type ListNearestSheltersApiArg = {
  lat: Latitude;
  lon: Longitude;
  /** In kilometers. Without it, 50 km is searched, then 200 km if that is empty. */
  radius?: number;
  limit?: number;
  cursor?: string;
  /** Comma-separated hazards, such as `flood,hurricane`. */
  hazards?: string;
  /** Comma-separated tags, in any letter case; at most 8. */
  tags?: string;
  /** Comma-separated keys of `Accommodation`, such as `accessible,pets`. */
  accommodation?: string;
  /** Also match unknown accommodation and unstated hazards. A known "no" never matches. */
  includeUnknown?: boolean;
  verifiedOnly?: boolean;
  /** Confirmed open within 24 hours, and not full. */
  openNow?: boolean;
};
export type CreateShelterApiResponse = /** status 201 undefined */ SavedShelter;
export type CreateShelterApiArg = {
  newShelter: NewShelter;
};
export type ListAreaSheltersApiResponse =
  /** status 200 undefined */ AreaShelterList;
export type ListAreaSheltersApiArg = {
  lat: Latitude;
  lon: Longitude;
  /** In kilometers. */
  radius?: number;
  limit?: number;
  cursor?: string;
};
export type ListShelterPinsApiResponse =
  /** status 200 undefined */ ShelterPinList;
export type ListShelterPinsApiArg = {
  south: Latitude;
  /** Greater than `east` when the viewport crosses the antimeridian. */
  west: Longitude;
  north: Latitude;
  east: Longitude;
  /** Comma-separated hazards, such as `flood,hurricane`. */
  hazards?: string;
  /** Comma-separated tags, in any letter case; at most 8. */
  tags?: string;
  /** Comma-separated keys of `Accommodation`, such as `accessible,pets`. */
  accommodation?: string;
  /** Also match unknown accommodation and unstated hazards. A known "no" never matches. */
  includeUnknown?: boolean;
  verifiedOnly?: boolean;
  /** Confirmed open within 24 hours, and not full. */
  openNow?: boolean;
};
export type GetShelterApiResponse = /** status 200 undefined */ Shelter;
export type GetShelterApiArg = {
  id: string;
};
export type DeleteShelterApiResponse = unknown;
export type DeleteShelterApiArg = {
  id: string;
};
export type UpdateShelterApiResponse = /** status 200 undefined */ SavedShelter;
export type UpdateShelterApiArg = {
  id: string;
  shelterPatch: ShelterPatch;
};
export type GetArrivalsApiResponse = /** status 200 undefined */ ArrivalSummary;
export type GetArrivalsApiArg = {
  id: string;
};
export type ReportArrivalApiResponse =
  /** status 200 undefined */ ArrivalSummary;
export type ReportArrivalApiArg = {
  id: string;
  arrivalInput: ArrivalInput;
};
export type ListShelterMediaApiResponse = /** status 200 undefined */ MediaPage;
export type ListShelterMediaApiArg = {
  cursor?: string;
  limit?: number;
  id: string;
};
export type SetOperatingStatusApiResponse =
  /** status 200 undefined */ SavedOperatingStatus;
export type SetOperatingStatusApiArg = {
  id: string;
  operatingStatusInput: OperatingStatusInput;
};
export type ConfirmOperatingStatusApiResponse =
  /** status 200 undefined */ SavedOperatingStatus;
export type ConfirmOperatingStatusApiArg = {
  id: string;
};
export type ListRatingsApiResponse = /** status 200 undefined */ RatingPage;
export type ListRatingsApiArg = {
  id: string;
  /** The `nextCursor` of the previous page. */
  cursor?: string;
  limit?: number;
};
export type RateShelterApiResponse = /** status 200 undefined */ SavedRating;
export type RateShelterApiArg = {
  id: string;
  ratingInput: RatingInput;
};
export type ReportShelterApiResponse = /** status 201 undefined */ Report;
export type ReportShelterApiArg = {
  id: string;
  reportInput: ReportInput;
};
export type ListTipsApiResponse = /** status 200 undefined */ TipList;
export type ListTipsApiArg = {
  /** The highest version that the client holds. Without it, all articles are returned. */
  since?: number;
  /** Defaults to `en`. */
  locale?: "en" | "es";
};
export type OpenSocketApiResponse = unknown;
export type OpenSocketApiArg = void;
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
export type Role = "user" | "moderator";
export type Account = {
  displayName: string;
  id: string;
  isSuspended: boolean;
  role: Role;
};
export type DisplayName = string;
export type AccountUpdate = {
  displayName: DisplayName;
};
export type AreaSource = "polygon" | "zones";
export type Hazard =
  | "earthquake"
  | "flood"
  | "hurricane"
  | "tornado"
  | "storm"
  | "wildfire"
  | "chemical"
  | "radiation"
  | "civil_unrest"
  | "war"
  | "nuclear"
  | "pandemic"
  | "terrorism";
export type ProtectiveAction =
  | "take_cover"
  | "stay_inside"
  | "move_higher"
  | "leave"
  | "prepare"
  | "use_caution"
  | "follow_instructions";
export type Severity = "Extreme" | "Severe" | "Moderate" | "Minor" | "Unknown";
export type Urgency = "low" | "moderate" | "high" | "critical";
export type Alert = {
  /** Polygons of rings, exterior first, each an encoded polyline with precision 5. */
  area: string[][];
  areaDesc: string;
  areaSource: AreaSource;
  bypassesHazardFilter: boolean;
  description: string;
  effective: string;
  /** The event name as issued. */
  event: string;
  /** Shared by all messages about one event. */
  eventId: string;
  /** The canonical NWS event name in snake case, or `other`. */
  eventType: string;
  /** The end of the hazard if stated, otherwise the expiry of the message. */
  expires: string;
  fetchedAt: string;
  hazard: Hazard | null;
  headline: string;
  /** The NWS message id. Every update has a new one. */
  id: string;
  instruction: string | null;
  /** The issuer tagged the threat as catastrophic, as in a flash flood emergency. */
  isEmergency: boolean;
  /** The language tag of the official text. */
  language: string;
  onset: string | null;
  protectiveAction: ProtectiveAction;
  /** The sort key; higher is more urgent. */
  rank: number;
  senderName: string | null;
  severity: Severity;
  urgency: Urgency;
};
export type AlertList = {
  /** The last successful check with NWS, or null if there has been none. */
  checkedAt: string | null;
  /** Most urgent first. */
  items: Alert[];
  /** NWS could not be checked, so `items` may be incomplete. */
  stale: boolean;
};
export type Latitude = number;
export type Longitude = number;
export type AlertDetail = {
  alert: Alert;
  /** False once the alert has been cancelled or has expired. */
  isActive: boolean;
};
export type Session = {
  /** The bearer token of later requests. */
  token: string;
  user: Account;
};
export type FederatedVerification = {
  challengeId: string;
  idToken: string;
  issuerId: string;
};
export type FederatedChallenge = {
  challengeId: string;
  /** The `nonce` parameter of the authorization request. */
  nonce: string;
};
export type Issuer = {
  clientId: string;
  id: string;
  /** Replaces `clientId` on iOS, for issuers that register each platform separately. */
  iosClientId: string | null;
  issuer: string;
  /** The label of the sign-in button. */
  name: string;
};
export type SignInMethods = {
  isPasskeyEnabled: boolean;
  issuers: Issuer[];
};
export type PasskeyChallenge = {
  challengeId: string;
  /** WebAuthn creation options for a new account, otherwise request options, in their JSON form. */
  options: object;
};
export type PasskeyChallengeRequest = {
  displayName?: DisplayName | null;
};
export type PasskeyVerification = {
  challengeId: string;
  /** The `PublicKeyCredential` that the authenticator returned, in its JSON form. */
  credential: object;
};
export type Author = {
  displayName: string;
  id: string;
};
export type BlockedUserList = {
  items: Author[];
};
export type MediaKind = "image" | "video";
export type MediaItem = {
  createdAt: string;
  durationSec: number | null;
  height: number;
  id: string;
  kind: MediaKind;
  ownerId: string;
  shelterId: string;
  /** Null for a video that was uploaded without a poster. */
  thumbnailUrl: string | null;
  /** Needs no `Authorization` header. For a hidden shelter it expires within two hours. */
  url: string;
  /** In pixels, as displayed. */
  width: number;
};
export type ShelterStatus = "pending" | "verified" | "hidden";
export type OwnMedia = {
  media: MediaItem;
  shelterName: string;
  shelterStatus: ShelterStatus;
};
export type OwnMediaPage = {
  items: OwnMedia[];
  nextCursor: string | null;
};
export type ModerationAction =
  | "approve"
  | "hide"
  | "dismiss"
  | "restore"
  | "correct"
  | "merge"
  | "remove_media"
  | "remove_comment"
  | "suspend"
  | "reinstate"
  | "set_operating_status"
  | "close"
  | "auto_hide"
  | "dispute";
export type OwnNotice = {
  action: ModerationAction;
  createdAt: string;
  id: string;
  reason: string | null;
  shelterId: string | null;
  shelterName: string | null;
};
export type OwnNoticePage = {
  items: OwnNotice[];
  nextCursor: string | null;
};
export type OwnRating = {
  comment: string | null;
  createdAt: string;
  id: string;
  shelterId: string;
  shelterName: string;
  shelterStatus: ShelterStatus;
  stars: number;
};
export type OwnRatingPage = {
  items: OwnRating[];
  nextCursor: string | null;
};
export type ReportReason =
  | "closed"
  | "wrong_location"
  | "unsafe"
  | "duplicate"
  | "inappropriate_media"
  | "other";
export type ReportState = "open" | "resolved" | "dismissed";
export type OwnReport = {
  createdAt: string;
  id: string;
  note: string | null;
  reason: ReportReason;
  shelterId: string;
  shelterName: string;
  shelterStatus: ShelterStatus;
  state: ReportState;
};
export type OwnReportPage = {
  items: OwnReport[];
  nextCursor: string | null;
};
export type Category =
  | "public_building"
  | "school"
  | "basement"
  | "bunker"
  | "community_center"
  | "religious"
  | "hospital"
  | "other";
export type OperatingStatus =
  "open" | "full" | "closed" | "standby" | "unknown";
export type OwnShelter = {
  address: string | null;
  category: Category;
  createdAt: string;
  id: string;
  moderationAction: ModerationAction | null;
  moderationReason: string | null;
  name: string;
  operatingStatus: OperatingStatus;
  status: ShelterStatus;
};
export type OwnShelterPage = {
  items: OwnShelter[];
  nextCursor: string | null;
};
export type FeedItemKind = "shelter" | "media" | "rating";
export type FeedRating = {
  comment: string | null;
  stars: number;
};
export type FeedShelter = {
  address: string | null;
  category: Category;
  id: string;
  name: string;
  status: ShelterStatus;
};
export type FeedItem = {
  author: Author | null;
  createdAt: string;
  /** The id of the shelter, media item or rating. */
  id: string;
  kind: FeedItemKind;
  media: MediaItem | null;
  rating: FeedRating | null;
  shelter: FeedShelter;
};
export type FeedPage = {
  items: FeedItem[];
  nextCursor: string | null;
};
export type PlaceKind =
  "city" | "zip" | "neighborhood" | "street" | "address" | "shelter";
export type GeocodeResult = {
  kind: PlaceKind;
  /** The name and the locality, such as "Houston, TX". */
  label: string;
  lat: number;
  /** The city, state or country. It can be empty. */
  locality: string;
  lon: number;
  name: string;
  shelterId: string | null;
};
export type GeocodeResultList = {
  /** At most 8, best first. */
  items: GeocodeResult[];
};
export type Health = {
  /** Version of the server. */
  version: string;
};
export type MediaUploadForm = {
  /** A JPEG, PNG or WebP image of up to 10 MB and 52 megapixels, or an MP4 or MOV video of up
    to 100 MB and 60 s. */
  file: Blob;
  /** For a video, the image that its thumbnail is made from. */
  poster?: Blob;
};
export type BulkCloseResult = {
  /** Excludes shelters that were already closed or no longer exist. */
  closedCount: number;
};
export type BulkCloseInput = {
  reason?: string | null;
  shelterIds: string[];
};
export type LoggedAction = {
  action: ModerationAction;
  affectedUser: Author | null;
  createdAt: string;
  id: string;
  isAffectedUserSuspended: boolean;
  moderator: Author | null;
  operatingStatus: OperatingStatus | null;
  reason: string | null;
  /** Null once the shelter is deleted. For a merge, the shelter that remains. */
  shelterId: string | null;
  shelterName: string | null;
};
export type ModerationLogPage = {
  items: LoggedAction[];
  nextCursor: string | null;
};
export type ReasonInput = {
  /** Shown to the affected user. */
  reason?: string | null;
};
export type OpenShelter = {
  address: string | null;
  confirmedAt: string | null;
  distanceMeters: number | null;
  id: string;
  name: string;
  /** `unknown` when the report has lapsed. */
  operatingStatus: OperatingStatus;
};
export type OpenShelterList = {
  /** More shelters are open than one request can close. */
  isTruncated: boolean;
  items: OpenShelter[];
};
export type QueueCounts = {
  all: number;
  hidden: number;
  pending: number;
  reported: number;
};
export type QueueCategory =
  "disputed" | "auto_hidden" | "reported" | "pending" | "hidden";
export type QueueItem = {
  address: string | null;
  category: Category;
  /** The shelter's id. */
  id: string;
  name: string;
  ownerName: string | null;
  queueCategory: QueueCategory;
  queuedAt: string;
  reportCount: number;
  /** The distinct reasons of the open reports. */
  reportReasons: ReportReason[];
  reviewVersion: number;
  status: ShelterStatus;
};
export type QueuePage = {
  counts: QueueCounts;
  items: QueueItem[];
  nextCursor: string | null;
};
export type Decision = "approve" | "hide" | "dismiss" | "restore";
export type NearbyShelter = {
  address: string | null;
  distanceMeters: number;
  hasSimilarName: boolean;
  id: string;
  name: string;
  status: ShelterStatus;
};
export type ReviewedAccount = {
  createdAt: string;
  displayName: string;
  id: string;
  isSuspended: boolean;
};
export type OpenReport = {
  createdAt: string;
  id: string;
  note: string | null;
  reason: ReportReason;
  reporter: ReviewedAccount;
};
export type Accommodation = {
  accessible: boolean | null;
  beds: boolean | null;
  food: boolean | null;
  medical: boolean | null;
  pets: boolean | null;
  power: boolean | null;
  water: boolean | null;
};
export type ShelterSummary = {
  accommodation: Accommodation;
  address: string | null;
  capacity: number | null;
  category: Category;
  /** Several users reported the shelter while an official feed lists it as open. */
  disputed: boolean;
  /** In a 100-year floodplain or a storm surge area. Null means unknown. */
  floodProne: boolean | null;
  /** Empty means not stated. */
  hazards: Hazard[];
  id: string;
  lat: number;
  lon: number;
  name: string;
  occupancy: number | null;
  /** Open and full become unknown 24 hours after their confirmation. Open at capacity is full. */
  operatingStatus: OperatingStatus;
  operatingStatusConfirmedAt: string | null;
  phone: string | null;
  /** To one decimal place; 0 without ratings. */
  ratingAvg: number;
  ratingCount: number;
  status: ShelterStatus;
  tags: string[];
};
export type OperatingStatusSource = "registry" | "feed" | "owner" | "moderator";
export type Shelter = ShelterSummary & {
  createdAt: string;
  description: string;
  operatingStatusSource: OperatingStatusSource | null;
  /** Null for an imported shelter and after the owner deleted their account. */
  ownerId: string | null;
  /** The last report, even when it has lapsed. */
  reportedOperatingStatus: OperatingStatus;
  /** The name of the imported data set. Null for a community submission. */
  source: string | null;
  updatedAt: string;
};
export type ReviewItem = {
  allowedDecisions: Decision[];
  /** The latest log entries, newest first. */
  history: LoggedAction[];
  /** Up to 5 shelters within 500 m, those with a similar name first. */
  nearbyShelters: NearbyShelter[];
  owner: ReviewedAccount | null;
  queueCategory: QueueCategory | null;
  /** The oldest 100 open reports. */
  reports: OpenReport[];
  /** Send this with a decision. */
  reviewVersion: number;
  shelter: Shelter;
};
export type DecisionResult = {
  status: ShelterStatus;
};
export type DecisionInput = {
  /** Shown to the owner. */
  reason?: string | null;
  /** The version that the moderator reviewed. Any other current version is a `review_conflict`. */
  reviewVersion?: number | null;
};
export type MergeInput = {
  /** Shown to the duplicate's owner. */
  reason?: string | null;
  /** The version of the duplicate that the moderator reviewed. */
  reviewVersion?: number | null;
  /** The shelter that remains. It must not be hidden. */
  targetId: string;
};
export type DeliveryAcknowledgements = {
  ids: number[];
};
export type AlertSummary = {
  areaDesc: string;
  event: string;
  eventId: string;
  eventType: string;
  expires: string;
  hazard: Hazard | null;
  headline: string;
  id: string;
  isEmergency: boolean;
  protectiveAction: ProtectiveAction;
  severity: Severity;
  urgency: Urgency;
};
export type DestinationProblem =
  "full" | "closed" | "unavailable" | "in_warning_area";
export type DestinationChange = {
  reason: DestinationProblem;
  shelterId: string;
};
export type DeliveryKind =
  "alert" | "escalation" | "all_clear" | "destination" | "test";
export type Delivery = {
  alert: AlertSummary | null;
  createdAt: string;
  destination: DestinationChange | null;
  expiresAt: string;
  id: number;
  kind: DeliveryKind;
  /** The matching entry of `savedPlaces`, or null for the current location. */
  savedPlaceIndex: number | null;
};
export type DeliveryList = {
  /** Oldest first. */
  items: Delivery[];
};
export type PushPlace = {
  lat: Latitude;
  lon: Longitude;
};
export type Locale = "en" | "es";
export type PushRegistration = {
  currentLocation: PushPlace | null;
  /** The shelter that the user is travelling to. The id of a merged shelter is replaced by the
    id of the shelter that remains. */
  destinationShelterId: string | null;
  /** Evacuation orders and other urgent alerts that fit no hazard are sent regardless. */
  hazards: Hazard[];
  locale: Locale;
  savedPlaces: PushPlace[];
};
export type Report = {
  createdAt: string;
  id: string;
  note: string | null;
  reason: ReportReason;
  shelterId: string;
  state: ReportState;
};
export type ReportInput = {
  note?: string | null;
  reason: ReportReason;
};
export type RoadHazard = "flood" | "wildfire" | "chemical";
export type RouteWarning = {
  alertId: string;
  /** In the format of an alert's `area`. */
  area: string[][];
  containsDestination: boolean;
  containsOrigin: boolean;
  event: string;
  hazard: RoadHazard;
};
export type CongestionLevel = "slow" | "heavy";
export type CongestedStretch = {
  /** Index of its last point. */
  endIndex: number;
  level: CongestionLevel;
  /** Index of the stretch's first point in the decoded `polyline`. */
  startIndex: number;
};
export type RouteTraffic = {
  ageSeconds: number;
  congestedStretches: CongestedStretch[];
  /** Time lost against free-flow speeds on the same roads. */
  delaySeconds: number;
  updatedAt: string;
};
export type RouteResponse = {
  /** Those that the route without traffic and warnings would cross, and this one does not. */
  avoidedWarnings: RouteWarning[];
  /** The active flood, wildfire and chemical warning polygons that `polyline` intersects. */
  crossedWarnings: RouteWarning[];
  /** Straight-line distance from the end of `polyline` to the destination. */
  destinationOffsetMeters: number;
  distanceMeters: number;
  /** Includes `traffic.delaySeconds`. */
  durationSeconds: number;
  /** The route enters a private or local-traffic road, because no public road connects. */
  entersRestrictedRoad: boolean;
  /** Straight-line distance from the origin to the start of `polyline`; not in `distanceMeters`. */
  originOffsetMeters: number;
  /** Encoded polyline with 5 decimals. It starts and ends on a road. */
  polyline: string;
  traffic: RouteTraffic | null;
};
export type DuplicateList = {
  items: NearbyShelter[];
};
export type NearestShelter = ShelterSummary & {
  /** Great-circle distance, rounded to a meter. */
  distanceMeters: number;
};
export type NearestShelterList = {
  /** Nearest first. */
  items: NearestShelter[];
  nextCursor: string | null;
  /** The radius that was searched. */
  radiusKm: number;
};
export type SavedShelter = {
  id: string;
  status: ShelterStatus;
};
export type NewShelter = {
  accommodation?: Accommodation;
  address?: string | null;
  capacity?: number | null;
  category: Category;
  description?: string;
  /** The user saw the possible duplicates and states that this is another shelter. */
  duplicateConfirmed?: boolean;
  hazards?: Hazard[];
  /** A request that repeats a key updates the shelter that the first request created. */
  idempotencyKey?: string | null;
  lat: number;
  lon: number;
  name: string;
  phone?: string | null;
  /** At most 30 characters each. Stored in lower case, without repeats. */
  tags?: string[];
};
export type AreaShelterList = {
  /** Nearest first. */
  items: Shelter[];
  nextCursor: string | null;
};
export type ShelterCluster = {
  count: number;
  lat: number;
  lon: number;
};
export type ShelterPin = {
  disputed: boolean;
  id: string;
  lat: number;
  lon: number;
  name: string;
  operatingStatus: OperatingStatus;
  status: ShelterStatus;
};
export type ShelterPinList = {
  /** Empty unless the viewport holds over 300 shelters. */
  clusters: ShelterCluster[];
  pins: ShelterPin[];
};
export type ShelterPatch = {
  /** Replaces all seven values. */
  accommodation?: Accommodation;
  address?: string | null;
  capacity?: number | null;
  category?: Category;
  description?: string;
  /** The `updatedAt` of the shelter that the edit is based on. If the shelter has been edited or
    reviewed since, a patch that would change it fails with 409 `review_conflict`. */
  expectedUpdatedAt?: string;
  hazards?: Hazard[];
  lat?: number;
  lon?: number;
  name?: string;
  phone?: string | null;
  /** Why a moderator corrects the shelter. Shown to the owner. */
  reason?: string | null;
  tags?: string[];
};
export type ArrivalOutcome = "got_in" | "full" | "locked" | "not_accessible";
export type ArrivalCount = {
  count: number;
  /** The caller filed one of these reports. */
  includesCaller: boolean;
  lastReportedAt: string;
  outcome: ArrivalOutcome;
};
export type ArrivalSummary = {
  items: ArrivalCount[];
};
export type ArrivalInput = {
  lat: Latitude;
  lon: Longitude;
  outcome: ArrivalOutcome;
};
export type MediaPage = {
  items: MediaItem[];
  nextCursor: string | null;
};
export type SavedOperatingStatus = {
  confirmedAt: string;
  occupancy: number | null;
  /** As visitors see it: `full` when the occupancy has reached the capacity. */
  operatingStatus: OperatingStatus;
};
export type SettableOperatingStatus = "open" | "full" | "closed" | "standby";
export type OperatingStatusInput = {
  /** The number of people inside, which may exceed the capacity. Absent means unknown. */
  occupancy?: number | null;
  operatingStatus: SettableOperatingStatus;
};
export type Rating = {
  comment: string | null;
  createdAt: string;
  displayName: string;
  id: string;
  shelterId: string;
  stars: number;
  userId: string;
};
export type RatingPage = {
  items: Rating[];
  nextCursor: string | null;
  ownRating: Rating | null;
};
export type SavedRating = {
  id: string;
  ratingAvg: number;
  ratingCount: number;
};
export type RatingInput = {
  comment?: string | null;
  stars: number;
};
export type TipArticle = {
  bodyMarkdown: string;
  hazard: Hazard | null;
  id: string;
  summary: string;
  title: string;
  /** An edited article takes a version above that of every other article. */
  version: number;
};
export type TipList = {
  items: TipArticle[];
};
export type ClientMessage =
  | {
      deviceToken: string;
      type: "subscribe";
    }
  | {
      ids: number[];
      type: "acknowledge";
    };
export type SocketErrorCode = "registration_not_found" | "invalid_message";
export type ServerMessage =
  | {
      type: "subscribed";
    }
  | {
      delivery: Delivery;
      type: "delivery";
    }
  | {
      type: "alertsChanged";
    }
  | {
      type: "sheltersChanged";
    }
  | {
      type: "heartbeat";
    }
  | {
      code: SocketErrorCode;
      type: "error";
    };
export type SocketMessages = {
  client: ClientMessage;
  server: ServerMessage;
};
export const {
  useGetAppleAppSiteAssociationQuery,
  useLazyGetAppleAppSiteAssociationQuery,
  useGetAndroidAssetLinksQuery,
  useLazyGetAndroidAssetLinksQuery,
  useGetAccountQuery,
  useLazyGetAccountQuery,
  useDeleteAccountMutation,
  useUpdateAccountMutation,
  useListAlertsQuery,
  useLazyListAlertsQuery,
  useGetAlertQuery,
  useLazyGetAlertQuery,
  useVerifyFederatedIdentityMutation,
  useCreateFederatedChallengeMutation,
  useListSignInMethodsQuery,
  useLazyListSignInMethodsQuery,
  useCreatePasskeyChallengeMutation,
  useVerifyPasskeyMutation,
  useSignOutMutation,
  useListBlockedUsersQuery,
  useLazyListBlockedUsersQuery,
  useBlockUserMutation,
  useUnblockUserMutation,
  useListOwnMediaQuery,
  useLazyListOwnMediaQuery,
  useListOwnNoticesQuery,
  useLazyListOwnNoticesQuery,
  useListOwnRatingsQuery,
  useLazyListOwnRatingsQuery,
  useListOwnReportsQuery,
  useLazyListOwnReportsQuery,
  useListOwnSheltersQuery,
  useLazyListOwnSheltersQuery,
  useListFeedQuery,
  useLazyListFeedQuery,
  useSearchPlacesQuery,
  useLazySearchPlacesQuery,
  useGetHealthQuery,
  useLazyGetHealthQuery,
  useUploadMediaMutation,
  useDeleteMediaMutation,
  useGetMediaFileQuery,
  useLazyGetMediaFileQuery,
  useGetMediaThumbnailQuery,
  useLazyGetMediaThumbnailQuery,
  useCloseSheltersMutation,
  useListModerationLogQuery,
  useLazyListModerationLogQuery,
  useRemoveMediaMutation,
  useListOpenSheltersQuery,
  useLazyListOpenSheltersQuery,
  useListModerationQueueQuery,
  useLazyListModerationQueueQuery,
  useGetReviewItemQuery,
  useLazyGetReviewItemQuery,
  useRemoveCommentMutation,
  useReinstateUserMutation,
  useSuspendUserMutation,
  useApproveShelterMutation,
  useDismissReportsMutation,
  useHideShelterMutation,
  useMergeShelterMutation,
  useRestoreShelterMutation,
  useAcknowledgePushDeliveriesMutation,
  useListPushDeliveriesQuery,
  useLazyListPushDeliveriesQuery,
  useGetPushRegistrationQuery,
  useLazyGetPushRegistrationQuery,
  usePutPushRegistrationMutation,
  useDeletePushRegistrationMutation,
  useSendTestNotificationMutation,
  useDeleteRatingMutation,
  useDeleteReportMutation,
  useUpdateReportMutation,
  useGetRouteQuery,
  useLazyGetRouteQuery,
  useListDuplicateSheltersQuery,
  useLazyListDuplicateSheltersQuery,
  useListNearestSheltersQuery,
  useLazyListNearestSheltersQuery,
  useCreateShelterMutation,
  useListAreaSheltersQuery,
  useLazyListAreaSheltersQuery,
  useListShelterPinsQuery,
  useLazyListShelterPinsQuery,
  useGetShelterQuery,
  useLazyGetShelterQuery,
  useDeleteShelterMutation,
  useUpdateShelterMutation,
  useGetArrivalsQuery,
  useLazyGetArrivalsQuery,
  useReportArrivalMutation,
  useListShelterMediaQuery,
  useLazyListShelterMediaQuery,
  useSetOperatingStatusMutation,
  useConfirmOperatingStatusMutation,
  useListRatingsQuery,
  useLazyListRatingsQuery,
  useRateShelterMutation,
  useReportShelterMutation,
  useListTipsQuery,
  useLazyListTipsQuery,
  useOpenSocketQuery,
  useLazyOpenSocketQuery,
} = injectedRtkApi;
