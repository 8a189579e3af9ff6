use std::process::ExitCode;
use std::sync::Arc;

use headland_server::{Config, Server, SystemClock, render_openapi};
use tracing_subscriber::EnvFilter;

const USAGE: &str = "Usage: headland-server [openapi]

Without arguments, applies migrations and serves the API; configuration is read from
environment variables. `openapi` prints the OpenAPI document.";

#[tokio::main]
async fn main() -> ExitCode {
    let result = match std::env::args().nth(1).as_deref() {
        None => run_server().await,
        Some("openapi") => {
            println!("{}", render_openapi());
            Ok(())
        }
        Some(argument) => Err(format!("unknown argument {argument:?}\n\n{USAGE}").into()),
    };
    match result {
        Ok(()) => ExitCode::SUCCESS,
        Err(error) => {
            eprintln!("headland-server: {error}");
            ExitCode::FAILURE
        }
    }
}

async fn run_server() -> Result<(), Box<dyn std::error::Error>> {
    let config = Config::from_variables(&std::env::vars().collect())?;
    tracing_subscriber::fmt()
        .json()
        .flatten_event(true)
        .with_span_list(false)
        .with_env_filter(EnvFilter::new(&config.log_filter))
        .init();

    let server = Server::start(config, Arc::new(SystemClock)).await?;
    wait_for_termination_signal().await?;
    server.shut_down().await;
    Ok(())
}

#[cfg(unix)]
async fn wait_for_termination_signal() -> std::io::Result<()> {
    use tokio::signal::unix::{SignalKind, signal};

    let mut terminate = signal(SignalKind::terminate())?;
    tokio::select! {
        result = tokio::signal::ctrl_c() => result,
        _ = terminate.recv() => Ok(()),
    }
}

#[cfg(not(unix))]
async fn wait_for_termination_signal() -> std::io::Result<()> {
    tokio::signal::ctrl_c().await
}
