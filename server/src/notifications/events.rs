//! The functions that other modules call, inside the write that causes the event.

use chrono::NaiveDate;
use uuid::Uuid;

use super::{Event, EventTarget, dispatch_events};
use crate::entities::iot::alert::{AlertState, Model as Alert};
use crate::entities::iot::device::Model as Device;
use crate::entities::messaging::notification::{
    CancellationCause, NotificationContent as Content, NotificationTargetType as TargetType,
    NotifiedTrip,
};
use crate::entities::messaging::thread::TargetModule;
use crate::entities::task::{Model as Task, TaskStatus};
use crate::entities::transport::{stop, stop_report, trip, vehicle};
use crate::entities::vineyard::plot::Model as Plot;
use crate::http::ApiResult;
use crate::records::find_record;
use crate::write::Write;

fn build_device_event(company_id: Uuid, id: Uuid, content: Content) -> Event {
    let target = EventTarget { r#type: TargetType::Device, id, module: TargetModule::Iot };
    Event { company_id, addressee_id: None, target: Some(target), content }
}

/// `alerts` holds new alerts with the names of their devices. One that is already closed, because
/// its whole excursion arrived late, notifies nobody.
pub async fn notify_opened_alerts(write: &mut Write, alerts: &[(&Alert, &str)]) -> ApiResult<()> {
    let build_event = |(alert, device_name): &(&Alert, &str)| {
        let content = Content::AlertOpened {
            alert_id: alert.id,
            device_name: device_name.to_string(),
            metric: alert.metric.clone(),
            value: alert.value,
            unit: alert.unit.clone(),
            direction: alert.direction,
            limit_value: alert.limit_value,
        };
        (alert.state != AlertState::Closed)
            .then(|| build_device_event(alert.company_id, alert.device_id, content))
    };
    let events = alerts.iter().filter_map(build_event).collect();
    dispatch_events(write, events).await
}

pub async fn notify_offline_devices(write: &mut Write, devices: &[Device]) -> ApiResult<()> {
    let build_event = |device: &Device| {
        let content = Content::DeviceOffline {
            device_name: device.name.clone(),
            last_seen: device.last_seen?,
        };
        Some(build_device_event(device.company_id, device.id, content))
    };
    let events = devices.iter().filter_map(build_event).collect();
    dispatch_events(write, events).await
}

/// `t_min` is the forecast minimum, in °C, of the night that ends on `date`.
pub async fn notify_frost(
    write: &mut Write,
    plot: &Plot,
    date: NaiveDate,
    t_min: f64,
) -> ApiResult<()> {
    let target =
        EventTarget { r#type: TargetType::Plot, id: plot.id, module: TargetModule::Vineyard };
    let event = Event {
        company_id: plot.company_id,
        addressee_id: None,
        target: Some(target),
        content: Content::Frost { plot_name: plot.name.clone(), date, t_min },
    };
    dispatch_events(write, vec![event]).await
}

/// `tasks` are new or have a new assignee. Only the open ones notify.
pub async fn notify_task_assignees(write: &mut Write, tasks: &[Task]) -> ApiResult<()> {
    let events = tasks.iter().filter_map(build_assignment_event).collect();
    dispatch_events(write, events).await
}

fn build_assignment_event(task: &Task) -> Option<Event> {
    if task.deleted || matches!(task.status, TaskStatus::Done | TaskStatus::Cancelled) {
        return None;
    }
    let module = TargetModule::from_task(task);
    Some(Event {
        company_id: task.company_id,
        addressee_id: Some(task.assignee_id?),
        target: Some(EventTarget { r#type: TargetType::Task, id: task.id, module }),
        content: Content::TaskAssigned {
            title: task.title.clone(),
            due_date: task.due_date,
            series_id: task.series_id,
        },
    })
}

#[derive(Clone, Copy)]
pub enum TripNotice<'a> {
    Assigned,
    Changed,
    Cancelled(CancellationCause),
    StopFailed(&'a stop::Model),
    StopsReported(&'a stop_report::Model),
}

/// For `CancellationCause::Reassigned`, `record` is the trip as its former driver last saw it.
pub async fn notify_trip_event(
    write: &mut Write,
    record: &trip::Model,
    notice: TripNotice<'_>,
) -> ApiResult<()> {
    let company_id = record.company_id;
    let vehicle =
        find_record::<vehicle::Entity>(&write.transaction, company_id, record.vehicle_id).await?;
    let trip = NotifiedTrip {
        vehicle_plate: vehicle.plate,
        planned_date: record.planned_date,
        planned_start_time: record.planned_start_time.clone(),
    };
    let driver_id = Some(record.driver_membership_id);
    let (addressee_id, content) = match notice {
        TripNotice::Assigned => (driver_id, Content::TripAssigned { trip }),
        TripNotice::Changed => (driver_id, Content::TripChanged { trip }),
        TripNotice::Cancelled(cause) => (driver_id, Content::TripCancelled { trip, cause }),
        TripNotice::StopFailed(stop) => {
            let (stop_id, address) = (stop.id, stop.address.clone());
            let fail_reason = stop.fail_reason.clone().unwrap_or_default();
            (None, Content::StopFailed { trip, stop_id, address, fail_reason })
        }
        TripNotice::StopsReported(report) => {
            let driver_name = report.driver_name.clone();
            (None, Content::StopReportReceived { trip, stop_report_id: report.id, driver_name })
        }
    };
    let is_reassigned = matches!(notice, TripNotice::Cancelled(CancellationCause::Reassigned));
    let target = (!is_reassigned).then_some(EventTarget {
        r#type: TargetType::Trip,
        id: record.id,
        module: TargetModule::Transport,
    });
    dispatch_events(write, vec![Event { company_id, addressee_id, target, content }]).await
}
