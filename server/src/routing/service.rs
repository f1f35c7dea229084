use std::sync::Arc;
use std::time::Duration;

use actix_web::web;
use tokio::sync::watch;
use tokio::time::timeout;

use super::errors::RouteError;
use super::model::{RouteQuery, RouteResponse};
use super::planner::plan_route;
use super::refresher::{Refresher, RoutingState};
use super::snapshot::Snapshot;
use super::traffic::spawn_traffic_job;
use crate::context::Context;

/// How long a request waits for the graph after the server starts.
const LOADING_TIMEOUT: Duration = Duration::from_secs(8);

pub struct RouteService {
    state: watch::Receiver<RoutingState>,
}

impl RouteService {
    /// The graph loads in the background, so that it does not delay the other endpoints.
    pub async fn start(context: &Context) -> anyhow::Result<web::Data<Self>> {
        let (sender, state) = watch::channel(RoutingState::Loading);
        context.spawn_until_shutdown(Refresher::new(context.clone()).run(sender));
        spawn_traffic_job(context)?;
        Ok(web::Data::new(Self { state }))
    }

    pub(super) async fn find_route(&self, query: RouteQuery) -> Result<RouteResponse, RouteError> {
        let snapshot = self.get_snapshot().await?;
        let loaded = snapshot.loaded.clone();
        let result = loaded.workers.submit(query.mode, move |path_query| {
            plan_route(&snapshot, path_query, &query)
        })?;
        result.await.map_err(|_| RouteError::Panicked)?
    }

    async fn get_snapshot(&self) -> Result<Arc<Snapshot>, RouteError> {
        let mut receiver = self.state.clone();
        let loading = receiver.wait_for(|state| !matches!(state, RoutingState::Loading));
        let Ok(Ok(state)) = timeout(LOADING_TIMEOUT, loading).await else {
            return Err(RouteError::Loading);
        };
        match &*state {
            RoutingState::Ready(snapshot) => Ok(snapshot.clone()),
            RoutingState::NoGraph => Err(RouteError::NoGraph),
            RoutingState::Loading => Err(RouteError::Loading),
        }
    }
}
