//! Builds the OpenAPI document from the handlers and adds what all operations share.

use serde_json::{Value, json};
use utoipa::OpenApi;

use crate::http::Problem;
use crate::live::{LiveCredentials, LiveEvent};
use crate::router::build_api_routes;

#[derive(OpenApi)]
#[openapi(
    info(
        title = "Headland API",
        description = "Company data needs the `X-Company-Id` header. Any write may carry \
                       `Idempotency-Key`, `X-Occurred-At` and `X-Made-Offline`."
    ),
    security(("bearer" = [])),
    components(schemas(Problem, LiveCredentials, LiveEvent))
)]
struct BaseDocument;

/// Returns the document as pretty-printed JSON with sorted keys.
pub fn render_openapi() -> String {
    let mut openapi = BaseDocument::openapi().merge_from(build_api_routes().into_openapi());
    openapi.info.license = None;
    let mut document = json!(openapi);
    document["components"]["securitySchemes"] =
        json!({"bearer": {"type": "http", "scheme": "bearer"}});
    complete_responses(&mut document);
    reference_list_items(&mut document);
    document.sort_all_objects();
    format!("{document:#}")
}

fn iterate_members(object: &mut Value) -> impl Iterator<Item = (&String, &mut Value)> {
    object.as_object_mut().into_iter().flatten()
}

fn complete_responses(document: &mut Value) {
    document["components"]["responses"]["Problem"] = json!({
        "description": "RFC 9457 problem document",
        "content": {"application/problem+json": {"schema": {"$ref": "#/components/schemas/Problem"}}},
    });
    for (_, path_item) in iterate_members(&mut document["paths"]) {
        for (_, operation) in iterate_members(path_item) {
            // OpenAPI 3.1 requires a description on every response.
            for (_, response) in iterate_members(&mut operation["responses"]) {
                if response["description"].is_null() {
                    response["description"] = json!("Success");
                }
            }
            operation["responses"]["default"] = json!({"$ref": "#/components/responses/Problem"});
        }
    }
}

/// utoipa inlines `T` in `Paginated<T>`; a `$ref` makes generated clients reuse the item type.
fn reference_list_items(document: &mut Value) {
    let schemas = &mut document["components"]["schemas"];
    let mut item_schemas = Vec::new();
    for (name, schema) in iterate_members(schemas) {
        if let Some(item_name) = name.strip_prefix("Paginated_") {
            let reference = json!({"$ref": format!("#/components/schemas/{item_name}")});
            let inlined = std::mem::replace(&mut schema["properties"]["items"]["items"], reference);
            item_schemas.push((item_name.to_owned(), inlined));
        }
    }
    for (name, schema) in item_schemas {
        schemas[name] = schema;
    }
}
