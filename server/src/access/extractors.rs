use std::marker::PhantomData;
use std::ops::Deref;

use axum::extract::FromRequestParts;
use axum::http::request::Parts;
use uuid::Uuid;

use super::permissions::RequiredPermission;
use super::resolve::{CurrentUser, Member, resolve_member, resolve_user};
use crate::http::{ApiError, ApiResult, Path, get_bearer_token};
use crate::state::AppState;

impl FromRequestParts<AppState> for CurrentUser {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        resolve_user(state, get_bearer_token(&parts.headers)).await
    }
}

/// A member of the `X-Company-Id` company who holds the permission `P`.
pub struct Access<P> {
    member: Member,
    permission: PhantomData<fn() -> P>,
}

impl<P: RequiredPermission> Access<P> {
    async fn authorize(
        parts: &Parts,
        state: &AppState,
        company_id: Option<Uuid>,
    ) -> ApiResult<Self> {
        let member = resolve_member(state, get_bearer_token(&parts.headers), company_id).await?;
        member.require_permission(P::PERMISSION)?;
        Ok(Self { member, permission: PhantomData })
    }
}

impl<P> Deref for Access<P> {
    type Target = Member;

    fn deref(&self) -> &Member {
        &self.member
    }
}

impl<P: RequiredPermission> FromRequestParts<AppState> for Access<P> {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        Self::authorize(parts, state, get_company_header(parts)).await
    }
}

/// `Access` for `/companies/{id}`, where the path names the company and the header is optional.
pub struct CompanyPathAccess<P>(pub Access<P>);

impl<P: RequiredPermission> FromRequestParts<AppState> for CompanyPathAccess<P> {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        let Path(id) = Path::<Uuid>::from_request_parts(parts, state).await?;
        let access =
            Access::authorize(parts, state, get_company_header(parts).or(Some(id))).await?;
        if access.company_id != id {
            return Err(ApiError::not_found("company", id));
        }
        Ok(Self(access))
    }
}

fn get_company_header(parts: &Parts) -> Option<Uuid> {
    Uuid::try_parse_ascii(parts.headers.get("x-company-id")?.as_bytes()).ok()
}
