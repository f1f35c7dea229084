//! A fixed set of search threads with a bounded queue, so that routing neither blocks the async
//! workers nor takes every core.

use std::panic::{AssertUnwindSafe, catch_unwind};
use std::sync::Arc;
use std::sync::mpsc::{Receiver, SyncSender, sync_channel};
use std::{io, thread};

use cch::PathQuery;
use parking_lot::Mutex;
use tokio::sync::oneshot;

use super::errors::RouteError;
use super::graph::RoadGraph;
use super::travel_mode::{PerMode, TravelMode};

type Task = Box<dyn FnOnce(&mut PathQuery) + Send>;

/// The threads exit when this value is dropped.
pub struct SearchWorkers {
    sender: SyncSender<(TravelMode, Task)>,
}

impl SearchWorkers {
    pub fn spawn(
        graphs: &PerMode<Arc<RoadGraph>>,
        worker_count: usize,
        queue_capacity: usize,
    ) -> io::Result<Self> {
        let (sender, receiver) = sync_channel(queue_capacity);
        let receiver = Arc::new(Mutex::new(receiver));
        for _ in 0..worker_count {
            let (graphs, receiver) = (graphs.clone(), receiver.clone());
            thread::Builder::new()
                .name("route-search".to_owned())
                .spawn(move || {
                    // After a panic the search buffers may be inconsistent, so start with new ones.
                    while catch_unwind(AssertUnwindSafe(|| run_tasks(&graphs, &receiver))).is_err()
                    {
                        tracing::error!("a route search panicked");
                    }
                })?;
        }
        Ok(Self { sender })
    }

    /// Queues `search`, which receives search buffers for the graph of `mode`. It is skipped if the
    /// returned receiver is dropped first.
    pub fn submit<T: Send + 'static>(
        &self,
        mode: TravelMode,
        search: impl FnOnce(&mut PathQuery) -> T + Send + 'static,
    ) -> Result<oneshot::Receiver<T>, RouteError> {
        let (result_sender, result_receiver) = oneshot::channel();
        let task: Task = Box::new(move |query| {
            if !result_sender.is_closed() {
                result_sender.send(search(query)).ok();
            }
        });
        self.sender
            .try_send((mode, task))
            .map_err(|_| RouteError::Saturated)?;
        Ok(result_receiver)
    }
}

/// Allocating a `PathQuery` costs more than a search, so each thread keeps one per mode.
fn run_tasks(graphs: &PerMode<Arc<RoadGraph>>, receiver: &Mutex<Receiver<(TravelMode, Task)>>) {
    let (walk_view, drive_view) = (graphs.walk.hierarchy.view(), graphs.drive.hierarchy.view());
    let mut walk_query = PathQuery::new(&walk_view);
    let mut drive_query = PathQuery::new(&drive_view);
    let receive_task = || receiver.lock().recv();
    while let Ok((mode, task)) = receive_task() {
        match mode {
            TravelMode::Walk => task(&mut walk_query),
            TravelMode::Drive => task(&mut drive_query),
        }
    }
}

#[cfg(test)]
mod tests {
    use std::sync::Barrier;

    use super::*;
    use crate::routing::graph::StoredGraph;
    use crate::routing::osm::Extract;

    fn spawn_single_worker() -> SearchWorkers {
        let graphs = PerMode::from_fn(|mode| {
            let stored = StoredGraph::build(&Extract::default(), mode);
            Arc::new(RoadGraph::from_stored(mode, stored))
        });
        SearchWorkers::spawn(&graphs, 1, 1).unwrap()
    }

    #[test]
    fn a_full_queue_refuses_further_searches() {
        let workers = spawn_single_worker();
        let barrier = Arc::new(Barrier::new(2));
        let worker_barrier = barrier.clone();
        let _running = workers.submit(TravelMode::Walk, move |_| {
            worker_barrier.wait();
            worker_barrier.wait();
        });
        barrier.wait();
        let queued = workers.submit(TravelMode::Walk, |_| 1).unwrap();

        let refused = workers.submit(TravelMode::Walk, |_| 2);

        assert_eq!(refused.err(), Some(RouteError::Saturated));
        barrier.wait();
        assert_eq!(queued.blocking_recv(), Ok(1));
    }

    #[test]
    fn a_worker_survives_a_panic() {
        let workers = spawn_single_worker();
        let failed = workers.submit::<()>(TravelMode::Walk, |_| panic!("expected by the test"));
        assert!(failed.unwrap().blocking_recv().is_err());

        let next = workers.submit(TravelMode::Walk, |_| 1).unwrap();

        assert_eq!(next.blocking_recv(), Ok(1));
    }
}
