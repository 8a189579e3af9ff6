//! Sends malformed variants of a valid request to every operation. None may cause a 500.
//! `MALFORMED_INPUT_SEED` selects other random variants.

mod mutations;
mod values;

use reqwest::Method;
use serde_json::{Value, json};

use self::mutations::Mutator;
use crate::iot::TestDevice;
use crate::permissions::case::{Case, Scope};
use crate::permissions::{ALL_MODULES, build_cases};
use crate::support::{Client, TestApp};

const MALFORMED_HEADERS: [(&str, &str); 5] = [
    ("x-company-id", "%00"),
    ("idempotency-key", ""),
    ("x-occurred-at", "9223372036854775807"),
    ("x-made-offline", "2"),
    ("x-occurred-at", "0"),
];

struct Fuzzer<'a> {
    mutator: Mutator<'a>,
    failures: Vec<String>,
}

impl<'a> Fuzzer<'a> {
    fn new(document: &'a Value) -> Self {
        let seed = std::env::var("MALFORMED_INPUT_SEED")
            .map_or(1, |seed| seed.parse().expect("MALFORMED_INPUT_SEED is an integer"));
        Self { mutator: Mutator::new(document, seed), failures: Vec::new() }
    }

    async fn send_mutations(&mut self, client: &Client, case: &Case) {
        for mutation in self.mutator.list_mutations(case) {
            self.send_case(client, &mutation, "").await;
        }
        if case.method != Method::GET {
            for (name, value) in MALFORMED_HEADERS {
                let context = format!("{name}: {value}");
                self.send_case(&client.with_header(name, value), case, &context).await;
            }
        }
        // Later cases can depend on the state that this one leaves.
        self.send_case(client, case, "").await;
    }

    async fn send_case(&mut self, client: &Client, case: &Case, context: &str) {
        // The server may close a connection whose request it refused without reading the body.
        if case.send(&client.with_header("connection", "close")).await.status != 500 {
            return;
        }
        let body = match &case.raw_body {
            Some((_, bytes)) => bytes.escape_ascii().to_string(),
            None => case.body.to_string(),
        };
        self.failures.push(format!("{} {:.200} {body:.400} {context}", case.method, case.path));
    }

    fn expect_no_failures(self) {
        assert!(self.failures.is_empty(), "500 for:\n{}", self.failures.join("\n"));
    }
}

#[tokio::test]
async fn no_operation_fails_on_malformed_input() {
    let app = TestApp::start().await;
    let document = app.anonymous.get("/openapi.json").await.expect_status(200);
    let (fixture, cases) = build_cases(&app, "admin").await;
    let mut fuzzer = Fuzzer::new(&document);

    for case in &cases {
        fuzzer.send_mutations(&fixture.caller, case).await;
        if case.operation_id == "update_company" {
            fixture.company.set_modules(&ALL_MODULES).await;
        }
    }
    for case in cases.iter().filter(|case| case.method == Method::GET) {
        fuzzer.send_case(&fixture.company.admin, case, "after the accepted extreme values").await;
    }

    fuzzer.expect_no_failures();
}

fn build_form_case(operation_id: &'static str, path: &str, form: &str) -> Case {
    let raw_body = Some(("application/x-www-form-urlencoded".to_owned(), form.into()));
    Case { raw_body, ..Scope::Public.post(operation_id, path, Value::Null) }
}

fn build_device_cases(token: &str, now: i64) -> Vec<Case> {
    let reading = json!({"metric": "moisture", "value": 20.5, "unit": "%", "ts": now});
    let pack =
        json!([{"bn": "a:", "bt": 0.0, "bv": 1.0, "n": "b", "u": "Cel", "t": 0.0, "v": 1.5}]);
    let coordinates = json!({"latitude": 44.5, "longitude": 11.3, "speed": 1.5, "accuracy": 5.0});
    let location = json!({"timestamp": now, "coords": coordinates, "battery": {"level": 0.8}});
    let mut cases = vec![
        Scope::Public.post("ingest_readings", "/ingest", json!({"readings": [reading]})),
        Scope::Public.post("ingest_readings", "/ingest", reading),
        Scope::Public.post("ingest_senml", "/ingest/senml", pack),
        Scope::Public.post("ingest_osmand", "/ingest/osmand", json!({"location": location})),
    ];
    for value in ["1", "NaN", "-inf", "1e308", "9223372036854775807", "%00"] {
        let position = format!("lat=44.5&lon={value}&speed={value}&batt={value}");
        let query = format!("/ingest/osmand?{position}&timestamp={value}");
        let weather = format!("dateutc={value}&tempf={value}&dailyrainin={value}");
        cases.push(Scope::Public.get("ingest_osmand_query", query));
        cases.push(build_form_case("ingest_osmand", "/ingest/osmand", &position));
        cases.push(build_form_case(
            "ingest_ecowitt",
            &format!("/ingest/ecowitt/{token}"),
            &weather,
        ));
    }
    cases
}

fn build_webhook_cases(dev_eui: &str) -> Vec<Case> {
    let payload = json!({"BatV": 3.3, "water_SOIL": "31.5"});
    let things_stack = json!({
        "end_device_ids": {"dev_eui": dev_eui},
        "uplink_message": {"received_at": "2026-06-01T10:00:00Z", "decoded_payload": payload},
    });
    let chirpstack = json!({"time": "2026-06-01T10:00:00Z", "deviceInfo": {"devEui": dev_eui}, "object": payload});
    vec![
        Scope::Public.post("ingest_things_stack", "/ingest/things-stack", things_stack),
        Scope::Public.post("ingest_chirpstack", "/ingest/chirpstack?event=up", chirpstack),
    ]
}

fn build_sign_in_cases() -> Vec<Case> {
    let email = "rui@example.com";
    vec![
        Scope::Public.post("request_sign_in", "/auth/request", json!({"email": email})),
        Scope::Public.post("verify_sign_in", "/auth/verify", json!({"email": email, "code": "1"})),
    ]
}

#[tokio::test]
async fn no_operation_with_its_own_credentials_fails_on_malformed_input() {
    let (app, company) = TestApp::start_with_company().await;
    let document = app.anonymous.get("/openapi.json").await.expect_status(200);
    let dev_eui = "AA00000000000001";
    let device = TestDevice::create(&company, json!({"devEui": dev_eui})).await;
    let integration =
        company.admin.post("/integration-token", Value::Null).await.expect_status(200);
    let mut fuzzer = Fuzzer::new(&document);

    for (client, cases) in [
        (&device.client, build_device_cases(&device.token, app.clock.get_milliseconds())),
        (&app.anonymous.with_token(&integration["token"]), build_webhook_cases(dev_eui)),
        (&app.anonymous, build_sign_in_cases()),
    ] {
        for case in cases {
            fuzzer.send_mutations(client, &case).await;
        }
    }

    fuzzer.expect_no_failures();
}
