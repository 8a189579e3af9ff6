use std::net::SocketAddr;
use std::process::Stdio;

use serde_json::Value;
use tokio::io::{AsyncBufReadExt, BufReader};
use tokio::process::{Child, Command};
use tokio::task::JoinHandle;

use crate::support::TestApp;

/// The server's binary as a child process, which ends with this value.
pub struct ServerProcess {
    pub address: SocketAddr,
    child: Child,
    error_lines: JoinHandle<Vec<String>>,
}

impl ServerProcess {
    /// Starts another instance with the configuration of `app` and the default pool size.
    pub async fn start(app: &TestApp) -> Self {
        let mut child = Command::new(env!("CARGO_BIN_EXE_headland-server"))
            .env_clear()
            .envs(&app.variables)
            .env_remove("DATABASE_POOL_SIZE")
            .env("RUST_LOG", "error,headland_server::server=info")
            .stdout(Stdio::piped())
            .kill_on_drop(true)
            .spawn()
            .unwrap();
        let mut log_lines = BufReader::new(child.stdout.take().unwrap()).lines();
        let address = loop {
            let line = log_lines.next_line().await.unwrap().expect("server logs its address");
            if let Some(address) = serde_json::from_str::<Value>(&line).unwrap()["address"].as_str()
            {
                break address.parse().unwrap();
            }
        };
        let error_lines = tokio::spawn(async move {
            let mut lines = Vec::new();
            while let Ok(Some(line)) = log_lines.next_line().await {
                println!("{line}");
                lines.push(line);
            }
            lines
        });
        Self { address, child, error_lines }
    }

    /// Kills the process and returns what it logged at error level.
    pub async fn collect_error_lines(mut self) -> Vec<String> {
        self.kill().await;
        self.error_lines.await.unwrap()
    }

    /// Sends SIGKILL and waits for the exit.
    pub async fn kill(&mut self) {
        self.child.kill().await.unwrap();
    }
}
