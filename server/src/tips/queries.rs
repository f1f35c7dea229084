use sqlx::{PgConnection, PgPool};

use super::model::{Locale, TipArticle};

pub async fn list_articles(
    pool: &PgPool,
    locale: Locale,
    since_version: i64,
) -> sqlx::Result<Vec<TipArticle>> {
    sqlx::query_as!(
        TipArticle,
        r#"SELECT id, hazard AS "hazard: _", title, summary, body_markdown, version
           FROM tip_articles
           WHERE locale = $1 AND version > $2::bigint
           ORDER BY hazard, id"#,
        locale as _,
        since_version,
    )
    .fetch_all(pool)
    .await
}

/// Leaves a stored article with a higher version unchanged.
pub async fn upsert_article(
    connection: &mut PgConnection,
    locale: Locale,
    article: &TipArticle,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO tip_articles (locale, id, hazard, title, summary, body_markdown, version)
         VALUES ($1, $2, $3, $4, $5, $6, $7)
         ON CONFLICT (locale, id) DO UPDATE
         SET hazard = excluded.hazard, title = excluded.title, summary = excluded.summary,
             body_markdown = excluded.body_markdown, version = excluded.version
         WHERE tip_articles.version <= excluded.version",
        locale as _,
        article.id,
        article.hazard as _,
        article.title,
        article.summary,
        article.body_markdown,
        article.version,
    )
    .execute(connection)
    .await?;
    Ok(())
}
