//! The status that each operation answers to each kind of caller.
//!
//! The owner owns `{shelter}` (pending, with an open report), `{hidden}`, their media, `{rating}`
//! and `{report}`. `{user}` and `{suspended}` are further accounts.

pub struct Row {
    pub operation_id: &'static str,
    /// For a visitor, another user, the owner and a moderator.
    pub expected_statuses: [u16; 4],
    pub target: &'static str,
    pub body: Body,
}

pub enum Body {
    Empty,
    Json(&'static str),
    Image,
}

use Body::{Empty, Image, Json};

const fn create_row(
    operation_id: &'static str,
    expected_statuses: [u16; 4],
    target: &'static str,
    body: Body,
) -> Row {
    Row {
        operation_id,
        expected_statuses,
        target,
        body,
    }
}

#[rustfmt::skip]
pub const ROWS: &[Row] = &[
    // Shelters
    create_row("list_nearest_shelters",         [200, 200, 200, 200], "/shelters?lat=0&lon=0", Empty),
    create_row("list_area_shelters",            [200, 200, 200, 200], "/shelters/area?lat=0&lon=0", Empty),
    create_row("list_shelter_pins",             [200, 200, 200, 200], "/shelters/pins?south=0&west=0&north=1&east=1", Empty),
    create_row("list_duplicate_shelters",       [200, 200, 200, 200], "/shelter-duplicates?name=Hall&lat=0&lon=0", Empty),
    create_row("get_shelter",                   [200, 200, 200, 200], "/shelters/{shelter}", Empty),
    create_row("get_shelter",                   [404, 404, 200, 200], "/shelters/{hidden}", Empty),
    create_row("create_shelter",                [401, 201, 201, 201], "/shelters", Json(r#"{"name":"Hall","lat":5,"lon":5,"category":"other","duplicateConfirmed":true}"#)),
    create_row("update_shelter",                [401, 403, 200, 200], "/shelters/{shelter}", Json(r#"{"name":"Hall"}"#)),
    create_row("update_shelter",                [401, 404, 200, 200], "/shelters/{hidden}", Json(r#"{"name":"Hall"}"#)),
    create_row("delete_shelter",                [401, 403, 204, 403], "/shelters/{shelter}", Empty),
    create_row("delete_shelter",                [401, 404, 204, 403], "/shelters/{hidden}", Empty),
    // Media
    create_row("list_shelter_media",            [200, 200, 200, 200], "/shelters/{shelter}/media", Empty),
    create_row("list_shelter_media",            [404, 404, 200, 200], "/shelters/{hidden}/media", Empty),
    create_row("get_media_file",                [200, 200, 200, 200], "/media/{media}/file", Empty),
    create_row("get_media_file",                [404, 404, 404, 404], "/media/{hiddenMedia}/file", Empty),
    create_row("get_media_thumbnail",           [200, 200, 200, 200], "/media/{media}/thumbnail", Empty),
    create_row("get_media_thumbnail",           [404, 404, 404, 404], "/media/{hiddenMedia}/thumbnail", Empty),
    create_row("upload_media",                  [401, 201, 201, 201], "/media?shelterId={shelter}", Image),
    create_row("upload_media",                  [401, 404, 201, 201], "/media?shelterId={hidden}", Image),
    create_row("delete_media",                  [401, 403, 204, 403], "/media/{media}", Empty),
    // Ratings and reports
    create_row("list_ratings",                  [200, 200, 200, 200], "/shelters/{shelter}/ratings", Empty),
    create_row("list_ratings",                  [404, 404, 200, 200], "/shelters/{hidden}/ratings", Empty),
    create_row("rate_shelter",                  [401, 200, 403, 200], "/shelters/{shelter}/ratings", Json(r#"{"stars":3}"#)),
    create_row("rate_shelter",                  [401, 404, 409, 409], "/shelters/{hidden}/ratings", Json(r#"{"stars":3}"#)),
    create_row("delete_rating",                 [401, 404, 204, 404], "/ratings/{rating}", Empty),
    create_row("report_shelter",                [401, 201, 201, 201], "/shelters/{shelter}/reports", Json(r#"{"reason":"other"}"#)),
    create_row("report_shelter",                [401, 404, 409, 409], "/shelters/{hidden}/reports", Json(r#"{"reason":"other"}"#)),
    create_row("update_report",                 [401, 404, 200, 404], "/reports/{report}", Json(r#"{"reason":"other"}"#)),
    create_row("delete_report",                 [401, 404, 204, 404], "/reports/{report}", Empty),
    // Feed, My Contributions and blocks
    create_row("list_feed",                     [200, 200, 200, 200], "/feed", Empty),
    create_row("list_own_shelters",             [401, 200, 200, 200], "/contributions/shelters", Empty),
    create_row("list_own_media",                [401, 200, 200, 200], "/contributions/media", Empty),
    create_row("list_own_ratings",              [401, 200, 200, 200], "/contributions/ratings", Empty),
    create_row("list_own_reports",              [401, 200, 200, 200], "/contributions/reports", Empty),
    create_row("list_own_notices",              [401, 200, 200, 200], "/contributions/notices", Empty),
    create_row("list_blocked_users",            [401, 200, 200, 200], "/blocks", Empty),
    create_row("block_user",                    [401, 204, 204, 204], "/blocks/{user}", Empty),
    create_row("unblock_user",                  [401, 204, 204, 204], "/blocks/{user}", Empty),
    // Operating status
    create_row("set_operating_status",          [401, 403, 200, 200], "/shelters/{shelter}/operating-status", Json(r#"{"operatingStatus":"full"}"#)),
    create_row("confirm_operating_status",      [401, 403, 200, 200], "/shelters/{shelter}/operating-status/confirm", Empty),
    create_row("get_arrivals",                  [200, 200, 200, 200], "/shelters/{shelter}/arrivals", Empty),
    create_row("get_arrivals",                  [404, 404, 200, 200], "/shelters/{hidden}/arrivals", Empty),
    create_row("report_arrival",                [401, 200, 200, 200], "/shelters/{shelter}/arrivals", Json(r#"{"outcome":"full","lat":0,"lon":0}"#)),
    // Moderation
    create_row("list_moderation_queue",         [401, 403, 403, 200], "/moderation/queue", Empty),
    create_row("get_review_item",               [401, 403, 403, 200], "/moderation/queue/{shelter}", Empty),
    create_row("list_moderation_log",           [401, 403, 403, 200], "/moderation/log", Empty),
    create_row("list_open_shelters",            [401, 403, 403, 200], "/moderation/open-shelters", Empty),
    create_row("approve_shelter",               [401, 403, 403, 200], "/moderation/{shelter}/approve", Json("{}")),
    create_row("hide_shelter",                  [401, 403, 403, 200], "/moderation/{shelter}/hide", Json("{}")),
    create_row("dismiss_reports",               [401, 403, 403, 200], "/moderation/{shelter}/dismiss", Json("{}")),
    create_row("restore_shelter",               [401, 403, 403, 200], "/moderation/{hidden}/restore", Json("{}")),
    create_row("merge_shelter",                 [401, 403, 403, 204], "/moderation/{hidden}/merge", Json(r#"{"targetId":"{shelter}"}"#)),
    create_row("close_shelters",                [401, 403, 403, 200], "/moderation/close-shelters", Json(r#"{"shelterIds":["{shelter}"]}"#)),
    create_row("remove_media",                  [401, 403, 403, 204], "/moderation/media/{media}/remove", Json("{}")),
    create_row("remove_comment",                [401, 403, 403, 204], "/moderation/ratings/{rating}/remove-comment", Json("{}")),
    create_row("suspend_user",                  [401, 403, 403, 204], "/moderation/users/{user}/suspend", Json("{}")),
    create_row("reinstate_user",                [401, 403, 403, 204], "/moderation/users/{suspended}/reinstate", Json("{}")),
    // Accounts. A session is no substitute for a credential.
    create_row("get_account",                   [401, 200, 200, 200], "/account", Empty),
    create_row("update_account",                [401, 200, 200, 200], "/account", Json(r#"{"displayName":"Test user 2"}"#)),
    create_row("delete_account",                [401, 204, 204, 204], "/account", Empty),
    create_row("sign_out",                      [401, 204, 204, 204], "/auth/sign-out", Empty),
    create_row("list_sign_in_methods",          [200, 200, 200, 200], "/auth/methods", Empty),
    create_row("create_passkey_challenge",      [200, 200, 200, 200], "/auth/passkey/challenge", Json("{}")),
    create_row("verify_passkey",                [401, 401, 401, 401], "/auth/passkey/verify", Json(r#"{"challengeId":"{user}","credential":{}}"#)),
    create_row("create_federated_challenge",    [200, 200, 200, 200], "/auth/federated/challenge", Empty),
    create_row("verify_federated_identity",     [401, 401, 401, 401], "/auth/federated", Json(r#"{"issuerId":"none","challengeId":"{user}","idToken":"x"}"#)),
    // Push belongs to a device, so a session is no substitute for the device token.
    create_row("get_push_registration",         [400, 400, 400, 400], "/push/registration", Empty),
    create_row("put_push_registration",         [400, 400, 400, 400], "/push/registration", Json("{}")),
    create_row("delete_push_registration",      [400, 400, 400, 400], "/push/registration", Empty),
    create_row("list_push_deliveries",          [400, 400, 400, 400], "/push/deliveries", Empty),
    create_row("acknowledge_push_deliveries",   [400, 400, 400, 400], "/push/acknowledgements", Json(r#"{"ids":[]}"#)),
    create_row("send_test_notification",        [400, 400, 400, 400], "/push/test", Empty),
    // Public operations answer every caller alike, also where this server has no data for them.
    create_row("get_health",                    [200, 200, 200, 200], "/health", Empty),
    create_row("list_tips",                     [200, 200, 200, 200], "/tips", Empty),
    create_row("search_places",                 [200, 200, 200, 200], "/geocode?q=Hall", Empty),
    create_row("list_alerts",                   [422, 422, 422, 422], "/alerts?lat=0&lon=0", Empty),
    create_row("get_alert",                     [404, 404, 404, 404], "/alerts/none", Empty),
    create_row("get_route",                     [422, 422, 422, 422], "/route?mode=walk&fromLat=0&fromLon=0&toLat=0.1&toLon=0.1", Empty),
    create_row("open_socket",                   [422, 422, 422, 422], "/ws", Empty),
    create_row("get_apple_app_site_association", [200, 200, 200, 200], "/.well-known/apple-app-site-association", Empty),
    create_row("get_android_asset_links",       [200, 200, 200, 200], "/.well-known/assetlinks.json", Empty),
];
