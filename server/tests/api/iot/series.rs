use serde_json::json;

use super::{START, TestDevice, start_with_device};

/// Deletes the device's main series, which is `moisture` once that has a reading.
async fn delete_series(device: &TestDevice) {
    device.admin.delete(&device.get_series_path().await).await.expect_status(204);
}

#[tokio::test]
async fn deletion_removes_only_the_readings_of_its_series() {
    let (_app, _, device) = start_with_device(json!({})).await;
    device.send_moisture(20.0, Some(START)).await;
    device.send_samples("level", &[(START, 5.0)]).await;

    delete_series(&device).await;

    assert_eq!(device.list_reading_rows().await, json!([["level", 5.0, "", START]]));
}

#[tokio::test]
async fn reading_after_a_deletion_starts_a_series_in_its_own_unit() {
    let (_app, _, device) = start_with_device(json!({})).await;
    device.send_body(json!({"metric": "moisture", "value": 30, "unit": "kPa", "ts": START})).await;
    delete_series(&device).await;

    device.send_moisture(20.0, Some(START)).await;

    assert_eq!(device.list_reading_rows().await, json!([["moisture", 20.0, "%", START]]));
}

#[tokio::test]
async fn deletion_closes_the_unresolved_alert() {
    let (_app, _, device) = start_with_device(json!({})).await;
    device.send_moisture(45.0, None).await;

    delete_series(&device).await;

    assert_eq!(device.list_alerts().await[0]["closeReason"], "series_deleted");
}

#[tokio::test]
async fn deletion_is_audited() {
    let (_app, company, device) = start_with_device(json!({})).await;
    device.send_moisture(20.0, None).await;

    delete_series(&device).await;

    let labels = company.admin.list_field("/audit?entity=series&action=delete", "label").await;
    assert_eq!(labels, ["moisture"]);
}

#[tokio::test]
async fn deletion_is_published() {
    let (_app, company, device) = start_with_device(json!({})).await;
    device.send_moisture(20.0, None).await;
    let mut socket = company.admin.open_socket().await;

    delete_series(&device).await;

    let event = socket.receive_event_of_type("change").await;
    assert_eq!([&event["entity"], &event["action"]], ["series", "delete"]);
}

#[tokio::test]
async fn job_erases_the_rows_of_a_deleted_series_in_batches() {
    let (app, _, device) = start_with_device(json!({})).await;
    device.send_moisture(20.0, Some(START)).await;
    let sql = "INSERT INTO readings (series_id, ts, value)
               SELECT id, latest_ts - n * interval '1 second', 20 FROM series, generate_series(1, 25000) AS n";
    app.database.execute_sql(sql).await;
    device.send_samples("level", &[(START, 5.0)]).await;
    delete_series(&device).await;

    app.server.run_job("purge_deleted_series").await.unwrap();

    for (table, expected) in [("readings", 1), ("hourly_readings", 1), ("deleted_series", 0)] {
        let row_count = app.database.execute_sql(&format!("SELECT FROM {table}")).await;
        assert_eq!(row_count, expected, "{table}");
    }
}
