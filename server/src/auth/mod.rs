//! Sign-in by e-mailed code or link, sessions, and the user's own profile.

mod challenges;
mod links;
mod profile;
mod sessions;
mod sign_in;

use crate::http::ApiRouter;
use crate::jobs::ScheduledJob;

pub const JOBS: &[ScheduledJob] = &[
    ScheduledJob {
        name: "delete_expired_challenges",
        schedule: "0 7 * * * *",
        run: |state| Box::pin(challenges::delete_expired_challenges(state)),
    },
    ScheduledJob {
        name: "delete_expired_sessions",
        schedule: "0 8 * * * *",
        run: |state| Box::pin(sessions::delete_expired_sessions(state)),
    },
];

pub fn build_routes() -> ApiRouter {
    sign_in::build_routes()
        .merge(links::build_routes())
        .merge(profile::build_routes())
        .merge(sessions::build_routes())
}
