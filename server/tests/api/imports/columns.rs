use serde_json::{Value, json};

use super::{
    get_errors, get_values, import_file, pluck_values, preview_file, upload_to_new_company,
};
use crate::support::TestApp;

async fn expect_fields(resource: &str, headers: &[&str], expected: Value) {
    let (_app, company) = TestApp::start_with_company().await;
    for header in headers {
        let target = format!("{resource}?dryRun=true");
        let result = import_file(&company.admin, &target, format!("{header}\nx\n")).await;

        assert_eq!(pluck_values(&result["columns"], "/field"), expected, "{header}");
    }
}

#[tokio::test]
async fn customer_headers_match_in_any_case_and_language() {
    let headers = [
        "CUSTOMER_NAME;Tax I.D.;E-Mail;Phone number;Address",
        "Razón social;N.I.F.;Correo electrónico;Teléfono;Dirección",
        "Nome do cliente;Contribuinte;Email;Telemóvel;Morada",
        "Ragione sociale;Partita IVA;E-mail;Telefono;Indirizzo",
        "Nom;SIRET;Courriel;Téléphone;Adresse",
    ];

    expect_fields("customers", &headers, json!(["name", "taxId", "email", "phone", "address"]))
        .await;
}

#[tokio::test]
async fn vehicle_headers_match_in_any_language() {
    let headers = [
        "Matrícula;Tipo de vehículo;Capacidad (kg)",
        "Placa;Tipo;Capacidade",
        "Targa;Modello;Portata kg",
        "Plaque d'immatriculation;Type;Charge utile (t)",
    ];

    expect_fields("vehicles", &headers, json!(["plate", "kind", "capacityKg"])).await;
}

#[tokio::test]
async fn plot_headers_match_in_any_language() {
    let headers = [
        "Parcela;Variedad;Superficie (ha);Latitud;Longitud",
        "Talhão;Casta;Área;Latitude;Longitude",
        "Vigneto;Vitigno;Ettari;Latitudine;Longitudine",
        "Nom de la parcelle;Cépage;Surface (m²);Lat.;Long.",
    ];

    expect_fields("plots", &headers, json!(["name", "variety", "areaHa", "lat", "lon"])).await;
}

#[tokio::test]
async fn phenology_headers_match_in_any_language() {
    let headers = [
        "Block;Observed on;BBCH;% of plants;Notes",
        "Parcela;Fecha;Estado fenológico;Porcentaje;Observaciones",
        "Vinha;Data;Estádio;%;Observações",
        "Appezzamento;Data;Fase fenologica;Percentuale (%);Note",
        "Parcelle;Date d'observation;Stade;Pourcentage;Remarques",
    ];

    expect_fields("phenology", &headers, json!(["plot", "date", "bbch", "percent", "note"])).await;
}

#[tokio::test]
async fn unmatched_column_is_listed_with_samples() {
    let result = preview_file("customers", "name,Zone\nA,North\nB,\nC,South\n").await;

    assert_eq!(
        result["columns"][1],
        json!({"header": "Zone", "field": null, "samples": ["North", "South"]})
    );
}

#[tokio::test]
async fn missing_column_refuses_the_import() {
    let response =
        upload_to_new_company("customers?skipInvalidRows=true", "Firma,phone\nA,1\nB,2\n").await;

    assert_eq!(get_errors(&response.body), json!([[null, "name", "column_missing"]]));
    response.expect_problem(422, "column_missing");
}

#[tokio::test]
async fn chosen_columns_replace_the_matched_ones() {
    let result = preview_file("customers?columns=,name", "name,Firma\nAna,Weingut Berg\n").await;

    assert_eq!(get_values(&result, "name"), json!(["Weingut Berg"]));
}

#[tokio::test]
async fn columns_of_one_text_field_are_joined() {
    let result = preview_file("customers?columns=name,name", "Nombre,Apellidos\nAna,Ruiz\n").await;

    assert_eq!(get_values(&result, "name"), json!(["Ana Ruiz"]));
}

#[tokio::test]
async fn address_parts_are_matched_together() {
    let result =
        preview_file("customers", "name,street,postcode,city\nA,Rua B 1,5050,Régua\n").await;

    assert_eq!(get_values(&result, "address"), json!(["Rua B 1, 5050, Régua"]));
}

#[tokio::test]
async fn field_of_another_resource_is_refused() {
    let response = upload_to_new_company("customers?columns=plate", "name\nA\n").await;

    response.expect_field_error("columns", "invalid");
}

#[tokio::test]
async fn table_without_a_header_keeps_its_first_row() {
    let result =
        preview_file("customers?headerRow=0&columns=name,taxId", "Adega;1\nBodega;2\n").await;

    assert_eq!(get_values(&result, "name"), json!(["Adega", "Bodega"]));
}

#[tokio::test]
async fn given_name_and_surname_are_matched_together() {
    for header in ["Nombre;Apellidos", "First name;Last name", "Prénom;Nom"] {
        let result = preview_file("customers", format!("{header}\nAna;Gil\nAna;Ruiz\n")).await;

        assert_eq!(get_values(&result, "name"), json!(["Ana Gil", "Ana Ruiz"]), "{header}");
    }
}

#[tokio::test]
async fn contact_person_is_not_appended_to_a_company_name() {
    let result = preview_file("customers", "Company,First name,Last name\nAdega,Ana,Gil\n").await;

    assert_eq!(get_values(&result, "name"), json!(["Adega"]));
}

#[tokio::test]
async fn city_is_the_address_in_a_file_without_streets() {
    let result = preview_file("customers", "name,city\nBar Central,Haro\nBar Central,Toro\n").await;

    assert_eq!(get_values(&result, "address"), json!(["Haro", "Toro"]));
}
