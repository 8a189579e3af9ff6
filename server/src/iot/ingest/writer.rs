//! The writer task: requests that are queued together share one transaction.

use std::sync::Arc;

use tokio::sync::Semaphore;

use super::commit::commit_requests;
use super::events::ReadingPublisher;
use super::service::{IngestReceiver, IngestRequest, Responder};
use crate::state::AppState;

/// A group takes no further request once it has this many readings.
const GROUP_TARGET_SIZE: usize = 500;
/// From this many readings the insert costs more than the commit, so groups run in parallel.
const PARALLEL_GROUP_SIZE: usize = 100;

pub async fn run_ingest_writer(state: AppState, receiver: IngestReceiver) {
    let publisher = Arc::new(ReadingPublisher::default());
    tokio::join!(dispatch_groups(&state, &publisher, receiver), publisher.publish_events(&state));
}

async fn dispatch_groups(
    state: &AppState,
    publisher: &Arc<ReadingPublisher>,
    mut receiver: IngestReceiver,
) {
    // Commits use at most 40% of the connection pool, so that a burst leaves the app its share.
    let connection_count = (state.config.database_pool_size as usize * 2).div_ceil(5);
    let connections = Arc::new(Semaphore::new(connection_count));
    while let Ok(permit) = connections.clone().acquire_owned().await
        && let Some(group) = receive_group(&mut receiver).await
    {
        let is_small = group.reading_count < PARALLEL_GROUP_SIZE;
        let (task_state, publisher) = (state.clone(), publisher.clone());
        let task = state.task_tracker.spawn(async move {
            group.commit(&task_state, &publisher).await;
            drop(permit);
        });
        // Waiting lets the next small requests accumulate into one group.
        if is_small && let Err(error) = task.await {
            tracing::error!(%error, "ingest commit panicked");
        }
    }
}

#[derive(Default)]
struct RequestGroup {
    requests: Vec<IngestRequest>,
    responders: Vec<Responder>,
    reading_count: usize,
}

/// Waits for one request and adds those that are already queued behind it.
async fn receive_group(receiver: &mut IngestReceiver) -> Option<RequestGroup> {
    let mut group = RequestGroup::default();
    group.add_request(receiver.recv().await?);
    while group.reading_count < GROUP_TARGET_SIZE
        && let Ok(queued) = receiver.try_recv()
    {
        group.add_request(queued);
    }
    Some(group)
}

impl RequestGroup {
    fn add_request(&mut self, (request, responder): (IngestRequest, Responder)) {
        self.reading_count += request.readings.len().max(1);
        self.requests.push(request);
        self.responders.push(responder);
    }

    async fn commit(self, state: &AppState, publisher: &ReadingPublisher) {
        let commit = commit_requests(state, publisher, &self.requests);
        let results: Vec<_> = match state.watchdog.abort_on_outage(commit).await {
            Ok(results) => results.into_iter().map(Ok).collect(),
            Err(error) => self.requests.iter().map(|_| Err(error.clone())).collect(),
        };
        for (responder, result) in self.responders.into_iter().zip(results) {
            // `send` fails only when the client has disconnected.
            responder.sender.send(result).ok();
        }
    }
}
