use serde::Serialize;
use utoipa::ToSchema;

#[derive(Default, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct IngestResult {
    pub accepted_count: usize,
    /// Readings whose metric and timestamp were already stored.
    pub duplicate_count: usize,
    pub rejected: Vec<RejectedReading>,
    /// Why a webhook event or a tracker message was ignored.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub skipped: Option<IngestSkipReason>,
}

impl From<IngestSkipReason> for IngestResult {
    fn from(reason: IngestSkipReason) -> Self {
        Self { skipped: Some(reason), ..Self::default() }
    }
}

#[derive(Serialize, ToSchema)]
pub struct RejectedReading {
    /// Index of the reading in the request.
    pub index: usize,
    pub code: RejectionCode,
}

#[derive(Clone, Copy, Debug, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
#[schema(as = ReadingRejectionCode)]
pub enum RejectionCode {
    InvalidReading,
    InvalidMetric,
    InvalidValue,
    InvalidUnit,
    InvalidTimestamp,
    TimestampInSeconds,
    TimestampTooOld,
    TimestampInFuture,
    UnitMismatch,
    TooManyMetrics,
}

#[derive(Clone, Copy, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum IngestSkipReason {
    MalformedPayload,
    UnsupportedEvent,
    UnknownDevEui,
    /// The uplink has no decoded payload, or no field in it is a measurement.
    NoMeasurements,
}
