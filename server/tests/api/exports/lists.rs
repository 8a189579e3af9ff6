use serde_json::json;

use super::read_columns;
use crate::imports::import_file;
use crate::iot::TestDevice;
use crate::reports::sprays::create_mixed_spray;
use crate::support::{TestApp, get_id};
use crate::transport::TestDriver;
use crate::vineyard::create_plot;

#[tokio::test]
async fn export_follows_the_search_of_its_list() {
    let (_app, company) = TestApp::start_with_company().await;
    import_file(&company.admin, "customers", "name\nViña 10\nAdega\nViña 2\n").await;

    let rows = read_columns(&company.admin, "customers?search=vina", &["Name"]).await;

    assert_eq!(rows, json!([["Viña 2"], ["Viña 10"]]));
}

#[tokio::test]
async fn member_and_audit_exports_follow_their_search() {
    let (_app, company) = TestApp::start_with_company().await;
    company.invite_member("ines@example.com", "field").await;

    for list in ["memberships", "audit"] {
        let rows = read_columns(&company.admin, &format!("{list}?search=ines"), &[]).await;
        assert_eq!(rows.as_array().unwrap().len(), 1, "{list}");
    }
}

#[tokio::test]
async fn export_has_every_row_across_batches() {
    let (_app, company) = TestApp::start_with_company().await;
    let plates: Vec<_> = (1..=1000).map(|number| [format!("P{number}")]).collect();
    import_file(&company.admin, "vehicles", format!("plate\n{}", plates.concat().join("\n"))).await;

    assert_eq!(read_columns(&company.admin, "vehicles", &["Plate"]).await, json!(plates));
}

#[tokio::test]
async fn another_companys_device_selects_no_readings() {
    let (app, company) = TestApp::start_with_company().await;
    let device = TestDevice::create(&app.create_company().await, json!({})).await;
    device.send_moisture(20.0, None).await;

    let rows =
        read_columns(&company.admin, &format!("readings?deviceId={}", device.id), &["Value"]).await;

    assert_eq!(rows, json!([]));
}

#[tokio::test]
async fn readings_are_bounded_by_days_of_the_company() {
    let (_app, company) = TestApp::start_with_company().await;
    let device = TestDevice::create(&company, json!({})).await;
    let midnight_in_lisbon = 1_780_268_400_000;
    device
        .send_samples("moisture", &[(midnight_in_lisbon - 1, 19.0), (midnight_in_lisbon, 20.5)])
        .await;

    let rows =
        read_columns(&company.admin, "readings?from=2026-06-01", &["Time", "Device", "Value"])
            .await;

    assert_eq!(rows, json!([["2026-06-01T00:00:00+01:00", "Soil probe 1", "20.5"]]));
}

#[tokio::test]
async fn alert_has_its_device_and_limit() {
    let (_app, company) = TestApp::start_with_company().await;
    TestDevice::create(&company, json!({})).await.send_moisture(45.0, None).await;

    let rows = read_columns(&company.admin, "alerts", &["Device", "Limit", "Status"]).await;

    assert_eq!(rows, json!([["Soil probe 1", "40", "Open"]]));
}

#[tokio::test]
async fn device_has_the_name_of_its_plot() {
    let (_app, company) = TestApp::start_with_company().await;
    let plot = create_plot(&company.admin, json!({})).await;
    TestDevice::create(&company, json!({"linkId": plot["id"]})).await;

    let rows = read_columns(&company.admin, "devices", &["Type", "Plot"]).await;

    assert_eq!(rows, json!([["Soil", "North Slope"]]));
}

#[tokio::test]
async fn driver_exports_only_their_own_trips_and_stops() {
    let (app, company, driver) = TestDriver::set_up().await;
    TestDriver::add(&app, &company).await.plan_trip(json!({})).await;
    driver.start_new_trip().await.set_stop_status(1, "failed").await;

    let trips = read_columns(&driver.client, "trips", &["Status", "Stops", "Failed"]).await;
    let stops = read_columns(&driver.client, "stops", &["Address", "Failure reason"]).await;

    assert_eq!(trips, json!([["In progress", "2", "1"]]));
    assert_eq!(stops, json!([["Régua", ""], ["Pinhão", "Closed"]]));
}

