use std::collections::HashMap;

use chrono::NaiveDate;
use sea_orm::sea_query::Expr;
use sea_orm::{ColumnTrait, ConnectionTrait, EntityTrait, QueryFilter, QueryOrder};
use uuid::Uuid;

use crate::database::build_statement;
use crate::entities::vineyard::phenology_record::{
    Column, Entity as PhenologyRecords, Model as PhenologyRecord,
};
use crate::entities::vineyard::plot::Model as Plot;
use crate::http::ApiResult;
use crate::vineyard::season::get_season_start;

const CURRENT_STAGES_SQL: &str = "
    SELECT latest.*
    FROM unnest($1::uuid[], $2::date[]) AS seasons (plot_id, start_date),
    LATERAL (
        SELECT * FROM phenology_records
        WHERE plot_id = seasons.plot_id AND NOT deleted
          AND date BETWEEN seasons.start_date AND $3::date
        ORDER BY date DESC, recorded_at DESC, id DESC LIMIT 1
    ) AS latest";

/// Returns, by plot id, the latest record up to `last_date` in the season that contains `today`.
pub async fn load_current_stages(
    database: &impl ConnectionTrait,
    plots: &[Plot],
    today: NaiveDate,
    last_date: NaiveDate,
) -> ApiResult<HashMap<Uuid, PhenologyRecord>> {
    let (plot_ids, start_dates): (Vec<_>, Vec<_>) =
        plots.iter().map(|plot| (plot.id, get_season_start(plot.season_start, today))).unzip();
    let statement = build_statement(
        CURRENT_STAGES_SQL,
        [plot_ids.into(), start_dates.into(), last_date.into()],
    );
    let records = PhenologyRecords::find().from_raw_sql(statement).all(database).await?;
    Ok(records.into_iter().map(|record| (record.plot_id, record)).collect())
}

/// Returns the plot's records of all seasons, oldest first.
pub async fn load_plot_records(
    database: &impl ConnectionTrait,
    plot_id: Uuid,
) -> ApiResult<Vec<PhenologyRecord>> {
    Ok(PhenologyRecords::find()
        .filter(Column::PlotId.eq(plot_id))
        .filter(Expr::cust("NOT deleted"))
        .order_by_asc(Column::Date)
        .order_by_asc(Column::RecordedAt)
        .all(database)
        .await?)
}
