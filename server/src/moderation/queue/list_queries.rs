use sqlx::PgPool;

use super::model::{QueueCategory, QueueCounts, QueueItem};
use crate::pagination::SortKey;

/// Reads one range of `shelters_queue_index`, so the cost does not depend on the queue's length.
pub async fn list_items(
    pool: &PgPool,
    (after_category, SortKey(after_time, after_id)): (QueueCategory, SortKey),
    last_category: QueueCategory,
    row_limit: i64,
) -> sqlx::Result<Vec<QueueItem>> {
    sqlx::query_as!(
        QueueItem,
        r#"SELECT shelters.id, name, address, shelters.category AS "category: _", status AS "status: _",
               review_version, page.category AS "queue_category!: _", queued_at AS "queued_at!",
               report_count AS "report_count!", display_name AS "owner_name?",
               ARRAY(
                   SELECT DISTINCT reason FROM reports
                   WHERE shelter_id = shelters.id AND state = 'open' ORDER BY reason
               ) AS "report_reasons!: _"
           FROM (
               SELECT * FROM moderation_queue
               WHERE category <= $1 AND (category, queued_at, shelter_id) > ($2, $3, $4)
               ORDER BY category, queued_at, shelter_id LIMIT $5
           ) AS page
           JOIN shelters ON shelters.id = page.shelter_id
           LEFT JOIN users ON users.id = owner_id
           ORDER BY page.category, queued_at, shelters.id"#,
        last_category as _,
        after_category as _,
        after_time,
        after_id,
        row_limit,
    )
    .fetch_all(pool)
    .await
}

pub async fn count_items(pool: &PgPool) -> sqlx::Result<QueueCounts> {
    sqlx::query_as!(
        QueueCounts,
        r#"SELECT count(*) FILTER (WHERE category <= 'pending') AS "all!",
               count(*) FILTER (WHERE category <= 'reported') AS "reported!",
               count(*) FILTER (WHERE category = 'pending') AS "pending!",
               count(*) FILTER (WHERE category = 'hidden') AS "hidden!"
           FROM moderation_queue"#,
    )
    .fetch_one(pool)
    .await
}
