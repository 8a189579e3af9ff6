use chrono::NaiveDate;
use sea_orm::entity::prelude::*;

use crate::time::Timestamp;

/// What has been fetched for a plot. A trigger inserts the row together with the plot.
#[derive(Clone, Debug, Default, PartialEq, DeriveEntityModel)]
#[sea_orm(table_name = "weather_caches")]
pub struct Model {
    #[sea_orm(primary_key, auto_increment = false)]
    pub plot_id: Uuid,
    pub time_zone: Option<String>,
    pub utc_offset_seconds: Option<i32>,
    pub fetched_at: Option<Timestamp>,
    pub expires_at: Option<Timestamp>,
    /// Set while the latest fetch has a failed request.
    pub failed_at: Option<Timestamp>,
    /// The days from `archive_start` to `archive_end` are settled and are not requested again.
    pub archive_start: Option<NaiveDate>,
    pub archive_end: Option<NaiveDate>,
}

#[derive(Clone, Copy, Debug, EnumIter, DeriveRelation)]
pub enum Relation {}

impl ActiveModelBehavior for ActiveModel {}
