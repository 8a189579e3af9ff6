use serde_json::json;

use super::{get_errors, get_values, preview_file};

#[tokio::test]
async fn decimal_commas_are_read() {
    let result = preview_file("plots", "name;area;lat;lon\nNorth;2,5;41,165;-7,55\n").await;

    let values = ["areaHa", "lat", "lon"].map(|field| get_values(&result, field));
    assert_eq!(json!(values), json!([[2.5], [41.165], [-7.55]]));
}

#[tokio::test]
async fn other_rows_decide_an_ambiguous_number() {
    let result = preview_file("vehicles", "plate;capacity\nA1;3.500\nA2;750,5\n").await;

    assert_eq!(get_values(&result, "capacityKg"), json!([3500.0, 750.5]));
}

#[tokio::test]
async fn ambiguous_number_raises_a_question() {
    let result = preview_file("vehicles", "plate;capacity\nA1;3.500\nA2;750\n").await;

    let choices =
        json!([{"answer": "point", "example": "3.5"}, {"answer": "comma", "example": "3500"}]);
    assert_eq!(
        result["questions"],
        json!([{"parameter": "decimalSeparator", "value": "3.500", "choices": choices}])
    );
}

#[tokio::test]
async fn answered_decimal_separator_is_used() {
    let result =
        preview_file("vehicles?decimalSeparator=comma", "plate;capacity\nA1;3.500\n").await;

    assert_eq!(get_values(&result, "capacityKg"), json!([3500.0]));
}

#[tokio::test]
async fn points_in_coordinates_do_not_make_a_comma_a_thousands_separator() {
    let result = preview_file("plots", "name;area;lat;lon\nNorth;1,234;41.16;-7.55\n").await;

    assert_eq!(get_errors(&result), json!([[2, "areaHa", "ambiguous_number"]]));
}

#[tokio::test]
async fn units_in_headers_and_cells_are_converted() {
    let file = "name,area (m²),lat,lon\nA,25000,1,1\nB,10 acres,2,2\nC,3 ha,3,3\n";

    let result = preview_file("plots", file).await;

    assert_eq!(get_values(&result, "areaHa"), json!([2.5, 4.046856, 3.0]));
}

#[tokio::test]
async fn quantity_may_have_an_exponent() {
    let result = preview_file("vehicles", "plate;capacity\nA1;1,25E+04\n").await;

    assert_eq!(get_values(&result, "capacityKg"), json!([12500.0]));
}

#[tokio::test]
async fn row_that_sums_every_column_is_no_plot() {
    let result =
        preview_file("plots", "name,area,lat,lon\nA,2,41,-7\nB,3,42,-7\nTotal,5,83,-14\n").await;

    assert_eq!(get_values(&result, "name"), json!(["A", "B"]));
}

#[tokio::test]
async fn yes_and_no_are_read_in_any_language() {
    let result = preview_file("vehicles", "plate,active\nA1,Sí\nA2,não\nA3,FALSE\nA4,\n").await;

    assert_eq!(get_values(&result, "active"), json!([true, false, false, true]));
}

#[tokio::test]
async fn placeholder_is_no_value() {
    let result = preview_file("vehicles", "plate,inspection\nA1,N/A\nA2,-\n").await;

    assert_eq!(get_values(&result, "inspectionExpiryDate"), json!([null, null]));
}

#[tokio::test]
async fn tax_id_that_a_spreadsheet_rounded_fails_its_row() {
    let result = preview_file("customers", "name;tax id\nA;1,23457E+11\n").await;

    assert_eq!(
        result["errors"],
        json!([{"row": 2, "field": "taxId", "code": "scientific_notation", "value": "1,23457E+11"}])
    );
}

#[tokio::test]
async fn each_problem_of_a_row_is_reported() {
    let result =
        preview_file("vehicles", "plate,capacity,inspection,active\nA1,-5,soon,maybe\n").await;

    assert_eq!(
        get_errors(&result),
        json!([
            [2, "inspectionExpiryDate", "invalid_date"],
            [2, "active", "invalid_boolean"],
            [2, "capacityKg", "range"]
        ])
    );
}

#[tokio::test]
async fn plate_without_letters_or_digits_fails_its_row() {
    let result = preview_file("vehicles", "plate\nA1\n--\n").await;

    assert_eq!(get_errors(&result), json!([[3, "plate", "invalid"]]));
}
