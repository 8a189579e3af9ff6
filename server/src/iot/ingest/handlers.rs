//! One route per wire format. Webhooks and trackers get 200 for anything that a retry cannot fix,
//! because an error disables a webhook and blocks a tracker's queue.

use axum::Json;
use axum::body::Bytes;
use axum::extract::{FromRequest, Request, State};
use axum::http::header::CONTENT_TYPE;
use axum::routing::{get, post};
use serde::Deserialize;
use serde_json::{Value, json};
use utoipa::IntoParams;
use utoipa_axum::routes;

use super::credentials::{AuthenticatedDevice, authenticate_device, authenticate_integration};
use super::decoders::lorawan::Uplink;
use super::decoders::native::IngestBody;
use super::decoders::osmand::TrackerMessage;
use super::decoders::{check_reading_count, chirpstack, ecowitt, native, senml, things_stack};
use super::result::{IngestResult, IngestSkipReason};
use super::service::IngestRequest;
use super::validation::{DecodedReading, validate_readings};
use crate::http::{ApiError, ApiResult, ApiRouter, Path, Query, get_bearer_token, read_body};
use crate::state::AppState;
use crate::transport::record_vehicle_positions;

/// Bounds the size of the problem document for a batch in which every reading is rejected.
const MAX_REPORTED_REJECTIONS: usize = 100;

pub fn build_routes() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(ingest_readings))
        .routes(routes!(ingest_senml))
        .routes(routes!(ingest_things_stack))
        .routes(routes!(ingest_chirpstack))
        .routes(routes!(ingest_osmand_query, ingest_osmand))
        .routes(routes!(ingest_ecowitt))
        // These paths are typed into a device's settings, often with a trailing slash.
        .route("/ingest/osmand/", get(ingest_osmand).post(ingest_osmand))
        .route("/ingest/ecowitt/{token}/", post(ingest_ecowitt))
}

struct RawRequest {
    bearer_token: Option<String>,
    is_json: bool,
    query: String,
    body: Bytes,
}

impl<S: Sync> FromRequest<S> for RawRequest {
    type Rejection = ApiError;

    async fn from_request(request: Request, _: &S) -> ApiResult<Self> {
        let content_type = request.headers().get(CONTENT_TYPE);
        let is_json =
            content_type.is_some_and(|value| value.as_bytes().starts_with(b"application/json"));
        let bearer_token = get_bearer_token(request.headers()).map(str::to_owned);
        let query = request.uri().query().unwrap_or_default().to_owned();
        Ok(Self { bearer_token, is_json, query, body: read_body(request).await? })
    }
}

/// A request whose readings are all invalid does not count as a sign that the device is online.
async fn store_readings(
    state: &AppState,
    device: &AuthenticatedDevice,
    readings: Vec<DecodedReading>,
) -> ApiResult<IngestResult> {
    check_reading_count(readings.len())?;
    let (readings, rejected) = validate_readings(readings, state.now());
    if readings.is_empty() && !rejected.is_empty() {
        return Ok(IngestResult { rejected, ..IngestResult::default() });
    }
    let request = IngestRequest { device_id: device.id, readings };
    let mut result = state.ingest.submit_request(device.company_id, request).await?;
    result.rejected.extend(rejected);
    result.rejected.sort_by_key(|rejection| rejection.index);
    Ok(result)
}

/// Fails with 422 when every reading was rejected.
fn require_stored_reading(result: IngestResult) -> ApiResult<Json<IngestResult>> {
    if result.rejected.is_empty() || result.accepted_count + result.duplicate_count > 0 {
        return Ok(Json(result));
    }
    let mut error = ApiError::validation_failed("every reading was rejected");
    for rejection in result.rejected.iter().take(MAX_REPORTED_REJECTIONS) {
        let field = format!("readings[{}]", rejection.index);
        error = error.with_field(&field, json!(rejection.code).as_str().unwrap_or_default());
    }
    Err(error)
}

/// Stores one reading or a batch of up to 5,000. The bearer token is the device token.
#[utoipa::path(post, path = "/ingest", tag = "ingest", request_body = IngestBody, responses((status = 200, body = IngestResult)))]
async fn ingest_readings(
    State(state): State<AppState>,
    request: RawRequest,
) -> ApiResult<Json<IngestResult>> {
    let device = authenticate_device(&state, request.bearer_token.as_deref()).await?;
    let readings = native::decode_body(&request.body)?;
    require_stored_reading(store_readings(&state, &device, readings).await?)
}

