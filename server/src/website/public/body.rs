//! Renders a page's Markdown. Raw HTML becomes text, only site images load, and the result is
//! sanitized.

use std::collections::HashSet;
use std::sync::LazyLock;

use askama::Template;
use pulldown_cmark::{Alignment, Event, HeadingLevel, LinkType, Tag, TagEnd, html};
use url::Url;

use super::image_sources::{ImageSource, ImageSources};
use crate::website::images::parse_image_path;
use crate::website::markdown::{parse_markdown, take_alt_text};

const LINK_SCHEMES: [&str; 4] = ["http", "https", "mailto", "tel"];

static SANITIZER: LazyLock<ammonia::Builder> = LazyLock::new(|| {
    let mut builder = ammonia::Builder::default();
    builder
        .url_schemes(HashSet::from(LINK_SCHEMES))
        // Previews embed their images; the filter keeps the scheme out of links.
        .add_url_schemes(["data"])
        .attribute_filter(|_, attribute, value| {
            (attribute != "href" || is_allowed_link(value)).then_some(value.into())
        })
        .add_tag_attributes("img", ["srcset", "sizes", "loading"])
        .add_allowed_classes("p", ["actions", "gallery"])
        .add_allowed_classes("div", ["table"]);
    builder
});

#[derive(Template)]
#[template(path = "site/image.html")]
struct ImageElement<'a> {
    source: &'a ImageSource,
    alt_text: &'a str,
}

pub fn render_body(
    markdown: &str,
    site_url: &str,
    images: &ImageSources,
) -> askama::Result<String> {
    let mut parsed: Vec<_> = parse_markdown(markdown).map(escape_raw_html).collect();
    mark_special_paragraphs(&mut parsed);
    align_table_cells(&mut parsed);

    let mut input = parsed.into_iter();
    let mut output = Vec::new();
    while let Some(mut event) = input.next() {
        match &mut event {
            Event::Start(Tag::Image { dest_url, .. }) => {
                let alt_text = take_alt_text(&mut input);
                output.extend(convert_image(dest_url, &alt_text, images)?);
                continue;
            }
            Event::Start(Tag::Link { link_type, dest_url, .. })
                if *link_type != LinkType::Email =>
            {
                *dest_url = resolve_link(dest_url, site_url).into();
            }
            // The page title is the only h1.
            Event::Start(Tag::Heading { level, .. }) | Event::End(TagEnd::Heading(level)) => {
                *level = HeadingLevel::H2.max(*level);
            }
            // The wrapper scrolls when the table is wider than the screen.
            Event::Start(Tag::Table(_)) => output.push(Event::Html("<div class=\"table\">".into())),
            Event::End(TagEnd::Table) => event = Event::Html("</tbody></table></div>".into()),
            // A line break typed on a phone is meant as one.
            Event::SoftBreak => event = Event::HardBreak,
            _ => {}
        }
        output.push(event);
    }
    let mut unsanitized = String::new();
    html::push_html(&mut unsanitized, output.into_iter());
    Ok(SANITIZER.clean(&unsanitized).to_string())
}

fn escape_raw_html(event: Event) -> Event {
    match event {
        Event::Html(text) | Event::InlineHtml(text) => Event::Text(text),
        Event::Start(Tag::HtmlBlock) => Event::Start(Tag::Paragraph),
        Event::End(TagEnd::HtmlBlock) => Event::End(TagEnd::Paragraph),
        other => other,
    }
}

/// A paragraph of images alone becomes a gallery, and one of links alone a row of buttons.
fn mark_special_paragraphs(events: &mut [Event]) {
    for index in 0..events.len() {
        if events[index] == Event::Start(Tag::Paragraph)
            && let Some(class) = classify_paragraph(&events[index + 1..])
        {
            events[index] = Event::Html(format!("<p class=\"{class}\">").into());
        }
    }
}

/// `events` begins after the paragraph's start tag.
fn classify_paragraph(events: &[Event]) -> Option<&'static str> {
    let (mut class, mut depth) = ("actions", 0);
    for event in events.iter().take_while(|event| **event != Event::End(TagEnd::Paragraph)) {
        match event {
            Event::Start(Tag::Image { .. }) => {
                class = "gallery";
                depth += 1;
            }
            Event::Start(Tag::Link { link_type: LinkType::Inline, .. }) => depth += 1,
            Event::End(TagEnd::Image | TagEnd::Link) => depth -= 1,
            Event::SoftBreak | Event::HardBreak => {}
            Event::Text(text) if text.trim().is_empty() => {}
            _ if depth > 0 => {}
            _ => return None,
        }
    }
    Some(class)
}

