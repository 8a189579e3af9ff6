use sea_orm::{ConnectionTrait, FromQueryResult};
use uuid::Uuid;

use crate::access::{CurrentUser, Member};
use crate::companies::get_display_name;
use crate::database::build_statement;
use crate::entities::company::Modules;
use crate::entities::membership::Role;
use crate::entities::messaging::notification::NotificationKind;
use crate::entities::messaging::notification_settings::{Channels, Preferences};
use crate::http::ApiResult;

/// An active member who can be notified or mentioned.
pub struct Recipient {
    /// The access that a request by this member would have. Its session id is nil.
    pub member: Member,
    pub name: String,
    pub company_name: String,
    preferences: Preferences,
}

impl Recipient {
    pub fn get_channels(&self, kind: NotificationKind) -> Channels {
        self.preferences.get_channels(kind, self.member.role)
    }
}

#[derive(FromQueryResult)]
struct RecipientRow {
    membership_id: Uuid,
    company_id: Uuid,
    role: Role,
    user_id: Uuid,
    email: String,
    display_name: String,
    locale: String,
    company_name: String,
    modules: Modules,
    time_zone: String,
    preferences: Option<Preferences>,
}

impl From<RecipientRow> for Recipient {
    fn from(row: RecipientRow) -> Self {
        Self {
            name: get_display_name(&row.display_name, &row.email),
            company_name: row.company_name,
            preferences: row.preferences.unwrap_or_default(),
            member: Member {
                user: CurrentUser {
                    id: row.user_id,
                    session_id: Uuid::nil(),
                    email: row.email,
                    locale: row.locale,
                },
                membership_id: row.membership_id,
                company_id: row.company_id,
                role: row.role,
                modules: row.modules,
                time_zone: row.time_zone.parse().unwrap_or_default(),
            },
        }
    }
}

const RECIPIENTS_SQL: &str = "
    SELECT memberships.id AS membership_id, company_id, role, user_id, users.email, display_name,
           locale, companies.name AS company_name, modules, time_zone, preferences
    FROM memberships
    JOIN users ON users.id = user_id
    JOIN companies ON companies.id = company_id
    LEFT JOIN notification_settings ON membership_id = memberships.id
    WHERE status = 'active'";

pub async fn load_recipients(
    database: &impl ConnectionTrait,
    company_ids: Vec<Uuid>,
) -> ApiResult<Vec<Recipient>> {
    let sql = format!("{RECIPIENTS_SQL} AND company_id = ANY($1)");
    let select = RecipientRow::find_by_statement(build_statement(&sql, [company_ids.into()]));
    Ok(select.all(database).await?.into_iter().map(Recipient::from).collect())
}

/// Returns `None` when the membership is not active.
pub async fn find_recipient(
    database: &impl ConnectionTrait,
    membership_id: Uuid,
) -> ApiResult<Option<Recipient>> {
    let sql = format!("{RECIPIENTS_SQL} AND memberships.id = $1");
    let select = RecipientRow::find_by_statement(build_statement(&sql, [membership_id.into()]));
    Ok(select.one(database).await?.map(Recipient::from))
}
