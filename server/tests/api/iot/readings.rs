use serde_json::{Value, json};

use super::{HOUR, MINUTE, START, TestDevice, start_with_device};

#[tokio::test]
async fn pages_merge_all_series_despite_late_and_future_readings() {
    let (_app, company, device) = start_with_device(json!({})).await;
    device.send_samples("fast_clock", &[(START + HOUR, 1.0)]).await;
    device.send_samples("fast_clock", &[(START - 30_000, 5.0)]).await;
    device.send_samples("frequent", &[(START, 2.0), (START - 1, 3.0), (START - HOUR, 7.0)]).await;
    device.send_samples("late", &[(START - 2, 4.0)]).await;
    device.send_samples("late", &[(START - 3 * HOUR, 9.0)]).await;
    device.send_samples("stale", &[(START - MINUTE, 6.0), (START - 2 * HOUR, 8.0)]).await;

    for limit in [1, 2, 3, 50] {
        let readings = company.admin.list_all_pages(&format!("/readings?limit={limit}")).await;

        let values: Vec<Value> = readings.iter().map(|reading| reading["value"].clone()).collect();
        assert_eq!(values, Vec::from_iter((1..=9).map(f64::from)), "limit {limit}");
    }
}

#[tokio::test]
async fn search_covers_the_metric_and_the_device_name() {
    let (_app, company, probe) = start_with_device(json!({})).await;
    let tank = TestDevice::create(&company, json!({"name": "Depósito"})).await;
    probe.send_samples("level", &[(START, 1.0)]).await;
    tank.send_samples("level", &[(START, 2.0)]).await;
    tank.send_samples("pressure", &[(START, 3.0)]).await;

    assert_eq!(company.admin.list_field("/readings?search=deposito+LEV", "value").await, [2.0]);
}
