//! The open sockets of this replica and their bounded outbound queues.

use std::collections::{BTreeMap, HashMap};

use async_trait::async_trait;
use parking_lot::Mutex;
use tokio::sync::mpsc;

use super::hints::Hint;
use crate::push::{Delivery, DeliveryTransport, RegistrationId};

/// A socket that falls this many messages behind is disconnected, and catches up when it returns.
const QUEUE_CAPACITY: usize = 32;

pub type ConnectionId = u64;

#[derive(Clone)]
pub enum Outbound {
    Hint(Hint),
    Deliveries(Vec<Delivery>),
}

struct Connection {
    sender: mpsc::Sender<Outbound>,
    registration_id: Option<RegistrationId>,
}

#[derive(Default)]
struct Registry {
    last_id: ConnectionId,
    connections: BTreeMap<ConnectionId, Connection>,
    subscribers: HashMap<RegistrationId, Vec<ConnectionId>>,
}

impl Registry {
    fn unsubscribe(&mut self, id: ConnectionId) {
        let connection = self.connections.get_mut(&id);
        let Some(registration_id) =
            connection.and_then(|connection| connection.registration_id.take())
        else {
            return;
        };
        let subscribers = self.subscribers.entry(registration_id).or_default();
        subscribers.retain(|subscriber| *subscriber != id);
        if subscribers.is_empty() {
            self.subscribers.remove(&registration_id);
        }
    }

    /// Dropping the sender ends the receiver, which closes the socket.
    fn remove(&mut self, id: ConnectionId) {
        self.unsubscribe(id);
        self.connections.remove(&id);
    }

    fn send_message(&mut self, ids: &[ConnectionId], message: &Outbound) {
        for id in ids {
            let connection = self.connections.get(id);
            if connection
                .is_some_and(|connection| connection.sender.try_send(message.clone()).is_err())
            {
                self.remove(*id);
            }
        }
    }
}

#[derive(Default)]
pub struct Connections(Mutex<Registry>);

impl Connections {
    pub fn add(&self) -> (ConnectionId, mpsc::Receiver<Outbound>) {
        let (sender, receiver) = mpsc::channel(QUEUE_CAPACITY);
        let mut registry = self.0.lock();
        registry.last_id += 1;
        let id = registry.last_id;
        registry.connections.insert(
            id,
            Connection {
                sender,
                registration_id: None,
            },
        );
        (id, receiver)
    }

    pub fn remove(&self, id: ConnectionId) {
        self.0.lock().remove(id);
    }

    pub fn subscribe(&self, id: ConnectionId, registration_id: RegistrationId) {
        let mut registry = self.0.lock();
        registry.unsubscribe(id);
        if let Some(connection) = registry.connections.get_mut(&id) {
            connection.registration_id = Some(registration_id);
            registry
                .subscribers
                .entry(registration_id)
                .or_default()
                .push(id);
        }
    }

    /// In the order of connection.
    pub fn list_ids(&self) -> Vec<ConnectionId> {
        self.0.lock().connections.keys().copied().collect()
    }

    /// Skips the sockets that have closed.
    pub fn send_message(&self, ids: &[ConnectionId], message: &Outbound) {
        self.0.lock().send_message(ids, message);
    }
}

#[async_trait]
impl DeliveryTransport for Connections {
    fn list_reachable_registrations(&self) -> Vec<RegistrationId> {
        self.0.lock().subscribers.keys().copied().collect()
    }

    fn is_reachable(&self, registration_id: RegistrationId) -> bool {
        self.0.lock().subscribers.contains_key(&registration_id)
    }

    async fn send_deliveries(&self, registration_id: RegistrationId, deliveries: Vec<Delivery>) {
        let mut registry = self.0.lock();
        let ids = registry
            .subscribers
            .get(&registration_id)
            .cloned()
            .unwrap_or_default();
        registry.send_message(&ids, &Outbound::Deliveries(deliveries));
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn a_full_queue_disconnects_only_its_own_socket() {
        let connections = Connections::default();
        let (stalled_id, stalled) = connections.add();
        let (_, mut reading) = connections.add();
        connections.subscribe(stalled_id, 7);

        for _ in 0..=QUEUE_CAPACITY {
            connections.send_message(
                &connections.list_ids(),
                &Outbound::Hint(Hint::AlertsChanged),
            );
            reading.try_recv().unwrap();
        }

        assert!(stalled.is_closed());
        assert!(!connections.is_reachable(7));
        assert!(!reading.is_closed());
    }
}
