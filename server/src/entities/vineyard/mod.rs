pub mod hourly_forecast;
pub mod phenology_record;
pub mod plot;
pub mod plot_outlook;
pub mod weather_cache;
pub mod weather_day;
