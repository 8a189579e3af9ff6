//! `reading` live events. They are coalesced per series and capped per company, so their rate
//! does not depend on the ingest rate.

use std::collections::hash_map::Entry;
use std::collections::{HashMap, VecDeque};
use std::sync::{Mutex, MutexGuard, PoisonError};
use std::time::Duration;

use serde::Serialize;
use tokio::sync::Notify;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::entities::iot::series::Model as Series;
use crate::iot::DEVICE_READERS;
use crate::live::{LiveEvent, Signal};
use crate::state::AppState;
use crate::time::Timestamp;

const PUBLISH_INTERVAL: Duration = Duration::from_millis(500);
const MAX_EVENTS_PER_INTERVAL: usize = 100;

/// The new latest value of a series. Intermediate values may be skipped.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ReadingEvent {
    device_id: Uuid,
    series_id: Uuid,
    metric: String,
    value: f64,
    unit: String,
    ts: Timestamp,
    /// The device's new `lastSeen`.
    received_at: Timestamp,
}

/// The unpublished events of one company, at most one per series, in order of first arrival.
#[derive(Default)]
struct EventQueue {
    series_ids: VecDeque<Uuid>,
    events: HashMap<Uuid, ReadingEvent>,
}

impl EventQueue {
    fn push_event(&mut self, event: ReadingEvent) {
        match self.events.entry(event.series_id) {
            Entry::Vacant(entry) => {
                self.series_ids.push_back(event.series_id);
                entry.insert(event);
            }
            Entry::Occupied(mut entry) => {
                entry.insert(event);
            }
        }
    }

    fn take_events(&mut self) -> Vec<ReadingEvent> {
        let event_count = self.series_ids.len().min(MAX_EVENTS_PER_INTERVAL);
        self.series_ids.drain(..event_count).filter_map(|id| self.events.remove(&id)).collect()
    }
}

#[derive(Default)]
pub struct ReadingPublisher {
    queues: Mutex<HashMap<Uuid, EventQueue>>,
    has_events: Notify,
}

impl ReadingPublisher {
    /// Queues the latest value of `series`. Call it only after the commit.
    pub fn queue_event(&self, series: Series, received_at: Timestamp) {
        self.lock_queues().entry(series.company_id).or_default().push_event(ReadingEvent {
            device_id: series.device_id,
            series_id: series.public_id,
            metric: series.metric,
            value: series.latest_value,
            unit: series.unit,
            ts: series.latest_ts,
            received_at,
        });
        self.has_events.notify_one();
    }

    /// Runs until it is dropped. The first event after an idle interval is published at once.
    pub async fn publish_events(&self, state: &AppState) {
        loop {
            self.has_events.notified().await;
            for (company_id, event) in self.take_due_events() {
                let signal = Signal::from_event(DEVICE_READERS, &LiveEvent::Reading(event));
                state.live.publish(company_id, signal);
            }
            tokio::time::sleep(PUBLISH_INTERVAL).await;
        }
    }

    fn take_due_events(&self) -> Vec<(Uuid, ReadingEvent)> {
        let mut events = Vec::new();
        let mut queues = self.lock_queues();
        queues.retain(|company_id, queue| {
            events.extend(queue.take_events().into_iter().map(|event| (*company_id, event)));
            !queue.events.is_empty()
        });
        if !queues.is_empty() {
            self.has_events.notify_one();
        }
        events
    }

    fn lock_queues(&self) -> MutexGuard<'_, HashMap<Uuid, EventQueue>> {
        self.queues.lock().unwrap_or_else(PoisonError::into_inner)
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    fn build_event(series_id: Uuid, value: f64) -> ReadingEvent {
        let ts = Timestamp::try_from(0).unwrap();
        let (metric, unit) = ("level".to_owned(), "%".to_owned());
        ReadingEvent { device_id: Uuid::nil(), series_id, metric, value, unit, ts, received_at: ts }
    }

    #[test]
    fn events_of_one_series_coalesce_into_the_last() {
        let mut queue = EventQueue::default();
        for value in [1.0, 2.0, 3.0] {
            queue.push_event(build_event(Uuid::nil(), value));
        }

        let values: Vec<_> = queue.take_events().iter().map(|event| event.value).collect();

        assert_eq!(values, [3.0]);
    }

    #[test]
    fn events_beyond_the_cap_wait_for_the_next_interval() {
        let mut queue = EventQueue::default();
        for _ in 0..MAX_EVENTS_PER_INTERVAL + 5 {
            queue.push_event(build_event(Uuid::new_v4(), 1.0));
        }

        assert_eq!(queue.take_events().len(), MAX_EVENTS_PER_INTERVAL);
        assert_eq!(queue.take_events().len(), 5);
    }
}
