//! Customers. Deletion is soft, so that old trips keep their customer's name.

mod requests;
mod search;

use axum::Json;
use axum::extract::State;
use axum::http::StatusCode;
use sea_orm::sea_query::Expr;
use sea_orm::{ColumnTrait, ConnectionTrait, QueryFilter, QueryTrait, Select};
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use utoipa_axum::routes;
use uuid::Uuid;

use self::requests::CustomerChanges;
pub use self::requests::NewCustomer;
use self::search::paginate_customers;
use crate::access::{Access, Member, Permission, can};
use crate::database::build_statement;
use crate::entities::audit_entry::EntityKind;
use crate::entities::customer::{Column, Entity as Customers, Model as Customer};
use crate::http::{ApiResult, ApiRouter, Created, ListQuery, Paginated, Path, Query, SearchQuery};
use crate::live::Audience;
use crate::records::{find_record, lock_record, require_not_deleted, select_in_company};
use crate::state::AppState;
use crate::transport::announce_customer_change;
use crate::write::{Audited, BeginOutcome, Write, WriteMetadata, WriteRequest};

pub fn build_routes() -> ApiRouter {
    ApiRouter::new().routes(routes!(list_customers, create_customer)).routes(routes!(
        get_customer,
        update_customer,
        delete_customer
    ))
}

impl Audited for Customer {
    const ENTITY: EntityKind = EntityKind::Customer;

    fn get_id(&self) -> Uuid {
        self.id
    }

    fn get_label(&self) -> String {
        self.name.clone()
    }

    fn get_audience(&self) -> Audience {
        Audience::Permission(Permission::ManageCustomers)
    }

    fn is_soft_deleted(&self) -> bool {
        self.deleted
    }
}

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct CustomerFilter {
    name: Option<String>,
    tax_id: Option<String>,
    email: Option<String>,
    phone: Option<String>,
    /// `true` lists the deleted customers instead of the current ones.
    #[serde(default)]
    deleted: bool,
}

impl CustomerFilter {
    pub fn build_select(self, company_id: Uuid) -> Select<Customers> {
        let condition = if self.deleted { "deleted" } else { "NOT deleted" };
        select_in_company(company_id)
            .filter(Expr::cust(condition))
            .apply_if(self.name, |select, value| select.filter(Column::Name.eq(value)))
            .apply_if(self.tax_id, |select, value| select.filter(Column::TaxId.eq(value)))
            .apply_if(self.phone, |select, value| select.filter(Column::Phone.eq(value)))
            .apply_if(self.email, |select, email| {
                select.filter(Expr::cust_with_values("lower(email) = lower($1)", [email.trim()]))
            })
    }
}

/// Lists customers by name. `search` covers name, tax id, e-mail, phone and address; names that
/// start with its first, second or third word come first, in that order.
#[utoipa::path(get, path = "/customers", tag = "customers", params(ListQuery, SearchQuery, CustomerFilter), responses((status = 200, body = Paginated<Customer>)))]
async fn list_customers(
    State(state): State<AppState>,
    access: Access<can::ManageCustomers>,
    Query(list): Query<ListQuery>,
    Query(search): Query<SearchQuery>,
    Query(filter): Query<CustomerFilter>,
) -> ApiResult<Json<Paginated<Customer>>> {
    let select = filter.build_select(access.company_id);
    paginate_customers(&state.database, select, &search, &list).await.map(Json)
}

#[utoipa::path(get, path = "/customers/{id}", tag = "customers", responses((status = 200, body = Customer)))]
async fn get_customer(
    State(state): State<AppState>,
    access: Access<can::ManageCustomers>,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<Customer>> {
    let customer = find_record::<Customers>(&state.database, access.company_id, id).await?;
    require_not_deleted(customer).map(Json)
}

#[utoipa::path(post, path = "/customers", tag = "customers", request_body = NewCustomer, responses((status = 201, body = Customer)))]
async fn create_customer(
    State(state): State<AppState>,
    access: Access<can::ManageCustomers>,
    WriteRequest(metadata, body): WriteRequest<NewCustomer>,
) -> ApiResult<Created<Customer>> {
    let customer = body.into_customer(access.company_id, state.now());
    let mut write = match Write::begin(&state, &access, metadata, customer.id).await? {
        BeginOutcome::New(write) => write,
        BeginOutcome::Replay(id) => {
            return find_record::<Customers>(&state.database, access.company_id, id)
                .await
                .map(Created);
        }
    };
    let customer = write.insert(customer).await?;
    write.commit().await?;
    Ok(Created(customer))
}

/// Changes a customer. An edit of a deleted customer is stored, and does not restore it.
#[utoipa::path(patch, path = "/customers/{id}", tag = "customers", request_body = CustomerChanges, responses((status = 200, body = Customer)))]
async fn update_customer(
    State(state): State<AppState>,
    access: Access<can::ManageCustomers>,
    Path(id): Path<Uuid>,
    WriteRequest(metadata, changes): WriteRequest<CustomerChanges>,
) -> ApiResult<Json<Customer>> {
    let BeginOutcome::New(mut write) = Write::begin(&state, &access, metadata, id).await? else {
        return find_record::<Customers>(&state.database, access.company_id, id).await.map(Json);
    };
    let old = lock_record::<Customers>(&write, id).await?;
    let customer = write.update(&old, changes.apply_to(old.clone())).await?;
    if customer.name != old.name || customer.phone != old.phone {
        announce_customer_change(&mut write, id).await?;
    }
    write.commit().await?;
    Ok(Json(customer))
}

#[utoipa::path(delete, path = "/customers/{id}", tag = "customers", responses((status = 204)))]
async fn delete_customer(
    State(state): State<AppState>,
    access: Access<can::ManageCustomers>,
    Path(id): Path<Uuid>,
    metadata: WriteMetadata,
) -> ApiResult<StatusCode> {
    if let BeginOutcome::New(mut write) = Write::begin(&state, &access, metadata, id).await? {
        let old = lock_record::<Customers>(&write, id).await?;
        write.update(&old, Customer { deleted: true, ..old.clone() }).await?;
        write.commit().await?;
    }
    Ok(StatusCode::NO_CONTENT)
}

/// Bounds the cost of the dashboard, which is refetched on live events.
const MAX_COUNTED_CUSTOMERS: i64 = 5000;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CustomerSummary {
    customer_count: i64,
    /// True when the company has more customers than `customerCount`.
    is_count_capped: bool,
}

pub async fn load_summary(state: &AppState, member: &Member) -> ApiResult<CustomerSummary> {
    // The order selects the index. A table scan would read other companies' rows first.
    let statement = build_statement(
        "SELECT count(*) FROM (
             SELECT FROM customers WHERE company_id = $1 AND NOT deleted ORDER BY name LIMIT $2
         ) AS capped",
        [member.company_id.into(), (MAX_COUNTED_CUSTOMERS + 1).into()],
    );
    let row = state.database.query_one_raw(statement).await?;
    let row_count: i64 = row.map_or(Ok(0), |row| row.try_get_by_index(0))?;
    Ok(CustomerSummary {
        customer_count: row_count.min(MAX_COUNTED_CUSTOMERS),
        is_count_capped: row_count > MAX_COUNTED_CUSTOMERS,
    })
}
