//! One file, as different people and programs save it.

use serde_json::json;

use super::{get_errors, get_values, preview_file, upload_to_new_company};

const WINDOWS_1252_FILE: &[u8] = b"name,tax id\nPe\xf1a,007\nSol,008\n";

async fn expect_two_customers(target: &str, file: impl AsRef<[u8]>) {
    let result = preview_file(target, file).await;

    assert_eq!(get_values(&result, "name"), json!(["Peña", "Sol"]));
    assert_eq!(get_values(&result, "taxId"), json!(["007", "008"]));
}

macro_rules! test_forms {
    ($($name:ident: $file:expr,)+) => {$(
        #[tokio::test]
        async fn $name() {
            expect_two_customers("customers", $file).await;
        }
    )+};
}

test_forms! {
    byte_order_mark_is_dropped: "\u{feff}name,tax id\nPeña,007\nSol,008\n",
    semicolons_delimit: "name;tax id\nPeña;007\nSol;008\n",
    tabs_delimit: "name\ttax id\nPeña\t007\nSol\t008\n",
    declared_delimiter_is_used: "sep=;\r\nname;tax id\r\nPeña;007\r\nSol;008\r\n",
    carriage_returns_end_rows: "name,tax id\rPeña,007\rSol,008",
    title_above_the_header_is_skipped: "Customers, by name, 2026\n\nname;tax id\nPeña;007\nSol;008\n",
    empty_rows_are_skipped: "\nname,tax id\n,\nPeña,007\n\n  \nSol,008\n,\n",
    empty_columns_are_ignored: ",name,,tax id,\n,Peña,,007,\n,Sol,,008,\n",
    padding_is_trimmed: " name , tax id \n Peña\u{a0}, 007 \nSol,008\n",
    quotes_are_removed: "\"name\",\"tax id\"\n\"Peña\",\"007\"\n\"Sol\",\"008\"\n",
    text_formula_is_its_text: "name,tax id\nPeña,\"=\"\"007\"\"\"\nSol,=\"008\"\n",
    repeated_header_is_skipped: "name,tax id\nPeña,007\nname,tax id\nSol,008\n",
    total_row_is_skipped: "name,tax id,sales\nPeña,007,1\nSol,008,2\nTotal,,3\n",
}

#[tokio::test]
async fn marked_utf16_is_decoded() {
    let text = "\u{feff}name\ttax id\r\nPeña\t007\r\nSol\t008\r\n";
    let file: Vec<_> = text.encode_utf16().flat_map(u16::to_le_bytes).collect();

    expect_two_customers("customers", file).await;
}

#[tokio::test]
async fn undecodable_text_raises_a_question_with_examples() {
    let result = preview_file("customers", WINDOWS_1252_FILE).await;

    assert_eq!(result["questions"][0]["parameter"], "encoding");
    assert_eq!(
        result["questions"][0]["choices"][0],
        json!({"answer": "windows-1252", "example": "name,tax id Peña,007 Sol,008"})
    );
}

#[tokio::test]
async fn encoding_examples_show_a_letter_on_which_they_differ() {
    let file = b"name\nCaf\xE9 Central and its long-established cellar\nDvo\xF8ak\n";

    let result = preview_file("customers", file).await;

    let choices = &result["questions"][0]["choices"];
    assert!(choices[0]["example"].as_str().unwrap().ends_with("Dvoøak"));
    assert!(choices[2]["example"].as_str().unwrap().ends_with("Dvořak"));
}

#[tokio::test]
async fn open_question_refuses_the_import() {
    let response = upload_to_new_company("customers?skipInvalidRows=true", WINDOWS_1252_FILE).await;

    response.expect_problem(422, "answer_required");
}

#[tokio::test]
async fn answered_encoding_is_used() {
    expect_two_customers("customers?encoding=windows-1252", WINDOWS_1252_FILE).await;
}

#[tokio::test]
async fn single_column_keeps_its_commas() {
    let result = preview_file("customers", "name\nSilva, Lda\nSol\n").await;

    assert_eq!(get_values(&result, "name"), json!(["Silva, Lda", "Sol"]));
}

#[tokio::test]
async fn unquoted_delimiter_fails_its_row() {
    let result = preview_file("customers", "name,tax id\nSilva, Lda,007\nSol,008\n").await;

    assert_eq!(get_errors(&result), json!([[2, null, "extra_cells"]]));
}

#[tokio::test]
async fn unclosed_quote_is_refused_with_its_row() {
    let file = "name,tax id\nPeña,007\n\"Sol,008\nMar,009\n\"Luz\",010\n";

    let response = upload_to_new_company("customers", file).await;

    assert_eq!(response.body["row"], 3);
    response.expect_problem(422, "unclosed_quote");
}

#[tokio::test]
async fn row_numbers_are_those_of_a_spreadsheet() {
    let file = "name,address\r\n\r\nPeña,\"Rua A\r\nPorto\"\r\n\r\n,Rua B\r\n";

    let result = preview_file("customers", file).await;

    assert_eq!(get_errors(&result), json!([[5, "name", "required"]]));
}
