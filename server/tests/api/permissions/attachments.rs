use serde_json::{Value, json};

use super::case::{Case, Fixture};
use super::comments::{MESSAGES, create_target};
use crate::attachments::get_attachment_path;
use crate::comments::TestTarget;
use crate::support::get_id;

pub async fn build_cases(fixture: &Fixture<'_>) -> Vec<Case> {
    let (target, author) = create_target(fixture).await;
    let target = match target.r#type {
        "trip" => {
            let trip = author.get(&format!("/trips/{}", target.id)).await.expect_status(200);
            TestTarget::new("stop", get_id(&trip["stops"][0]))
        }
        _ => target,
    };
    let path = get_attachment_path(&target.add_photo(author).await);
    vec![
        MESSAGES.get("list_attachments", target.build_path("attachments")),
        MESSAGES.get("get_attachment", &path),
        MESSAGES.get("download_attachment", format!("{path}/file")),
        Case {
            raw_body: Some(target.build_upload(&[])),
            ..MESSAGES.post("upload_attachment", "/attachments", Value::Null)
        },
        MESSAGES.delete("delete_attachment", &path),
        MESSAGES.patch("update_attachment", &path, json!({"deleted": false})),
    ]
}
