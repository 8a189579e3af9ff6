use serde_json::{Value, json};

use super::case::{ADMIN_AND_MANAGER, Case, FIELD_AND_ABOVE, Fixture, Scope};
use crate::iot::{TestDevice, build_device_body};
use crate::support::get_id;
use crate::vineyard::create_plot;

const READ: Scope = Scope::Company { roles: FIELD_AND_ABOVE, modules: &["iot"] };
const MANAGE: Scope = Scope::Company { roles: ADMIN_AND_MANAGER, modules: &["iot"] };

pub async fn build_cases(fixture: &Fixture<'_>) -> Vec<Case> {
    let plot_id = get_id(&create_plot(&fixture.company.admin, json!({})).await);
    let body = build_device_body(json!({"linkId": plot_id}));
    let device = TestDevice::create(&fixture.company, body.clone()).await;
    device.send_moisture(45.0, None).await;
    let (device_id, path) = (&device.id, &device.path);
    let alert_path = device.get_alert_path().await;
    let series_path = device.get_series_path().await;
    vec![
        READ.get("list_devices", format!("/devices?linkId={plot_id}")),
        READ.get("get_device", path),
        READ.get("get_device_summary", "/devices/summary"),
        READ.get("get_device_attention", "/devices/attention"),
        READ.get("list_device_groups", "/devices/groups"),
        READ.get("list_metric_suggestions", "/devices/metrics"),
        READ.get("list_device_charts", format!("{path}/charts?range=24h")),
        READ.get("list_plot_sensor_charts", format!("/plots/{plot_id}/sensor-charts?range=7d")),
        READ.get("list_readings", format!("/readings?deviceId={device_id}")),
        READ.get("list_alerts", format!("/alerts?deviceId={device_id}")),
        READ.get("get_alert", &alert_path),
        MANAGE.patch("update_alert", &alert_path, json!({"state": "acknowledged"})),
        MANAGE.patch("update_series", &series_path, json!({"kind": "counter"})),
        MANAGE.delete("delete_series", &series_path),
        MANAGE.post("create_device", "/devices", body.clone()),
        MANAGE.patch("update_device", path, body),
        MANAGE.post("rotate_device_token", format!("{path}/rotate-token"), Value::Null),
        MANAGE.delete("archive_device", path),
        MANAGE.get("get_integration_token", "/integration-token"),
        MANAGE.post("rotate_integration_token", "/integration-token", Value::Null),
        MANAGE.delete("revoke_integration_token", "/integration-token"),
        Scope::Public.post("ingest_readings", "/ingest", Value::Null),
        Scope::Public.post("ingest_senml", "/ingest/senml", Value::Null),
        Scope::Public.post("ingest_things_stack", "/ingest/things-stack", Value::Null),
        Scope::Public.post("ingest_chirpstack", "/ingest/chirpstack", Value::Null),
        Scope::Public.post("ingest_osmand", "/ingest/osmand", Value::Null),
        Scope::Public.get("ingest_osmand_query", "/ingest/osmand"),
        Scope::Public.post("ingest_ecowitt", "/ingest/ecowitt/token", Value::Null),
    ]
}
