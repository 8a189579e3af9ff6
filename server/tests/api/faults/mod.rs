//! Faults of processes, connections and the database. Outages of SMTP, weather and the upload
//! directory are tested with their features.

#[cfg(unix)]
mod cluster;
mod database;
mod downloads;
mod instances;
mod load;
mod overload;
mod process;
