//! Limits on a page's Markdown and the facts derived from it. `public::body` renders it.

use pulldown_cmark::{Event, Options, Parser, Tag, TagEnd};
use uuid::Uuid;
use validator::ValidationError;

use super::images::parse_image_path;

const MAX_BODY_LENGTH: usize = 100_000;
/// The sanitizer's run time is quadratic in the nesting depth.
const MAX_NESTING_DEPTH: usize = 32;
/// A short text can expand to many elements, because table rows are padded with empty cells.
const MAX_ELEMENT_COUNT: usize = 20_000;
const MAX_IMAGE_COUNT: usize = 50;
const MAX_EXCERPT_LENGTH: usize = 160;

pub fn parse_markdown(markdown: &str) -> Parser<'_> {
    Parser::new_ext(markdown, Options::ENABLE_TABLES | Options::ENABLE_STRIKETHROUGH)
}

pub fn validate_markdown(markdown: &str) -> Result<(), ValidationError> {
    let code = if markdown.chars().count() > MAX_BODY_LENGTH {
        "length"
    } else if markdown.contains('\0') {
        "invalid"
    } else if is_too_complex(markdown) {
        "too_complex"
    } else if list_image_ids(markdown).len() > MAX_IMAGE_COUNT {
        "too_many_images"
    } else {
        return Ok(());
    };
    Err(ValidationError::new(code))
}

fn is_too_complex(markdown: &str) -> bool {
    let (mut depth, mut element_count) = (0, 0);
    parse_markdown(markdown).any(|event| {
        match event {
            Event::Start(_) => {
                depth += 1;
                element_count += 1;
            }
            Event::End(_) => depth -= 1,
            _ => {}
        }
        depth > MAX_NESTING_DEPTH || element_count > MAX_ELEMENT_COUNT
    })
}

/// Returns the id of the site image at each use, in document order.
pub fn list_image_ids(markdown: &str) -> Vec<Uuid> {
    parse_markdown(markdown)
        .filter_map(|event| match event {
            Event::Start(Tag::Image { dest_url, .. }) => parse_image_path(&dest_url),
            _ => None,
        })
        .collect()
}

/// Consumes the events of an image, whose start tag has been read, and returns its alt text.
pub fn take_alt_text<'a>(events: &mut impl Iterator<Item = Event<'a>>) -> String {
    let (mut alt_text, mut depth) = (String::new(), 0);
    for event in events {
        match event {
            Event::Start(_) => depth += 1,
            Event::End(_) if depth == 0 => break,
            Event::End(_) => depth -= 1,
            Event::Text(text) | Event::Code(text) => alt_text.push_str(&text),
            _ => alt_text.push(' '),
        }
    }
    alt_text
}

/// Returns the start of the first paragraph that has text, without markup.
pub fn extract_excerpt(markdown: &str) -> Option<String> {
    let mut events = parse_markdown(markdown);
    let mut paragraph = String::new();
    while let Some(event) = events.next() {
        match event {
            Event::Start(Tag::Paragraph) => paragraph.clear(),
            Event::Start(Tag::Image { .. }) => drop(take_alt_text(&mut events)),
            Event::Text(text) | Event::Code(text) => paragraph.push_str(&text),
            Event::SoftBreak | Event::HardBreak => paragraph.push(' '),
            Event::End(TagEnd::Paragraph) if !paragraph.trim().is_empty() => {
                return Some(truncate_at_word(paragraph.trim()));
            }
            _ => {}
        }
    }
    None
}

fn truncate_at_word(text: &str) -> String {
    let Some((end_index, _)) = text.char_indices().nth(MAX_EXCERPT_LENGTH) else {
        return text.to_owned();
    };
    format!("{}…", &text[..text[..end_index].rfind(' ').unwrap_or(end_index)])
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn excerpt_skips_headings_and_images() {
        let excerpt = extract_excerpt("# Title\n\n![Cellar](a.jpg)\n\nSince **1921**.\n\nMore.");
        assert_eq!(excerpt.unwrap(), "Since 1921.");
    }

    #[test]
    fn long_excerpt_ends_at_a_word_boundary() {
        let excerpt = extract_excerpt(&"viñedo ".repeat(40)).unwrap();
        assert_eq!(excerpt, format!("{}viñedo…", "viñedo ".repeat(21)));
    }
}
