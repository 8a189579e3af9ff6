//! Issues and verifies sign-in challenges, with their limits.
//!
//! Only the newest code of an address is valid, while every unexpired link stays valid and is
//! exempt from the attempt limits. A third party who exhausts a limit therefore leaves a working
//! link in the owner's inbox and cannot lock the owner out.

use chrono::TimeDelta;
use sea_orm::sea_query::Expr;
use sea_orm::{
    ActiveModelTrait, ColumnTrait, DatabaseTransaction, EntityTrait, IntoActiveModel,
    PaginatorTrait, QueryFilter, QueryOrder, TransactionTrait,
};
use uuid::Uuid;

use crate::database::acquire_advisory_lock;
use crate::entities::sign_in_challenge::{Column, Entity, Model as Challenge};
use crate::http::{ApiError, ApiResult, ClientNetwork};
use crate::secrets::{generate_token, hash_secret};
use crate::state::AppState;
use crate::time::Timestamp;

const CHALLENGE_LIFETIME: TimeDelta = TimeDelta::minutes(10);
const MAX_OPEN_CHALLENGES_PER_ADDRESS: usize = 5;
const MAX_OPEN_CHALLENGES_PER_NETWORK: u64 = 200;
const MAX_FAILED_ATTEMPTS_PER_CODE: i32 = 5;
const MAX_FAILED_ATTEMPTS_PER_ADDRESS: i32 = 15;
const FAILED_ATTEMPT_WINDOW: TimeDelta = TimeDelta::hours(24);

pub struct IssuedChallenge {
    pub id: Uuid,
    pub code: String,
    pub link_token: String,
}

fn is_open(challenge: &Challenge, now: Timestamp) -> bool {
    !challenge.consumed && now - challenge.created_at < CHALLENGE_LIFETIME
}

fn hash_code(challenge_id: Uuid, code: &str) -> Vec<u8> {
    hash_secret(&format!("{challenge_id}:{code}"))
}

/// Locks the address and returns its challenges within `FAILED_ATTEMPT_WINDOW`, newest first.
async fn lock_challenges(
    transaction: &DatabaseTransaction,
    email: &str,
    now: Timestamp,
) -> ApiResult<Vec<Challenge>> {
    acquire_advisory_lock(transaction, &format!("sign-in:{email}")).await?;
    Ok(Entity::find()
        .filter(Column::Email.eq(email))
        .filter(Column::CreatedAt.gt(now - FAILED_ATTEMPT_WINDOW))
        .order_by_desc(Column::CreatedAt)
        .order_by_desc(Column::Id)
        .all(transaction)
        .await?)
}

async fn check_network_limit(
    transaction: &DatabaseTransaction,
    network: &ClientNetwork,
    now: Timestamp,
) -> ApiResult<()> {
    acquire_advisory_lock(transaction, &format!("sign-in-network:{}", network.0)).await?;
    let open_count = Entity::find()
        .filter(Column::ClientNetwork.eq(&network.0))
        .filter(Column::CreatedAt.gt(now - CHALLENGE_LIFETIME))
        .filter(Expr::cust("NOT consumed"))
        .count(transaction)
        .await?;
    if open_count >= MAX_OPEN_CHALLENGES_PER_NETWORK {
        return Err(ApiError::rate_limited(
            format!("the client address has {open_count} unused sign-in codes"),
            60,
        ));
    }
    Ok(())
}

async fn check_address_limit(
    transaction: &DatabaseTransaction,
    email: &str,
    now: Timestamp,
) -> ApiResult<()> {
    let challenges = lock_challenges(transaction, email, now).await?;
    let mut open_challenges = challenges.iter().filter(|challenge| is_open(challenge, now));
    match open_challenges.nth(MAX_OPEN_CHALLENGES_PER_ADDRESS - 1) {
        None => Ok(()),
        Some(oldest) => Err(ApiError::rate_limited(
            format!("email has {MAX_OPEN_CHALLENGES_PER_ADDRESS} unused sign-in codes"),
            (oldest.created_at + CHALLENGE_LIFETIME - now).num_seconds().unsigned_abs() + 1,
        )),
    }
}

