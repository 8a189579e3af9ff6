use std::collections::HashMap;
use std::sync::atomic::{AtomicBool, Ordering};
use std::sync::{Arc, Mutex, MutexGuard, PoisonError};

use tokio::sync::{broadcast, mpsc};
use uuid::Uuid;

use super::Signal;

/// A socket that falls further behind than this receives `resync`.
const COMPANY_CHANNEL_CAPACITY: usize = 1024;
const RELAY_CHANNEL_CAPACITY: usize = 16_384;

pub type RelayItem = (Uuid, Arc<Signal>);
type Channels = HashMap<Uuid, broadcast::Sender<Arc<Signal>>>;

pub struct LiveHub {
    pub(super) instance_id: Uuid,
    /// Set when a signal did not reach the other instances, which must then resynchronize.
    pub(super) has_relay_gap: AtomicBool,
    channels: Mutex<Channels>,
    relay_sender: mpsc::Sender<RelayItem>,
}

impl LiveHub {
    pub fn new() -> (Self, mpsc::Receiver<RelayItem>) {
        let (relay_sender, relay_receiver) = mpsc::channel(RELAY_CHANNEL_CAPACITY);
        let hub = Self {
            instance_id: Uuid::new_v4(),
            has_relay_gap: AtomicBool::new(false),
            channels: Mutex::default(),
            relay_sender,
        };
        (hub, relay_receiver)
    }

    /// Sends `signal` to the company's sockets on every instance. Call it only after the commit.
    pub fn publish(&self, company_id: Uuid, signal: Signal) {
        let signal = Arc::new(signal);
        self.deliver_locally(company_id, signal.clone());
        if self.relay_sender.try_send((company_id, signal)).is_err() {
            self.has_relay_gap.store(true, Ordering::Relaxed);
        }
    }

    pub(super) fn subscribe(&self, company_id: Uuid) -> broadcast::Receiver<Arc<Signal>> {
        self.lock_channels()
            .entry(company_id)
            .or_insert_with(|| broadcast::Sender::new(COMPANY_CHANNEL_CAPACITY))
            .subscribe()
    }

    pub(super) fn remove_unused_channel(&self, company_id: Uuid) {
        let mut channels = self.lock_channels();
        if channels.get(&company_id).is_some_and(|sender| sender.receiver_count() == 0) {
            channels.remove(&company_id);
        }
    }

    pub(super) fn deliver_locally(&self, company_id: Uuid, signal: Arc<Signal>) {
        let sender = self.lock_channels().get(&company_id).cloned();
        if let Some(sender) = sender {
            // `send` fails only when the last socket has just closed.
            sender.send(signal).ok();
        }
    }

    pub(super) fn resync_local_sockets(&self) {
        for sender in self.lock_channels().values() {
            sender.send(Arc::new(Signal::Resync)).ok();
        }
    }

    fn lock_channels(&self) -> MutexGuard<'_, Channels> {
        self.channels.lock().unwrap_or_else(PoisonError::into_inner)
    }
}
