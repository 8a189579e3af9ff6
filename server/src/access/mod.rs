//! Authentication and authorization. A handler obtains a company id only through `Access`.

mod extractors;
mod permissions;
mod resolve;

pub use extractors::{Access, CompanyPathAccess};
pub use permissions::{Permission, can, list_permissions};
pub use resolve::{CurrentUser, Member, SESSION_LIFETIME, SESSION_TOKEN_SQL, resolve_member};
