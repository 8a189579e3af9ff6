//! Refreshes the weather and the outlook of every plot in use when its cache expires.

use std::collections::HashSet;

use futures_util::{StreamExt, stream};
use sea_orm::EntityTrait;

use super::refresh::{JOB_RETRY_DELAY, acquire_lease, publish_refresh, refresh_plot};
use crate::database::build_statement;
use crate::entities::vineyard::plot::{Entity as Plots, Model as Plot};
use crate::http::ApiResult;
use crate::jobs::ScheduledJob;
use crate::state::AppState;

pub const JOBS: &[ScheduledJob] = &[ScheduledJob {
    name: "refresh_weather",
    schedule: "*/10 * * * * *",
    run: |state| Box::pin(refresh_due_plots(state)),
}];

/// Leaves request permits and database connections for the requests of users.
const CONCURRENT_PLOT_COUNT: usize = 2;

/// Claims a batch by postponing it, so that a crashed instance's plots become due again.
const CLAIM_SQL: &str = "
    WITH due AS MATERIALIZED (
        SELECT plots.* FROM weather_caches
        JOIN plots ON plots.id = weather_caches.plot_id
        JOIN companies ON companies.id = plots.company_id
        WHERE due_at <= $1 AND NOT plots.archived AND companies.modules @> '\"vineyard\"'
        ORDER BY due_at LIMIT 100
        FOR NO KEY UPDATE OF weather_caches SKIP LOCKED
    )
    UPDATE weather_caches SET due_at = $2 FROM due WHERE plot_id = due.id RETURNING due.*";

async fn refresh_due_plots(state: AppState) -> ApiResult<()> {
    let _guard = state.weather.job_lock.lock().await;
    while !state.shutdown.is_cancelled() {
        let now = state.now();
        let claim = build_statement(CLAIM_SQL, [now.into(), (now + JOB_RETRY_DELAY).into()]);
        let plots = Plots::find().from_raw_sql(claim).all(&state.database).await?;
        if plots.is_empty() {
            break;
        }
        refresh_batch(&state, plots).await;
    }
    Ok(())
}

/// Publishes one event per company. A plot that fails does not stop the others.
async fn refresh_batch(state: &AppState, plots: Vec<Plot>) {
    let mut changed_company_ids = HashSet::new();
    let mut results = stream::iter(plots)
        .map(|plot| async move { (refresh_unless_leased(state, &plot).await, plot) })
        .buffer_unordered(CONCURRENT_PLOT_COUNT);
    while let Some((result, plot)) = results.next().await {
        match result {
            Ok(has_changed) => changed_company_ids.extend(has_changed.then_some(plot.company_id)),
            Err(error) => tracing::error!(plot_id = %plot.id, %error, "weather refresh failed"),
        }
    }
    for company_id in changed_company_ids {
        publish_refresh(state, company_id);
    }
}

async fn refresh_unless_leased(state: &AppState, plot: &Plot) -> ApiResult<bool> {
    match acquire_lease(state, plot.id).await? {
        Some(cache) => refresh_plot(state, plot, cache, None).await,
        None => Ok(false),
    }
}
