use std::fs;

use image::codecs::jpeg::JpegEncoder;
use image::{DynamicImage, GenericImageView, ImageEncoder, ImageFormat, Rgba, RgbaImage};
use uuid::Uuid;

use super::fixtures::{encode_image, encode_png, get_image_path, upload_image};
use crate::support::{Client, TestApp};

const LOCATION_MARKER: &str = "41.1621N 7.7890W";

/// A 40 × 20 JPEG whose EXIF block has orientation 6 (rotate 90° clockwise) and `LOCATION_MARKER`.
fn encode_camera_photo() -> Vec<u8> {
    let directory = b"MM\0\x2a\0\0\0\x08\0\x01\x01\x12\0\x03\0\0\0\x01\0\x06\0\0\0\0\0\0";
    let mut bytes = Vec::new();
    let mut encoder = JpegEncoder::new(&mut bytes);
    encoder.set_exif_metadata([directory, LOCATION_MARKER.as_bytes()].concat()).unwrap();
    DynamicImage::new_rgb8(40, 20).write_with_encoder(encoder).unwrap();
    bytes
}

async fn upload_and_download(client: &Client, file: &[u8], query: &str) -> Vec<u8> {
    let image = upload_image(client, file, &[]).await.expect_status(201);
    let response = client.get(&format!("{}{query}", get_image_path(&image))).await;
    assert_eq!(response.status, 200);
    response.bytes
}

fn decode_image(bytes: &[u8]) -> DynamicImage {
    image::load_from_memory(bytes).unwrap()
}

#[tokio::test]
async fn orientation_is_applied() {
    let (_app, company) = TestApp::start_with_company().await;
    let stored = upload_and_download(&company.admin, &encode_camera_photo(), "").await;
    assert_eq!(decode_image(&stored).dimensions(), (20, 40));
}

#[tokio::test]
async fn metadata_is_stripped() {
    let (_app, company) = TestApp::start_with_company().await;
    let photo = encode_camera_photo();
    let stored = upload_and_download(&company.admin, &photo, "").await;

    assert!(String::from_utf8_lossy(&photo).contains(LOCATION_MARKER));
    assert!(!String::from_utf8_lossy(&stored).contains(LOCATION_MARKER));
}

#[tokio::test]
async fn color_profile_is_kept() {
    let (_app, company) = TestApp::start_with_company().await;
    let profile = "0000000000000000RGB Display P3";
    let mut photo = Vec::new();
    let mut encoder = JpegEncoder::new(&mut photo);
    encoder.set_icc_profile(profile.into()).unwrap();
    DynamicImage::new_rgb8(8, 8).write_with_encoder(encoder).unwrap();

    let stored = upload_and_download(&company.admin, &photo, "").await;

    assert!(String::from_utf8_lossy(&stored).contains(profile));
}

#[tokio::test]
async fn transparency_is_kept() {
    let (_app, company) = TestApp::start_with_company().await;
    let signature = RgbaImage::from_fn(2, 1, |x, _| Rgba([0, 0, 0, 255 * x as u8]));
    for format in [ImageFormat::Png, ImageFormat::WebP] {
        let file = encode_image(&signature.clone().into(), format);
        let stored = upload_and_download(&company.admin, &file, "").await;
        assert_eq!(decode_image(&stored).into_rgba8(), signature);
    }
}

#[tokio::test]
async fn large_image_is_reduced_and_has_a_thumbnail() {
    let (_app, company) = TestApp::start_with_company().await;
    for (query, expected) in [("", (2048, 32)), ("?thumbnail=true", (960, 15))] {
        let stored = upload_and_download(&company.admin, &encode_png(4096, 64), query).await;
        assert_eq!(decode_image(&stored).dimensions(), expected);
    }
}

#[tokio::test]
async fn type_is_determined_by_content_and_not_by_name() {
    let (_app, company) = TestApp::start_with_company().await;
    upload_image(&company.admin, b"<svg onload=\"alert(1)\"/>", &[])
        .await
        .expect_field_error("file", "unsupported_image_type");
}

