// Generated from server/openapi.json by `npm run generate:api`. Do not edit.
import { baseApi as api } from "../baseApi";
export const addTagTypes = [
  "accounts",
  "alerts",
  "geocoding",
  "health",
  "push",
  "routing",
  "shelters",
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
        invalidatesTags: ["accounts"],
      }),
      createFederatedChallenge: build.mutation<
        CreateFederatedChallengeApiResponse,
        CreateFederatedChallengeApiArg
      >({
        query: () => ({ url: `/auth/federated/challenge`, method: "POST" }),
        invalidatesTags: ["accounts"],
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
        invalidatesTags: ["accounts"],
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
        invalidatesTags: ["accounts"],
      }),
      signOut: build.mutation<SignOutApiResponse, SignOutApiArg>({
        query: () => ({ url: `/auth/sign-out`, method: "POST" }),
        invalidatesTags: ["accounts"],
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
  /** The shelter that the user is travelling to. */
  destinationShelterId: string | null;
  /** Evacuation orders and other urgent alerts that fit no hazard are sent regardless. */
  hazards: Hazard[];
  locale: Locale;
  savedPlaces: PushPlace[];
};
export type CrossedWarning = {
  alertId: string;
  containsDestination: boolean;
  containsOrigin: boolean;
  event: string;
  hazard: Hazard;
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
  /** The usual route crosses a warning polygon and this one crosses none. */
  avoidsWarningArea: boolean;
  /** The active flood, wildfire and chemical warning polygons that `polyline` intersects. */
  crossedWarnings: CrossedWarning[];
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
export type Accommodation = {
  accessible: boolean | null;
  beds: boolean | null;
  food: boolean | null;
  medical: boolean | null;
  pets: boolean | null;
  power: boolean | null;
  water: boolean | null;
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
export type ShelterStatus = "pending" | "verified" | "hidden";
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
  useSearchPlacesQuery,
  useLazySearchPlacesQuery,
  useGetHealthQuery,
  useLazyGetHealthQuery,
  useAcknowledgePushDeliveriesMutation,
  useListPushDeliveriesQuery,
  useLazyListPushDeliveriesQuery,
  useGetPushRegistrationQuery,
  useLazyGetPushRegistrationQuery,
  usePutPushRegistrationMutation,
  useDeletePushRegistrationMutation,
  useSendTestNotificationMutation,
  useGetRouteQuery,
  useLazyGetRouteQuery,
  useListNearestSheltersQuery,
  useLazyListNearestSheltersQuery,
  useListAreaSheltersQuery,
  useLazyListAreaSheltersQuery,
  useListShelterPinsQuery,
  useLazyListShelterPinsQuery,
  useGetShelterQuery,
  useLazyGetShelterQuery,
  useListTipsQuery,
  useLazyListTipsQuery,
  useOpenSocketQuery,
  useLazyOpenSocketQuery,
} = injectedRtkApi;
