//! Slug syntax, and the registry that keeps a site slug unique across companies.

use sea_orm::{ConnectionTrait, EntityTrait, PaginatorTrait};
use uuid::Uuid;
use validator::ValidationError;

use crate::database::build_statement;
use crate::entities::website::site_slug::Entity as SiteSlugs;
use crate::http::{ApiError, ApiResult, Text};
use crate::records::select_in_company;
use crate::write::Write;

const MAX_SLUG_LENGTH: usize = 80;
/// Keeps one company from reserving slugs without bound by renaming its site.
const MAX_SLUGS_PER_COMPANY: u64 = 20;

pub fn is_slug(text: &str) -> bool {
    (1..=MAX_SLUG_LENGTH).contains(&text.len())
        && text.bytes().all(|byte| matches!(byte, b'a'..=b'z' | b'0'..=b'9' | b'-'))
}

pub fn validate_slug(slug: &Text) -> Result<(), ValidationError> {
    if is_slug(slug) { Ok(()) } else { Err(ValidationError::new("invalid_slug")) }
}

/// Tries `stem`, `stem-2`, `stem-3` and so on. A name without Latin letters has the stem `site`.
const SUGGESTION_SQL: &str = "
    WITH RECURSIVE candidates (stem, slug, number) AS (
        SELECT stem, stem, 1 FROM coalesce(nullif(
            btrim(left(regexp_replace(normalize_text($1), '[^a-z0-9]+', '-', 'g'), 60), '-'),
        ''), 'site') AS stem
        UNION ALL
        SELECT stem, stem || '-' || (number + 1), number + 1
        FROM candidates JOIN site_slugs USING (slug)
    )
    SELECT slug FROM candidates ORDER BY number DESC LIMIT 1";

/// Returns a site slug that is derived from `company_name` and that no company holds.
pub async fn suggest_site_slug(
    database: &impl ConnectionTrait,
    company_name: &str,
) -> ApiResult<String> {
    let row =
        database.query_one_raw(build_statement(SUGGESTION_SQL, [company_name.into()])).await?;
    Ok(row
        .ok_or_else(|| ApiError::internal("SUGGESTION_SQL returned no row"))?
        .try_get_by_index(0)?)
}

/// Registers `slug` for the company of `write`. Returns false when another company holds it.
pub async fn claim_site_slug(write: &Write, slug: &str) -> ApiResult<bool> {
    let upsert = build_statement(
        "INSERT INTO site_slugs (slug, company_id) VALUES ($1, $2)
         ON CONFLICT (slug) DO UPDATE SET company_id = $2 WHERE site_slugs.company_id = $2",
        [slug.into(), write.company_id.into()],
    );
    Ok(write.transaction.execute_raw(upsert).await?.rows_affected() == 1)
}

/// Like `claim_site_slug`, and fails with 409 on the `slug` field.
pub async fn require_site_slug(write: &Write, slug: &str) -> ApiResult<()> {
    let (code, detail) = if !claim_site_slug(write, slug).await? {
        ("duplicate_slug", format!("site slug {slug:?} belongs to another company"))
    } else if count_site_slugs(&write.transaction, write.company_id).await? > MAX_SLUGS_PER_COMPANY
    {
        ("too_many_slugs", format!("a company can reserve {MAX_SLUGS_PER_COMPANY} site slugs"))
    } else {
        return Ok(());
    };
    Err(ApiError::conflict(code, detail).with_field("slug", code))
}

async fn count_site_slugs(database: &impl ConnectionTrait, company_id: Uuid) -> ApiResult<u64> {
    Ok(select_in_company::<SiteSlugs>(company_id).count(database).await?)
}

pub async fn release_site_slug(write: &Write, slug: &str) -> ApiResult<()> {
    SiteSlugs::delete_by_id(slug).exec(&write.transaction).await?;
    Ok(())
}
