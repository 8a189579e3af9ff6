use chrono::TimeDelta;
use serde_json::{Value, json};

use super::{TestDriver, TestTrip};
use crate::support::{TestApp, merge_fields};

const METRES_PER_DEGREE: f64 = 111_195.08;

/// Returns a trip that started one hour ago.
async fn set_up_trip() -> (TestApp, TestTrip) {
    let (app, _, driver) = TestDriver::set_up().await;
    let trip = driver.start_new_trip().await;
    app.clock.advance(TimeDelta::hours(1));
    (app, trip)
}

fn get_timestamp(trip: &TestTrip, minute: i64) -> i64 {
    trip.record["startedAt"].as_i64().unwrap() + minute * 60_000
}

/// Builds a position `minute` minutes after the start and `offset_m` north of a common origin.
fn build_position(trip: &TestTrip, minute: i64, offset_m: i32) -> Value {
    let lat = 41.0 + f64::from(offset_m) / METRES_PER_DEGREE;
    json!({"ts": get_timestamp(trip, minute), "lat": lat, "lon": -7.5, "speed": 15.5})
}

async fn send_batch(trip: &TestTrip, points: &[(i64, i32)]) -> Value {
    let positions: Vec<_> =
        points.iter().map(|&(minute, offset_m)| build_position(trip, minute, offset_m)).collect();
    trip.send_positions(&positions).await.expect_status(200)
}

async fn expect_track(trip: &TestTrip, minutes: &[i64], distance_m: f64) {
    let expected: Vec<_> = minutes.iter().map(|&minute| get_timestamp(trip, minute)).collect();
    let record = trip.fetch_record().await;
    assert_eq!(
        trip.admin.list_field(&format!("/positions?tripId={}", trip.id), "ts").await,
        expected
    );
    assert_eq!(record["lastPosition"]["ts"], json!(expected.last()));
    assert_eq!(record["distanceM"], distance_m);
}

async fn finish_at(trip: &mut TestTrip, minute: i64) {
    trip.driver = trip.driver.with_header("x-occurred-at", get_timestamp(trip, minute));
    trip.deliver_all_stops().await;
    trip.send_finish().await.expect_status(200);
}

#[tokio::test]
async fn consecutive_batches_extend_the_track() {
    let (_app, trip) = set_up_trip().await;
    send_batch(&trip, &[(1, 0), (2, 1000)]).await;
    send_batch(&trip, &[(4, 2500), (3, 2000)]).await;
    expect_track(&trip, &[1, 2, 3, 4], 2500.0).await;
}

#[tokio::test]
async fn late_position_changes_the_distance_but_not_the_latest_position() {
    let (_app, trip) = set_up_trip().await;
    send_batch(&trip, &[(1, 0), (3, 0)]).await;
    send_batch(&trip, &[(2, 1000)]).await;
    expect_track(&trip, &[1, 2, 3], 2000.0).await;
}

#[tokio::test]
async fn repeated_batch_is_counted_as_duplicates() {
    let (_app, trip) = set_up_trip().await;
    send_batch(&trip, &[(1, 0), (2, 1000)]).await;

    let receipt = send_batch(&trip, &[(1, 0), (2, 1000)]).await;

    assert_eq!(receipt, json!({"acceptedCount": 0, "duplicateCount": 2, "rejected": []}));
    expect_track(&trip, &[1, 2], 1000.0).await;
}

#[tokio::test]
async fn jump_stays_out_of_the_track_in_any_order_of_arrival() {
    let points = [(1, 0), (2, 1000), (3, 300_000), (4, 2000)];
    for order in [[0, 1, 2, 3], [2, 3, 1, 0], [3, 0, 1, 2]] {
        let (_app, trip) = set_up_trip().await;
        for index in order {
            send_batch(&trip, &[points[index]]).await;
        }
        expect_track(&trip, &[1, 2, 4], 2000.0).await;
    }
}

#[tokio::test]
async fn unusable_positions_are_rejected_one_by_one() {
    let (_app, trip) = set_up_trip().await;
    let positions = [
        merge_fields(build_position(&trip, 1, 0), json!({"lat": 0, "lon": 0})),
        merge_fields(build_position(&trip, 2, 0), json!({"accuracy": 800})),
        build_position(&trip, -1, 0),
        build_position(&trip, 600, 0),
        build_position(&trip, 3, 0),
    ];

    let receipt = trip.send_positions(&positions).await.expect_status(200);

    assert_eq!(
        receipt["rejected"],
        json!([
            {"index": 0, "code": "invalid_coordinates"},
            {"index": 1, "code": "poor_accuracy"},
            {"index": 2, "code": "outside_trip"},
            {"index": 3, "code": "future_timestamp"},
        ])
    );
    expect_track(&trip, &[3], 0.0).await;
}

