//! Forward-only schema migrations. Each file in `sql/` is one migration, applied in name order
//! inside a transaction. A released file is never edited or renamed.

use include_dir::{Dir, include_dir};
pub use sea_orm_migration::MigratorTrait;
use sea_orm_migration::prelude::*;

static SQL_DIRECTORY: Dir = include_dir!("$CARGO_MANIFEST_DIR/sql");

#[derive(Hash)]
pub struct SqlMigration {
    name: &'static str,
    sql: &'static str,
}

impl MigrationName for SqlMigration {
    fn name(&self) -> &str {
        self.name
    }
}

#[async_trait::async_trait]
impl MigrationTrait for SqlMigration {
    async fn up(&self, manager: &SchemaManager) -> Result<(), DbErr> {
        manager.get_connection().execute_unprepared(self.sql).await?;
        Ok(())
    }
}

pub fn list_migrations() -> Vec<SqlMigration> {
    let mut migrations: Vec<_> = SQL_DIRECTORY
        .files()
        .map(|file| SqlMigration {
            name: file
                .path()
                .file_stem()
                .and_then(|stem| stem.to_str())
                .expect("migration file name is UTF-8"),
            sql: file.contents_utf8().expect("migration file is UTF-8"),
        })
        .collect();
    migrations.sort_by_key(|migration| migration.name);
    migrations
}

pub struct Migrator;

impl MigratorTrait for Migrator {
    fn migrations() -> Vec<Box<dyn MigrationTrait>> {
        list_migrations()
            .into_iter()
            .map(|migration| Box::new(migration) as Box<dyn MigrationTrait>)
            .collect()
    }
}
