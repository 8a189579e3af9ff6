use std::sync::Mutex;

use chrono::{DateTime, TimeDelta, Utc};
use headland_server::Clock;

/// The system clock with an adjustable offset.
#[derive(Default)]
pub struct TestClock {
    offset: Mutex<TimeDelta>,
}

impl TestClock {
    pub fn advance(&self, duration: TimeDelta) {
        *self.offset.lock().unwrap() += duration;
    }

    /// Jumps to the RFC 3339 `instant` and keeps running from there.
    pub fn set_time(&self, instant: &str) {
        *self.offset.lock().unwrap() = instant.parse::<DateTime<Utc>>().unwrap() - Utc::now();
    }

    pub fn get_milliseconds(&self) -> i64 {
        self.now().timestamp_millis()
    }
}

impl Clock for TestClock {
    fn now(&self) -> DateTime<Utc> {
        Utc::now() + *self.offset.lock().unwrap()
    }
}
