use std::collections::HashMap;
use std::sync::Arc;

use headland_server::{Config, Server};
use serde_json::{Value, json};
use tempfile::TempDir;
use uuid::Uuid;

use super::clock::TestClock;
use super::smtp::{Inbox, ReceivedMail};
use super::{Client, TcpProxy, TestDatabase, get_id};

pub struct TestApp {
    pub server: Server,
    pub anonymous: Client,
    pub clock: Arc<TestClock>,
    pub inbox: Inbox,
    pub smtp_proxy: TcpProxy,
    pub database: TestDatabase,
    /// The environment variables of `server`.
    pub variables: HashMap<String, String>,
    _upload_directory: TempDir,
}

/// A company in `Europe/Lisbon` with all modules enabled.
pub struct TestCompany {
    pub id: String,
    pub admin: Client,
}

impl TestApp {
    pub async fn start() -> Self {
        Self::start_with(TestDatabase::create_migrated().await, &[]).await
    }

    pub async fn start_with_company() -> (Self, TestCompany) {
        let app = Self::start().await;
        let company = app.create_company().await;
        (app, company)
    }

    /// `overrides` adds or replaces environment variables.
    pub async fn start_with(database: TestDatabase, overrides: &[(&str, &str)]) -> Self {
        tracing_subscriber::fmt()
            .with_env_filter("headland_server=warn")
            .with_test_writer()
            .try_init()
            .ok();
        let inbox = Inbox::start().await;
        let smtp_proxy = TcpProxy::start(&inbox.url).await;
        let upload_directory = TempDir::new().unwrap();
        let defaults = [
            ("DATABASE_URL", database.url.as_str()),
            ("DATABASE_POOL_SIZE", "4"),
            ("BIND_ADDRESS", "127.0.0.1:0"),
            ("PUBLIC_URL", "https://headland.example"),
            ("SMTP_URL", smtp_proxy.url.as_str()),
            ("MAIL_FROM", "Headland <no-reply@headland.example>"),
            ("UPLOAD_DIRECTORY", upload_directory.path().to_str().unwrap()),
        ];
        let variables: HashMap<_, _> = defaults
            .iter()
            .chain(overrides)
            .map(|(name, value)| (name.to_string(), value.to_string()))
            .collect();
        let clock = Arc::new(TestClock::default());
        let server = Server::start(Config::from_variables(&variables).unwrap(), clock.clone())
            .await
            .unwrap();
        Self {
            anonymous: Client::new(server.address),
            server,
            clock,
            inbox,
            smtp_proxy,
            database,
            variables,
            _upload_directory: upload_directory,
        }
    }

    /// Starts another server instance with the same configuration, apart from `overrides`.
    pub async fn start_instance(&self, overrides: &[(&str, &str)]) -> Server {
        let mut variables = self.variables.clone();
        variables
            .extend(overrides.iter().map(|(name, value)| (name.to_string(), value.to_string())));
        Server::start(Config::from_variables(&variables).unwrap(), self.clock.clone())
            .await
            .unwrap()
    }

    pub async fn request_sign_in_mail(&self, email: &str) -> ReceivedMail {
        self.anonymous.post("/auth/request", json!({"email": email})).await.expect_status(204);
        self.inbox.take_matching_mail(email, "/links/sign-in").await
    }

    pub async fn sign_in(&self, email: &str) -> Client {
        let code = self.request_sign_in_mail(email).await.get_code();
        let session = self
            .anonymous
            .post("/auth/verify", json!({"email": email, "code": code}))
            .await
            .expect_status(200);
        let mut client = self.anonymous.with_token(&session["token"]);
        client.user_id = get_id(&session["user"]);
        client
    }

    pub async fn create_company(&self) -> TestCompany {
        let user = self.sign_in(&generate_email("admin")).await;
        let body = json!({"name": "Test Agro", "sector": "agriculture", "country": "PT", "timeZone": "Europe/Lisbon"});
        let company = user.create_record("/companies", body).await;
        let mut admin = user.with_header("x-company-id", get_id(&company));
        admin.membership_id = company["membershipId"].as_str().unwrap().to_owned();
        TestCompany { id: get_id(&company), admin }
    }

    /// Invites a new address with `role`, signs it in and leaves its inbox empty.
    pub async fn add_member(&self, company: &TestCompany, role: &str) -> Client {
        let email = generate_email(role);
        let membership = company.invite_member(&email, role).await;
        self.inbox.take_mail(&email).await;
        let mut member = self.sign_in(&email).await.with_header("x-company-id", &company.id);
        member.membership_id = get_id(&membership);
        member
    }
}

impl TestCompany {
    pub async fn invite_member(&self, email: &str, role: &str) -> Value {
        self.admin.create_record("/memberships", json!({"email": email, "role": role})).await
    }

    pub async fn set_modules(&self, modules: &[&str]) {
        self.admin
            .patch(&format!("/companies/{}", self.id), json!({"modules": modules}))
            .await
            .expect_status(200);
    }

    pub async fn update_member(&self, member: &Client, changes: Value) {
        self.admin
            .patch(&format!("/memberships/{}", member.membership_id), changes)
            .await
            .expect_status(200);
    }
}

fn generate_email(role: &str) -> String {
    format!("{role}@{}.example", Uuid::new_v4().simple())
}
