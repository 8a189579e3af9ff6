//! The fields that a column can fill.

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::words::contains_word;

/// Named as in the resource's create request. `plot` is a plot's name.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum ImportField {
    Name,
    TaxId,
    Email,
    Phone,
    Address,
    Plate,
    Kind,
    CapacityKg,
    InspectionExpiryDate,
    Active,
    Variety,
    AreaHa,
    Lat,
    Lon,
    SeasonStart,
    Geometry,
    Plot,
    PlotId,
    Bbch,
    Date,
    Percent,
    Note,
}

#[derive(Clone, Copy, PartialEq)]
pub enum ValueKind {
    /// Several columns are joined with `separator`.
    Text {
        separator: &'static str,
    },
    /// Digits that a spreadsheet may have damaged by treating them as a number.
    Identifier,
    Email,
    Quantity,
    Coordinate,
    Stage,
    Date,
    Boolean,
    Geometry,
}

impl ValueKind {
    pub fn is_number(self) -> bool {
        matches!(self, Self::Quantity | Self::Coordinate | Self::Stage)
    }
}

impl ImportField {
    pub fn get_name(self) -> String {
        serde_json::json!(self).as_str().unwrap_or_default().to_owned()
    }

    pub fn from_name(name: &str) -> Option<Self> {
        serde_json::from_value(name.into()).ok()
    }

    pub fn get_kind(self) -> ValueKind {
        match self {
            Self::Name | Self::Plate | Self::Kind | Self::Plot | Self::PlotId | Self::Note => {
                ValueKind::Text { separator: " " }
            }
            Self::Address | Self::Variety => ValueKind::Text { separator: ", " },
            Self::TaxId | Self::Phone => ValueKind::Identifier,
            Self::Email => ValueKind::Email,
            Self::CapacityKg | Self::AreaHa | Self::Percent => ValueKind::Quantity,
            Self::Lat | Self::Lon => ValueKind::Coordinate,
            Self::Bbch => ValueKind::Stage,
            Self::InspectionExpiryDate | Self::SeasonStart | Self::Date => ValueKind::Date,
            Self::Active => ValueKind::Boolean,
            Self::Geometry => ValueKind::Geometry,
        }
    }

    /// Returns the factor that converts the folded `unit` to the field's own unit.
    pub fn find_unit_factor(self, unit: &str) -> Option<f64> {
        let units: &[(&str, f64)] = match self {
            Self::AreaHa => &[
                ("ha has hectare hectares hectarea hectareas ettari", 1.0),
                ("m2 mq sqm", 0.0001),
                ("ac acre acres acreage acri", 0.404_685_642_24),
            ],
            Self::CapacityKg => &[
                ("kg kgs kilos", 1.0),
                ("t tn tonne tonnes toneladas tonnellate", 1000.0),
                ("lb lbs", 0.453_592_37),
            ],
            _ => &[],
        };
        units.iter().find(|(names, _)| contains_word(names, unit)).map(|(_, factor)| *factor)
    }
}
