mod company_archive;
mod formats;
mod lists;
mod round_trips;

use std::io::Cursor;

use calamine::{Data, Reader, Xlsx};
use serde_json::Value;

use crate::support::Client;

/// Gets `/exports/{target}` and returns the file.
async fn download_file(client: &Client, target: &str) -> Vec<u8> {
    let response = client.get(&format!("/exports/{target}")).await;
    assert_eq!(response.status, 200, "{target}: {}", response.get_text());
    response.bytes
}

/// Returns the rows of a CSV export, each with its cells under `headers`.
async fn read_columns(client: &Client, target: &str, headers: &[&str]) -> Value {
    let file = download_file(client, target).await;
    let mut reader = csv::Reader::from_reader(&file[..]);
    let header_row = reader.headers().unwrap().clone();
    assert!(!String::from_utf8_lossy(&file).contains("export."), "untranslated text in {target}");
    let find_index =
        |header: &&str| header_row.iter().position(|cell| cell == *header).expect(header);
    let indexes: Vec<_> = headers.iter().map(find_index).collect();
    let rows = reader.records().map(Result::unwrap);
    rows.map(|row| indexes.iter().map(|index| &row[*index]).collect::<Value>()).collect()
}

async fn read_worksheet(client: &Client, list: &str) -> Vec<Vec<Data>> {
    let file = download_file(client, &format!("{list}?format=xlsx")).await;
    let range = Xlsx::new(Cursor::new(file)).unwrap().worksheet_range_at(0).unwrap().unwrap();
    range.rows().map(<[Data]>::to_vec).collect()
}
