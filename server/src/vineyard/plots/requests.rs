use chrono::NaiveDate;
use serde::Deserialize;
use serde_with::rust::{double_option, unwrap_or_skip};
use utoipa::ToSchema;
use uuid::Uuid;
use validator::Validate;

use super::outline::Outline;
use crate::access::Member;
use crate::entities::vineyard::plot::{LonLat, Model as Plot, PlotGeometry};
use crate::http::{ApiError, ApiResult, Text, apply_change, validate_date};
use crate::time::Timestamp;
use crate::vineyard::season::get_default_season_start;

pub const MAX_AREA_HA: f64 = 10_000.0;

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NewPlot {
    pub id: Option<Uuid>,
    #[validate(length(min = 1, max = 120))]
    pub name: Text,
    #[serde(default)]
    #[validate(length(max = 120))]
    pub variety: Text,
    /// Required without an outline; defaults to the outline's geodesic area.
    #[validate(range(exclusive_min = 0.0, max = MAX_AREA_HA))]
    pub area_ha: Option<f64>,
    /// `lat` and `lon` are required without an outline and default to a point inside it.
    #[validate(range(min = -90.0, max = 90.0))]
    pub lat: Option<f64>,
    #[validate(range(min = -180.0, max = 180.0))]
    pub lon: Option<f64>,
    pub geometry: Option<PlotGeometry>,
    /// An outline of one ring, open or closed. Excludes `geometry`.
    pub polygon: Option<Vec<LonLat>>,
    /// Defaults to the latest 1 January in the northern hemisphere and 1 July in the southern.
    #[validate(custom(function = validate_date))]
    pub season_start: Option<NaiveDate>,
}

impl NewPlot {
    pub fn into_plot(self, member: &Member, now: Timestamp) -> ApiResult<Plot> {
        let outline = parse_outline(self.geometry, self.polygon)?;
        let resolve_field = |field, typed: Option<f64>, derive: fn(&Outline) -> f64| {
            typed
                .or(outline.as_ref().map(derive))
                .ok_or_else(|| ApiError::invalid_field(field, "required"))
        };
        let area_ha = resolve_field("areaHa", self.area_ha, |outline| outline.area_ha)?;
        let lat = resolve_field("lat", self.lat, |outline| outline.lat)?;
        let lon = resolve_field("lon", self.lon, |outline| outline.lon)?;
        let today = now.to_date(member.time_zone);
        Ok(Plot {
            id: self.id.unwrap_or_else(Uuid::now_v7),
            company_id: member.company_id,
            name: self.name.into(),
            variety: self.variety.into(),
            area_ha,
            lat,
            lon,
            outline_area_ha: outline.as_ref().map(|outline| outline.area_ha),
            geometry: outline.map(|outline| outline.geometry),
            season_start: self.season_start.unwrap_or_else(|| get_default_season_start(lat, today)),
            archived: false,
            created_at: now,
        })
    }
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
    #[validate(range(exclusive_min = 0.0, max = MAX_AREA_HA))]
    area_ha: Option<f64>,
    #[serde(default, with = "unwrap_or_skip")]
    #[schema(nullable = false)]
    #[validate(range(min = -90.0, max = 90.0))]
    lat: Option<f64>,
    #[serde(default, with = "unwrap_or_skip")]
    #[schema(nullable = false)]
    #[validate(range(min = -180.0, max = 180.0))]
    lon: Option<f64>,
    /// A new outline also moves `lat` and `lon`, and updates `areaHa` unless that was typed.
    #[serde(default, with = "double_option")]
    geometry: Option<Option<PlotGeometry>>,
    /// An outline of one ring, open or closed. Excludes `geometry`.
    #[serde(default, with = "double_option")]
    polygon: Option<Option<Vec<LonLat>>>,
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
    pub fn apply_to(self, mut plot: Plot) -> ApiResult<Plot> {
        if self.geometry.is_some() || self.polygon.is_some() {
            replace_outline(
                &mut plot,
                parse_outline(self.geometry.flatten(), self.polygon.flatten())?,
            );
        }
        apply_change(&mut plot.name, self.name);
        apply_change(&mut plot.variety, self.variety);
        apply_change(&mut plot.area_ha, self.area_ha);
        apply_change(&mut plot.lat, self.lat);
        apply_change(&mut plot.lon, self.lon);
        apply_change(&mut plot.season_start, self.season_start);
        apply_change(&mut plot.archived, self.archived);
        Ok(plot)
    }
}

fn parse_outline(
    geometry: Option<PlotGeometry>,
    polygon: Option<Vec<LonLat>>,
) -> ApiResult<Option<Outline>> {
    let (field, parts) = match (geometry, polygon) {
        (None, None) => return Ok(None),
        (Some(geometry), None) => ("geometry", geometry.coordinates),
        (None, Some(ring)) => ("polygon", vec![vec![ring]]),
        (Some(_), Some(_)) => {
            return Err(ApiError::validation_failed("supply either geometry or polygon, not both")
                .with_field("polygon", "invalid"));
        }
    };
    Outline::from_parts(&parts).map(Some).map_err(|error| {
        ApiError::validation_failed(format!("{field}: {error}")).with_field(field, error.get_code())
    })
}

fn replace_outline(plot: &mut Plot, outline: Option<Outline>) {
    if let Some(outline) = &outline
        && plot.geometry.as_ref() != Some(&outline.geometry)
    {
        let is_area_derived = plot.outline_area_ha == Some(plot.area_ha);
        if is_area_derived {
            plot.area_ha = outline.area_ha;
        }
        (plot.lat, plot.lon) = (outline.lat, outline.lon);
    }
    plot.outline_area_ha = outline.as_ref().map(|outline| outline.area_ha);
    plot.geometry = outline.map(|outline| outline.geometry);
}
