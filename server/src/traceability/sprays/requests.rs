use serde::{Deserialize, Serialize};
use serde_with::rust::{double_option, unwrap_or_skip};
use utoipa::ToSchema;
use uuid::Uuid;
use validator::Validate;

use super::snapshot::{copy_plots, copy_products, derive_fields};
use crate::access::Member;
use crate::companies::load_user_name;
use crate::entities::traceability::spray::Model as Spray;
use crate::http::{ApiResult, Text, apply_change, apply_text_change, convert_optional_text};
use crate::time::Timestamp;
use crate::write::Write;

#[derive(Serialize, Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NewSprayedPlot {
    pub plot_id: Uuid,
    /// Defaults to the plot's area.
    #[validate(range(exclusive_min = 0.0, max = 10_000.0))]
    pub area_ha: Option<f64>,
    /// Defaults to the plot's stage on the day of spraying.
    #[validate(range(min = 0, max = 99))]
    pub bbch: Option<i16>,
    /// Defaults to the reference in the plot's latest spray record. Empty text stores none.
    #[validate(length(max = 200))]
    pub parcel_reference: Option<Text>,
    /// The plot's spraying task. It becomes done and gets this record's id as `sprayId`.
    pub task_id: Option<Uuid>,
}

#[derive(Serialize, Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NewSprayedProduct {
    pub product_id: Uuid,
    /// In the product's `doseUnit`.
    #[validate(range(exclusive_min = 0.0, max = 10_000.0))]
    pub dose: f64,
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NewSpray {
    pub id: Option<Uuid>,
    started_at: Option<Timestamp>,
    /// When spraying ended. Defaults to `X-Occurred-At`.
    sprayed_at: Option<Timestamp>,
    /// 1 to 500 plots.
    #[validate(length(min = 1, max = 500), nested)]
    plots: Vec<NewSprayedPlot>,
    /// 1 to 20 products.
    #[validate(length(min = 1, max = 20), nested)]
    products: Vec<NewSprayedProduct>,
    /// Defaults to the caller's name.
    #[validate(length(max = 200))]
    operator_name: Option<Text>,
    #[validate(length(max = 200))]
    target: Option<Text>,
    #[validate(length(max = 2000))]
    note: Option<Text>,
}

impl NewSpray {
    pub async fn into_spray(self, write: &Write, member: &Member, id: Uuid) -> ApiResult<Spray> {
        let sprayed_at = self.sprayed_at.unwrap_or(write.occurred_at);
        let date = sprayed_at.to_date(member.time_zone);
        let operator_name = match convert_optional_text(self.operator_name) {
            Some(name) => name,
            None => load_user_name(write, member).await?,
        };
        let spray = Spray {
            id,
            company_id: member.company_id,
            started_at: self.started_at,
            sprayed_at,
            date,
            plots: copy_plots(write, self.plots, &[], date).await?,
            products: copy_products(write, self.products, &[]).await?,
            plot_ids: Vec::new(),
            product_ids: Vec::new(),
            operator_name,
            target: convert_optional_text(self.target),
            note: convert_optional_text(self.note),
            no_entry_until: sprayed_at,
            harvest_from: date,
            copper_kg_per_ha: 0.0,
            user_id: member.user.id,
            deleted: false,
            created_at: write.state.now(),
        };
        derive_fields(spray, write.state.now())
    }
}

#[derive(Default, Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SprayChanges {
    #[serde(default, with = "double_option")]
    started_at: Option<Option<Timestamp>>,
    #[serde(default, with = "unwrap_or_skip")]
    #[schema(nullable = false)]
    sprayed_at: Option<Timestamp>,
    /// Replaces the list. A plot that stays keeps the values that its entry omits.
    #[serde(default, with = "unwrap_or_skip")]
    #[schema(nullable = false)]
    #[validate(length(min = 1, max = 500), nested)]
    plots: Option<Vec<NewSprayedPlot>>,
    /// Replaces the list. A product that stays keeps the values that were copied from it.
    #[serde(default, with = "unwrap_or_skip")]
    #[schema(nullable = false)]
    #[validate(length(min = 1, max = 20), nested)]
    products: Option<Vec<NewSprayedProduct>>,
    #[serde(default, with = "unwrap_or_skip")]
    #[schema(nullable = false)]
    #[validate(length(min = 1, max = 200))]
    operator_name: Option<Text>,
    #[serde(default, with = "double_option")]
    #[validate(length(max = 200))]
    target: Option<Option<Text>>,
    #[serde(default, with = "double_option")]
    #[validate(length(max = 2000))]
    note: Option<Option<Text>>,
    /// `false` restores a deleted record.
    #[serde(default, with = "unwrap_or_skip")]
    #[schema(nullable = false)]
    deleted: Option<bool>,
}

impl SprayChanges {
    pub fn for_deletion() -> Self {
        Self { deleted: Some(true), ..Self::default() }
    }

    pub async fn apply_to(
        self,
        write: &Write,
        member: &Member,
        mut spray: Spray,
    ) -> ApiResult<Spray> {
        if let Some(sprayed_at) = self.sprayed_at {
            spray.sprayed_at = sprayed_at;
            spray.date = sprayed_at.to_date(member.time_zone);
        }
        if let Some(plots) = self.plots {
            spray.plots = copy_plots(write, plots, &spray.plots.0, spray.date).await?;
        }
        if let Some(products) = self.products {
            spray.products = copy_products(write, products, &spray.products.0).await?;
        }
        apply_change(&mut spray.started_at, self.started_at);
        apply_change(&mut spray.operator_name, self.operator_name);
        apply_text_change(&mut spray.target, self.target);
        apply_text_change(&mut spray.note, self.note);
        apply_change(&mut spray.deleted, self.deleted);
        derive_fields(spray, write.state.now())
    }
}
