//! Derives malformed requests from a valid one and from its operation in the OpenAPI document.

use std::collections::BTreeMap;

use rand::rngs::StdRng;
use rand::{RngExt, SeedableRng};
use serde_json::Value;
use url::form_urlencoded;

use super::values::{list_cursors, list_values};
use crate::permissions::case::Case;

const CORRUPTED_BODY_COUNT: usize = 5;

pub struct Mutator<'a> {
    document: &'a Value,
    random: StdRng,
}

impl<'a> Mutator<'a> {
    pub fn new(document: &'a Value, seed: u64) -> Self {
        Self { document, random: StdRng::seed_from_u64(seed) }
    }

    /// Each result differs from `case` in one parameter, one field or the bytes of its body.
    pub fn list_mutations(&mut self, case: &Case) -> Vec<Case> {
        let (path_template, operation) = self.find_operation(case.operation_id);
        let mut mutations = Vec::new();
        for parameter in operation["parameters"].as_array().into_iter().flatten() {
            let paths = self.mutate_parameter(&case.path, path_template, parameter);
            mutations.extend(paths.into_iter().map(|path| Case { path, ..case.clone() }));
        }
        mutations.extend(self.corrupt_body(case));
        if !case.body.is_null() {
            let schema = &operation["requestBody"]["content"]["application/json"]["schema"];
            let bodies = self.mutate_value(&case.body, schema);
            mutations.extend(bodies.into_iter().map(|body| Case { body, ..case.clone() }));
        }
        mutations
    }

    fn find_operation(&self, operation_id: &str) -> (&'a str, &'a Value) {
        let paths = self.document["paths"].as_object().unwrap();
        let mut operations = paths.iter().flat_map(|(path, path_item)| {
            path_item.as_object().unwrap().values().map(|operation| (path.as_str(), operation))
        });
        operations.find(|(_, operation)| operation["operationId"] == operation_id).unwrap()
    }

    /// Follows references, and selects the non-null variant of a nullable schema.
    fn resolve_schema(&self, schema: &'a Value) -> &'a Value {
        if let Some(reference) = schema["$ref"].as_str() {
            return self.resolve_schema(self.document.pointer(&reference[1..]).unwrap());
        }
        let mut variants = schema["oneOf"].as_array().into_iter().flatten();
        let variant = variants.find(|variant| variant["type"] != "null");
        variant.map_or(schema, |variant| self.resolve_schema(variant))
    }

    fn list_properties(&self, schema: &'a Value) -> BTreeMap<String, &'a Value> {
        let schema = self.resolve_schema(schema);
        let own = schema["properties"].as_object().into_iter().flatten();
        let parts = schema["allOf"].as_array().into_iter().flatten();
        own.map(|(name, property)| (name.clone(), property))
            .chain(parts.flat_map(|part| self.list_properties(part)))
            .collect()
    }

    fn mutate_parameter(
        &mut self,
        path: &str,
        template: &str,
        parameter: &'a Value,
    ) -> Vec<String> {
        let name = parameter["name"].as_str().unwrap();
        let schema = self.resolve_schema(&parameter["schema"]);
        let values = match name {
            "cursor" => list_cursors(),
            _ => list_values(schema, &Value::Null, &mut self.random),
        };
        let build_path = |value: &Value| {
            let text = value.as_str().map_or_else(|| value.to_string(), str::to_owned);
            match parameter["in"].as_str() {
                Some("path") => replace_segment(path, template, name, &text),
                _ => replace_query_value(path, name, &text),
            }
        };
        values.iter().map(build_path).collect()
    }

    /// Returns replacements for `value`, and copies of it in which one descendant is replaced.
    fn mutate_value(&mut self, value: &Value, schema: &'a Value) -> Vec<Value> {
        let schema = self.resolve_schema(schema);
        let mut mutations = list_values(schema, value, &mut self.random);
        if let Some(fields) = value.as_object() {
            let mut properties: BTreeMap<_, _> =
                fields.keys().map(|name| (name.clone(), &Value::Null)).collect();
            properties.extend(self.list_properties(schema));
            for (name, property) in properties {
                for replacement in self.mutate_value(&value[&name], property) {
                    mutations.push(replace_child(value, &name, replacement));
                }
            }
        } else if let Some(item) = value.get(0) {
            for replacement in self.mutate_value(item, &schema["items"]) {
                mutations.push(replace_child(value, 0, replacement));
            }
        }
        mutations
    }

    fn corrupt_body(&mut self, case: &Case) -> Vec<Case> {
        let (content_type, bytes) = match &case.raw_body {
            Some(raw_body) => raw_body.clone(),
            None if case.body.is_null() => return Vec::new(),
            None => ("application/json".to_owned(), case.body.to_string().into_bytes()),
        };
        let mut bodies = vec![
            "{\"a\":[".repeat(10_000).into_bytes(),
            bytes[..self.random.random_range(0..bytes.len())].to_vec(),
        ];
        for _ in 0..CORRUPTED_BODY_COUNT {
            let mut body = bytes.clone();
            body[self.random.random_range(0..bytes.len())] = self.random.random();
            bodies.push(body);
        }
        let build_case =
            |body| Case { raw_body: Some((content_type.clone(), body)), ..case.clone() };
        bodies.into_iter().map(build_case).collect()
    }
}

fn replace_child(parent: &Value, key: impl serde_json::value::Index, child: Value) -> Value {
    let mut parent = parent.clone();
    parent[key] = child;
    parent
}

fn replace_segment(path: &str, template: &str, name: &str, text: &str) -> String {
    let (route, query) = path.split_once('?').unwrap_or((path, ""));
    let index = template.split('/').position(|segment| segment == format!("{{{name}}}")).unwrap();
    let mut segments: Vec<_> = route.split('/').map(str::to_owned).collect();
    segments[index] = form_urlencoded::byte_serialize(text.as_bytes()).collect();
    format!("{}?{query}", segments.join("/"))
}

fn replace_query_value(path: &str, name: &str, text: &str) -> String {
    let (route, query) = path.split_once('?').unwrap_or((path, ""));
    let query = form_urlencoded::Serializer::new(String::new())
        .extend_pairs(form_urlencoded::parse(query.as_bytes()).filter(|(key, _)| key != name))
        .append_pair(name, text)
        .finish();
    format!("{route}?{query}")
}