#[tokio::test]
async fn headers_and_labels_are_in_the_language_of_the_user() {
    let (_app, company, _) = TestDriver::set_up().await;
    company.admin.patch("/me", json!({"locale": "es"})).await.expect_status(200);

    let drivers = read_columns(&company.admin, "drivers", &["Nombre", "Activo"]).await;
    let members = read_columns(&company.admin, "memberships", &["Rol"]).await;

    assert_eq!(drivers, json!([["Nuno", "Sí"]]));
    assert_eq!(members, json!([["Administrador"], ["Conductor"]]));
}

#[tokio::test]
async fn tasks_of_a_disabled_module_are_left_out() {
    let (_app, company) = TestApp::start_with_company().await;
    let device = TestDevice::create(&company, json!({})).await;
    for (title, device_id) in [("Prune", None), ("Replace battery", Some(&device.id))] {
        let body = json!({"type": "other", "title": title, "dueDate": "2026-06-01", "deviceId": device_id});
        company.admin.create_record("/tasks", body).await;
    }
    company.set_modules(&["vineyard"]).await;

    assert_eq!(read_columns(&company.admin, "tasks", &["Title"]).await, json!([["Prune"]]));
}

#[tokio::test]
async fn audit_entry_has_its_old_and_new_values() {
    let (_app, company) = TestApp::start_with_company().await;
    let customer = company.admin.create_record("/customers", json!({"name": "Adega"})).await;
    let changes = json!({"name": "Bodega", "phone": "600"});
    company
        .admin
        .patch(&format!("/customers/{}", get_id(&customer)), changes)
        .await
        .expect_status(200);

    let rows =
        read_columns(&company.admin, "audit?entity=customer&action=update", &["Changes"]).await;

    assert_eq!(rows, json!([["name: \"Adega\" → \"Bodega\"\nphone: null → \"600\""]]));
}

#[tokio::test]
async fn spray_register_has_a_row_per_plot_and_product() {
    let (_app, company) = TestApp::start_with_company().await;
    create_mixed_spray(&company.admin).await;

    let headers = [
        "Date",
        "Plot",
        "Parcel reference",
        "Treated area (ha)",
        "BBCH stage",
        "EPPO code",
        "Authorisation number",
        "Dose",
        "Dose unit",
    ];
    let rows = read_columns(&company.admin, "sprays", &headers).await;

    let expected = json!([
        ["2026-06-01", "North", "17:4:22", "2", "65", "VITVI", "ES-1", "3", "kg/ha"],
        ["2026-06-01", "North", "17:4:22", "2", "65", "VITVI", "ES-2", "0.5", "L/ha"],
        ["2026-06-01", "South", "", "1", "", "VITVI", "ES-1", "3", "kg/ha"],
        ["2026-06-01", "South", "", "1", "", "VITVI", "ES-2", "0.5", "L/ha"],
    ]);
    assert_eq!(rows, expected);
}

#[tokio::test]
async fn products_have_their_copper_content() {
    let (_app, company) = TestApp::start_with_company().await;
    create_mixed_spray(&company.admin).await;

    let rows = read_columns(&company.admin, "products", &["Name", "Copper (%)"]).await;

    assert_eq!(rows, json!([["Copper", "20"], ["Oil", "0"]]));
}

#[tokio::test]
async fn lots_and_samples_keep_the_unit_of_their_sugar() {
    let (_app, company) = TestApp::start_with_company().await;
    let plot = create_plot(&company.admin, json!({})).await;
    let body = json!({"plotId": plot["id"], "date": "2026-09-10", "weightKg": 900, "sugar": 95, "sugarUnit": "oechsle"});

    for list in ["lots", "samples"] {
        company.admin.create_record(&format!("/{list}"), body.clone()).await;

        let rows = read_columns(&company.admin, list, &["Plot", "Sugar", "Sugar unit"]).await;

        assert_eq!(rows, json!([["North Slope", "95", "°Oechsle"]]));
    }
}
