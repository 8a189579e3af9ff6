//! Units of measurement: their spellings and conversions.

pub const MAX_UNIT_LENGTH: u64 = 16;

#[derive(PartialEq)]
enum Quantity {
    Conductivity,
    Duration,
    Energy,
    Flow,
    Length,
    Mass,
    Power,
    Pressure,
    Ratio,
    Speed,
    Temperature,
    Voltage,
    Volume,
}

/// A value in the base unit of `quantity` is `(value + offset) * scale`.
struct Unit {
    symbol: &'static str,
    aliases: &'static [&'static str],
    quantity: Quantity,
    scale: f64,
    offset: f64,
}

const fn define_unit(
    quantity: Quantity,
    symbol: &'static str,
    scale: f64,
    aliases: &'static [&'static str],
) -> Unit {
    Unit { symbol, aliases, quantity, scale, offset: 0.0 }
}

/// Symbols are case-sensitive, since `mW` is not `MW`. Aliases are not.
const UNITS: &[Unit] = {
    use Quantity::*;
    &[
        define_unit(Temperature, "°C", 1.0, &["°c", "c", "ºc", "℃", "cel", "degc", "celsius"]),
        Unit {
            offset: -32.0,
            ..define_unit(Temperature, "°F", 5.0 / 9.0, &["°f", "f", "ºf", "degf", "fahrenheit"])
        },
        Unit { offset: -273.15, ..define_unit(Temperature, "K", 1.0, &["kelvin"]) },
        define_unit(Ratio, "%", 1.0, &["%rh", "%el", "percent", "pct"]),
        define_unit(Pressure, "Pa", 1.0, &["pa"]),
        define_unit(Pressure, "hPa", 100.0, &["hpa"]),
        define_unit(Pressure, "kPa", 1e3, &["kpa"]),
        define_unit(Pressure, "MPa", 1e6, &[]),
        define_unit(Pressure, "mbar", 100.0, &[]),
        define_unit(Pressure, "bar", 1e5, &["bar"]),
        define_unit(Pressure, "psi", 6_894.757_293, &["psi"]),
        define_unit(Pressure, "inHg", 3_386.389, &["inhg"]),
        define_unit(Speed, "m/s", 1.0, &["mps"]),
        define_unit(Speed, "mm/s", 1e-3, &[]),
        define_unit(Speed, "km/h", 1.0 / 3.6, &["km/h", "kph", "kmh"]),
        define_unit(Speed, "mph", 0.44704, &["mph"]),
        define_unit(Speed, "kn", 1852.0 / 3600.0, &["kt", "knot", "knots"]),
        define_unit(Speed, "mm/h", 1e-3 / 3600.0, &["mm/hr"]),
        define_unit(Speed, "in/h", 0.0254 / 3600.0, &["in/hr"]),
        define_unit(Length, "mm", 1e-3, &[]),
        define_unit(Length, "cm", 1e-2, &[]),
        define_unit(Length, "m", 1.0, &[]),
        define_unit(Length, "km", 1e3, &["km"]),
        define_unit(Length, "in", 0.0254, &["inch"]),
        define_unit(Length, "ft", 0.3048, &[]),
        define_unit(Conductivity, "µS/cm", 1e-4, &["us/cm", "μs/cm"]),
        define_unit(Conductivity, "mS/cm", 0.1, &["ms/cm"]),
        define_unit(Conductivity, "dS/m", 0.1, &["ds/m"]),
        define_unit(Conductivity, "S/m", 1.0, &[]),
        define_unit(Volume, "mL", 1e-3, &[]),
        define_unit(Volume, "L", 1.0, &["l", "litre", "litres", "liter", "liters"]),
        define_unit(Volume, "hL", 100.0, &["hl"]),
        define_unit(Volume, "m³", 1e3, &["m3"]),
        define_unit(Flow, "L/s", 3600.0, &["l/s"]),
        define_unit(Flow, "L/min", 60.0, &["l/min"]),
        define_unit(Flow, "L/h", 1.0, &["l/h"]),
        define_unit(Flow, "m³/h", 1e3, &["m3/h"]),
        define_unit(Mass, "g", 1e-3, &[]),
        define_unit(Mass, "kg", 1.0, &["kg"]),
        define_unit(Mass, "t", 1e3, &[]),
        define_unit(Mass, "lb", 0.453_592_37, &["lbs"]),
        define_unit(Voltage, "mV", 1e-3, &[]),
        define_unit(Voltage, "V", 1.0, &["v"]),
        define_unit(Power, "W", 1.0, &["w"]),
        define_unit(Power, "kW", 1e3, &["kw"]),
        define_unit(Energy, "J", 1.0, &[]),
        define_unit(Energy, "Wh", 3.6e3, &["wh"]),
        define_unit(Energy, "kWh", 3.6e6, &["kwh"]),
        define_unit(Duration, "s", 1.0, &["sec"]),
        define_unit(Duration, "min", 60.0, &[]),
        define_unit(Duration, "h", 3600.0, &["hr"]),
    ]
};

fn find_unit(spelling: &str) -> Option<&'static Unit> {
    UNITS.iter().find(|unit| unit.symbol == spelling).or_else(|| {
        UNITS
            .iter()
            .find(|unit| unit.aliases.iter().any(|alias| alias.eq_ignore_ascii_case(spelling)))
    })
}

/// Returns the symbol of a known unit, and any other `spelling` trimmed.
pub fn normalize_unit(spelling: &str) -> &str {
    let spelling = spelling.trim();
    find_unit(spelling).map_or(spelling, |unit| unit.symbol)
}

/// Returns `None` when the units differ and do not measure the same known quantity.
pub fn convert_value(value: f64, source_unit: &str, target_unit: &str) -> Option<f64> {
    if source_unit == target_unit {
        return Some(value);
    }
    let (source, target) = (find_unit(source_unit)?, find_unit(target_unit)?);
    (source.quantity == target.quantity).then(|| {
        remove_rounding_error((value + source.offset) * source.scale / target.scale - target.offset)
    })
}

/// Rounds to 12 significant digits, so that 82.4 °F equals a limit of 28 °C.
pub fn remove_rounding_error(value: f64) -> f64 {
    format!("{value:.11e}").parse().unwrap_or(value)
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn conversion_has_no_rounding_error() {
        assert_eq!(convert_value(82.4, "°F", "°C"), Some(28.0));
        assert_eq!(convert_value(36.0, "kn", "m/s"), Some(18.52));
    }

    #[test]
    fn different_quantities_do_not_convert() {
        assert_eq!(convert_value(1.0, "bar", "°C"), None);
    }

    #[test]
    fn unknown_unit_converts_only_to_itself() {
        assert_eq!(convert_value(3.0, "crates", "crates"), Some(3.0));
        assert_eq!(convert_value(3.0, "crates", "kg"), None);
    }

    #[test]
    fn every_alias_normalizes_to_its_own_symbol() {
        for unit in UNITS {
            assert!(unit.aliases.iter().all(|alias| normalize_unit(alias) == unit.symbol));
        }
    }
}