/// pulldown-cmark aligns cells with a `style` attribute, which the security policy forbids.
fn align_table_cells(events: &mut [Event]) {
    let (mut alignments, mut element, mut column_index) = (Vec::new(), "th", 0);
    for event in events {
        match event {
            Event::Start(Tag::Table(columns)) => alignments = columns.clone(),
            Event::Start(Tag::TableHead) => (element, column_index) = ("th", 0),
            Event::Start(Tag::TableRow) => (element, column_index) = ("td", 0),
            Event::Start(Tag::TableCell) => {
                let attribute = match alignments.get(column_index) {
                    Some(Alignment::Center) => " align=\"center\"",
                    Some(Alignment::Right) => " align=\"right\"",
                    _ => "",
                };
                *event = Event::Html(format!("<{element}{attribute}>").into());
                column_index += 1;
            }
            _ => {}
        }
    }
}

/// An image on another host becomes a link to it. Any other unknown image is left out.
fn convert_image(
    url: &str,
    alt_text: &str,
    images: &ImageSources,
) -> askama::Result<Vec<Event<'static>>> {
    if let Some(source) = parse_image_path(url).and_then(|id| images.get(&id)) {
        return Ok(vec![Event::InlineHtml(ImageElement { source, alt_text }.render()?.into())]);
    }
    if !is_allowed_link(url) {
        return Ok(Vec::new());
    }
    let label = if alt_text.is_empty() { url } else { alt_text };
    let link = Tag::Link {
        link_type: LinkType::Inline,
        dest_url: url.to_owned().into(),
        title: "".into(),
        id: "".into(),
    };
    Ok(vec![Event::Start(link), Event::Text(label.to_owned().into()), Event::End(TagEnd::Link)])
}

/// Completes a target without a scheme. A slug has no `.` or `@`, so the cases are unambiguous.
fn resolve_link(target: &str, site_url: &str) -> String {
    if target.starts_with('#') || Url::parse(target).is_ok() {
        return target.to_owned();
    }
    let target = target.trim_start_matches(['.', '/']);
    let first_segment = target.split(['/', '?', '#']).next().unwrap_or_default();
    if first_segment.contains('@') {
        format!("mailto:{target}")
    } else if first_segment.contains('.') {
        format!("https://{target}")
    } else {
        format!("{site_url}/{target}")
    }
}

fn is_allowed_link(target: &str) -> bool {
    target.starts_with('#')
        || Url::parse(target).is_ok_and(|url| LINK_SCHEMES.contains(&url.scheme()))
}

#[cfg(test)]
mod tests {
    use super::*;

    fn render_markdown(markdown: &str) -> String {
        render_body(markdown, "https://host.example/sites/quinta", &ImageSources::new()).unwrap()
    }

    #[test]
    fn raw_html_becomes_text() {
        assert_eq!(
            render_markdown("<script>alert(1)</script>"),
            "<p>&lt;script&gt;alert(1)&lt;/script&gt;</p>\n"
        );
    }

    #[test]
    fn link_with_an_executable_scheme_loses_its_target() {
        for markdown in [
            "[a](javascript:alert(1))",
            "[a](JaVaScRiPt:alert(1))",
            "[a](java&#9;script:alert(1))",
            "[a](data:text/html,x)",
            "<javascript:alert(1)>",
            "![a](javascript:alert(1))",
        ] {
            assert!(!render_markdown(markdown).contains("href"), "{markdown}");
        }
    }

    #[test]
    fn link_without_a_scheme_is_completed() {
        for (target, expected) in [
            ("visit", "https://host.example/sites/quinta/visit"),
            ("/visit", "https://host.example/sites/quinta/visit"),
            ("www.shop.example/red", "https://www.shop.example/red"),
            ("ana@quinta.example", "mailto:ana@quinta.example"),
        ] {
            let html = render_markdown(&format!("[a]({target})"));
            assert!(html.contains(&format!("href=\"{expected}\"")), "{html}");
        }
    }

    #[test]
    fn third_party_image_becomes_a_link() {
        let html = render_markdown("![Map](https://other.example/map.png)");
        assert!(!html.contains("<img"));
        assert!(html.contains("href=\"https://other.example/map.png\""));
    }

    #[test]
    fn only_a_link_on_its_own_becomes_a_button() {
        assert!(render_markdown("[Book](visit)").starts_with("<p class=\"actions\">"));
        assert!(render_markdown("[Book](visit) today").starts_with("<p>"));
    }

    #[test]
    fn table_alignment_needs_no_style_attribute() {
        let html = render_markdown("| Wine | Price |\n|---|--:|\n| Red | 12 |");
        assert!(html.contains("<td>Red</td><td align=\"right\">12</td>"), "{html}");
    }

    #[test]
    fn single_line_break_is_kept() {
        assert_eq!(render_markdown("Monday\nTuesday"), "<p>Monday<br>\nTuesday</p>\n");
    }

    #[test]
    fn top_level_heading_is_demoted() {
        assert_eq!(render_markdown("# Wines"), "<h2>Wines</h2>\n");
    }
}
