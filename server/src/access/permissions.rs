//! The only table that maps roles and modules to permissions. The app receives the result.

use sea_orm::{EnumIter, Iterable};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::entities::company::{Module, Modules};
use crate::entities::membership::Role;

/// Implemented by the marker types in `can`, which name a permission in a handler's signature.
pub trait RequiredPermission {
    const PERMISSION: Permission;
}

macro_rules! define_permissions {
    ($($name:ident: roles [$($role:ident),+], modules [$($module:ident),*];)+) => {
        #[derive(Clone, Copy, Debug, PartialEq, Eq, EnumIter, Serialize, Deserialize, ToSchema)]
        #[serde(rename_all = "snake_case")]
        pub enum Permission {
            $($name),+
        }

        impl Permission {
            pub fn get_roles(self) -> &'static [Role] {
                match self {
                    $(Self::$name => &[$(Role::$role),+]),+
                }
            }

            /// One of these modules must be enabled; an empty list requires none.
            pub fn get_modules(self) -> &'static [Module] {
                match self {
                    $(Self::$name => &[$(Module::$module),*]),+
                }
            }
        }

        #[allow(dead_code, reason = "some permissions are only checked inside handlers")]
        pub mod can {
            $(
                pub struct $name;

                impl super::RequiredPermission for $name {
                    const PERMISSION: super::Permission = super::Permission::$name;
                }
            )+
        }
    };
}

define_permissions! {
    ReadCompany:     roles [Admin, Manager, Field, Driver, Web], modules [];
    WriteCompany:    roles [Admin, Manager],                     modules [];
    ManageModules:   roles [Admin],                              modules [];
    ManageMembers:   roles [Admin],                              modules [];
    ReadAudit:       roles [Admin],                              modules [];
    ReadDashboard:   roles [Admin, Manager, Field],              modules [];
    ReadDirectory:   roles [Admin, Manager, Field],              modules [];
    ManageCustomers: roles [Admin, Manager],                     modules [Customers];
    UseVineyard:     roles [Admin, Manager, Field],              modules [Vineyard];
    ManageVineyard:  roles [Admin, Manager],                     modules [Vineyard];
    UseTasks:        roles [Admin, Manager, Field],              modules [Vineyard, Iot];
    ReadDevices:     roles [Admin, Manager, Field],              modules [Iot];
    ManageDevices:   roles [Admin, Manager],                     modules [Iot];
    UseTrips:        roles [Admin, Manager, Driver],             modules [Transport];
    ManageTransport: roles [Admin, Manager],                     modules [Transport];
    ManageWebsite:   roles [Admin, Manager, Web],                modules [Website];
    UseMessages:     roles [Admin, Manager, Field, Driver],      modules [Vineyard, Iot, Transport];
}

impl Permission {
    pub fn is_granted(self, role: Role, enabled_modules: &Modules) -> bool {
        let modules = self.get_modules();
        self.get_roles().contains(&role)
            && (modules.is_empty()
                || modules.iter().any(|module| enabled_modules.contains(*module)))
    }
}

pub fn list_permissions(role: Role, enabled_modules: &Modules) -> Vec<Permission> {
    Permission::iter().filter(|permission| permission.is_granted(role, enabled_modules)).collect()
}
