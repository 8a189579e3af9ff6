use askama::filters::{Html, escape};
use chrono::SecondsFormat;

use crate::exports::download::Output;
use crate::exports::layout::{Cell, ExportRows};
use crate::http::{ApiError, ApiResult};

const DOCUMENT_START: &str = r#"<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Headland" xmlns="http://www.topografix.com/GPX/1/1">"#;

/// Writes one track. Each of `rows` starts with its time, latitude and longitude.
pub fn write_gpx(mut rows: ExportRows, output: Output, track_name: &str) -> ApiResult<()> {
    // XML cannot represent control characters.
    let Ok(name) = escape(track_name.replace(char::is_control, " "), Html);
    writeln!(output, "{DOCUMENT_START}\n<trk><name>{name}</name><trkseg>")
        .map_err(ApiError::internal)?;
    while let Some(cells) = rows.read_cells()? {
        let [Cell::Instant(instant), Cell::Number(lat), Cell::Number(lon), ..] = &cells[..] else {
            return Err(ApiError::internal("a track point lacks ts, lat or lon"));
        };
        let time = instant.to_utc().to_rfc3339_opts(SecondsFormat::AutoSi, true);
        writeln!(output, r#"<trkpt lat="{lat}" lon="{lon}"><time>{time}</time></trkpt>"#)
            .map_err(ApiError::internal)?;
    }
    writeln!(output, "</trkseg></trk>\n</gpx>").map_err(ApiError::internal)
}
