use std::collections::{HashMap, HashSet};

use futures_util::TryStreamExt;
use sea_orm::QueryFilter;
use sea_orm::sea_query::Expr;

use super::{Importer, classify_row};
use crate::access::{Member, Permission};
use crate::customers::NewCustomer;
use crate::entities::customer::{Entity as Customers, Model as Customer};
use crate::http::ApiResult;
use crate::imports::fields::ImportField;
use crate::imports::headers::{CUSTOMER_HEADERS, FieldHeaders};
use crate::imports::result::ImportRowStatus;
use crate::imports::values::RequestBody;
use crate::records::select_in_company;
use crate::time::Timestamp;
use crate::words::fold_text;
use crate::write::Write;

#[derive(Default)]
pub struct CustomerImporter;

/// Returns the values that tell namesakes apart, the most reliable first.
fn list_details(customer: &Customer) -> [Option<&str>; 4] {
    [&customer.tax_id, &customer.email, &customer.address, &customer.phone].map(Option::as_deref)
}

/// Returns the name with each detail, and last the name alone. A tax id by itself identifies no
/// customer, because branches share one and shops use a single one for all consumers.
fn iter_identities(customer: &Customer) -> impl Iterator<Item = (String, String)> {
    let name = fold_text(&customer.name);
    let details = list_details(customer).into_iter().flatten().chain([""]);
    details.map(move |detail| (name.clone(), fold_text(detail)))
}

impl Importer for CustomerImporter {
    type Record = Customer;

    const PERMISSION: Permission = Permission::ManageCustomers;
    const FIELDS: FieldHeaders = CUSTOMER_HEADERS;

    fn list_required_fields(_: &[ImportField]) -> &'static [ImportField] {
        &[ImportField::Name]
    }

    fn build_record(
        &self,
        body: RequestBody,
        member: &Member,
        now: Timestamp,
    ) -> ApiResult<Customer> {
        Ok(body.parse_request::<NewCustomer>()?.into_customer(member.company_id, now))
    }

    /// A row exists when a stored customer has its first identity. Within a file, rows must agree
    /// in every value.
    async fn classify_records(
        write: &Write,
        _: &Member,
        customers: &mut [Customer],
    ) -> ApiResult<Vec<ImportRowStatus>> {
        let mut indexes_by_identity = HashMap::<_, Vec<usize>>::new();
        for (index, customer) in customers.iter().enumerate() {
            let identity = iter_identities(customer).next().unwrap_or_default();
            indexes_by_identity.entry(identity).or_default().push(index);
            tokio::task::coop::consume_budget().await;
        }

        let mut stored_indexes = HashSet::new();
        let select =
            select_in_company::<Customers>(write.company_id).filter(Expr::cust("NOT deleted"));
        let mut stored_customers = select.stream(&write.transaction).await?;
        while let Some(stored) = stored_customers.try_next().await? {
            for identity in iter_identities(&stored) {
                stored_indexes.extend(indexes_by_identity.remove(&identity).unwrap_or_default());
            }
        }

        let mut seen_keys = HashSet::new();
        let statuses = customers.iter().enumerate().map(|(index, customer)| {
            let key = (customer.name.to_lowercase(), list_details(customer));
            classify_row(stored_indexes.contains(&index), key, &mut seen_keys)
        });
        Ok(statuses.collect())
    }

    async fn store_records(write: &mut Write, customers: &[Customer]) -> ApiResult<()> {
        write.insert_many(customers).await
    }
}
