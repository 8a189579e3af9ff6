//! The shifts from geodetic datums to WGS 84, as `towgs84` parameters.
//!
//! A `.prj` file names its datum but rarely the datum's shift, without which outlines land
//! hundreds of metres off. The shift is therefore looked up by name and location, and an unknown
//! datum is never taken for WGS 84.

use std::collections::HashMap;
use std::sync::LazyLock;

use geo::Coord;
use proj4wkt::builder::{Builder, Node};
use serde::Deserialize;

use crate::words::fold_text;

/// Bounds the recursion of the WKT parser.
const MAX_WKT_NODE_COUNT: usize = 100;
pub const NO_SHIFT: &str = "0,0,0";
/// A registered shift is used only when its stated error is below this.
const MAX_ERROR_M: f64 = 10.0;

/// Folded name prefixes of datums that agree with WGS 84 within about two metres.
const GEOCENTRIC_DATUM_PREFIXES: &str = "
    wgs1984 wgs84 worldgeodeticsystem1984 itrf internationalterrestrial etrs etrf
    europeanterrestrial rgf reseaugeodesiquefrancais rdn2008 regcan northamerican1983 nad1983
    nad83 gda geocentricdatumofaustralia nzgd2000 sirgas posgar hartebeesthoek
    mexicandatumof1993 mexicoitrf";

/// A transformation of the EPSG registry. `data/datum_shifts.sql` extracts them.
#[derive(Clone, Deserialize)]
struct RegisteredShift {
    /// Separated by `|`.
    datum_names: String,
    accuracy_m: f64,
    west: f64,
    south: f64,
    east: f64,
    north: f64,
    parameters: String,
}

impl RegisteredShift {
    /// Measures eastwards, because a region can cross the antimeridian.
    fn get_lon_offset(&self, lon: f64) -> f64 {
        if lon < self.west { lon + 360.0 - self.west } else { lon - self.west }
    }

    fn contains(&self, Coord { x: lon, y: lat }: Coord) -> bool {
        self.get_lon_offset(lon) <= self.get_lon_offset(self.east)
            && (self.south..=self.north).contains(&lat)
    }

    /// In square degrees.
    fn get_area(&self) -> f64 {
        self.get_lon_offset(self.east) * (self.north - self.south)
    }
}

/// The shifts of each folded datum name: the smallest region first, then the most accurate.
static REGISTERED_SHIFTS: LazyLock<HashMap<String, Vec<RegisteredShift>>> = LazyLock::new(|| {
    let mut reader = csv::Reader::from_reader(&include_bytes!("../../data/datum_shifts.csv")[..]);
    let mut shifts: Vec<RegisteredShift> =
        reader.deserialize().collect::<Result<_, _>>().expect("datum_shifts.csv is valid");
    shifts.sort_by(|left, right| {
        let area_order = left.get_area().total_cmp(&right.get_area());
        area_order.then(left.accuracy_m.total_cmp(&right.accuracy_m))
    });
    let mut shifts_by_name = HashMap::<_, Vec<_>>::new();
    for shift in &shifts {
        for name in shift.datum_names.split('|') {
            shifts_by_name.entry(fold_name(name)).or_default().push(shift.clone());
        }
    }
    shifts_by_name
});

/// Also removes the prefix of Esri's datum names.
fn fold_name(name: &str) -> String {
    fold_text(name.strip_prefix("D_").unwrap_or(name))
}

enum Shifts {
    Uniform(String),
    Regional(&'static [RegisteredShift]),
}

pub struct Datum {
    shifts: Shifts,
    pub radians_per_unit: f64,
}

/// Returns `None` when `wkt` is malformed or no shift is known for its datum.
pub fn parse_datum(wkt: &str) -> Option<Datum> {
    if wkt.matches(['[', '(']).count() > MAX_WKT_NODE_COUNT {
        return None;
    }
    let system = match Builder::new().parse(wkt).ok()? {
        Node::GEOGCRS(system) => system,
        Node::PROJCRS(system) => system.geogcs,
        _ => return None,
    };
    let name = fold_name(system.datum.name);
    let is_geocentric =
        GEOCENTRIC_DATUM_PREFIXES.split_ascii_whitespace().any(|prefix| name.starts_with(prefix));
    let registered_shifts =
        REGISTERED_SHIFTS.get(&name).or_else(|| REGISTERED_SHIFTS.get(&fold_name(system.name)));
    // The registry comes first: the shift in a file is often a mean over a whole continent.
    let shifts = match registered_shifts {
        _ if is_geocentric => Shifts::Uniform(NO_SHIFT.to_owned()),
        Some(shifts) => Shifts::Regional(shifts),
        None if system.datum.to_wgs84.is_empty() => return None,
        None => Shifts::Uniform(system.datum.to_wgs84.join(",")),
    };
    let radians_per_unit = system.unit.map_or(1f64.to_radians(), |unit| unit.factor);
    Some(Datum { shifts, radians_per_unit })
}

impl Datum {
    /// Returns `None` when no shift is accurate enough at `location`, in degrees.
    pub fn find_shift(&self, location: Coord) -> Option<&str> {
        match &self.shifts {
            Shifts::Uniform(parameters) => Some(parameters),
            Shifts::Regional(shifts) => shifts
                .iter()
                .find(|shift| shift.accuracy_m < MAX_ERROR_M && shift.contains(location))
                .map(|shift| shift.parameters.as_str()),
        }
    }
}
