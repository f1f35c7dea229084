//! Keeps the indexes of shelters and local places synchronized with the database.

use std::collections::HashMap;
use std::time::Duration;

use anyhow::Result;
use parking_lot::RwLock;
use serde::{Deserialize, Serialize};
use sqlx::PgPool;
use tokio::task::spawn_blocking;
use uuid::Uuid;

use super::index::{IndexLimits, PlaceIndex};
use super::model::{Place, PlaceKind};
use super::queries::{list_shelter_places, list_streets_and_neighborhoods};
use super::ranking::{NEIGHBORHOOD_IMPORTANCE, SHELTER_IMPORTANCE, STREET_IMPORTANCE};
use crate::events::{Received, Subscription};

const LIMITS: IndexLimits = IndexLimits {
    min_prefix_length: 3,
    max_candidate_count: 2000,
};
const RETRY_DELAY: Duration = Duration::from_secs(1);

#[derive(Serialize, Deserialize)]
#[serde(
    tag = "type",
    rename_all = "camelCase",
    rename_all_fields = "camelCase"
)]
pub enum IndexEvent {
    /// `None` means that too many changed to list.
    SheltersChanged {
        shelter_ids: Option<Vec<Uuid>>,
    },
    LocalPlacesChanged,
}

pub struct ShelterIndex {
    pub places: PlaceIndex,
    entry_indexes: HashMap<Uuid, u32>,
}

impl ShelterIndex {
    fn new() -> Self {
        Self {
            places: PlaceIndex::new(LIMITS),
            entry_indexes: HashMap::new(),
        }
    }

    /// Adds or replaces a shelter, or removes it when `place` is `None`.
    fn set_shelter(&mut self, id: Uuid, place: Option<Place>) {
        if let Some(&entry_index) = self.entry_indexes.get(&id) {
            if self.places.get_place(entry_index) == place {
                return;
            }
            self.places.remove(entry_index);
            self.entry_indexes.remove(&id);
        }
        if let Some(place) = place {
            self.entry_indexes
                .insert(id, self.places.insert(place, "", SHELTER_IMPORTANCE));
        }
    }
}

pub struct DatabaseIndexes {
    pool: PgPool,
    pub shelters: RwLock<ShelterIndex>,
    pub local_places: RwLock<PlaceIndex>,
}

impl DatabaseIndexes {
    pub async fn load(pool: PgPool) -> Result<Self> {
        let indexes = Self {
            pool,
            shelters: RwLock::new(ShelterIndex::new()),
            local_places: RwLock::new(PlaceIndex::new(LIMITS)),
        };
        indexes.apply_event(&Received::Gap).await?;
        Ok(indexes)
    }

    pub async fn process_events(&self, mut subscription: Subscription) {
        loop {
            let event = subscription.receive().await;
            while let Err(error) = self.apply_event(&event).await {
                tracing::warn!("cannot update the place indexes: {error:#}");
                tokio::time::sleep(RETRY_DELAY).await;
            }
        }
    }

    async fn apply_event(&self, event: &Received<IndexEvent>) -> Result<()> {
        match event {
            Received::Event(IndexEvent::SheltersChanged {
                shelter_ids: Some(ids),
            }) => self.update_shelters(ids).await,
            Received::Event(IndexEvent::SheltersChanged { shelter_ids: None }) => {
                self.reload_shelters().await
            }
            Received::Event(IndexEvent::LocalPlacesChanged) => self.reload_local_places().await,
            Received::Gap => {
                self.reload_shelters().await?;
                self.reload_local_places().await
            }
        }
    }

    async fn update_shelters(&self, ids: &[Uuid]) -> Result<()> {
        if ids.is_empty() {
            return Ok(());
        }
        let places = list_shelter_places(&self.pool, Some(ids)).await?;
        let mut shelters = self.shelters.write();
        for &id in ids {
            shelters.set_shelter(
                id,
                places
                    .iter()
                    .find(|place| place.shelter_id == Some(id))
                    .cloned(),
            );
        }
        Ok(())
    }

    async fn reload_shelters(&self) -> Result<()> {
        let places = list_shelter_places(&self.pool, None).await?;
        let index = spawn_blocking(|| {
            let mut index = ShelterIndex::new();
            for place in places {
                if let Some(id) = place.shelter_id {
                    index.set_shelter(id, Some(place));
                }
            }
            index
        });
        replace_value(&self.shelters, index.await?);
        Ok(())
    }

    async fn reload_local_places(&self) -> Result<()> {
        let places = list_streets_and_neighborhoods(&self.pool).await?;
        let index = spawn_blocking(|| {
            let mut index = PlaceIndex::new(LIMITS);
            for place in places {
                let importance = if place.kind == PlaceKind::Street {
                    STREET_IMPORTANCE
                } else {
                    NEIGHBORHOOD_IMPORTANCE
                };
                index.insert(place, "", importance);
            }
            index
        });
        replace_value(&self.local_places, index.await?);
        Ok(())
    }
}

/// Frees the old value on a blocking thread, because a large index takes long to drop.
fn replace_value<T: Send + 'static>(lock: &RwLock<T>, value: T) {
    let old_value = std::mem::replace(&mut *lock.write(), value);
    spawn_blocking(move || drop(old_value));
}
