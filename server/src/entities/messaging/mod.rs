pub mod attachment;
pub mod comment;
pub mod notification;
pub mod notification_settings;
pub mod thread;
