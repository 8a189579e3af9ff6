use std::net::SocketAddr;

use tokio::net::{TcpListener, TcpStream};
use tokio::sync::watch;
use url::Url;

/// A loopback TCP proxy that simulates an outage of the service behind it.
pub struct TcpProxy {
    /// The target URL with the proxy's address.
    pub url: Url,
    availability: watch::Sender<bool>,
}

impl TcpProxy {
    pub async fn start(target_url: &Url) -> Self {
        let target: Vec<SocketAddr> = target_url.socket_addrs(|| Some(5432)).unwrap();
        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let mut url = target_url.clone();
        url.set_host(Some("127.0.0.1")).unwrap();
        url.set_port(Some(listener.local_addr().unwrap().port())).unwrap();
        let (availability, receiver) = watch::channel(true);
        tokio::spawn(async move {
            while let Ok((client, _)) = listener.accept().await {
                tokio::spawn(forward_connection(client, target.clone(), receiver.clone()));
            }
        });
        Self { url, availability }
    }

    /// `false` closes open connections and refuses new ones.
    pub fn set_available(&self, is_available: bool) {
        self.availability.send_replace(is_available);
    }
}

async fn forward_connection(
    mut client: TcpStream,
    target: Vec<SocketAddr>,
    mut availability: watch::Receiver<bool>,
) {
    let forward = async {
        let mut server = TcpStream::connect(target.as_slice()).await?;
        client.set_nodelay(true)?;
        server.set_nodelay(true)?;
        tokio::io::copy_bidirectional(&mut client, &mut server).await
    };
    tokio::select! {
        biased;
        _ = availability.wait_for(|is_available| !is_available) => {}
        _ = forward => {}
    }
}
