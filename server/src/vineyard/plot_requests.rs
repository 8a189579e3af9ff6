use chrono::NaiveDate;
use serde::Deserialize;
use serde_with::rust::unwrap_or_skip;
use utoipa::ToSchema;
use uuid::Uuid;
use validator::Validate;

use crate::entities::vineyard::plot::Model as Plot;
use crate::http::{Text, apply_change, validate_date};

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NewPlot {
    pub id: Option<Uuid>,
    #[validate(length(min = 1, max = 120))]
    pub name: Text,
    #[serde(default)]
    #[validate(length(max = 120))]
    pub variety: Text,
    #[validate(range(exclusive_min = 0.0, max = 10_000.0))]
    pub area_ha: f64,
    #[validate(range(min = -90.0, max = 90.0))]
    pub lat: f64,
    #[validate(range(min = -180.0, max = 180.0))]
    pub lon: f64,
    /// Defaults to the latest 1 January in the northern hemisphere and 1 July in the southern.
    #[validate(custom(function = validate_date))]
    pub season_start: Option<NaiveDate>,
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PlotChanges {
    #[serde(default, with = "unwrap_or_skip")]
    #[schema(nullable = false)]
    #[validate(length(min = 1, max = 120))]
    name: Option<Text>,
    #[serde(default, with = "unwrap_or_skip")]
    #[schema(nullable = false)]
    #[validate(length(max = 120))]
    variety: Option<Text>,
    #[serde(default, with = "unwrap_or_skip")]
    #[schema(nullable = false)]
    #[validate(range(exclusive_min = 0.0, max = 10_000.0))]
    area_ha: Option<f64>,
    #[serde(default, with = "unwrap_or_skip")]
    #[schema(nullable = false)]
    #[validate(range(min = -90.0, max = 90.0))]
    lat: Option<f64>,
    #[serde(default, with = "unwrap_or_skip")]
    #[schema(nullable = false)]
    #[validate(range(min = -180.0, max = 180.0))]
    lon: Option<f64>,
    #[serde(default, with = "unwrap_or_skip")]
    #[schema(nullable = false)]
    #[validate(custom(function = validate_date))]
    season_start: Option<NaiveDate>,
    /// `false` restores an archived plot.
    #[serde(default, with = "unwrap_or_skip")]
    #[schema(nullable = false)]
    archived: Option<bool>,
}

impl PlotChanges {
    pub fn apply_to(self, mut plot: Plot) -> Plot {
        apply_change(&mut plot.name, self.name);
        apply_change(&mut plot.variety, self.variety);
        apply_change(&mut plot.area_ha, self.area_ha);
        apply_change(&mut plot.lat, self.lat);
        apply_change(&mut plot.lon, self.lon);
        apply_change(&mut plot.season_start, self.season_start);
        apply_change(&mut plot.archived, self.archived);
        plot
    }
}