pub async fn issue_challenge(
    state: &AppState,
    email: &str,
    locale: &str,
    network: ClientNetwork,
) -> ApiResult<IssuedChallenge> {
    let now = state.now();
    let transaction = state.database.begin().await?;
    check_network_limit(&transaction, &network, now).await?;
    check_address_limit(&transaction, email, now).await?;

    let issued = IssuedChallenge {
        id: Uuid::now_v7(),
        code: format!("{:06}", rand::random_range(0..1_000_000)),
        link_token: generate_token(),
    };
    let challenge = Challenge {
        id: issued.id,
        email: email.to_owned(),
        locale: locale.to_owned(),
        code_hash: hash_code(issued.id, &issued.code),
        link_token_hash: hash_secret(&issued.link_token),
        client_network: network.0,
        failed_attempt_count: 0,
        consumed: false,
        created_at: now,
    };
    challenge.into_active_model().insert(&transaction).await?;
    transaction.commit().await?;
    Ok(issued)
}

/// Withdraws a challenge whose e-mail was not sent, unless it holds failed attempts that count.
pub async fn withdraw_challenge(state: &AppState, id: Uuid) -> ApiResult<()> {
    Entity::delete_many()
        .filter(Column::Id.eq(id))
        .filter(Column::FailedAttemptCount.eq(0))
        .exec(&state.database)
        .await?;
    Ok(())
}

pub async fn redeem_code(state: &AppState, email: &str, code: &str) -> ApiResult<Challenge> {
    let now = state.now();
    let transaction = state.database.begin().await?;
    let challenges = lock_challenges(&transaction, email, now).await?;
    let address_failure_count: i32 =
        challenges.iter().map(|challenge| challenge.failed_attempt_count).sum();
    if address_failure_count >= MAX_FAILED_ATTEMPTS_PER_ADDRESS {
        return Err(ApiError::unauthorized(
            "code_sign_in_locked",
            "email has too many failed attempts; sign in with the link token",
        ));
    }
    let Some(challenge) = challenges.into_iter().next().filter(|challenge| is_open(challenge, now))
    else {
        return Err(ApiError::unauthorized("code_expired", "code is expired or was used"));
    };
    if challenge.failed_attempt_count >= MAX_FAILED_ATTEMPTS_PER_CODE {
        return Err(ApiError::unauthorized(
            "code_attempts_exhausted",
            format!("code ended after {MAX_FAILED_ATTEMPTS_PER_CODE} failed attempts"),
        ));
    }
    if hash_code(challenge.id, code) != challenge.code_hash {
        Entity::update_many()
            .col_expr(Column::FailedAttemptCount, (challenge.failed_attempt_count + 1).into())
            .filter(Column::Id.eq(challenge.id))
            .exec(&transaction)
            .await?;
        transaction.commit().await?;
        return Err(ApiError::unauthorized("code_invalid", "code does not match"));
    }
    consume_challenges(transaction, email).await?;
    Ok(challenge)
}

pub async fn redeem_link_token(state: &AppState, link_token: &str) -> ApiResult<Challenge> {
    let build_refusal =
        || ApiError::unauthorized("link_expired", "token is unknown, expired or was used");
    let now = state.now();
    let transaction = state.database.begin().await?;
    let challenge = Entity::find()
        .filter(Column::LinkTokenHash.eq(hash_secret(link_token)))
        .one(&transaction)
        .await?
        .ok_or_else(build_refusal)?;
    let locked_challenges = lock_challenges(&transaction, &challenge.email, now).await?;
    if !locked_challenges.iter().any(|locked| locked.id == challenge.id && is_open(locked, now)) {
        return Err(build_refusal());
    }
    consume_challenges(transaction, &challenge.email).await?;
    Ok(challenge)
}

async fn consume_challenges(transaction: DatabaseTransaction, email: &str) -> ApiResult<()> {
    Entity::update_many()
        .col_expr(Column::Consumed, true.into())
        .filter(Column::Email.eq(email))
        .filter(Expr::cust("NOT consumed"))
        .exec(&transaction)
        .await?;
    Ok(transaction.commit().await?)
}

pub async fn delete_expired_challenges(state: AppState) -> ApiResult<()> {
    Entity::delete_many()
        .filter(Column::CreatedAt.lt(state.now() - FAILED_ATTEMPT_WINDOW))
        .exec(&state.database)
        .await?;
    Ok(())
}
