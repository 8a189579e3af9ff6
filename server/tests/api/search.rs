//! Search in lists that are longer than the rows a search reads in order, so that the n-gram
//! indexes are used. Which fields a list searches is tested with its feature.

use sea_orm::{ConnectionTrait, DbBackend, Statement};
use serde_json::{Value, json};

use crate::comments::TestTarget;
use crate::customers::{create_customer, search_names};
use crate::support::{Client, TestApp, TestCompany};
use crate::transport::{TestDriver, build_stop, create_vehicle};

async fn execute_sql(app: &TestApp, sql: &str) {
    app.database.connect().await.execute_unprepared(sql).await.unwrap();
}

/// Adds 600 copies of the only row of `table`. `changes_sql` is the JSON of their other values.
async fn copy_row(app: &TestApp, table: &str, changes_sql: &str) {
    let sql = format!(
        "INSERT INTO {table} SELECT copy.* FROM {table} AS original,
             (SELECT gen_random_uuid() AS new_id FROM generate_series(1, 600)) AS ids,
             jsonb_populate_record(original, jsonb_build_object('id', new_id) || {changes_sql}) AS copy"
    );
    execute_sql(app, &sql).await;
}

/// The customers are named from "1" to "5000", which sorts before any letter.
async fn start_with_numbered_customers() -> (TestApp, TestCompany) {
    let (app, company) = TestApp::start_with_company().await;
    let sql = "INSERT INTO customers (id, company_id, name, deleted, created_at)
               SELECT gen_random_uuid(), id, n, false, now() FROM companies, generate_series(1, 5000) AS n";
    execute_sql(&app, sql).await;
    (app, company)
}

async fn list_all_names(client: &Client, query: &str) -> Vec<Value> {
    let customers = client.list_all_pages(&format!("/customers?{query}")).await;
    customers.iter().map(|customer| customer["name"].clone()).collect()
}

#[tokio::test]
async fn pages_have_each_match_once_whatever_its_frequency() {
    let (_app, company) = start_with_numbered_customers().await;

    for search in ["7", "49", "499", "4999", "49999"] {
        let names = list_all_names(&company.admin, &format!("search={search}&limit=100")).await;

        let numbers = (1..=5000).map(|number| number.to_string());
        assert_eq!(names, Vec::from_iter(numbers.filter(|name| name.contains(search))), "{search}");
    }
}