#[tokio::test]
async fn after_the_finish_only_positions_captured_during_the_trip_are_stored() {
    let (_app, mut trip) = set_up_trip().await;
    finish_at(&mut trip, 10).await;
    send_batch(&trip, &[(9, 0), (10, 500), (11, 1000)]).await;
    expect_track(&trip, &[9, 10], 500.0).await;
}

#[tokio::test]
async fn late_finish_removes_positions_captured_after_it() {
    let (_app, mut trip) = set_up_trip().await;
    send_batch(&trip, &[(9, 0), (10, 500), (11, 1000)]).await;
    finish_at(&mut trip, 10).await;
    expect_track(&trip, &[9, 10], 500.0).await;
}

#[tokio::test]
async fn positions_are_refused_before_the_start() {
    let (app, _, driver) = TestDriver::set_up().await;
    let trip = driver.plan_trip(json!({})).await;
    let position = json!({"ts": app.clock.get_milliseconds(), "lat": 41.1, "lon": -7.5});
    trip.send_positions(&[position]).await.expect_problem(409, "trip_not_started");
}

#[tokio::test]
async fn admin_cannot_send_positions_for_a_driver() {
    let (_app, mut trip) = set_up_trip().await;
    trip.driver = trip.admin.clone();
    let response = trip.send_positions(&[build_position(&trip, 1, 0)]).await;
    response.expect_problem(403, "not_assigned_driver");
}

#[tokio::test]
async fn batch_over_1000_positions_is_refused() {
    let (_app, trip) = set_up_trip().await;
    let positions = vec![build_position(&trip, 1, 0); 1001];
    trip.send_positions(&positions).await.expect_field_error("positions", "length");
}

#[tokio::test]
async fn negative_speed_is_stored_as_unknown() {
    let (_app, trip) = set_up_trip().await;
    let position = merge_fields(build_position(&trip, 1, 0), json!({"speed": -1}));
    let expected = merge_fields(position.clone(), json!({"speed": null}));

    trip.send_positions(&[position]).await.expect_status(200);

    assert_eq!(trip.admin.list_field("/active-trips", "lastPosition").await, [expected]);
}

#[tokio::test]
async fn batch_publishes_its_latest_position() {
    let (_app, trip) = set_up_trip().await;
    let mut socket = trip.admin.open_socket().await;

    send_batch(&trip, &[(1, 0), (2, 1000)]).await;

    let event = json!({"type": "position", "tripId": trip.id, "distanceM": 1000.0});
    assert_eq!(socket.receive_event().await, merge_fields(event, build_position(&trip, 2, 1000)));
}

#[tokio::test]
async fn positions_write_no_audit_entry() {
    let (_app, trip) = set_up_trip().await;
    let entries = trip.admin.list_items("/audit").await;
    send_batch(&trip, &[(1, 0), (2, 1000)]).await;
    assert_eq!(trip.admin.list_items("/audit").await, entries);
}

#[tokio::test]
async fn position_list_continues_at_its_cursor() {
    let (_app, trip) = set_up_trip().await;
    send_batch(&trip, &[(1, 0), (2, 1000)]).await;
    let path = format!("/positions?tripId={}&limit=1", trip.id);

    let page = trip.admin.get(&path).await.expect_status(200);

    let next_path = format!("{path}&cursor={}", page["nextCursor"].as_str().unwrap());
    assert_eq!(trip.admin.list_field(&next_path, "ts").await, [get_timestamp(&trip, 2)]);
}

#[tokio::test]
async fn track_route_returns_points_and_distance_without_jumps() {
    let (_app, trip) = set_up_trip().await;
    send_batch(&trip, &[(1, 0), (2, 300_000), (3, 1000)]).await;

    let track = trip.admin.get(&format!("{}/track", trip.path)).await.expect_status(200);

    let points = [build_position(&trip, 1, 0), build_position(&trip, 3, 1000)];
    assert_eq!(track, json!({"points": points, "distanceM": 1000.0}));
}

#[tokio::test]
async fn position_out_of_range_does_not_refuse_its_batch() {
    let (_app, trip) = set_up_trip().await;
    let invalid = merge_fields(build_position(&trip, 1, 0), json!({"lat": 91}));

    let response = trip.send_positions(&[invalid, build_position(&trip, 2, 0)]).await;

    assert_eq!(response.expect_status(200)["rejected"][0]["code"], "invalid_coordinates");
    expect_track(&trip, &[2], 0.0).await;
}
