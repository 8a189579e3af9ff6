//! Lists customers by name. With a search, names that start with one of its words come first.
//! Those are a range of the name index, so "Quinta" fills a page without reading from A to P.

use sea_orm::sea_query::{CaseStatement, Expr, ExprTrait};
use sea_orm::{DatabaseConnection, Order, Select};
use uuid::Uuid;

use crate::entities::customer::{Column, Entity as Customers, Model as Customer};
use crate::http::{ApiResult, ListQuery, Paginated, SearchQuery, SortKey, paginate};

/// Each ranked word adds queries. Further words only filter.
const MAX_RANKED_WORD_COUNT: usize = 3;

/// U+FFFF sorts after every other character.
const NAME_PREFIX_SQL: &str =
    "name BETWEEN (SELECT normalize_text($1)) AND (SELECT normalize_text($1) || chr(65535))";

const BY_NAME: SortKey<Customers, String> = SortKey {
    column: Column::Name,
    order: Order::Asc,
    get_position: |customer| (customer.name.clone(), customer.id),
};

pub async fn paginate_customers(
    database: &DatabaseConnection,
    select: Select<Customers>,
    search: &SearchQuery,
    list: &ListQuery,
) -> ApiResult<Paginated<Customer>> {
    let ranked_words = search.list_words()?.into_iter().take(MAX_RANKED_WORD_COUNT);
    let name_ranges: Vec<_> =
        ranked_words.map(|word| Expr::cust_with_values(NAME_PREFIX_SQL, [word])).collect();
    if name_ranges.is_empty() {
        return paginate(database, select, BY_NAME, list).await;
    }

    let (matcher, limit) = (search.build_matcher()?, list.get_limit()?);
    let (cursor_rank, mut position) = list.decode_cursor::<(usize, (String, Uuid))>()?.unzip();
    let mut rows = Vec::<(usize, Customer)>::new();
    for rank in cursor_rank.unwrap_or(0)..=name_ranges.len() {
        let select = BY_NAME.select_after(select.clone(), position.take());
        let customers = matcher
            .restrict_matches(has_rank(&name_ranges, rank), name_ranges.get(rank).cloned())
            .fetch_rows(database, select, &BY_NAME.build_order_sql(), limit + 1 - rows.len())
            .await?;
        rows.extend(customers.into_iter().map(|customer| (rank, customer)));
        if rows.len() > limit {
            break;
        }
    }
    let page = Paginated::from_rows(rows, limit, |(rank, customer)| {
        (*rank, (BY_NAME.get_position)(customer))
    });
    Ok(page.map_items(|(_, customer)| customer))
}

/// A name's rank is the index of the first of `name_ranges` that holds it, or else their count.
fn has_rank(name_ranges: &[Expr], rank: usize) -> Expr {
    let mut name_rank = CaseStatement::new();
    for (index, range) in name_ranges.iter().enumerate() {
        name_rank = name_rank.case(range.clone(), index as i32);
    }
    Expr::Case(Box::new(name_rank.finally(name_ranges.len() as i32))).eq(rank as i32)
}
