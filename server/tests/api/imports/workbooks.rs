use chrono::NaiveDate;
use rust_xlsxwriter::{Format, Formula, Workbook};
use serde_json::json;

use super::files::build_workbook;
use super::{get_errors, get_values, pluck_values, preview_file};

/// A sheet with `headers` and one row: the text `A1`, and `number` in `number_format`.
fn build_number_sheet(headers: [&str; 2], number: f64, number_format: &str) -> Vec<u8> {
    let format = Format::new().set_num_format(number_format);
    build_workbook(|sheet| {
        sheet.write_row(0, 0, headers)?.write(1, 0, "A1")?.write_with_format(1, 1, number, &format)
    })
}

/// Each sheet has a name and one column.
fn build_sheets(sheets: [(&str, [&str; 2]); 2]) -> Vec<u8> {
    let mut workbook = Workbook::new();
    for (name, column) in sheets {
        workbook.add_worksheet().set_name(name).unwrap().write_column(0, 0, column).unwrap();
    }
    workbook.save_to_buffer().unwrap()
}

#[tokio::test]
async fn table_is_found_below_a_title_and_beside_empty_columns() {
    let file = build_workbook(|sheet| {
        sheet.write(0, 0, "Fleet 2026")?.write_row(3, 2, ["Plate", "Capacity"])?;
        sheet.write(5, 2, "AA-01")?.write(5, 3, 1.234)
    });

    let result = preview_file("vehicles", file).await;

    assert_eq!(get_values(&result, "capacityKg"), json!([1.234]));
    assert_eq!(json!([result["headerRow"], result["preview"][0]["row"]]), json!([4, 6]));
}

#[tokio::test]
async fn numeric_tax_id_keeps_the_zeros_of_its_format() {
    let result = preview_file(
        "customers",
        build_number_sheet(["name", "tax id"], 1_234_567.0, "00\\-0000000"),
    )
    .await;

    assert_eq!(get_values(&result, "taxId"), json!(["00-1234567"]));
}

#[tokio::test]
async fn long_numeric_phone_keeps_every_digit() {
    let result = preview_file(
        "customers",
        build_number_sheet(["name", "phone"], 351_254_000_111.0, "General"),
    )
    .await;

    assert_eq!(get_values(&result, "phone"), json!(["351254000111"]));
}

#[tokio::test]
async fn percentage_is_the_number_that_the_sheet_shows() {
    let result =
        preview_file("vehicles", build_number_sheet(["plate", "capacity"], 0.5, "0%")).await;

    assert_eq!(result["columns"][1]["samples"], json!(["50"]));
}

#[tokio::test]
async fn date_cell_is_never_ambiguous() {
    let date = NaiveDate::from_ymd_opt(2027, 4, 5).unwrap();
    let file = build_workbook(|sheet| {
        sheet.write_row(0, 0, ["plate", "inspection"])?.write(1, 0, "A1")?;
        sheet.write_with_format(1, 1, &date, &Format::new().set_num_format("dd/mm/yyyy"))
    });

    let result = preview_file("vehicles", file).await;

    assert_eq!(get_values(&result, "inspectionExpiryDate"), json!(["2027-04-05"]));
}

#[tokio::test]
async fn plain_number_is_not_a_date() {
    let result =
        preview_file("vehicles", build_number_sheet(["plate", "inspection"], 2027.0, "General"))
            .await;

    assert_eq!(get_errors(&result), json!([[2, "inspectionExpiryDate", "invalid_date"]]));
}

#[tokio::test]
async fn formula_error_fails_its_row() {
    let file = build_workbook(|sheet| {
        sheet.write(0, 0, "name")?.write(1, 0, Formula::new("=1/0").set_result("#DIV/0!"))
    });

    let result = preview_file("customers", file).await;

    assert_eq!(get_errors(&result), json!([[2, "name", "cell_error"]]));
}

#[tokio::test]
async fn stray_cell_in_the_far_corner_is_ignored() {
    let file = build_workbook(|sheet| {
        sheet.write_column(0, 0, ["name", "Adega"])?.write(1_048_575, 16_383, "x")
    });

    let result = preview_file("customers", file).await;

    assert_eq!(get_values(&result, "name"), json!(["Adega"]));
}

#[tokio::test]
async fn sheet_with_known_headers_is_chosen() {
    let file = build_sheets([("Cover", ["Report", "2026"]), ("Data", ["name", "Adega"])]);

    let result = preview_file("customers", file).await;

    assert_eq!(json!([result["sheet"], result["sheets"]]), json!(["Data", ["Cover", "Data"]]));
}

#[tokio::test]
async fn equally_fitting_sheets_raise_a_question() {
    let file = build_sheets([("North", ["name", "Adega"]), ("South", ["name", "Bodega"])]);

    let result = preview_file("customers", file).await;

    assert_eq!(
        pluck_values(&result["questions"][0]["choices"], "/answer"),
        json!(["North", "South"])
    );
}

#[tokio::test]
async fn answered_sheet_is_read() {
    let file = build_sheets([("North", ["name", "Adega"]), ("South", ["name", "Bodega"])]);

    let result = preview_file("customers?sheet=South", file).await;

    assert_eq!(get_values(&result, "name"), json!(["Bodega"]));
}
