//! The files through which Android and iOS let the app use this domain's passkeys.

use actix_web::{get, web};
use serde_json::{Value, json};

use super::CertificateFingerprint;
use crate::config::Config;

/// Get the Digital Asset Links of the Android app.
#[utoipa::path(tag = "accounts", responses((status = OK, body = Vec<Object>)))]
#[get("/.well-known/assetlinks.json")]
pub async fn get_android_asset_links(config: web::Data<Config>) -> web::Json<Value> {
    let fingerprints: Vec<String> = config
        .accounts
        .android_certificate_fingerprints
        .iter()
        .map(CertificateFingerprint::to_colon_separated)
        .collect();
    web::Json(json!([{
        "relation": [
            "delegate_permission/common.get_login_creds",
            "delegate_permission/common.handle_all_urls",
        ],
        "target": {
            "namespace": "android_app",
            "package_name": config.accounts.android_package_name,
            "sha256_cert_fingerprints": fingerprints,
        },
    }]))
}

/// Get the associated-domain file of the iOS app.
#[utoipa::path(tag = "accounts", responses((status = OK, body = Object)))]
#[get("/.well-known/apple-app-site-association")]
pub async fn get_apple_app_site_association(config: web::Data<Config>) -> web::Json<Value> {
    web::Json(json!({ "webcredentials": { "apps": config.accounts.ios_app_ids } }))
}
