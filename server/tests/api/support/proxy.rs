use std::net::SocketAddr;

use tokio::net::{TcpListener, TcpStream};
use tokio::sync::watch;
use url::Url;

#[derive(Clone, Copy, PartialEq)]
pub enum ProxyMode {
    Forward,
    /// Closes open connections and new ones.
    Close,
    /// Keeps open connections and accepts new ones, but forwards nothing.
    Stall,
    /// Forwards new connections, and leaves stalled ones stalled.
    ForwardNew,
}

/// A loopback TCP proxy that simulates an outage of the service behind it.
pub struct TcpProxy {
    /// The target URL with the proxy's address.
    pub url: Url,
    mode: watch::Sender<ProxyMode>,
}

impl TcpProxy {
    pub async fn start(target_url: &Url) -> Self {
        let target: Vec<SocketAddr> = target_url.socket_addrs(|| Some(5432)).unwrap();
        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let mut url = target_url.clone();
        url.set_host(Some("127.0.0.1")).unwrap();
        url.set_port(Some(listener.local_addr().unwrap().port())).unwrap();
        let (mode, receiver) = watch::channel(ProxyMode::Forward);
        tokio::spawn(async move {
            while let Ok((client, _)) = listener.accept().await {
                tokio::spawn(forward_connection(client, target.clone(), receiver.clone()));
            }
        });
        Self { url, mode }
    }

    /// `false` closes open connections and refuses new ones.
    pub fn set_available(&self, is_available: bool) {
        self.set_mode(if is_available { ProxyMode::Forward } else { ProxyMode::Close });
    }

    pub fn set_mode(&self, mode: ProxyMode) {
        self.mode.send_replace(mode);
    }
}

async fn forward_connection(
    mut client: TcpStream,
    target: Vec<SocketAddr>,
    mut mode: watch::Receiver<ProxyMode>,
) {
    let forward = async {
        let mut server = TcpStream::connect(target.as_slice()).await?;
        client.set_nodelay(true)?;
        server.set_nodelay(true)?;
        tokio::io::copy_bidirectional(&mut client, &mut server).await
    };
    tokio::pin!(forward);
    loop {
        let is_stalled = tokio::select! {
            biased;
            is_stalled = wait_for_mode(&mut mode, ProxyMode::Stall) => is_stalled,
            _ = &mut forward => false,
        };
        if !is_stalled || !wait_for_mode(&mut mode, ProxyMode::Forward).await {
            return;
        }
    }
}

/// Returns `false` when the connection must close instead.
async fn wait_for_mode(receiver: &mut watch::Receiver<ProxyMode>, expected: ProxyMode) -> bool {
    let result = receiver.wait_for(|mode| [expected, ProxyMode::Close].contains(mode)).await;
    result.is_ok_and(|mode| *mode == expected)
}
