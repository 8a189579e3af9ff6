use axum::Json;
use axum::extract::State;
use axum::http::StatusCode;
use rust_i18n::t;
use sea_orm::sea_query::OnConflict;
use sea_orm::{EntityTrait, IntoActiveModel};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use utoipa_axum::routes;
use uuid::Uuid;
use validator::Validate;

use super::challenges::{self, IssuedChallenge};
use super::sessions::create_session;
use crate::companies::accept_all_invitations;
use crate::entities::{sign_in_challenge, user};
use crate::http::{
    ApiError, ApiResult, ApiRouter, ClientNetwork, EmailAddress, Text, ValidJson,
    convert_optional_text,
};
use crate::locale::resolve_locale;
use crate::mail::{MailContent, MailLink};
use crate::state::AppState;

pub fn build_routes() -> ApiRouter {
    ApiRouter::new().routes(routes!(request_sign_in)).routes(routes!(verify_sign_in))
}

#[derive(Deserialize, Validate, ToSchema)]
struct SignInRequest {
    email: EmailAddress,
    /// Language of the e-mail and of a new account, as a BCP 47 tag. Defaults to English.
    locale: Option<String>,
}

/// Sends a one-time code and link. The response is the same whether or not the address has an account.
#[utoipa::path(post, path = "/auth/request", tag = "auth", security(()), request_body = SignInRequest, responses((status = 204)))]
async fn request_sign_in(
    State(state): State<AppState>,
    network: ClientNetwork,
    ValidJson(body): ValidJson<SignInRequest>,
) -> ApiResult<StatusCode> {
    let email = String::from(body.email);
    let locale = resolve_locale(&body.locale.unwrap_or_default());
    let challenge = challenges::issue_challenge(&state, &email, &locale, network).await?;

    // Sent directly: the outbox would store the code and the link token in clear text.
    let mail = compose_sign_in_mail(&state, &challenge, &locale).into_mail(&email)?;
    if let Err(error) = state.mailer.send(mail).await {
        tracing::warn!(%error, "cannot send sign-in mail");
        challenges::withdraw_challenge(&state, challenge.id).await?;
        return Err(ApiError::unavailable(
            "mail_unavailable",
            "the SMTP server did not accept the sign-in e-mail",
        ));
    }
    Ok(StatusCode::NO_CONTENT)
}

fn compose_sign_in_mail(
    state: &AppState,
    challenge: &IssuedChallenge,
    locale: &str,
) -> MailContent {
    MailContent {
        locale: locale.to_owned(),
        subject: t!("sign_in_mail.subject", locale = locale, code = challenge.code).into(),
        heading: t!("sign_in_mail.heading", locale = locale).into(),
        paragraphs: vec![t!("sign_in_mail.body", locale = locale).into()],
        code: Some(challenge.code.clone()),
        link: MailLink {
            label: t!("sign_in_mail.button", locale = locale).into(),
            url: format!(
                "{}/links/sign-in?token={}",
                state.config.public_url, challenge.link_token
            ),
        },
        footer: t!("sign_in_mail.footer", locale = locale).into(),
    }
}

/// Either `email` with `code`, or the link's `token`.
#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
struct SignInVerification {
    email: Option<EmailAddress>,
    /// Spaces and hyphens are ignored.
    code: Option<String>,
    token: Option<String>,
    /// Shown in the user's list of signed-in devices.
    #[validate(length(max = 100))]
    device_name: Option<Text>,
}

#[derive(Serialize, ToSchema)]
struct SignInResult {
    /// The session token, for the `Authorization: Bearer` header.
    token: String,
    user: user::Model,
}

/// Exchanges a code or a link token for a session, and accepts the address's invitations.
#[utoipa::path(post, path = "/auth/verify", tag = "auth", security(()), request_body = SignInVerification, responses((status = 200, body = SignInResult)))]
async fn verify_sign_in(
    State(state): State<AppState>,
    ValidJson(body): ValidJson<SignInVerification>,
) -> ApiResult<Json<SignInResult>> {
    let challenge = match (body.token, body.email, body.code) {
        (Some(token), _, _) => challenges::redeem_link_token(&state, token.trim()).await?,
        (None, Some(email), Some(code)) => {
            let digits =
                code.replace(|character: char| character.is_whitespace() || character == '-', "");
            challenges::redeem_code(&state, &String::from(email), &digits).await?
        }
        (None, None, _) => return Err(ApiError::invalid_field("email", "required")),
        (None, Some(_), None) => return Err(ApiError::invalid_field("code", "required")),
    };
    let user = find_or_create_user(&state, challenge).await?;
    accept_all_invitations(&state, &user).await?;
    let token = create_session(&state, user.id, convert_optional_text(body.device_name)).await?;
    Ok(Json(SignInResult { token, user }))
}

async fn find_or_create_user(
    state: &AppState,
    challenge: sign_in_challenge::Model,
) -> ApiResult<user::Model> {
    let new_user = user::Model {
        id: Uuid::now_v7(),
        auth_subject: format!("email:{}", challenge.email),
        email: challenge.email,
        display_name: String::new(),
        locale: challenge.locale,
        created_at: state.now(),
    };
    // The no-op update makes `RETURNING` yield an existing row too.
    let on_conflict =
        OnConflict::column(user::Column::Email).update_column(user::Column::Email).to_owned();
    Ok(user::Entity::insert(new_user.into_active_model())
        .on_conflict(on_conflict)
        .exec_with_returning(&state.database)
        .await?)
}
