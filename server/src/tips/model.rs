use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::shelters::model::Hazard;

/// A language of the app.
#[derive(Clone, Copy, Debug, Default, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "lowercase")]
#[sqlx(type_name = "locale", rename_all = "lowercase")]
pub enum Locale {
    #[default]
    En,
    Es,
}

#[derive(Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct TipArticle {
    pub id: String,
    /// Null for a general article.
    #[schema(required)]
    pub hazard: Option<Hazard>,
    pub title: String,
    pub summary: String,
    pub body_markdown: String,
    /// An edited article takes a version above that of every other article.
    pub version: i32,
}

#[derive(Debug, Serialize, ToSchema)]
pub struct TipList {
    pub items: Vec<TipArticle>,
}
