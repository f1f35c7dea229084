//! Keeps this replica's snapshot current with the graph file, the speeds and the warning areas.

use std::sync::Arc;
use std::time::{Duration, SystemTime};

use chrono::{TimeDelta, Utc};
use tokio::sync::watch;
use tokio::task::spawn_blocking;

use super::graph::file::get_graph_path;
use super::snapshot::{LoadedGraphs, Snapshot};
use super::traffic::{Traffic, load_changed_traffic};
use super::warning_areas::{WarningArea, list_warning_areas};
use crate::context::Context;

const POLL_INTERVAL: Duration = Duration::from_millis(500);

#[derive(Clone)]
pub enum RoutingState {
    Loading,
    NoGraph,
    Ready(Arc<Snapshot>),
}

/// Each input keeps its last good value when a refresh fails, until that value expires.
pub struct Refresher {
    context: Context,
    /// Modification time and length of the graph file at the last attempt to load it.
    file_version: Option<(SystemTime, u64)>,
    loaded: Option<Arc<LoadedGraphs>>,
    traffic: Option<Arc<Traffic>>,
    warning_areas: Vec<WarningArea>,
    snapshot: Option<Arc<Snapshot>>,
}

impl Refresher {
    pub fn new(context: Context) -> Self {
        Self {
            context,
            file_version: None,
            loaded: None,
            traffic: None,
            warning_areas: Vec::new(),
            snapshot: None,
        }
    }

    pub async fn run(mut self, state: watch::Sender<RoutingState>) {
        loop {
            match self.refresh().await {
                Ok(Some(next_state)) => {
                    state.send_replace(next_state);
                }
                Ok(None) => {}
                Err(error) => tracing::error!("cannot update the route weights: {error:#}"),
            }
            tokio::time::sleep(POLL_INTERVAL).await;
        }
    }

    /// Returns `None` when the published snapshot is still current.
    async fn refresh(&mut self) -> anyhow::Result<Option<RoutingState>> {
        let has_new_graph = self.refresh_graph().await;
        let Some(loaded) = self.loaded.clone() else {
            return Ok(Some(RoutingState::NoGraph));
        };
        let has_new_traffic = self.refresh_traffic().await;
        let has_new_warnings = self.refresh_warning_areas(&loaded).await;
        if !(has_new_graph || has_new_traffic || has_new_warnings) {
            return Ok(None);
        }
        let (traffic, warning_areas) = (self.traffic.clone(), self.warning_areas.clone());
        let previous = self.snapshot.take();
        let snapshot = spawn_blocking(move || {
            Snapshot::new(
                loaded,
                previous.as_deref(),
                traffic.as_deref(),
                warning_areas,
            )
        })
        .await?;
        self.snapshot = Some(Arc::new(snapshot));
        Ok(self.snapshot.clone().map(RoutingState::Ready))
    }

    /// Returns whether a graph was loaded.
    async fn refresh_graph(&mut self) -> bool {
        let config = self.context.config.clone();
        let path = get_graph_path(&config.data_directory);
        let file_version = tokio::fs::metadata(&path)
            .await
            .and_then(|metadata| Ok((metadata.modified()?, metadata.len())))
            .ok();
        if file_version.is_none() || file_version == self.file_version {
            return false;
        }
        self.file_version = file_version;

        let result = spawn_blocking(move || LoadedGraphs::load(&path, &config.routing)).await;
        match result.map_err(anyhow::Error::from).flatten() {
            Ok(loaded) => {
                tracing::info!("loaded the road graph");
                self.loaded = Some(Arc::new(loaded));
                true
            }
            Err(error) => {
                tracing::error!("{error:#}");
                false
            }
        }
    }

    /// Returns whether the speeds changed or expired.
    async fn refresh_traffic(&mut self) -> bool {
        let max_age_seconds = self.context.config.routing.traffic_max_age_seconds;
        let expiry_cutoff = Utc::now() - TimeDelta::seconds(max_age_seconds.into());
        let loaded_version = self
            .traffic
            .as_ref()
            .map(|traffic| traffic.version.as_str());
        match load_changed_traffic(&self.context.pools.jobs, loaded_version, expiry_cutoff).await {
            Ok(Some(traffic)) => {
                self.traffic = Some(Arc::new(traffic));
                return true;
            }
            Ok(None) => {}
            Err(error) => tracing::warn!("cannot load the traffic speeds: {error:#}"),
        }
        self.traffic
            .take_if(|traffic| traffic.updated_at <= expiry_cutoff)
            .is_some()
    }

    /// Returns whether the set of areas changed.
    async fn refresh_warning_areas(&mut self, loaded: &LoadedGraphs) -> bool {
        let areas = list_warning_areas(&self.context.pools.jobs, loaded.bounds)
            .await
            .unwrap_or_else(|error| {
                tracing::warn!("cannot load the warning areas: {error:#}");
                let now = Utc::now();
                let known_areas = self.warning_areas.iter().cloned();
                known_areas.filter(|area| area.expires_at > now).collect()
            });
        let has_changed = areas != self.warning_areas;
        self.warning_areas = areas;
        has_changed
    }
}
