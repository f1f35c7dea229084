//! Tells every socket that alerts or shelters changed. A hint has no payload, so it reveals
//! nothing about a hidden shelter.

use std::sync::Arc;
use std::time::Duration;

use futures_util::FutureExt;
use serde::Deserialize;

use super::connections::{Connections, Outbound};
use crate::context::Context;
use crate::events::{Received, Subscription};

/// The changes within this time after a hint are reported together.
const MIN_HINT_INTERVAL: Duration = Duration::from_secs(2);

#[derive(Clone, Copy, Debug, PartialEq, Deserialize)]
#[serde(tag = "type", rename_all = "camelCase")]
pub enum Hint {
    AlertsChanged,
    SheltersChanged,
}

pub fn start_hint_forwarding(context: &Context, connections: &Arc<Connections>) {
    for hint in [Hint::AlertsChanged, Hint::SheltersChanged] {
        context.spawn_until_shutdown(forward_hint(
            hint,
            context.events.subscribe(),
            connections.clone(),
        ));
    }
}

async fn forward_hint(hint: Hint, mut events: Subscription, connections: Arc<Connections>) {
    loop {
        if matches!(events.receive::<Hint>().await, Received::Event(other) if other != hint) {
            continue;
        }
        // The hint below also covers the events that are already buffered.
        while tokio::task::unconstrained(events.receive::<Hint>())
            .now_or_never()
            .is_some()
        {}
        connections.broadcast(&Outbound::Hint(hint));
        tokio::time::sleep(MIN_HINT_INTERVAL).await;
    }
}
