use std::hash::{DefaultHasher, Hash, Hasher};

use headland_migration::{Migrator, MigratorTrait, list_migrations};
use sea_orm::{ConnectOptions, ConnectionTrait, Database, DatabaseConnection};
use url::Url;
use uuid::Uuid;

use super::wait_until;

const DEFAULT_DATABASE_URL: &str = "postgres://postgres@127.0.0.1:5432/postgres";

/// A database on the server at `DATABASE_URL`, dropped with this value.
pub struct TestDatabase {
    name: String,
    pub url: Url,
}

fn build_url(database_name: &str) -> Url {
    let base = std::env::var("DATABASE_URL").unwrap_or_else(|_| DEFAULT_DATABASE_URL.to_owned());
    let mut url = Url::parse(&base).expect("DATABASE_URL is a URL");
    url.set_path(database_name);
    url
}

async fn connect_to(database_name: &str) -> DatabaseConnection {
    let mut options = ConnectOptions::new(build_url(database_name));
    options.max_connections(1).sqlx_logging(false);
    Database::connect(options).await.expect("PostgreSQL answers at DATABASE_URL")
}

async fn execute_as_admin(sql: &str) {
    let connection = connect_to("postgres").await;
    connection.execute_unprepared(sql).await.unwrap();
    connection.close().await.unwrap();
}

/// Returns the name of a migrated template, which is created once per set of migrations.
async fn ensure_template() -> String {
    let mut hasher = DefaultHasher::new();
    list_migrations().hash(&mut hasher);
    let name = format!("headland_template_{:x}", hasher.finish());

    let admin = connect_to("postgres").await;
    let execute = async |sql: String| admin.execute_unprepared(&sql).await.unwrap();
    execute(format!("SELECT pg_advisory_lock(hashtext('{name}'))")).await;
    if execute(format!("SELECT FROM pg_database WHERE datname = '{name}'")).await.rows_affected()
        == 0
    {
        execute(format!("DROP DATABASE IF EXISTS {name}_partial WITH (FORCE)")).await;
        execute(format!("CREATE DATABASE {name}_partial")).await;
        let template = connect_to(&format!("{name}_partial")).await;
        Migrator::up(&template, None).await.unwrap();
        template.close().await.unwrap();
        execute(format!("ALTER DATABASE {name}_partial RENAME TO {name}")).await;
    }
    admin.close().await.unwrap();
    name
}

impl TestDatabase {
    pub async fn create_migrated() -> Self {
        Self::create_from(&ensure_template().await).await
    }

    pub async fn create_empty() -> Self {
        Self::create_from("template0").await
    }

    async fn create_from(template: &str) -> Self {
        let name = format!("headland_test_{}", Uuid::now_v7().simple());
        execute_as_admin(&format!("CREATE DATABASE {name} TEMPLATE {template}")).await;
        Self { url: build_url(&name), name }
    }

    pub async fn connect(&self) -> DatabaseConnection {
        connect_to(&self.name).await
    }

    /// Returns the number of rows that `sql` selected or changed.
    pub async fn execute_sql(&self, sql: &str) -> u64 {
        let connection = self.connect().await;
        let row_count = connection.execute_unprepared(sql).await.unwrap().rows_affected();
        connection.close().await.unwrap();
        row_count
    }

    /// Waits until `sql` selects a row.
    pub async fn wait_for_row(&self, sql: &str) {
        let connection = self.connect().await;
        let find_row = async || {
            let row_count = connection.execute_unprepared(sql).await.unwrap().rows_affected();
            (row_count > 0).then_some(())
        };
        wait_until(sql, find_row).await;
    }
}

impl Drop for TestDatabase {
    fn drop(&mut self) {
        let sql = format!("DROP DATABASE {} WITH (FORCE)", self.name);
        // The test's own runtime cannot be blocked on from inside `drop`.
        let thread = std::thread::spawn(move || {
            let runtime = tokio::runtime::Builder::new_current_thread().enable_all().build();
            runtime.unwrap().block_on(execute_as_admin(&sql));
        });
        thread.join().ok();
    }
}
