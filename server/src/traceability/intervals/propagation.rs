//! Updates the records that depend on a plot's treatments.

use chrono::NaiveDate;
use sea_orm::sea_query::{Expr, LockType};
use sea_orm::{ColumnTrait, EntityTrait, QueryFilter, QueryOrder, QuerySelect, Select};
use uuid::Uuid;

use super::treatment::find_harvest_allowed_from;
use super::{HarvestCheck, TreatmentScope};
use crate::access::Member;
use crate::database::build_statement;
use crate::entities::task::{self, TaskType};
use crate::entities::traceability::lot;
use crate::entities::transport::trip;
use crate::http::ApiResult;
use crate::records::select_in_company;
use crate::transport::publish_trip_change;
use crate::write::Write;

const OPEN_TRIPS_SQL: &str = "
    SELECT * FROM trips
    WHERE company_id = $1 AND status IN ('planned', 'in_progress')
      AND id IN (SELECT trip_id FROM stops WHERE plot_id = ANY($2) AND NOT deleted)";

/// Call after storing a change to the treatments of `plot_ids`, while holding `lock_intervals`.
pub async fn apply_treatment_change(
    write: &mut Write,
    member: &Member,
    plot_ids: Vec<Uuid>,
) -> ApiResult<()> {
    if plot_ids.is_empty() {
        return Ok(());
    }
    update_harvest_flags(write, member, &plot_ids).await?;
    let statement = build_statement(OPEN_TRIPS_SQL, [write.company_id.into(), plot_ids.into()]);
    for trip in trip::Entity::find().from_raw_sql(statement).all(&write.transaction).await? {
        publish_trip_change(write, &trip);
    }
    Ok(())
}

fn select_for_update<E: EntityTrait>(company_id: Uuid, plot_ids: &[Uuid]) -> Select<E> {
    select_in_company(company_id)
        .filter(Expr::cust_with_values("plot_id = ANY($1) AND NOT deleted", [plot_ids.to_vec()]))
        .order_by_asc(Expr::col("id"))
        .lock(LockType::NoKeyUpdate)
}

async fn update_harvest_flags(
    write: &mut Write,
    member: &Member,
    plot_ids: &[Uuid],
) -> ApiResult<()> {
    let now = write.state.now();
    let lots = select_for_update::<lot::Entity>(write.company_id, plot_ids)
        .all(&write.transaction)
        .await?;
    let tasks: Vec<_> = select_for_update::<task::Entity>(write.company_id, plot_ids)
        .filter(task::Column::Type.eq(TaskType::Harvest))
        .all(&write.transaction)
        .await?
        .into_iter()
        .filter_map(|task| Some((task.get_harvest(now, member.time_zone)?, task)))
        .collect();
    let dates = lots.iter().map(|lot| lot.date).chain(tasks.iter().map(|((_, date), _)| *date));
    let Some(earliest_date) = dates.min() else {
        return Ok(());
    };
    let scope = TreatmentScope::new(member, now, Some(plot_ids.to_vec()));
    let treatments = scope.load_treatments(&write.transaction, earliest_date).await?;
    let find_allowed_from = |plot_id: Uuid, date: NaiveDate| {
        find_harvest_allowed_from(treatments.get_treatments(plot_id), date)
    };

    for old in lots {
        let check = HarvestCheck { allowed_from: old.harvest_allowed_from, flagged: old.flagged }
            .update_interval(find_allowed_from(old.plot_id, old.date));
        let lot = lot::Model {
            harvest_allowed_from: check.allowed_from,
            flagged: check.flagged,
            ..old.clone()
        };
        write.update(&old, lot).await?;
    }
    for ((plot_id, date), old) in tasks {
        let check = HarvestCheck { allowed_from: old.harvest_allowed_from, flagged: old.flagged }
            .update_interval(find_allowed_from(plot_id, date));
        let task = task::Model {
            harvest_allowed_from: check.allowed_from,
            flagged: check.flagged,
            ..old.clone()
        };
        write.update(&old, task).await?;
    }
    Ok(())
}
