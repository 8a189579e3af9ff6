use base64::Engine;
use base64::engine::general_purpose::URL_SAFE_NO_PAD;
use sea_orm::ConnectionTrait;
use serde_json::json;

use crate::support::TestApp;
use crate::transport::TestDriver;

#[tokio::test]
async fn memberships_are_found_by_address() {
    let (_app, company) = TestApp::start_with_company().await;
    company.invite_member("ines@example.com", "field").await;

    for query in ["search=INES", "email=Ines@example.com"] {
        let emails = company.admin.list_field(&format!("/memberships?{query}"), "email").await;
        assert_eq!(emails, ["ines@example.com"], "{query}");
    }
}

#[tokio::test]
async fn customers_are_filtered_by_each_field() {
    let (_app, company) = TestApp::start_with_company().await;
    let body =
        json!({"name": "Adega", "taxId": "007", "email": "Sales@example.com", "phone": "254"});
    company.admin.create_record("/customers", body).await;
    company.admin.create_record("/customers", json!({"name": "Bodega"})).await;

    for query in ["name=Adega", "taxId=007", "email=sales@example.com", "phone=254"] {
        let names = company.admin.list_field(&format!("/customers?{query}"), "name").await;
        assert_eq!(names, ["Adega"], "{query}");
    }
}

#[tokio::test]
async fn plate_filter_ignores_case_and_hyphens() {
    let (_app, company) = TestApp::start_with_company().await;
    for plate in ["AB-12", "CD-34"] {
        company.admin.create_record("/vehicles", json!({"plate": plate})).await;
    }

    assert_eq!(company.admin.list_field("/vehicles?plate=ab12", "plate").await, ["AB-12"]);
}

#[tokio::test]
async fn drivers_are_filtered_by_membership() {
    let (app, company, driver) = TestDriver::set_up().await;
    TestDriver::add(&app, &company).await;

    let path = format!("/drivers?membershipId={}", driver.client.membership_id);

    assert_eq!(company.admin.list_field(&path, "id").await, [driver.id]);
}

#[tokio::test]
async fn audit_search_covers_the_label() {
    let (_app, company) = TestApp::start_with_company().await;
    company.admin.create_record("/customers", json!({"name": "Zeferino"})).await;

    assert_eq!(company.admin.list_field("/audit?search=zeferino", "entity").await, ["customer"]);
}

#[tokio::test]
async fn directory_cursor_holds_no_address() {
    let (app, company) = TestApp::start_with_company().await;
    let worker = app.add_member(&company, "field").await;

    let page = worker.get("/directory?limit=1").await.expect_status(200);

    let cursor = URL_SAFE_NO_PAD.decode(page["nextCursor"].as_str().unwrap()).unwrap();
    assert!(!cursor.contains(&b'@'));
}

#[tokio::test]
async fn directory_is_searched_by_name_and_not_by_address() {
    let (_app, company) = TestApp::start_with_company().await;
    company.invite_member("ines@quinta.example", "field").await;

    assert_eq!(company.admin.list_field("/directory?search=In%C3%AAs", "name").await, ["ines"]);
    assert!(company.admin.list_items("/directory?search=quinta").await.is_empty());
}

#[tokio::test]
async fn search_pages_cover_a_list_longer_than_the_scanned_prefix() {
    let (app, company) = TestApp::start_with_company().await;
    let sql = "INSERT INTO customers (id, company_id, name, deleted, created_at)
               SELECT gen_random_uuid(), id, n, false, now() FROM companies, generate_series(1, 2500) AS n";
    app.database.connect().await.execute_unprepared(sql).await.unwrap();

    let customers = company.admin.list_all_pages("/customers?search=7&limit=200").await;

    let names: Vec<_> = customers.iter().map(|customer| customer["name"].clone()).collect();
    let expected: Vec<_> =
        (1..=2500).map(|number| number.to_string()).filter(|name| name.contains('7')).collect();
    assert_eq!(names, expected);
}
