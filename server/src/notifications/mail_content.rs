//! The text of notification e-mails, in the recipient's language and the company's time zone.

use chrono::NaiveDate;
use rust_i18n::t;

use super::Recipient;
use crate::access::Member;
use crate::config::Config;
use crate::entities::iot::alert::AlertDirection;
use crate::entities::messaging::notification::{
    CancellationCause, Model as Notification, NotificationContent as Content,
    NotificationTargetType, NotifiedTrip,
};
use crate::http::ApiResult;
use crate::iot::get_metric_label;
use crate::locale::localize_number;
use crate::mail::{Mail, MailContent, MailItem, MailLink};

const MAX_LISTED_ITEMS: usize = 20;
const INBOX_PATH: &str = "notifications";

/// Translates `notification_mail.<key>`.
macro_rules! translate {
    ($locale:expr, $key:expr $(, $name:ident = $value:expr)*) => {
        t!(format!("notification_mail.{}", $key), locale = $locale $(, $name = $value)*).into_owned()
    };
}

/// One notification links to its record. Several are listed, each with its own link.
pub fn build_notification_mail(
    config: &Config,
    recipient: &Recipient,
    notifications: &[Notification],
) -> ApiResult<Mail> {
    let member = &recipient.member;
    let locale = member.user.locale.as_str();
    let build_url =
        |path: &str| format!("{}/links/{path}?companyId={}", config.public_url, member.company_id);
    let build_item = |notification: &Notification| {
        let (title, detail) = describe_notification(notification, member);
        MailItem { title, detail, url: build_url(&build_app_path(notification)) }
    };

    let (title, paragraph, link, items) = if let [notification] = notifications {
        let MailItem { title, detail, url } = build_item(notification);
        (title, detail, MailLink { label: translate!(locale, "open_record"), url }, Vec::new())
    } else {
        let items: Vec<_> = notifications.iter().take(MAX_LISTED_ITEMS).map(build_item).collect();
        let count = notifications.len();
        let title = translate!(locale, "digest.title", title = items[0].title, count = count - 1);
        let key = if count > items.len() { "digest.truncated" } else { "digest.detail" };
        let paragraph = translate!(locale, key, count = count, listed_count = items.len());
        let link = MailLink { label: translate!(locale, "open_inbox"), url: build_url(INBOX_PATH) };
        (title, paragraph, link, items)
    };
    let content = MailContent {
        locale: locale.to_owned(),
        subject: format!("{title} · {}", recipient.company_name),
        heading: if items.is_empty() { title } else { recipient.company_name.clone() },
        paragraphs: vec![paragraph],
        code: None,
        link,
        footer: translate!(locale, "footer", company = recipient.company_name),
    };
    content.into_mail_with_items(&member.user.email, &items)
}

fn build_app_path(notification: &Notification) -> String {
    match notification.target_type.zip(notification.target_id) {
        Some((NotificationTargetType::Task, id)) => format!("tasks/{id}"),
        Some((NotificationTargetType::Trip, id)) => format!("trips/{id}"),
        Some((NotificationTargetType::Device, id)) => format!("devices/{id}"),
        Some((NotificationTargetType::Plot, id)) => format!("plots/{id}"),
        None => INBOX_PATH.to_owned(),
    }
}

/// Returns the title and the detail line.
fn describe_notification(notification: &Notification, member: &Member) -> (String, String) {
    let locale = member.user.locale.as_str();
    let count = notification.group_target_ids.len();
    let plural = if count > 1 { "other" } else { "one" };
    match &notification.content {
        Content::AlertOpened {
            device_name, metric, value, unit, direction, limit_value, ..
        } => {
            let value = format_quantity(*value, unit, locale);
            let limit = format_quantity(*limit_value, unit, locale);
            let key = match direction {
                AlertDirection::Above => "alert.above",
                AlertDirection::Below => "alert.below",
            };
            (
                translate!(locale, "alert.title", device = device_name, value = value),
                translate!(locale, key, metric = get_metric_label(metric, locale), limit = limit),
            )
        }
        Content::DeviceOffline { device_name, last_seen } => {
            let date = format_date(last_seen.to_date(member.time_zone), locale);
            let time = last_seen.0.with_timezone(&member.time_zone).format("%H:%M");
            (
                translate!(locale, "offline.title", device = device_name),
                translate!(locale, "offline.detail", date = date, time = time),
            )
        }
        Content::Frost { plot_name, date, t_min } => {
            let (date, t_min) = (format_date(*date, locale), format_quantity(*t_min, "°C", locale));
            (
                translate!(locale, format!("frost.{plural}"), plot = plot_name, count = count),
                translate!(locale, "frost.detail", plot = plot_name, date = date, t_min = t_min),
            )
        }
        Content::TaskAssigned { title, due_date, .. } => {
            let date = format_date(*due_date, locale);
            (
                translate!(locale, format!("task.{plural}"), title = title, count = count),
                translate!(locale, format!("task.detail_{plural}"), title = title, date = date),
            )
        }
        Content::TripAssigned { trip } => {
            (translate!(locale, "trip.assigned"), format_trip(trip, locale))
        }
        Content::TripChanged { trip } => {
            (translate!(locale, "trip.changed"), format_trip(trip, locale))
        }
        Content::TripCancelled { trip, cause } => {
            let key = match cause {
                CancellationCause::Cancelled => "trip.cancelled",
                CancellationCause::Aborted => "trip.aborted",
                CancellationCause::Reassigned => "trip.reassigned",
            };
            (translate!(locale, key), format_trip(trip, locale))
        }
        Content::StopFailed { trip, address, fail_reason, .. } => (
            translate!(locale, "stop_failed", address = address),
            format!("{fail_reason} · {}", format_trip(trip, locale)),
        ),
        Content::StopReportReceived { trip, driver_name, .. } => {
            (translate!(locale, "stop_report", driver = driver_name), format_trip(trip, locale))
        }
        Content::Mention { author_name, target_label, excerpt, .. } => (
            translate!(locale, "mention", author = author_name, target = target_label),
            excerpt.clone(),
        ),
    }
}

fn format_date(date: NaiveDate, locale: &str) -> String {
    date.format(&translate!(locale, "date_format")).to_string()
}

/// Rounds to three decimals, which removes the noise of a unit conversion.
fn format_quantity(value: f64, unit: &str, locale: &str) -> String {
    let rounded = format!("{value:.3}");
    let number = localize_number(rounded.trim_end_matches('0').trim_end_matches('.'), locale);
    format!("{number}\u{a0}{unit}").trim_end().to_owned()
}

fn format_trip(trip: &NotifiedTrip, locale: &str) -> String {
    let date = format_date(trip.planned_date, locale);
    match &trip.planned_start_time {
        Some(time) => format!("{} · {date}, {time}", trip.vehicle_plate),
        None => format!("{} · {date}", trip.vehicle_plate),
    }
}