#[tokio::test]
async fn index_finds_a_substring_of_any_length_and_script() {
    let (_app, company) = start_with_numbered_customers().await;
    let name = r"Viña d'Ouro 5% A_B C\D (x:*&!) Виноград 酒庄";
    create_customer(&company.admin, name).await;

    let searches =
        ["v", "UR", "ina", "ouro", "D'OURO", "ouro ñ", "%", "_", r"\", "(x:*&!)", "ГРАД", "庄"];
    for search in searches {
        assert_eq!(search_names(&company.admin, search).await, [name], "{search}");
    }
}

#[tokio::test]
async fn ngrams_in_different_words_are_no_match() {
    let (_app, company) = start_with_numbered_customers().await;
    create_customer(&company.admin, "Port Horto").await;

    assert!(search_names(&company.admin, "porto").await.is_empty());
}

#[tokio::test]
async fn index_finds_no_row_of_another_company() {
    let (app, company) = start_with_numbered_customers().await;
    create_customer(&app.create_company().await.admin, "Adega").await;

    assert!(search_names(&company.admin, "adega").await.is_empty());
}

#[tokio::test]
async fn names_that_start_with_a_word_come_first_on_pages_of_any_size() {
    let (_app, company) = start_with_numbered_customers().await;
    let expected = [
        "Quinta de Évora",
        "quintal, Evora",
        "Évora Quintas",
        "Adega Quinta Évora",
        "Z Evora Quinta",
    ];
    for name in expected {
        create_customer(&company.admin, name).await;
    }

    for limit in 1..=5 {
        let query = format!("search=QUINTA+evora&limit={limit}");
        assert_eq!(list_all_names(&company.admin, &query).await, expected, "{query}");
    }
}

#[tokio::test]
async fn late_trip_is_found_by_each_related_record() {
    let (app, company, first_driver) = TestDriver::set_up().await;
    let admin = &company.admin;
    first_driver.plan_trip(json!({"plannedDate": "2026-09-01"})).await;
    copy_row(&app, "trips", "'{}'").await;
    let driver = TestDriver::add(&app, &company).await;
    admin.patch(&format!("/drivers/{}", driver.id), json!({"name": "Zé"})).await.expect_status(200);
    let stop_customer = create_customer(admin, "Taberna").await;
    let overrides = json!({
        "plannedDate": "2026-09-02",
        "vehicleId": create_vehicle(admin, json!({"plate": "BX-07-LM"})).await["id"],
        "customerId": create_customer(admin, "Mercado").await["id"],
        "stops": [build_stop("Alijó", json!({"customerId": stop_customer["id"]}))],
    });
    let trip = driver.plan_trip(overrides).await;

    for search in ["bx07", "ze", "mercado", "alijo", "taberna"] {
        let ids = admin.list_field(&format!("/trips?search={search}"), "id").await;
        assert_eq!(ids, [trip.id.as_str()], "{search}");
    }
}

#[tokio::test]
async fn driver_finds_a_late_trip_only_by_its_customers_name() {
    let (app, company, driver) = TestDriver::set_up().await;
    driver.plan_trip(json!({"plannedDate": "2026-09-01"})).await;
    copy_row(&app, "trips", "'{}'").await;
    let body = json!({"name": "Adega", "taxId": "PT-XYZ"});
    let customer = company.admin.create_record("/customers", body).await;
    driver.plan_trip(json!({"plannedDate": "2026-09-02", "customerId": customer["id"]})).await;

    assert_eq!(driver.client.list_items("/trips?search=adega").await.len(), 1);
    assert!(driver.client.list_items("/trips?search=xyz").await.is_empty());
}

#[tokio::test]
async fn old_thread_is_found_by_its_comment_and_by_its_title() {
    let (app, company, task) = TestTarget::set_up().await;
    task.add_comment(&company.admin, "Válvula rota").await;
    let changes_sql = "jsonb_build_object(
        'target_type', 'device', 'target_id', new_id, 'last_comment_at', '2100-01-01')";
    copy_row(&app, "threads", changes_sql).await;
    let comments_sql = "
        INSERT INTO comments (id, company_id, thread_id, target_type, target_id, seq, user_id,
                              membership_id, text, mention_ids, photo_count, at, deleted, created_at)
        SELECT threads.id, threads.company_id, threads.id, 'device', threads.target_id, 1, user_id,
               membership_id, 'Done', '{}', 0, at, false, at
        FROM threads, comments WHERE threads.target_type = 'device'";
    execute_sql(&app, comments_sql).await;

    for search in ["valvula", "trellis"] {
        let titles = company.admin.list_field(&format!("/threads?search={search}"), "title").await;
        assert_eq!(titles, ["Repair trellis"], "{search}");
    }
}

#[tokio::test]
async fn only_pages_have_search_text_without_an_ngram_index() {
    let app = TestApp::start().await;
    let sql =
        "SELECT table_name::text FROM information_schema.columns WHERE column_name = 'search_text'
               EXCEPT SELECT tablename FROM pg_indexes WHERE indexdef LIKE '%build_ngrams%'";

    let statement = Statement::from_string(DbBackend::Postgres, sql);
    let rows = app.database.connect().await.query_all_raw(statement).await.unwrap();

    let tables: Vec<String> = rows.iter().map(|row| row.try_get_by_index(0).unwrap()).collect();
    assert_eq!(tables, ["pages"]);
}
