//! What an operator relies on: startup checks, shutdown, logs, metrics, recovery and backups.

mod backup;
mod database_restart;
mod files;
mod logs;
mod metrics;
mod postgres_cluster;
mod shutdown;
mod startup;
mod upgrade;
