use chrono::NaiveDate;
use sea_orm::entity::prelude::*;

#[derive(Clone, Debug, PartialEq, DeriveEntityModel)]
#[sea_orm(table_name = "plot_outlooks")]
pub struct Model {
    #[sea_orm(primary_key, auto_increment = false)]
    pub plot_id: Uuid,
    pub company_id: Uuid,
    pub season_end: NaiveDate,
    pub gdd: Option<f64>,
    pub gdd_difference: Option<f64>,
    pub days_ahead: Option<i32>,
    pub rain_mm: Option<f64>,
    pub missing_day_count: i32,
    pub winkler_index: Option<f64>,
    pub huglin_index: Option<f64>,
    /// Cumulative GDD at equal steps through the elapsed season. Empty when `gdd` is `None`.
    pub gdd_curve: Vec<f64>,
    /// The previous season at the same steps. Empty when `gdd_difference` is `None`.
    pub previous_gdd_curve: Vec<f64>,
}

#[derive(Clone, Copy, Debug, EnumIter, DeriveRelation)]
pub enum Relation {}

impl ActiveModelBehavior for ActiveModel {}
