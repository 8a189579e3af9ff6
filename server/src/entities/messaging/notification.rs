use chrono::NaiveDate;
use sea_orm::FromJsonQueryResult;
use sea_orm::entity::prelude::*;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::thread::TargetModule;
use crate::entities::iot::alert::AlertDirection;
use crate::time::Timestamp;

#[derive(Clone, Debug, PartialEq, DeriveEntityModel, Serialize, ToSchema)]
#[sea_orm(table_name = "notifications")]
#[serde(rename_all = "camelCase")]
#[schema(as = NotificationFields)]
pub struct Model {
    #[sea_orm(primary_key, auto_increment = false)]
    pub id: Uuid,
    pub company_id: Uuid,
    /// The recipient.
    pub membership_id: Uuid,
    pub kind: NotificationKind,
    pub content: NotificationContent,
    /// Null for a trip that was taken from the recipient, who can no longer open it.
    #[schema(required)]
    pub target_type: Option<NotificationTargetType>,
    #[schema(required)]
    pub target_id: Option<Uuid>,
    #[serde(skip)]
    pub target_module: Option<TargetModule>,
    /// Events of one kind with the same key share a notification until it is read.
    #[serde(skip)]
    pub group_key: Option<String>,
    /// The event with the lowest rank supplies the content and the target of its group.
    #[serde(skip)]
    pub group_rank: f64,
    #[serde(skip)]
    pub group_target_ids: Vec<Uuid>,
    /// False when the recipient chose e-mail only.
    #[serde(skip)]
    pub in_inbox: bool,
    #[serde(skip)]
    pub mail_pending: bool,
    #[schema(required)]
    pub read_at: Option<Timestamp>,
    /// When the latest event was stored.
    pub at: Timestamp,
}

/// The values that describe an event, as they were when it happened.
#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, FromJsonQueryResult, ToSchema)]
#[serde(tag = "kind", rename_all = "snake_case")]
pub enum NotificationContent {
    #[serde(rename_all = "camelCase")]
    AlertOpened {
        alert_id: Uuid,
        device_name: String,
        metric: String,
        value: f64,
        unit: String,
        direction: AlertDirection,
        limit_value: f64,
    },
    #[serde(rename_all = "camelCase")]
    DeviceOffline {
        device_name: String,
        last_seen: Timestamp,
    },
    /// `date` is the day on whose morning the night ends.
    #[serde(rename_all = "camelCase")]
    Frost {
        plot_name: String,
        date: NaiveDate,
        t_min: f64,
    },
    #[serde(rename_all = "camelCase")]
    TaskAssigned {
        title: String,
        due_date: NaiveDate,
        series_id: Option<Uuid>,
    },
    TripAssigned {
        trip: NotifiedTrip,
    },
    TripChanged {
        trip: NotifiedTrip,
    },
    TripCancelled {
        trip: NotifiedTrip,
        cause: CancellationCause,
    },
    #[serde(rename_all = "camelCase")]
    StopFailed {
        trip: NotifiedTrip,
        stop_id: Uuid,
        address: String,
        fail_reason: String,
    },
    #[serde(rename_all = "camelCase")]
    StopReportReceived {
        trip: NotifiedTrip,
        stop_report_id: Uuid,
        driver_name: String,
    },
    #[serde(rename_all = "camelCase")]
    Mention {
        comment_id: Uuid,
        author_name: String,
        target_label: String,
        excerpt: String,
    },
}

#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NotifiedTrip {
    pub vehicle_plate: String,
    pub planned_date: NaiveDate,
    /// `HH:MM` in the company's time zone.
    #[schema(required)]
    pub planned_start_time: Option<String>,
}

#[derive(Clone, Copy, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum CancellationCause {
    Cancelled,
    /// A manager ended the trip early.
    Aborted,
    /// Another driver has the trip.
    Reassigned,
}

#[derive(
    Clone,
    Copy,
    Debug,
    PartialEq,
    Eq,
    PartialOrd,
    Ord,
    EnumIter,
    DeriveActiveEnum,
    Serialize,
    Deserialize,
    ToSchema,
)]
#[sea_orm(rs_type = "String", db_type = "Text", rename_all = "snake_case")]
#[serde(rename_all = "snake_case")]
pub enum NotificationKind {
    AlertOpened,
    DeviceOffline,
    Frost,
    TaskAssigned,
    TripAssigned,
    TripChanged,
    TripCancelled,
    StopFailed,
    StopReportReceived,
    Mention,
}

#[derive(
    Clone, Copy, Debug, PartialEq, Eq, EnumIter, DeriveActiveEnum, Serialize, Deserialize, ToSchema,
)]
#[sea_orm(rs_type = "String", db_type = "Text", rename_all = "snake_case")]
#[serde(rename_all = "snake_case")]
pub enum NotificationTargetType {
    Task,
    Trip,
    Device,
    Plot,
}

#[derive(Clone, Copy, Debug, EnumIter, DeriveRelation)]
pub enum Relation {}

impl ActiveModelBehavior for ActiveModel {}
