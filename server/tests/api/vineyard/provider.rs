//! A server whose weather comes from a mock of the Open-Meteo endpoints.

use std::collections::{BTreeMap, HashMap};
use std::sync::{Arc, Mutex};

use chrono::{NaiveDate, TimeDelta};
use headland_server::Clock;
use serde_json::{Value, json};
use wiremock::matchers::method;
use wiremock::{Mock, MockServer, Request, ResponseTemplate};

use super::{create_plot, get_plot_path};
use crate::support::{Client, TestApp, TestDatabase};

#[derive(Clone, Copy)]
pub struct Day {
    pub t_max: f64,
    pub t_min: f64,
    pub rain_mm: f64,
}

impl Day {
    pub const fn new(t_max: f64, t_min: f64) -> Self {
        Self { t_max, t_min, rain_mm: 0.0 }
    }

    pub const fn with_rain(self, rain_mm: f64) -> Self {
        Self { rain_mm, ..self }
    }
}

#[derive(Default)]
pub struct ProviderData {
    pub days: BTreeMap<NaiveDate, Day>,
    time_zone: Option<&'static str>,
    utc_offset_seconds: i64,
    /// The `hourly` member of every reply.
    pub hourly: Value,
    overrides: HashMap<&'static str, ResponseTemplate>,
}

pub struct WeatherApp {
    pub app: TestApp,
    pub admin: Client,
    pub data: Arc<Mutex<ProviderData>>,
    provider: MockServer,
}

impl WeatherApp {
    /// Starts with the clock at the RFC 3339 `instant` and no weather.
    pub async fn start_at(instant: &str) -> Self {
        let provider = MockServer::builder().start().await;
        let overrides = [
            ("WEATHER_FORECAST_URL", &*format!("{}/forecast", provider.uri())),
            ("WEATHER_ARCHIVE_URL", &*format!("{}/archive", provider.uri())),
            ("WEATHER_API_KEY", "test-key"),
        ];
        let app = TestApp::start_with(TestDatabase::create_migrated().await, &overrides).await;
        app.clock.set_time(instant);

        let data = Arc::new(Mutex::new(ProviderData::default()));
        let (shared_data, clock) = (data.clone(), app.clock.clone());
        Mock::given(method("GET"))
            .respond_with(move |request: &Request| {
                build_response(&shared_data.lock().unwrap(), &*clock, request)
            })
            .mount(&provider)
            .await;
        let company = app.create_company().await;
        Self { app, admin: company.admin, data, provider }
    }

    pub fn set_days(&self, first_date: &str, last_date: &str, day: Day) {
        let dates = list_dates(first_date.parse().unwrap(), last_date.parse().unwrap());
        self.data.lock().unwrap().days.extend(dates.into_iter().map(|date| (date, day)));
    }

    pub fn set_day(&self, date: &str, day: Day) {
        self.set_days(date, date, day);
    }

    pub fn set_time_zone(&self, name: &'static str, utc_offset_seconds: i64) {
        let mut data = self.data.lock().unwrap();
        (data.time_zone, data.utc_offset_seconds) = (Some(name), utc_offset_seconds);
    }

    pub fn override_response(&self, endpoint: &'static str, response: ResponseTemplate) {
        self.data.lock().unwrap().overrides.insert(endpoint, response);
    }

    pub fn clear_overrides(&self) {
        self.data.lock().unwrap().overrides.clear();
    }

    /// Returns the query parameters of each request to `endpoint`.
    pub async fn list_requests(&self, endpoint: &str) -> Vec<HashMap<String, String>> {
        let requests = self.provider.received_requests().await.unwrap();
        requests.iter().filter(|request| request.url.path() == endpoint).map(parse_query).collect()
    }

    pub async fn create_plot(&self, overrides: Value) -> Value {
        create_plot(&self.admin, overrides).await
    }

    /// Returns the reply to `GET /plots/{id}` followed by `suffix`.
    pub async fn read_plot(&self, plot: &Value, suffix: &str) -> Value {
        self.admin.get(&format!("{}{suffix}", get_plot_path(plot))).await.expect_status(200)
    }

    pub async fn run_refresh_job(&self) {
        // A new plot is due a few seconds after its creation.
        self.app.clock.advance(TimeDelta::minutes(1));
        self.app.server.run_job("refresh_weather").await.unwrap();
    }
}

pub fn list_dates(first_date: NaiveDate, last_date: NaiveDate) -> Vec<NaiveDate> {
    first_date.iter_days().take_while(|date| *date <= last_date).collect()
}

fn parse_query(request: &Request) -> HashMap<String, String> {
    request.url.query_pairs().into_owned().collect()
}

fn build_response(data: &ProviderData, clock: &dyn Clock, request: &Request) -> ResponseTemplate {
    if let Some(response) = data.overrides.get(request.url.path()) {
        return response.clone();
    }
    let query = parse_query(request);
    let dates = if request.url.path() == "/archive" {
        list_dates(query["start_date"].parse().unwrap(), query["end_date"].parse().unwrap())
    } else {
        let today = (clock.now() + TimeDelta::seconds(data.utc_offset_seconds)).date_naive();
        let past_days = TimeDelta::days(query["past_days"].parse().unwrap());
        list_dates(today - past_days, today + TimeDelta::days(15))
    };
    let build_column = |get_value: fn(&Day) -> f64| -> Vec<Option<f64>> {
        dates.iter().map(|date| data.days.get(date).map(get_value)).collect()
    };
    ResponseTemplate::new(200).set_body_json(json!({
        "timezone": data.time_zone,
        "utc_offset_seconds": data.utc_offset_seconds,
        "daily": {
            "time": dates,
            "temperature_2m_max": build_column(|day| day.t_max),
            "temperature_2m_min": build_column(|day| day.t_min),
            "precipitation_sum": build_column(|day| day.rain_mm),
        },
        "hourly": data.hourly,
    }))
}
