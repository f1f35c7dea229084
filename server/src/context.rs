//! The resources that every feature receives at startup.

use std::sync::Arc;

use tokio_util::sync::CancellationToken;
use tokio_util::task::TaskTracker;

use crate::config::Config;
use crate::database::Pools;
use crate::events::EventBus;

#[derive(Clone)]
pub struct Context {
    pub config: Arc<Config>,
    pub pools: Pools,
    pub events: EventBus,
    /// Cancelled when the server starts to drain.
    pub shutdown: CancellationToken,
    /// Tasks that the server awaits before it exits.
    pub tasks: TaskTracker,
}

impl Context {
    /// Runs `task` in this replica and drops it at shutdown.
    pub fn spawn_until_shutdown(&self, task: impl Future<Output = ()> + Send + 'static) {
        self.tasks
            .spawn(self.shutdown.clone().run_until_cancelled_owned(task));
    }
}
