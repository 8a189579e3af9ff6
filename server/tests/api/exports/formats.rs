use calamine::{Data, DataType};
use chrono::TimeDelta;
use sea_orm::ConnectionTrait;
use serde_json::json;

use super::{download_file, read_columns, read_worksheet};
use crate::iot::TestDevice;
use crate::support::TestApp;
use crate::transport::{TestDriver, create_vehicle};
use crate::vineyard::create_plot;

#[tokio::test]
async fn csv_is_a_named_download_with_a_byte_order_mark() {
    let app = TestApp::start().await;
    app.clock.set_time("2026-06-01T23:30:00Z");
    let company = app.create_company().await;

    let response = company.admin.get("/exports/customers").await;

    assert_eq!(response.get_text(), "\u{feff}Name,Tax ID,E-mail,Phone,Address\r\n");
    assert_eq!(
        response.headers["content-disposition"],
        "attachment; filename=\"customers-2026-06-02.csv\""
    );
}

#[tokio::test]
async fn csv_keeps_formulas_as_text() {
    let (_app, company) = TestApp::start_with_company().await;
    let body = json!({"name": "=1+1", "taxId": "-2", "phone": "+34 600", "address": "@home"});
    company.admin.create_record("/customers", body).await;

    let rows =
        read_columns(&company.admin, "customers", &["Name", "Tax ID", "Phone", "Address"]).await;

    assert_eq!(rows, json!([["'=1+1", "'-2", "'+34 600", "'@home"]]));
}

#[tokio::test]
async fn csv_keeps_a_negative_number_as_a_number() {
    let (_app, company) = TestApp::start_with_company().await;
    create_plot(&company.admin, json!({"lon": -7.55})).await;

    assert_eq!(read_columns(&company.admin, "plots", &["Longitude"]).await, json!([["-7.55"]]));
}

#[tokio::test]
async fn xlsx_keeps_formulas_and_leading_zeros_as_text() {
    let (_app, company) = TestApp::start_with_company().await;
    company.admin.create_record("/customers", json!({"name": "=1+1", "taxId": "007"})).await;

    let rows = read_worksheet(&company.admin, "customers").await;

    assert_eq!(rows[1][..2], [Data::String("=1+1".into()), Data::String("007".into())]);
}

#[tokio::test]
async fn xlsx_has_times_in_the_zone_that_its_header_names() {
    let (_app, company) = TestApp::start_with_company().await;
    let ten_o_clock_utc = 1_780_308_000_000;
    TestDevice::create(&company, json!({})).await.send_moisture(20.5, Some(ten_o_clock_utc)).await;

    let rows = read_worksheet(&company.admin, "readings").await;

    assert_eq!(rows[0][0], "Time (Europe/Lisbon)");
    assert_eq!(rows[1][0].as_datetime().unwrap().to_string(), "2026-06-01 11:00:00");
}

#[tokio::test]
async fn geojson_has_counterclockwise_outlines_and_points_for_pins() {
    let (_app, company) = TestApp::start_with_company().await;
    let [origin, north, east] = [[1.0, 1.0], [1.0, 1.001], [1.001, 1.0]];
    create_plot(&company.admin, json!({"name": "A", "polygon": [origin, north, east]})).await;
    create_plot(&company.admin, json!({"name": "B"})).await;

    let features = &company.admin.get("/exports/plots?format=geojson").await.body["features"];

    assert_eq!(features[0]["geometry"]["coordinates"], json!([[[origin, east, north, origin]]]));
    assert_eq!(features[1]["geometry"], json!({"type": "Point", "coordinates": [-7.55, 41.16]}));
}

#[tokio::test]
async fn gpx_has_the_track_and_an_escaped_name() {
    let (app, company, driver) = TestDriver::set_up().await;
    let vehicle = create_vehicle(&company.admin, json!({"plate": "<A&B>"})).await;
    let trip = driver.plan_trip(json!({"vehicleId": vehicle["id"]})).await;
    trip.send_start().await.expect_status(200);
    app.clock.advance(TimeDelta::minutes(1));
    let position = json!({"ts": app.clock.get_milliseconds(), "lat": 41.16, "lon": -7.79});
    trip.send_positions(&[position]).await.expect_status(200);

    let file =
        download_file(&company.admin, &format!("positions?format=gpx&tripId={}", trip.id)).await;

    let document = roxmltree::Document::parse(str::from_utf8(&file).unwrap()).unwrap();
    let find_element =
        |name| document.descendants().find(|node| node.tag_name().name() == name).unwrap();
    assert!(find_element("name").text().unwrap().starts_with("<A&B>"));
    assert_eq!(
        ["lat", "lon"].map(|name| find_element("trkpt").attribute(name).unwrap()),
        ["41.16", "-7.79"]
    );
}

#[tokio::test]
async fn format_of_another_list_is_refused() {
    let (_app, company) = TestApp::start_with_company().await;

    company
        .admin
        .get("/exports/customers?format=gpx")
        .await
        .expect_field_error("format", "unsupported");
}

#[tokio::test]
async fn failure_after_the_first_byte_aborts_the_download() {
    let (app, company) = TestApp::start_with_company().await;
    create_plot(&company.admin, json!({})).await;
    app.database
        .connect()
        .await
        .execute_unprepared("UPDATE plots SET geometry = '1'")
        .await
        .unwrap();

    let request = company.admin.build_request(reqwest::Method::GET, "/exports/plots");
    let download = async { request.send().await?.bytes().await };

    assert!(download.await.is_err());
}
