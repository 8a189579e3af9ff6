//! Companies, their members and invitations.

mod directory;
mod invitations;
pub mod memberships;
mod profile;

pub use directory::{
    find_active_memberships, get_display_name, load_user_name, require_assignable_member,
};
pub use invitations::accept_all_invitations;
pub use profile::{find_company, lock_company};

use crate::http::ApiRouter;

pub fn build_routes() -> ApiRouter {
    profile::build_routes()
        .merge(directory::build_routes())
        .merge(invitations::build_routes())
        .merge(memberships::build_routes())
}
