//! Property tests: aggregates equal the raw rows for any sequence of batches. Timestamps come from
//! a small set and in any order, so duplicates and late readings are frequent.

use std::collections::BTreeMap;

use proptest::collection::vec;
use proptest::strategy::Strategy;
use proptest::test_runner::{Config, TestRunner};
use serde_json::json;
use tokio::runtime::Builder;

use super::charts::get_chart;
use super::{MINUTE, START, TestDevice, start_with_device};
use crate::support::TestApp;

const CASE_COUNT: u32 = 24;

type Batch = Vec<(i64, f64)>;

/// Runs `check` with a new device for each generated sequence of batches.
fn check_property(check: impl AsyncFn(&TestApp, &TestDevice, &[Batch])) {
    let runtime = Builder::new_current_thread().enable_all().build().unwrap();
    let (app, company, _) = runtime.block_on(start_with_device(json!({})));
    // Multiples of 0.25 have exact sums in any order.
    let sample = (0..40_i64, 0..400_u16)
        .prop_map(|(step, quarters)| (START - step * 6 * MINUTE, f64::from(quarters) / 4.0));
    let config = Config { failure_persistence: None, ..Config::with_cases(CASE_COUNT) };

    let result = TestRunner::new(config).run(&vec(vec(sample, 1..20), 1..5), |batches| {
        runtime.block_on(async {
            check(&app, &TestDevice::create(&company, json!({})).await, &batches).await;
        });
        Ok(())
    });

    runtime.block_on(async { drop(app) });
    result.unwrap();
}

/// Returns the first value sent for each timestamp, in time order.
fn list_expected_values(batches: &[Batch]) -> Vec<f64> {
    let values: BTreeMap<_, _> = batches.iter().flatten().rev().copied().collect();
    values.into_values().collect()
}

async fn count_rollup_mismatches(app: &TestApp, device_id: &str) -> u64 {
    let sql = format!(
        "WITH raw AS (
             SELECT series_id, date_trunc('hour', ts, 'UTC'), count(*), sum(value), min(value), max(value)
             FROM readings GROUP BY 1, 2
         )
         SELECT FROM ((TABLE raw EXCEPT TABLE hourly_readings) UNION (TABLE hourly_readings EXCEPT TABLE raw)) AS mismatches
         WHERE series_id IN (SELECT id FROM series WHERE device_id = '{device_id}')"
    );
    app.database.execute_sql(&sql).await
}

#[test]
fn rollup_equals_the_raw_rows() {
    check_property(async |app, device, batches| {
        for batch in batches {
            device.send_samples("moisture", batch).await;
        }

        let expected = list_expected_values(batches);
        let summary = get_chart(device, "7d").await["summary"].take();
        assert_eq!(count_rollup_mismatches(app, &device.id).await, 0);
        assert_eq!(summary["readingCount"], expected.len());
        assert_eq!(summary["mean"], expected.iter().sum::<f64>() / expected.len() as f64);
    });
}

#[test]
fn cached_counter_total_equals_the_total_of_the_raw_rows() {
    check_property(async |_, device, batches| {
        for (index, batch) in batches.iter().enumerate() {
            device.send_samples("piece_count", batch).await;

            let expected: f64 = list_expected_values(&batches[..=index])
                .windows(2)
                .map(|pair| if pair[1] < pair[0] { pair[1] } else { pair[1] - pair[0] })
                .sum();
            assert_eq!(get_chart(device, "7d").await["summary"]["increase"], expected);
        }
    });
}
