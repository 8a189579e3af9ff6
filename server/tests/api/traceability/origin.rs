use serde_json::{Value, json};

use super::fixture::TestVineyard;
use crate::support::{TestResponse, get_id};
use crate::vineyard::record_stage;

const PAGE_PATH: &str = "/sites/test-agro/lots/2026-NS-001";
const ALL_FACTS: &[&str] =
    &["plot", "variety", "harvest_date", "weight", "sugar", "stages", "samples", "sprays"];

async fn publish_new_lot(vineyard: &TestVineyard, facts: &[&str]) -> Value {
    let lot = vineyard.record_lot(json!({"sugar": 23.5, "note": "Private note"})).await;
    let path = format!("/lots/{}/publish", get_id(&lot));
    vineyard.admin.post(&path, json!({"facts": facts})).await.expect_status(200)
}

async fn fetch_page(vineyard: &TestVineyard) -> TestResponse {
    vineyard.app.anonymous.get(PAGE_PATH).await
}

#[tokio::test]
async fn page_shows_only_the_chosen_facts() {
    let vineyard = TestVineyard::set_up().await;
    vineyard.record_spray(json!({})).await;
    publish_new_lot(&vineyard, &["variety"]).await;

    let html = fetch_page(&vineyard).await.get_text();

    assert!(html.contains("Syrah"));
    for text in ["North Slope", "Cuprovin", "°Bx"] {
        assert!(!html.contains(text), "the page contains {text}");
    }
}

#[tokio::test]
async fn page_never_shows_staff_customers_notes_or_positions() {
    let vineyard = TestVineyard::set_up().await;
    vineyard.record_spray(json!({"operatorName": "Ana Reis", "note": "Private note"})).await;
    vineyard.record_sample(json!({"sugar": 20, "note": "Private note"})).await;
    record_stage(&vineyard.admin, &vineyard.plot, 81, "2026-08-01").await;
    vineyard.start_delivery(&publish_new_lot(&vineyard, ALL_FACTS).await).await;

    let html = fetch_page(&vineyard).await.get_text();

    assert!(html.contains("Cuprovin") && html.contains("Veraison"));
    for text in ["Ana Reis", "Nuno", "Adega Central", "Private note", "41.16", "-7.55"] {
        assert!(!html.contains(text), "the page contains {text}");
    }
}

#[tokio::test]
async fn plot_name_stays_text() {
    let vineyard = TestVineyard::set_up().await;
    publish_new_lot(&vineyard, &["plot"]).await;
    vineyard.update_record("plots", &vineyard.plot, json!({"name": "<marquee>Hill"})).await;

    let html = fetch_page(&vineyard).await.get_text();

    assert!(html.contains("Hill") && !html.contains("<marquee>"));
}

#[tokio::test]
async fn page_uses_the_sites_language() {
    let vineyard = TestVineyard::set_up().await;
    vineyard.admin.patch("/site", json!({"language": "es-ES"})).await.expect_status(200);
    publish_new_lot(&vineyard, &["sugar"]).await;

    let html = fetch_page(&vineyard).await.get_text();

    assert!(html.contains("Azúcar") && html.contains("23,5\u{a0}°Bx"));
}

#[tokio::test]
async fn unpublished_page_is_not_found() {
    let vineyard = TestVineyard::set_up().await;
    let lot = publish_new_lot(&vineyard, ALL_FACTS).await;

    vineyard
        .admin
        .post(&format!("/lots/{}/unpublish", get_id(&lot)), Value::Null)
        .await
        .expect_status(200);

    fetch_page(&vineyard).await.expect_status(404);
}

#[tokio::test]
async fn page_of_a_deleted_lot_is_not_found() {
    let vineyard = TestVineyard::set_up().await;

    vineyard.delete_record("lots", &publish_new_lot(&vineyard, ALL_FACTS).await).await;

    fetch_page(&vineyard).await.expect_status(404);
}

#[tokio::test]
async fn page_needs_both_modules() {
    let vineyard = TestVineyard::set_up().await;
    publish_new_lot(&vineyard, ALL_FACTS).await;

    for module in ["vineyard", "website"] {
        vineyard.company.set_modules(&[module]).await;
        fetch_page(&vineyard).await.expect_status(404);
    }
}

#[tokio::test]
async fn app_and_public_site_get_the_same_qr_code() {
    let vineyard = TestVineyard::set_up().await;
    let lot = publish_new_lot(&vineyard, ALL_FACTS).await;

    let qr_code =
        vineyard.admin.get(&format!("/lots/{}/qr-code", get_id(&lot))).await.expect_status(200);

    let public_image = vineyard.app.anonymous.get(&format!("{PAGE_PATH}/qr-code.svg")).await;
    assert_eq!(qr_code["url"], format!("https://headland.example{PAGE_PATH}"));
    assert_eq!(qr_code["svg"], public_image.get_text());
}
