//! Published model parameters by grape variety.

use super::budburst::BudburstSums;
use super::{FLOWERING, HARVEST, VERAISON};
use crate::words::split_words;

/// GFV model (Parker et al. 2013): degree days from the forcing start.
const FLOWERING_SUMS: &[(&str, f64)] = &[
    ("aligote", 1227.0),
    ("cabernet franc", 1225.0),
    ("cabernet sauvignon", 1270.0),
    ("carignan", 1288.0),
    ("chardonnay", 1217.0),
    ("chasselas", 1274.0),
    ("chenin", 1280.0),
    ("cinsault", 1265.0),
    ("gamay", 1219.0),
    ("gewurztraminer", 1230.0),
    ("grenache", 1269.0),
    ("merlot", 1266.0),
    ("meunier", 1120.0),
    ("mourvedre", 1354.0),
    ("muscat a petits grains", 1200.0),
    ("muscat de hambourg", 1207.0),
    ("pinot noir", 1219.0),
    ("poulsard", 1122.0),
    ("riesling", 1242.0),
    ("sauvignon blanc", 1238.0),
    ("savagnin", 1155.0),
    ("semillon", 1317.0),
    ("syrah", 1277.0),
    ("trousseau", 1179.0),
    ("ugni blanc", 1376.0),
];

const VERAISON_SUMS: &[(&str, f64)] = &[
    ("aligote", 2502.0),
    ("cabernet franc", 2655.0),
    ("cabernet sauvignon", 2641.0),
    ("chardonnay", 2547.0),
    ("chasselas", 2342.0),
    ("grenache", 2750.0),
    ("merlot", 2627.0),
    ("meunier", 2379.0),
    ("pinot noir", 2511.0),
    ("riesling", 2584.0),
    ("sauvignon blanc", 2517.0),
    ("syrah", 2598.0),
    ("ugni blanc", 2777.0),
];

/// GSR model (Parker et al. 2020): degree days from the ripening start to 200 g/L of sugar.
const RIPENESS_SUMS: &[(&str, f64)] = &[
    ("cabernet franc", 2909.0),
    ("cabernet sauvignon", 3031.0),
    ("chardonnay", 2892.0),
    ("grenache", 2967.0),
    ("merlot", 2856.0),
    ("meunier", 2634.0),
    ("pinot noir", 2838.0),
    ("riesling", 3225.0),
    ("sauvignon blanc", 2820.0),
    ("syrah", 2965.0),
];

const BUDBURST_SUMS: &[(&str, BudburstSums)] = &[
    ("cabernet sauvignon", BudburstSums { chilling: 166.02, forcing: 20.24 }),
    ("chardonnay", BudburstSums { chilling: 199.01, forcing: 12.50 }),
    ("chasselas", BudburstSums { chilling: 196.68, forcing: 12.40 }),
    ("grenache", BudburstSums { chilling: 197.68, forcing: 14.02 }),
    ("merlot", BudburstSums { chilling: 152.14, forcing: 19.91 }),
    ("mourvedre", BudburstSums { chilling: 216.56, forcing: 7.64 }),
    ("pinot noir", BudburstSums { chilling: 198.53, forcing: 12.98 }),
    ("riesling", BudburstSums { chilling: 185.38, forcing: 14.08 }),
    ("sauvignon blanc", BudburstSums { chilling: 203.48, forcing: 13.06 }),
    ("syrah", BudburstSums { chilling: 198.63, forcing: 13.55 }),
    ("ugni blanc", BudburstSums { chilling: 199.74, forcing: 17.80 }),
];

const SYNONYMS: &[(&str, &str)] = &[
    ("blauburgunder", "pinot noir"),
    ("cannonau", "grenache"),
    ("carinena", "carignan"),
    ("chenin blanc", "chenin"),
    ("cinsaut", "cinsault"),
    ("garnacha", "grenache"),
    ("garnacha tinta", "grenache"),
    ("grenache noir", "grenache"),
    ("gutedel", "chasselas"),
    ("mataro", "mourvedre"),
    ("mazuelo", "carignan"),
    ("monastrell", "mourvedre"),
    ("pinot meunier", "meunier"),
    ("pinot nero", "pinot noir"),
    ("sauvignon", "sauvignon blanc"),
    ("shiraz", "syrah"),
    ("spatburgunder", "pinot noir"),
    ("trebbiano toscano", "ugni blanc"),
    ("white riesling", "riesling"),
];

pub fn find_budburst_sums(variety: &str) -> Option<BudburstSums> {
    find_value(BUDBURST_SUMS, &normalize_name(variety))
}

pub fn find_degree_days(variety: &str, bbch: i16) -> Option<f64> {
    let table = match bbch {
        FLOWERING => FLOWERING_SUMS,
        VERAISON => VERAISON_SUMS,
        HARVEST => RIPENESS_SUMS,
        _ => return None,
    };
    find_value(table, &normalize_name(variety))
}

fn find_value<T: Copy>(table: &[(&str, T)], name: &str) -> Option<T> {
    table.iter().find(|(key, _)| *key == name).map(|(_, value)| *value)
}

/// Removes case, accents and punctuation, and resolves synonyms.
fn normalize_name(variety: &str) -> String {
    let name = split_words(variety).join(" ");
    find_value(SYNONYMS, &name).map_or(name, str::to_owned)
}
