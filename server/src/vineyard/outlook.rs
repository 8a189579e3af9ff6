//! A plot's outlook: the figures and risks that lists and the dashboard show, stored whenever the plot, its
//! records or its weather change.

use sea_orm::sea_query::OnConflict;
use sea_orm::{EntityTrait, IntoActiveModel, Iterable};

use super::analysis::accumulation::Accumulation;
use super::analysis::indices::{compute_huglin_index, compute_winkler_index};
use super::analysis::totals::compute_totals;
use super::phenology::load_plot_records;
use super::risks::{assess_risks, save_assessment};
use super::season::{DateRange, add_days, get_comparison_range, get_previous_season, get_season};
use super::vintage::Vintage;
use super::weather::{FORECAST_DAY_COUNT, WeatherSeries, load_cache, load_series, request_history};
use crate::companies::find_company;
use crate::entities::vineyard::phenology_record::Model as PhenologyRecord;
use crate::entities::vineyard::plot::Model as Plot;
use crate::entities::vineyard::plot_outlook::{Column, Entity as Outlooks, Model as Outlook};
use crate::http::{ApiError, ApiResult};
use crate::time::Timestamp;
use crate::write::Write;

pub const CURVE_STEP_COUNT: usize = 8;
const MAX_CALIBRATION_YEAR_COUNT: u32 = 5;

/// Returns the days of weather that the outlook and the risks of `plot` depend on.
pub fn get_outlook_range(plot: &Plot, records: &[PhenologyRecord], now: Timestamp) -> DateRange {
    let utc_date = now.0.date_naive();
    let vintage = Vintage::from_date(plot.lat, utc_date);
    let first_vintage = records
        .iter()
        .map(|record| vintage.with_date(record.date))
        .filter(|recorded| *recorded >= vintage.subtract_years(MAX_CALIBRATION_YEAR_COUNT))
        .fold(vintage.subtract_years(1), Vintage::min);
    DateRange {
        start: first_vintage.start.min(get_comparison_range(plot.season_start, now).start),
        end: add_days(utc_date, FORECAST_DAY_COUNT),
    }
}

/// Recomputes the outlook from cached weather and returns whether it changed. `write` must hold
/// the lock of `plot`.
pub async fn update_outlook(write: &mut Write, plot: &Plot) -> ApiResult<bool> {
    let database = &write.transaction;
    let now = write.state.now();
    let company = find_company(database, plot.company_id).await?;
    let time_zone = company.time_zone.parse().map_err(ApiError::internal)?;
    let cache = load_cache(database, plot.id).await?;
    let records = load_plot_records(database, plot.id).await?;
    let range = get_outlook_range(plot, &records, now);
    let series = load_series(database, plot, &cache, range, time_zone, now).await?;
    request_history(write, &cache, range.start).await?;

    let assessment =
        assess_risks(plot, &records, &series, cache.get_local_time(now, time_zone).time());
    let has_new_risks = save_assessment(write, plot, assessment).await?;
    let has_new_figures = save_outlook(write, compute_outlook(plot, &series)).await?;
    Ok(has_new_risks || has_new_figures)
}

async fn save_outlook(write: &Write, outlook: Outlook) -> ApiResult<bool> {
    let has_changed = match Outlooks::find_by_id(outlook.plot_id).one(&write.transaction).await? {
        Some(old) => old != outlook,
        None => outlook.gdd.is_some(),
    };
    if has_changed {
        Outlooks::insert(outlook.into_active_model())
            .on_conflict(
                OnConflict::column(Column::PlotId).update_columns(Column::iter()).to_owned(),
            )
            .exec_without_returning(&write.transaction)
            .await?;
    }
    Ok(has_changed)
}

fn compute_outlook(plot: &Plot, series: &WeatherSeries) -> Outlook {
    let season = get_season(plot.season_start, series.today);
    let totals = compute_totals(series, season);
    let current = Accumulation::new(series, season);
    let previous = Accumulation::new(series, get_previous_season(plot.season_start, series.today));
    let comparison = current.compare_with(&previous);
    let day_count = current.get_elapsed_day_count();
    let sample_curve = |accumulation: &Accumulation| {
        let steps = 1..=CURVE_STEP_COUNT;
        steps.map(|step| accumulation.get_sum(day_count * step / CURVE_STEP_COUNT)).collect()
    };
    Outlook {
        plot_id: plot.id,
        company_id: plot.company_id,
        season_end: season.end,
        gdd: totals.gdd,
        gdd_difference: comparison.gdd_difference,
        days_ahead: comparison.days_ahead,
        rain_mm: totals.rain_mm,
        missing_day_count: totals.missing_day_count as i32,
        winkler_index: compute_winkler_index(series, plot.lat, season).value,
        huglin_index: compute_huglin_index(series, plot.lat, season).and_then(|index| index.value),
        gdd_curve: totals.gdd.map_or_else(Vec::new, |_| sample_curve(&current)),
        previous_gdd_curve: comparison
            .previous_gdd
            .map_or_else(Vec::new, |_| sample_curve(&previous)),
    }
}
