//! The accent colour and the readable variants that are derived from it.

use std::fmt::{self, Display, Formatter};

use serde::Deserialize;

/// Above the WCAG minimum of 4.5, so that text also passes on the theme's tinted backgrounds.
const MIN_TEXT_CONTRAST: f64 = 5.5;
const WHITE: Color = Color([255, 255, 255]);
const BLACK: Color = Color([0, 0, 0]);

#[derive(Clone, Copy, Debug, PartialEq, Deserialize)]
#[serde(try_from = "String")]
pub struct Color([u8; 3]);

impl TryFrom<String> for Color {
    type Error = &'static str;

    fn try_from(text: String) -> Result<Self, Self::Error> {
        let hex = text.trim().trim_start_matches('#');
        let digits: Option<Vec<u8>> =
            hex.chars().map(|digit| digit.to_digit(16).map(|value| value as u8)).collect();
        match digits.as_deref() {
            Some(&[red, green, blue]) => Ok(Self([red, green, blue].map(|digit| digit * 17))),
            Some(digits) if digits.len() == 6 => {
                Ok(Self([0, 2, 4].map(|index| digits[index] * 16 + digits[index + 1])))
            }
            _ => Err("expected a hexadecimal colour such as #1B6B47"),
        }
    }
}

impl Display for Color {
    fn fmt(&self, formatter: &mut Formatter) -> fmt::Result {
        let [red, green, blue] = self.0;
        write!(formatter, "#{red:02X}{green:02X}{blue:02X}")
    }
}

impl Color {
    /// Relative luminance as WCAG 2 defines it.
    fn get_luminance(self) -> f64 {
        let [red, green, blue] = self.0.map(|channel| {
            let value = f64::from(channel) / 255.0;
            if value <= 0.04045 { value / 12.92 } else { ((value + 0.055) / 1.055).powf(2.4) }
        });
        0.2126 * red + 0.7152 * green + 0.0722 * blue
    }

    fn get_contrast(self, other: Self) -> f64 {
        let ratio = (self.get_luminance() + 0.05) / (other.get_luminance() + 0.05);
        ratio.max(ratio.recip())
    }

    /// Returns white or black, whichever is more readable on this colour.
    pub fn choose_foreground(self) -> Self {
        if self.get_contrast(WHITE) >= self.get_contrast(BLACK) { WHITE } else { BLACK }
    }

    /// Darkens the colour until it is readable as text on a light background.
    pub fn darken_for_text(mut self) -> Self {
        while self.get_contrast(WHITE) < MIN_TEXT_CONTRAST {
            self.0 = self.0.map(|channel| (f64::from(channel) * 0.95) as u8);
        }
        self
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    proptest::proptest! {
        #[test]
        fn foreground_is_readable_on_every_accent(channels: [u8; 3]) {
            let accent = Color(channels);
            assert!(accent.get_contrast(accent.choose_foreground()) >= 4.5);
        }

        #[test]
        fn text_variant_is_readable_on_a_tinted_background(channels: [u8; 3]) {
            assert!(Color(channels).darken_for_text().get_contrast(Color([240, 234, 226])) >= 4.5);
        }
    }
}
