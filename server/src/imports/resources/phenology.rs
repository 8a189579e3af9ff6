use std::collections::{BTreeSet, HashMap, HashSet};

use chrono::NaiveDate;
use sea_orm::sea_query::Expr;
use sea_orm::{DerivePartialModel, QueryFilter, QuerySelect};
use serde_json::json;
use uuid::Uuid;

use super::{Importer, classify_row};
use crate::access::{Member, Permission};
use crate::entities::vineyard::phenology_record::{
    Column, Entity as PhenologyRecords, Model as PhenologyRecord,
};
use crate::entities::vineyard::plot::Entity as Plots;
use crate::http::{ApiError, ApiResult};
use crate::imports::fields::ImportField;
use crate::imports::headers::{FieldHeaders, PHENOLOGY_HEADERS};
use crate::imports::result::ImportRowStatus;
use crate::imports::values::RequestBody;
use crate::records::{lock_record, select_in_company};
use crate::state::AppState;
use crate::time::Timestamp;
use crate::vineyard::outlook::update_outlook;
use crate::vineyard::phenology::requests::NewPhenologyRecord;
use crate::words::split_words;
use crate::write::Write;

/// By convention, a plot has reached a stage when half of its plants have.
const DEFAULT_PERCENT: i16 = 50;

#[derive(DerivePartialModel)]
#[sea_orm(entity = "Plots")]
struct PlotName {
    id: Uuid,
    name: String,
    archived: bool,
}

#[derive(Default)]
pub struct PhenologyImporter {
    plot_ids: HashSet<Uuid>,
    plots_by_name: HashMap<Vec<String>, Vec<PlotName>>,
}

impl PhenologyImporter {
    /// Uses the row's plot id when the company has that plot, and otherwise its plot name. Among
    /// namesakes, a current plot precedes an archived one, and the exact spelling any other.
    fn resolve_plot(&self, body: &RequestBody) -> ApiResult<Uuid> {
        let typed_id = body.get_text(ImportField::PlotId);
        let id = typed_id.and_then(|id| Uuid::try_parse(id).ok());
        if let Some(id) = id.filter(|id| self.plot_ids.contains(id)) {
            return Ok(id);
        }
        let Some(name) = body.get_text(ImportField::Plot).or(typed_id) else {
            return Err(ApiError::invalid_field("plot", "required"));
        };
        let rank_plot = |plot: &PlotName| (plot.archived, plot.name != name);
        let mut plots: Vec<_> =
            self.plots_by_name.get(&split_words(name)).into_iter().flatten().collect();
        plots.sort_by_key(|plot| rank_plot(plot));
        match plots[..] {
            [] => Err(ApiError::invalid_field("plot", "not_found")),
            [best, next, ..] if rank_plot(best) == rank_plot(next) => {
                Err(ApiError::invalid_field("plot", "ambiguous_plot"))
            }
            [best, ..] => Ok(best.id),
        }
    }
}

impl Importer for PhenologyImporter {
    type Record = PhenologyRecord;

    const PERMISSION: Permission = Permission::ManageVineyard;
    const FIELDS: FieldHeaders = PHENOLOGY_HEADERS;

    async fn load(state: &AppState, member: &Member) -> ApiResult<Self> {
        let select = select_in_company::<Plots>(member.company_id).into_partial_model::<PlotName>();
        let mut importer = Self::default();
        for plot in select.all(&state.database).await? {
            importer.plot_ids.insert(plot.id);
            importer.plots_by_name.entry(split_words(&plot.name)).or_default().push(plot);
        }
        Ok(importer)
    }

    fn list_required_fields(supplied: &[ImportField]) -> &'static [ImportField] {
        if supplied.contains(&ImportField::PlotId) {
            &[ImportField::Date, ImportField::Bbch]
        } else {
            &[ImportField::Plot, ImportField::Date, ImportField::Bbch]
        }
    }

    fn build_record(
        &self,
        mut body: RequestBody,
        member: &Member,
        now: Timestamp,
    ) -> ApiResult<PhenologyRecord> {
        body.set_value(ImportField::PlotId, json!(self.resolve_plot(&body)?));
        body.set_default(ImportField::Percent, DEFAULT_PERCENT.into());
        Ok(body.parse_request::<NewPhenologyRecord>()?.into_record(member, now, now))
    }

    /// A row exists when its plot has that stage on that date. Within a file, rows must agree in
    /// every value.
    async fn classify_records(
        write: &Write,
        _: &Member,
        records: &mut [PhenologyRecord],
    ) -> ApiResult<Vec<ImportRowStatus>> {
        let stored_keys: Vec<(Uuid, NaiveDate, i16)> =
            select_in_company::<PhenologyRecords>(write.company_id)
                .filter(Expr::cust("NOT deleted"))
                .select_only()
                .columns([Column::PlotId, Column::Date, Column::Bbch])
                .into_tuple()
                .all(&write.transaction)
                .await?;
        let stored_keys: HashSet<_> = stored_keys.into_iter().collect();
        let mut seen_keys = HashSet::new();
        let statuses = records.iter().map(|record| {
            let key = (record.plot_id, record.date, record.bbch);
            let row_key = (key, record.percent, &record.note);
            classify_row(stored_keys.contains(&key), row_key, &mut seen_keys)
        });
        Ok(statuses.collect())
    }

    async fn store_records(write: &mut Write, records: &[PhenologyRecord]) -> ApiResult<()> {
        write.insert_many(records).await?;
        let plot_ids: BTreeSet<_> = records.iter().map(|record| record.plot_id).collect();
        for plot_id in plot_ids {
            let plot = lock_record::<Plots>(write, plot_id).await?;
            update_outlook(write, &plot).await?;
        }
        Ok(())
    }
}
