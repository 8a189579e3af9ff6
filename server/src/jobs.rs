//! Scheduled jobs. Every instance runs every job, so a job must be idempotent and claim its rows
//! with `SKIP LOCKED` or a single statement.

use std::pin::Pin;

use tokio_cron_scheduler::{Job, JobScheduler, JobSchedulerError};

use crate::http::ApiResult;
use crate::state::AppState;
use crate::{attachments, auth, iot, notifications, vineyard, website};

type JobFuture = Pin<Box<dyn Future<Output = ApiResult<()>> + Send>>;

pub struct ScheduledJob {
    pub name: &'static str,
    /// Cron expression in UTC, starting with the seconds field.
    pub schedule: &'static str,
    pub run: fn(AppState) -> JobFuture,
}

fn list_jobs() -> impl Iterator<Item = &'static ScheduledJob> {
    [attachments::JOBS, auth::JOBS, iot::JOBS, notifications::JOBS, vineyard::JOBS, website::JOBS]
        .into_iter()
        .flatten()
}

pub async fn start_scheduler(state: &AppState) -> Result<JobScheduler, JobSchedulerError> {
    let scheduler = JobScheduler::new().await?;
    for job in list_jobs() {
        let state = state.clone();
        let cron_job = Job::new_async(job.schedule, move |_, _| {
            let state = state.clone();
            Box::pin(async move {
                let run = (job.run)(state.clone());
                if let Err(error) = state.watchdog.abort_on_outage(run).await {
                    tracing::error!(job = job.name, %error, "scheduled job failed");
                }
            })
        })?;
        scheduler.add(cron_job).await?;
    }
    scheduler.start().await?;
    Ok(scheduler)
}

pub async fn run_job(state: &AppState, name: &str) -> Result<(), String> {
    let job =
        list_jobs().find(|job| job.name == name).ok_or_else(|| format!("unknown job {name:?}"))?;
    (job.run)(state.clone()).await.map_err(|error| error.to_string())
}