#[tokio::test]
async fn truncated_image_is_refused() {
    let (_app, company) = TestApp::start_with_company().await;
    upload_image(&company.admin, &encode_png(64, 64)[..50], &[])
        .await
        .expect_field_error("file", "corrupt_image");
}

#[tokio::test]
async fn edge_over_the_limit_is_refused() {
    let (_app, company) = TestApp::start_with_company().await;
    upload_image(&company.admin, &encode_png(16_385, 1), &[])
        .await
        .expect_field_error("file", "too_many_pixels");
}

#[tokio::test]
async fn pixel_count_over_the_limit_is_refused_from_the_header() {
    let (_app, company) = TestApp::start_with_company().await;
    let mut file = encode_image(&DynamicImage::new_rgb8(8, 8), ImageFormat::Jpeg);
    let frame_index = file.windows(2).position(|marker| marker == [0xFF, 0xC0]).unwrap();
    file[frame_index + 5..][..4].copy_from_slice(&16_000_u16.to_be_bytes().repeat(2));

    upload_image(&company.admin, &file, &[]).await.expect_field_error("file", "too_many_pixels");
}

#[tokio::test]
async fn file_may_exceed_the_json_body_limit() {
    let (_app, company) = TestApp::start_with_company().await;
    let mut file = encode_png(8, 8);
    file.resize(3 * 1024 * 1024, 0);
    upload_image(&company.admin, &file, &[]).await.expect_status(201);
}

#[tokio::test]
async fn request_over_the_byte_limit_is_refused() {
    let (_app, company) = TestApp::start_with_company().await;
    upload_image(&company.admin, &vec![0; 20 * 1024 * 1024], &[])
        .await
        .expect_problem(413, "too_large");
}

#[tokio::test]
async fn client_supplied_id_is_used() {
    let (_app, company) = TestApp::start_with_company().await;
    let id = Uuid::new_v4().to_string();
    let response = upload_image(&company.admin, &encode_png(8, 8), &[("id", &id)]).await;
    assert_eq!(response.expect_status(201)["id"], id);
}

#[tokio::test]
async fn repeat_with_another_boundary_is_a_replay() {
    let (_app, company) = TestApp::start_with_company().await;
    let client = company.admin.with_header("idempotency-key", "upload");
    let first = upload_image(&client, &encode_png(8, 8), &[]).await.expect_status(201);
    let second = upload_image(&client, &encode_png(8, 8), &[]).await.expect_status(201);

    assert_eq!(first, second);
    assert_eq!(company.admin.list_items("/site-images").await, [first]);
}

#[tokio::test]
async fn key_reused_for_another_file_is_refused() {
    let (_app, company) = TestApp::start_with_company().await;
    let client = company.admin.with_header("idempotency-key", "upload");
    upload_image(&client, &encode_png(8, 8), &[]).await.expect_status(201);
    upload_image(&client, &encode_png(9, 9), &[])
        .await
        .expect_problem(422, "idempotency_key_reused");
}

#[tokio::test]
async fn unwritable_directory_is_a_503_and_leaves_no_row() {
    let app = TestApp::start().await;
    let admin = app.create_company().await.admin;
    // Permissions do not restrict root, so a regular file replaces the directory.
    let directory = &app.variables["UPLOAD_DIRECTORY"];
    fs::remove_dir(directory).unwrap();
    fs::write(directory, "").unwrap();

    upload_image(&admin, &encode_png(8, 8), &[]).await.expect_problem(503, "storage_unavailable");

    assert!(admin.list_items("/site-images").await.is_empty());
    assert!(admin.list_items("/audit?entity=site_image").await.is_empty());
    fs::remove_file(directory).unwrap();
    upload_image(&admin, &encode_png(8, 8), &[]).await.expect_status(201);
}
