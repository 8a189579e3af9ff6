use sea_orm::entity::prelude::*;

use super::sugar_settings::SugarUnit;

#[derive(Clone, Debug, PartialEq, DeriveEntityModel)]
#[sea_orm(table_name = "ripeness_targets")]
pub struct Model {
    #[sea_orm(primary_key, auto_increment = false)]
    pub plot_id: Uuid,
    pub company_id: Uuid,
    pub target_sugar: Option<f64>,
    pub sugar_unit: SugarUnit,
}

#[derive(Clone, Copy, Debug, EnumIter, DeriveRelation)]
pub enum Relation {}

impl ActiveModelBehavior for ActiveModel {}
