//! Preparedness articles. The app bundles the same source files and asks only for newer versions.

mod handlers;
mod model;
mod queries;

use sqlx::PgPool;
use utoipa_actix_web::service_config::ServiceConfig;

pub use model::Locale;
use model::TipArticle;

const BUNDLED_ARTICLES: [(Locale, &str); 2] = [
    (
        Locale::En,
        include_str!("../../../src/content/tips/en.json"),
    ),
    (
        Locale::Es,
        include_str!("../../../src/content/tips/es.json"),
    ),
];

pub fn register_routes(routes: &mut ServiceConfig) {
    routes.service(handlers::list_tips);
}

pub async fn load_tips(pool: &PgPool) -> anyhow::Result<()> {
    let mut transaction = pool.begin().await?;
    for (locale, json) in BUNDLED_ARTICLES {
        for article in serde_json::from_str::<Vec<TipArticle>>(json)? {
            queries::upsert_article(&mut transaction, locale, &article).await?;
        }
    }
    Ok(transaction.commit().await?)
}
