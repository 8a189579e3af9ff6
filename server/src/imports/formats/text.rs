//! Decodes text. The encoding is never guessed: text that does not decode raises a question.

use std::borrow::Cow;

use encoding_rs::{Encoding, MACINTOSH, UTF_8, WINDOWS_1250, WINDOWS_1251, WINDOWS_1252};

use super::build_format_refusal;
use crate::imports::read_error::{ReadError, ReadResult};
use crate::imports::result::{ImportChoice, ImportParameter, ImportQuestion};

/// The number of bytes that an example shows on each side of `find_example_index`.
const EXAMPLE_RADIUS: usize = 20;

/// A byte order mark overrides `encoding`, which defaults to UTF-8.
pub fn decode_text<'a>(
    content: &'a [u8],
    encoding: Option<&'static Encoding>,
) -> ReadResult<Cow<'a, str>> {
    let (text, used_encoding, has_errors) = encoding.unwrap_or(UTF_8).decode(content);
    if text.contains('\0') {
        Err(build_format_refusal())
    } else if has_errors {
        Err(ask_for_encoding(content, used_encoding))
    } else {
        Ok(text)
    }
}

/// Offers the encodings that spreadsheets write, each with the same passage of `content`.
pub fn ask_for_encoding(content: &[u8], failed_encoding: &'static Encoding) -> ReadError {
    let example_index = find_example_index(content);
    let end_index = content.len().min(example_index + EXAMPLE_RADIUS);
    let passage = &content[example_index.saturating_sub(EXAMPLE_RADIUS)..end_index];
    let choices = [WINDOWS_1252, MACINTOSH, WINDOWS_1250, WINDOWS_1251].map(|encoding| {
        let (text, ..) = encoding.decode(passage);
        let example = text.split_whitespace().collect::<Vec<_>>().join(" ");
        ImportChoice::new(encoding.name(), &example)
    });
    ReadError::Question(ImportQuestion {
        parameter: ImportParameter::Encoding,
        value: failed_encoding.name().to_owned(),
        choices: choices.into(),
    })
}

/// Returns the index of the first byte that distinguishes Windows-1252 from Windows-1250, which
/// share many letters, or else of the first byte that is not UTF-8.
fn find_example_index(content: &[u8]) -> usize {
    let is_distinctive = |byte: &[u8]| {
        !byte.is_ascii() && WINDOWS_1252.decode(byte).0 != WINDOWS_1250.decode(byte).0
    };
    let distinctive_index = content.chunks(1).position(is_distinctive);
    distinctive_index.unwrap_or_else(|| Encoding::utf8_valid_up_to(content))
}
