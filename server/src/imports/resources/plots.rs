use std::collections::HashSet;

use rust_i18n::t;
use sea_orm::{ColumnTrait, QueryFilter, QuerySelect};

use super::{Importer, classify_row};
use crate::access::{Member, Permission};
use crate::entities::vineyard::plot::{Column, Entity as Plots, Model as Plot, PlotGeometry};
use crate::http::ApiResult;
use crate::imports::fields::ImportField;
use crate::imports::headers::{FieldHeaders, PLOT_HEADERS};
use crate::imports::limits::{Limit, PLOT_LIMIT};
use crate::imports::result::ImportRowStatus;
use crate::imports::values::RequestBody;
use crate::records::select_in_company;
use crate::time::Timestamp;
use crate::vineyard::plots::requests::NewPlot;
use crate::words::split_words;
use crate::write::Write;

/// Five decimals of a degree are about one metre.
const LOCATION_SCALE: f64 = 1e5;

#[derive(Default)]
pub struct PlotImporter;

fn round_location(lat: f64, lon: f64) -> [i64; 2] {
    [lat, lon].map(|degrees| (degrees * LOCATION_SCALE).round() as i64)
}

impl Importer for PlotImporter {
    type Record = Plot;

    const PERMISSION: Permission = Permission::ManageVineyard;
    const FIELDS: FieldHeaders = PLOT_HEADERS;
    const ROW_LIMIT: Limit = PLOT_LIMIT;

    fn list_required_fields(supplied: &[ImportField]) -> &'static [ImportField] {
        if supplied.contains(&ImportField::Geometry) {
            &[]
        } else {
            &[ImportField::AreaHa, ImportField::Lat, ImportField::Lon]
        }
    }

    /// A plot without a name keeps an empty one until `classify_records` numbers it.
    fn build_record(
        &self,
        mut body: RequestBody,
        member: &Member,
        now: Timestamp,
    ) -> ApiResult<Plot> {
        let name = body.get_text(ImportField::Name).unwrap_or_default().to_owned();
        body.set_default(ImportField::Name, "unnamed".into());
        Ok(Plot { name, ..body.parse_request::<NewPlot>()?.into_plot(member, now)? })
    }

    /// A duplicate has the same location and, if the file names it, the same name.
    async fn classify_records(
        write: &Write,
        member: &Member,
        plots: &mut [Plot],
    ) -> ApiResult<Vec<ImportRowStatus>> {
        let stored_plots: Vec<(String, f64, f64)> = select_in_company::<Plots>(write.company_id)
            .filter(Column::Archived.eq(false))
            .select_only()
            .columns([Column::Name, Column::Lat, Column::Lon])
            .into_tuple()
            .all(&write.transaction)
            .await?;
        let mut used_names: HashSet<_> = plots.iter().map(|plot| plot.name.clone()).collect();
        let mut stored_keys = HashSet::new();
        for (name, lat, lon) in stored_plots {
            let location = round_location(lat, lon);
            stored_keys.extend([(split_words(&name), location), (Vec::new(), location)]);
            used_names.insert(name);
        }

        let locale = &member.user.locale;
        let mut free_names = (1..)
            .map(|number: u32| {
                t!("import.plot_name", locale = locale, number = number).into_owned()
            })
            .filter(|name| !used_names.contains(name));
        let mut seen_keys = HashSet::new();
        let statuses = plots.iter_mut().map(|plot| {
            let key = (split_words(&plot.name), round_location(plot.lat, plot.lon));
            // Plots that were pinned at one point of the estate differ in their other values.
            let row_key = (key.clone(), plot.variety.clone(), plot.area_ha.to_bits());
            let status = classify_row(stored_keys.contains(&key), row_key, &mut seen_keys);
            if status == ImportRowStatus::New && plot.name.is_empty() {
                plot.name = free_names.next().unwrap_or_default();
            }
            status
        });
        Ok(statuses.collect())
    }

    async fn store_records(write: &mut Write, plots: &[Plot]) -> ApiResult<()> {
        write.insert_many(plots).await
    }

    fn get_geometry(plot: &Plot) -> Option<&PlotGeometry> {
        plot.geometry.as_ref()
    }
}
