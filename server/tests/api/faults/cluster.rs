//! Restarts of a PostgreSQL cluster that the test creates from PostgreSQL's own programs.

use std::ffi::OsString;
use std::os::unix::fs::{MetadataExt, chown};
use std::os::unix::process::CommandExt;
use std::process::Command;
use std::{env, fs};

use tempfile::TempDir;

use super::load::WriteLoad;
use crate::support::{TestApp, TestDatabase};

/// PostgreSQL refuses to run as root, so under root it runs as `nobody`.
const UNPRIVILEGED_USER_ID: u32 = 65534;

/// Listens only on a Unix socket in its own directory, and stops with this value.
struct PrivateCluster {
    directory: TempDir,
    user_id: u32,
}

impl PrivateCluster {
    async fn create() -> Self {
        // A socket path is limited to about 100 bytes, which `TMPDIR` can exceed.
        let directory = TempDir::new_in("/tmp").unwrap();
        let user_id = match directory.path().metadata().unwrap().uid() {
            0 => UNPRIVILEGED_USER_ID,
            user_id => user_id,
        };
        chown(&directory, Some(user_id), None).unwrap();
        let cluster = Self { directory, user_id };
        let options = "--username=postgres --auth=trust --encoding=UTF8 --locale=C --no-sync";
        cluster.run_pg_ctl(&["init", "-o", options]).await;
        cluster
    }

    fn get_url(&self) -> String {
        format!(
            "postgres://postgres@localhost:5432/postgres?host={}",
            self.directory.path().display()
        )
    }

    async fn start(&self) {
        let options = format!("-F -h '' -p 5432 -k {}", self.directory.path().display());
        self.run_pg_ctl(&["start", "--log=postgres.log", "-o", &options]).await;
    }

    async fn run_pg_ctl(&self, arguments: &[&str]) {
        let mut command = tokio::process::Command::from(self.build_pg_ctl(arguments));
        let output = command.output().await.expect("PostgreSQL's pg_ctl is on PATH");
        assert!(output.status.success(), "{}", String::from_utf8_lossy(&output.stderr));
    }

    fn build_pg_ctl(&self, arguments: &[&str]) -> Command {
        let mut command = Command::new("pg_ctl");
        command
            .args(arguments)
            .env("PGDATA", self.directory.path().join("data"))
            .env("PATH", build_search_path())
            .current_dir(&self.directory)
            .uid(self.user_id);
        command
    }
}

impl Drop for PrivateCluster {
    fn drop(&mut self) {
        self.build_pg_ctl(&["stop", "--mode", "immediate"]).output().ok();
    }
}

/// Debian and Ubuntu keep `pg_ctl` outside `PATH`.
fn build_search_path() -> OsString {
    let path = env::var_os("PATH").unwrap_or_default();
    let versions = fs::read_dir("/usr/lib/postgresql").into_iter().flatten().flatten();
    let directories = versions.map(|version| version.path().join("bin"));
    env::join_paths(env::split_paths(&path).chain(directories)).unwrap()
}

async fn check_restart_under_load(shutdown_mode: &str) {
    let cluster = PrivateCluster::create().await;
    cluster.start().await;
    let overrides = [("DATABASE_URL", &*cluster.get_url())];
    let app = TestApp::start_with(TestDatabase::create_empty().await, &overrides).await;
    let load = WriteLoad::new(&app).await;

    load.run_during(app.server.address, async {
        cluster.run_pg_ctl(&["stop", "--mode", shutdown_mode]).await;
        load.wait_for_failures().await;
        cluster.start().await;
        load.wait_for_successes().await;
    })
    .await;

    load.expect_only_503_failures();
    load.expect_each_write_stored_once(app.server.address).await;
}

#[tokio::test]
async fn writes_survive_a_database_restart() {
    check_restart_under_load("fast").await;
}

#[tokio::test]
async fn writes_survive_a_database_crash() {
    check_restart_under_load("immediate").await;
}