/// Stores a SenML pack (RFC 8428, JSON). The bearer token is the device token.
#[utoipa::path(post, path = "/ingest/senml", tag = "ingest", request_body(content = Vec<Object>, content_type = "application/senml+json"), responses((status = 200, body = IngestResult)))]
async fn ingest_senml(
    State(state): State<AppState>,
    request: RawRequest,
) -> ApiResult<Json<IngestResult>> {
    let device = authenticate_device(&state, request.bearer_token.as_deref()).await?;
    let readings = senml::decode_pack(&request.body, state.now())?;
    require_stored_reading(store_readings(&state, &device, readings).await?)
}

async fn store_webhook_event(
    state: &AppState,
    request: RawRequest,
    decode_event: impl FnOnce(&Value) -> Option<Uplink>,
) -> ApiResult<IngestResult> {
    let uplink = serde_json::from_slice(&request.body)
        .map_err(|_| IngestSkipReason::MalformedPayload)
        .and_then(|event| decode_event(&event).ok_or(IngestSkipReason::UnsupportedEvent));
    let dev_eui = uplink.as_ref().ok().and_then(|uplink| uplink.dev_eui.clone());
    let device = authenticate_integration(state, request.bearer_token.as_deref(), dev_eui).await?;
    match (uplink, device) {
        (Err(reason), _) => Ok(reason.into()),
        (Ok(_), None) => Ok(IngestSkipReason::UnknownDevEui.into()),
        (Ok(uplink), Some(device)) => {
            let readings = uplink.list_readings(device.device_type);
            let skipped = readings.is_empty().then_some(IngestSkipReason::NoMeasurements);
            let readings = readings.into_iter().map(Ok).collect();
            Ok(IngestResult { skipped, ..store_readings(state, &device, readings).await? })
        }
    }
}

/// Receives a webhook of The Things Stack v3. The bearer token is the integration token.
#[utoipa::path(post, path = "/ingest/things-stack", tag = "ingest", request_body = Object, responses((status = 200, body = IngestResult)))]
async fn ingest_things_stack(
    State(state): State<AppState>,
    request: RawRequest,
) -> ApiResult<Json<IngestResult>> {
    store_webhook_event(&state, request, things_stack::decode_event).await.map(Json)
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
struct ChirpstackQuery {
    /// The event type, which ChirpStack appends. `up` and `status` carry readings.
    #[serde(default)]
    event: String,
}

/// Receives a ChirpStack v4 HTTP integration event. The bearer token is the integration token.
#[utoipa::path(post, path = "/ingest/chirpstack", tag = "ingest", params(ChirpstackQuery), request_body = Object, responses((status = 200, body = IngestResult)))]
async fn ingest_chirpstack(
    State(state): State<AppState>,
    Query(query): Query<ChirpstackQuery>,
    request: RawRequest,
) -> ApiResult<Json<IngestResult>> {
    store_webhook_event(&state, request, |event| chirpstack::decode_event(&query.event, event))
        .await
        .map(Json)
}

/// Receives an OsmAnd position as query parameters. `id` is the device token.
#[utoipa::path(get, path = "/ingest/osmand", tag = "ingest", security(()), responses((status = 200, body = IngestResult)))]
async fn ingest_osmand_query(
    state: State<AppState>,
    request: RawRequest,
) -> ApiResult<Json<IngestResult>> {
    ingest_osmand(state, request).await
}

/// Receives a Traccar Client position as a form or as JSON. Its identifier is the device token.
#[utoipa::path(post, path = "/ingest/osmand", tag = "ingest", security(()), responses((status = 200, body = IngestResult)))]
async fn ingest_osmand(
    State(state): State<AppState>,
    request: RawRequest,
) -> ApiResult<Json<IngestResult>> {
    let message = if request.is_json && !request.body.is_empty() {
        TrackerMessage::from_json(&request.body)?
    } else {
        TrackerMessage::from_form(request.query.as_bytes(), &request.body)
    };
    let token = request.bearer_token.as_deref().or(message.token.as_deref());
    let device = authenticate_device(&state, token).await?;
    let Some(report) = message.decode_report(device.speed_unit, state.now()) else {
        return Ok(Json(IngestSkipReason::MalformedPayload.into()));
    };
    let result = store_readings(&state, &device, report.readings).await?;
    if let (Some(vehicle_id), Some(position)) = (device.vehicle_id, report.position) {
        record_vehicle_positions(&state, device.company_id, vehicle_id, &[position]).await?;
    }
    Ok(Json(result))
}

/// Receives the form that an Ecowitt station uploads. The path holds the device token.
#[utoipa::path(post, path = "/ingest/ecowitt/{token}", tag = "ingest", security(()), responses((status = 200, body = IngestResult)))]
async fn ingest_ecowitt(
    State(state): State<AppState>,
    Path(token): Path<String>,
    request: RawRequest,
) -> ApiResult<Json<IngestResult>> {
    let device = authenticate_device(&state, Some(&token)).await?;
    store_readings(&state, &device, ecowitt::decode_form(&request.body)).await.map(Json)
}
