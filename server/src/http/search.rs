//! Text search for list routes.
//!
//! Reading a list in order fills a page quickly when many rows match, and the n-gram index on
//! `search_text` is quick when few do. A sample of the first rows decides which one is used.

use sea_orm::sea_query::{Expr, ExprTrait, SelectStatement};
use sea_orm::{
    ConnectionTrait, DatabaseConnection, DbBackend, EntityTrait, FromQueryResult, QueryFilter,
    QueryResult, QueryTrait, Select, Statement, Value,
};
use serde::de::DeserializeOwned;
use serde::{Deserialize, Serialize};
use utoipa::IntoParams;
use uuid::Uuid;

use super::pagination::select_first_rows;
use super::{ApiError, ApiResult, ListQuery, Paginated, SortKey};

const MAX_SEARCH_LENGTH: usize = 200;
const SAMPLE_ROW_COUNT: usize = 500;
/// Smaller, because each row takes several index probes.
const RELATED_SAMPLE_ROW_COUNT: usize = 100;
/// A scan reads at most this many times the rows of the sample.
const MAX_SCAN_FACTOR: usize = 8;

#[derive(Default, Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct SearchQuery {
    /// Words that must all occur, without regard to case and accents.
    pub search: Option<String>,
}

impl SearchQuery {
    pub fn list_words(&self) -> ApiResult<Vec<String>> {
        let search = self.search.as_deref().unwrap_or_default();
        if search.chars().count() > MAX_SEARCH_LENGTH {
            return Err(ApiError::invalid_field("search", "length"));
        }
        Ok(search.split_whitespace().map(str::to_owned).collect())
    }

    /// Filters on the table's generated `search_text` column, without an index.
    pub fn apply<E: EntityTrait>(&self, select: Select<E>) -> ApiResult<Select<E>> {
        self.apply_to_text(select, "search_text")
    }

    /// Filters on `text_sql`, an expression whose value has passed through `normalize_text`.
    pub fn apply_to_text<E: EntityTrait>(
        &self,
        select: Select<E>,
        text_sql: &str,
    ) -> ApiResult<Select<E>> {
        let words = self.list_words()?;
        if words.is_empty() {
            return Ok(select);
        }
        Ok(select.filter(Expr::cust_with_values(build_words_sql(text_sql), [words])))
    }

    /// Matches on the table's `search_text` column, which must have an n-gram index.
    pub fn build_matcher(&self) -> ApiResult<Matcher> {
        let words = self.list_words()?;
        let bind_words = |sql: String| Expr::cust_with_values(sql, [words.clone()]);
        Ok(Matcher((!words.is_empty()).then(|| MatchConditions {
            scan_range: None,
            scan_condition: bind_words(build_words_sql("search_text")),
            index_condition: bind_words(build_indexed_words_sql("search_text")),
            sample_row_count: SAMPLE_ROW_COUNT,
        })))
    }

    /// Matches the rows of `table` that have a related record with all words. `texts_sql` selects
    /// the id in `table`, and the related record's `company_id`, its `search_text` and the part of
    /// that text which the caller may search.
    pub fn build_related_matcher(
        &self,
        company_id: Uuid,
        table: &str,
        texts_sql: &str,
    ) -> ApiResult<Matcher> {
        let words = self.list_words()?;
        if words.is_empty() {
            return Ok(Matcher(None));
        }
        let texts =
            format!("({texts_sql}) AS texts (row_id, company_id, search_text, visible_text)");
        // `OFFSET 0` keeps the planner from collecting the texts of all rows first.
        let scan_sql = format!(
            "EXISTS (SELECT FROM {texts} WHERE row_id = {table}.id AND {} OFFSET 0)",
            build_words_sql("visible_text")
        );
        let index_sql = format!(
            "{table}.id = ANY (ARRAY(SELECT row_id FROM {texts} WHERE company_id = $2 AND {}))",
            build_indexed_words_sql("visible_text")
        );
        let values = [Value::from(words), Value::from(company_id)];
        Ok(Matcher(Some(MatchConditions {
            scan_range: None,
            scan_condition: Expr::cust_with_values(scan_sql, values.clone()),
            index_condition: Expr::cust_with_values(index_sql, values),
            sample_row_count: RELATED_SAMPLE_ROW_COUNT,
        })))
    }

    /// Returns one page of the rows of `select` that `build_matcher` matches.
    pub async fn paginate<E, K>(
        &self,
        database: &DatabaseConnection,
        select: Select<E>,
        sort_key: SortKey<E, K>,
        query: &ListQuery,
    ) -> ApiResult<Paginated<E::Model>>
    where
        E: EntityTrait,
        K: Serialize + DeserializeOwned + Into<Value>,
    {
        self.build_matcher()?.paginate(database, select, sort_key, query).await
    }
}

// In both conditions `$1` is the array of words. The subqueries run once, not for each row.

fn build_words_sql(text_sql: &str) -> String {
    format!("{text_sql} LIKE ALL (ARRAY(SELECT build_search_pattern(unnest($1))))")
}

fn build_indexed_words_sql(text_sql: &str) -> String {
    let words_sql = build_words_sql(text_sql);
    format!("{words_sql} AND build_ngrams(search_text) @@ (SELECT build_ngram_query($1))")
}

/// A search, prepared for one list. Without words it matches every row.
#[derive(Clone)]
pub struct Matcher(Option<MatchConditions>);

