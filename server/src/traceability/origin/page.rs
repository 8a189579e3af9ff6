//! Selects and formats what an origin page shows. It never shows a note, a person, a customer,
//! a parcel reference or a coordinate.

use askama::Template;
use chrono::{Datelike, NaiveDate};
use rust_i18n::t;

use crate::entities::traceability::lot::{Model as Lot, OriginFact};
use crate::entities::traceability::sugar_settings::SugarUnit;
use crate::entities::vineyard::plot::Model as Plot;
use crate::locale::{get_month_name, localize_number};
use crate::traceability::trace::LotGrowth;

/// Text keys, each with the BBCH codes that count as an observation of the stage.
const MAIN_STAGES: [(&str, std::ops::RangeInclusive<i16>); 5] = [
    ("budburst", 7..=9),
    ("flowering", 60..=69),
    ("fruit_set", 71..=71),
    ("veraison", 81..=85),
    ("ripe", 89..=89),
];
const MISSING_VALUE: &str = "–";

#[derive(Template)]
#[template(path = "site/lot_origin.html")]
pub struct OriginPage<'a> {
    pub lot: &'a Lot,
    pub plot: &'a Plot,
    pub growth: &'a LotGrowth,
    pub url: &'a str,
    pub locale: &'a str,
}

struct Table {
    title: String,
    headers: Vec<String>,
    rows: Vec<Vec<String>>,
}

impl OriginPage<'_> {
    fn get_text(&self, key: &str) -> String {
        t!(format!("origin.{key}"), locale = self.locale).into()
    }

    fn is_published(&self, fact: OriginFact) -> bool {
        self.lot.published_facts.as_ref().is_some_and(|facts| facts.0.contains(&fact))
    }

    /// Returns `(label, value)` pairs.
    fn list_facts(&self) -> Vec<(String, String)> {
        let facts = [
            (OriginFact::Plot, "plot", Some(self.plot.name.clone())),
            (OriginFact::Variety, "variety", Some(self.plot.variety.clone())),
            (OriginFact::HarvestDate, "harvest_date", Some(self.format_date(self.lot.date))),
            (OriginFact::Weight, "weight", Some(self.format_quantity(self.lot.weight_kg, "kg"))),
            (OriginFact::Sugar, "sugar", self.lot.sugar.map(|sugar| self.format_sugar(sugar))),
        ];
        facts
            .into_iter()
            .filter(|(fact, ..)| self.is_published(*fact))
            .filter_map(|(_, key, value)| Some((self.get_text(key), value?)))
            .filter(|(_, value)| !value.is_empty())
            .collect()
    }

    /// Omits a table without rows, so that missing records never read as "not treated".
    fn list_tables(&self) -> Vec<Table> {
        let tables = [
            (OriginFact::Stages, "stages", &["date", "stage"][..], self.list_stage_rows()),
            (
                OriginFact::Samples,
                "samples",
                &["date", "sugar", "ph", "acidity"],
                self.list_sample_rows(),
            ),
            (
                OriginFact::Sprays,
                "sprays",
                &["date", "product", "active_substance"],
                self.list_spray_rows(),
            ),
        ];
        tables
            .into_iter()
            .filter(|(fact, .., rows)| self.is_published(*fact) && !rows.is_empty())
            .map(|(_, title_key, header_keys, rows)| Table {
                title: self.get_text(title_key),
                headers: header_keys.iter().map(|key| self.get_text(key)).collect(),
                rows,
            })
            .collect()
    }

    fn list_stage_rows(&self) -> Vec<Vec<String>> {
        let rows = MAIN_STAGES.iter().filter_map(|(key, codes)| {
            let record = self.growth.stages.iter().find(|record| codes.contains(&record.bbch))?;
            Some(self.build_row(record.date, [Some(self.get_text(key))]))
        });
        rows.collect()
    }

    fn list_sample_rows(&self) -> Vec<Vec<String>> {
        let rows = self.growth.samples.iter().map(|sample| {
            let values = [
                sample.sugar.map(|sugar| self.format_sugar(sugar)),
                sample.ph.map(|ph| self.format_number(ph)),
                sample.acidity.map(|acidity| self.format_quantity(acidity, "g/L")),
            ];
            self.build_row(sample.date, values)
        });
        rows.collect()
    }

    fn list_spray_rows(&self) -> Vec<Vec<String>> {
        let rows = self.growth.sprays.iter().flat_map(|spray| {
            spray.products.0.iter().map(|product| {
                self.build_row(
                    spray.date,
                    [Some(product.name.clone()), product.active_substance.clone()],
                )
            })
        });
        rows.collect()
    }

    fn build_row(
        &self,
        date: NaiveDate,
        values: impl IntoIterator<Item = Option<String>>,
    ) -> Vec<String> {
        let cells = values.into_iter().map(|value| value.unwrap_or_else(|| MISSING_VALUE.into()));
        std::iter::once(self.format_date(date)).chain(cells).collect()
    }

    fn format_date(&self, date: NaiveDate) -> String {
        let month = get_month_name(date, self.locale);
        format!("{}\u{a0}{month}\u{a0}{}", date.day(), date.year())
    }

    fn format_number(&self, value: f64) -> String {
        localize_number(&value.to_string(), self.locale)
    }

    fn format_quantity(&self, value: f64, unit: &str) -> String {
        format!("{}\u{a0}{unit}", self.format_number(value))
    }

    fn format_sugar(&self, value: f64) -> String {
        let symbol = match self.lot.sugar_unit {
            SugarUnit::Brix => "°Bx",
            SugarUnit::Baume => "°Bé",
            SugarUnit::Oechsle => "°Oe",
            SugarUnit::Kmw => "°KMW",
            SugarUnit::GramsPerLitre => "g/L",
            SugarUnit::PotentialAlcohol => "%\u{a0}vol",
        };
        self.format_quantity(value, symbol)
    }
}
