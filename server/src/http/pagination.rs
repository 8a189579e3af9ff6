//! Keyset pagination for list routes.

use base64::Engine;
use base64::engine::general_purpose::URL_SAFE_NO_PAD;
use sea_orm::sea_query::{Expr, ExprTrait};
use sea_orm::{
    ConnectionTrait, DbBackend, EntityTrait, IdenStatic, Order, QueryFilter, QueryTrait, Select,
    Statement, Value,
};
use serde::de::DeserializeOwned;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::{ApiError, ApiResult};

const DEFAULT_LIMIT: usize = 50;
const MAX_LIMIT: usize = 200;

#[derive(Default, Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct ListQuery {
    /// Items per page: 50 by default; values above 200 are reduced to 200.
    pub limit: Option<usize>,
    /// `nextCursor` of the previous page.
    pub cursor: Option<String>,
}

impl ListQuery {
    pub fn get_limit(&self) -> ApiResult<usize> {
        match self.limit.unwrap_or(DEFAULT_LIMIT) {
            0 => Err(ApiError::invalid_field("limit", "range")),
            limit => Ok(Ord::min(limit, MAX_LIMIT)),
        }
    }

    /// Returns the position of the previous page's last item.
    pub fn decode_cursor<P: DeserializeOwned>(&self) -> ApiResult<Option<P>> {
        let decode = |cursor| serde_json::from_slice(&URL_SAFE_NO_PAD.decode(cursor).ok()?).ok();
        self.cursor
            .as_ref()
            .map(|cursor| decode(cursor).ok_or(ApiError::invalid_field("cursor", "invalid")))
            .transpose()
    }
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Paginated<T> {
    pub items: Vec<T>,
    #[schema(required)]
    pub next_cursor: Option<String>,
}

impl<T> Paginated<T> {
    /// Builds a page from up to `limit + 1` rows. The extra row tells that another page exists.
    pub fn from_rows<P: Serialize>(
        mut items: Vec<T>,
        limit: usize,
        get_position: impl FnOnce(&T) -> P,
    ) -> Self {
        let next_cursor =
            (items.len() > limit).then(|| encode_cursor(&get_position(&items[limit - 1])));
        items.truncate(limit);
        Self { items, next_cursor }
    }

    pub fn map_items<U>(self, convert: impl FnMut(T) -> U) -> Paginated<U> {
        Paginated {
            items: self.items.into_iter().map(convert).collect(),
            next_cursor: self.next_cursor,
        }
    }
}

/// The order of a list: a non-null `column`, then `id`. An index should end in the same two columns.
pub struct SortKey<E: EntityTrait, K> {
    pub column: E::Column,
    pub order: Order,
    /// Returns the values of `column` and `id`.
    pub get_position: fn(&E::Model) -> (K, Uuid),
}

pub async fn paginate<E, K>(
    database: &impl ConnectionTrait,
    select: Select<E>,
    sort_key: SortKey<E, K>,
    query: &ListQuery,
) -> ApiResult<Paginated<E::Model>>
where
    E: EntityTrait,
    K: Serialize + DeserializeOwned + Into<Value>,
{
    let limit = query.get_limit()?;
    let statement =
        sort_key.select_after(select, query.decode_cursor()?).build(DbBackend::Postgres);
    let statement = select_first_rows(statement, &sort_key.build_order_sql(), limit + 1);
    let rows = E::find().from_raw_sql(statement).all(database).await?;
    Ok(Paginated::from_rows(rows, limit, sort_key.get_position))
}

impl<E: EntityTrait, K: Into<Value>> SortKey<E, K> {
    /// Keeps the rows that follow `position`.
    pub fn select_after(&self, select: Select<E>, position: Option<(K, Uuid)>) -> Select<E> {
        select.apply_if(position, |select, (value, id)| {
            let columns = [Expr::col((E::default(), self.column)), Expr::col((E::default(), "id"))];
            let position = Expr::tuple([Expr::val(value), Expr::val(id)]);
            select.filter(match self.order {
                Order::Desc => Expr::tuple(columns).lt(position),
                _ => Expr::tuple(columns).gt(position),
            })
        })
    }

    pub fn build_order_sql(&self) -> String {
        let direction = if self.order == Order::Desc { "DESC" } else { "ASC" };
        format!(r#""{}" {direction}, id {direction}"#, self.column.as_str())
    }
}

/// The limit is a literal. As a parameter, it makes PostgreSQL plan the query for every request.
pub fn select_first_rows(statement: Statement, order_sql: &str, row_count: usize) -> Statement {
    let sql = format!("{} ORDER BY {order_sql} LIMIT {row_count}", statement.sql);
    Statement { sql, ..statement }
}

fn encode_cursor(position: &impl Serialize) -> String {
    URL_SAFE_NO_PAD.encode(serde_json::json!(position).to_string())
}