/// Both conditions hold for the same rows.
#[derive(Clone)]
struct MatchConditions {
    /// A range of the sort index that holds every match.
    scan_range: Option<Expr>,
    /// Tests one row.
    scan_condition: Expr,
    /// Finds the rows through n-gram indexes.
    index_condition: Expr,
    sample_row_count: usize,
}

impl Matcher {
    /// Keeps the matches that meet `condition`. All of them must be in `scan_range`.
    pub fn restrict_matches(&self, condition: Expr, scan_range: Option<Expr>) -> Self {
        Self(self.0.clone().map(|conditions| MatchConditions {
            scan_range,
            scan_condition: conditions.scan_condition.and(condition.clone()),
            index_condition: conditions.index_condition.and(condition),
            sample_row_count: conditions.sample_row_count,
        }))
    }

    /// Keeps all matching rows of `select`.
    pub fn apply<E: EntityTrait>(self, select: Select<E>) -> Select<E> {
        select.apply_if(self.0, |select, conditions| select.filter(conditions.index_condition))
    }

    /// Returns one page of the matching rows of `select`.
    pub async fn paginate<E, K>(
        &self,
        database: &DatabaseConnection,
        select: Select<E>,
        sort_key: SortKey<E, K>,
        query: &ListQuery,
    ) -> ApiResult<Paginated<E::Model>>
    where
        E: EntityTrait,
        K: Serialize + DeserializeOwned + Into<Value>,
    {
        let limit = query.get_limit()?;
        let select = sort_key.select_after(select, query.decode_cursor()?);
        let rows =
            self.fetch_rows(database, select, &sort_key.build_order_sql(), limit + 1).await?;
        Ok(Paginated::from_rows(rows, limit, sort_key.get_position))
    }

    /// Returns the first `row_count` matching rows. `order_sql` names output columns of `select`.
    pub async fn fetch_rows<M: FromQueryResult>(
        &self,
        database: &DatabaseConnection,
        select: Select<impl EntityTrait>,
        order_sql: &str,
        row_count: usize,
    ) -> ApiResult<Vec<M>> {
        let reader = SortedReader { database, order_sql, row_count };
        let rows = match &self.0 {
            Some(conditions) => reader.find_matches(select.into_query(), conditions).await?,
            None => reader.fetch_first_rows(select.build(DbBackend::Postgres)).await?,
        };
        Ok(rows.iter().map(|row| M::from_query_result(row, "")).collect::<Result<_, _>>()?)
    }
}

/// Reads the first `row_count` rows in the order of `order_sql`.
struct SortedReader<'a> {
    database: &'a DatabaseConnection,
    order_sql: &'a str,
    row_count: usize,
}

impl SortedReader<'_> {
    async fn find_matches(
        &self,
        mut select: SelectStatement,
        conditions: &MatchConditions,
    ) -> ApiResult<Vec<QueryResult>> {
        if let Some(rows) = self.scan_for_matches(select.clone(), conditions).await? {
            return Ok(rows);
        }
        select.and_where(conditions.index_condition.clone());
        let matches = DbBackend::Postgres.build(&select);
        // `OFFSET 0` hides the order from the planner, which would otherwise read the sort index.
        let sql = format!("SELECT * FROM ({} OFFSET 0) AS matches", matches.sql);
        self.fetch_first_rows(Statement { sql, ..matches }).await
    }

    /// Returns `None` when the scanned rows have too few matches and further rows exist.
    async fn scan_for_matches(
        &self,
        mut select: SelectStatement,
        conditions: &MatchConditions,
    ) -> ApiResult<Option<Vec<QueryResult>>> {
        select.and_where_option(conditions.scan_range.clone());
        select.expr_as(conditions.scan_condition.clone(), "is_match");
        let list = DbBackend::Postgres.build(&select);

        let mut scanned_row_count = Ord::max(conditions.sample_row_count, self.row_count);
        let mut rows = self.scan_rows(&list, scanned_row_count).await?;
        if rows.len() < self.row_count && rows.len() * MAX_SCAN_FACTOR >= self.row_count {
            scanned_row_count *= MAX_SCAN_FACTOR;
            rows = self.scan_rows(&list, scanned_row_count).await?;
        }
        let is_complete =
            rows.len() == self.row_count || !self.has_more_rows(&list, scanned_row_count).await?;
        Ok(is_complete.then_some(rows))
    }

    /// Returns the first matches among the first `scanned_row_count` rows of `list`.
    async fn scan_rows(
        &self,
        list: &Statement,
        scanned_row_count: usize,
    ) -> ApiResult<Vec<QueryResult>> {
        let scanned = select_first_rows(list.clone(), self.order_sql, scanned_row_count);
        let sql = format!("SELECT * FROM ({}) AS scanned WHERE is_match", scanned.sql);
        self.fetch_first_rows(Statement { sql, ..scanned }).await
    }

    async fn has_more_rows(&self, list: &Statement, scanned_row_count: usize) -> ApiResult<bool> {
        let next = select_first_rows(list.clone(), self.order_sql, 1);
        let sql = format!("SELECT true FROM ({} OFFSET {scanned_row_count}) AS next", next.sql);
        Ok(self.database.query_one_raw(Statement { sql, ..next }).await?.is_some())
    }

    async fn fetch_first_rows(&self, statement: Statement) -> ApiResult<Vec<QueryResult>> {
        let statement = select_first_rows(statement, self.order_sql, self.row_count);
        Ok(self.database.query_all_raw(statement).await?)
    }
}
