//! Checks the customers and plots that a request assigns to a trip or a stop.

use uuid::Uuid;

use crate::entities::customer;
use crate::entities::transport::stop;
use crate::entities::vineyard::plot;
use crate::http::{ApiError, ApiResult};
use crate::records::find_reference;
use crate::write::Write;

/// Fails with 422 on `field` when `id` names an unknown or deleted customer.
pub async fn check_customer(write: &Write, field: &str, id: Option<Uuid>) -> ApiResult<()> {
    if let Some(id) = id
        && find_reference::<customer::Entity>(write, field, id).await?.deleted
    {
        return Err(ApiError::invalid_field(field, "not_found"));
    }
    Ok(())
}

/// `path_prefix` locates the stop in the request, such as `stops[2].`.
pub async fn check_stop_references(
    write: &Write,
    path_prefix: &str,
    stop: &stop::Model,
) -> ApiResult<()> {
    check_customer(write, &format!("{path_prefix}customerId"), stop.customer_id).await?;
    if let Some(id) = stop.plot_id {
        find_reference::<plot::Entity>(write, &format!("{path_prefix}plotId"), id).await?;
    }
    if let Some(id) = stop.retry_of_stop_id {
        find_reference::<stop::Entity>(write, &format!("{path_prefix}retryOfStopId"), id).await?;
    }
    Ok(())
}
