use sqlx::PgPool;
use uuid::Uuid;

use super::model::{FeedItem, FeedItemKind, FeedRating, FeedShelter};
use crate::contributions::Author;
use crate::error::ApiResult;
use crate::pagination::{PageQuery, SortKey};
use crate::shelters::model::{Category, ShelterStatus};

/// Returns items without their `media`. Leaves out hidden shelters, suspended authors and authors
/// that `viewer_id` has blocked. PostgreSQL merges three index scans and stops at the limit, so
/// the cost does not depend on the page number. A `WHERE` inside a branch would prevent that plan.
pub async fn list_feed_items(
    pool: &PgPool,
    viewer_id: Option<Uuid>,
    page: &PageQuery,
) -> ApiResult<Vec<FeedItem>> {
    let SortKey(before_time, before_id) = page.decode_upper_bound()?;
    let rows = sqlx::query!(
        r#"SELECT entries.id AS "id!", kind AS "kind!: FeedItemKind", entries.created_at AS "created_at!",
               stars, comment, users.id AS "author_id?", display_name AS "author_name?",
               shelters.id AS shelter_id, name, address,
               category AS "category: Category", status AS "status: ShelterStatus"
           FROM (
               SELECT id, 'shelter' AS kind, created_at, id AS shelter_id, owner_id AS author_id,
                   source, NULL::integer AS stars, NULL::text AS comment
               FROM shelters
               UNION ALL
               SELECT id, 'media', created_at, shelter_id, owner_id, NULL, NULL, NULL FROM media
               UNION ALL
               SELECT id, 'rating', created_at, shelter_id, user_id, NULL, stars, comment FROM ratings
           ) AS entries
           JOIN shelters ON shelters.id = entries.shelter_id
           LEFT JOIN users ON users.id = author_id
           WHERE (entries.created_at, entries.id) < ($2, $3) AND entries.source IS NULL
             AND status <> 'hidden' AND suspended_at IS NULL
             AND NOT EXISTS (SELECT FROM blocks WHERE blocker_id = $1 AND blocked_id = author_id)
           ORDER BY entries.created_at DESC, entries.id DESC LIMIT $4"#,
        viewer_id,
        before_time,
        before_id,
        page.get_row_limit(),
    )
    .map(|row| FeedItem {
        id: row.id,
        kind: row.kind,
        created_at: row.created_at,
        author: Author::from_columns(row.author_id, row.author_name),
        shelter: FeedShelter {
            id: row.shelter_id,
            name: row.name,
            address: row.address,
            category: row.category,
            status: row.status,
        },
        media: None,
        rating: row.stars.map(|stars| FeedRating { stars, comment: row.comment }),
    });
    Ok(rows.fetch_all(pool).await?)
}
