//! The `set-role` command, which creates the first moderator.

use anyhow::Context as _;
use uuid::Uuid;

use super::model::Role;
use super::queries;
use crate::config::DatabaseConfig;
use crate::database::connect_database;

#[derive(clap::Args)]
pub struct SetRoleArgs {
    #[command(flatten)]
    database: DatabaseConfig,

    /// The account id, which the app shows in Settings.
    user_id: Uuid,

    role: Role,
}

pub async fn run_set_role(
    SetRoleArgs {
        database,
        user_id,
        role,
    }: SetRoleArgs,
) -> anyhow::Result<()> {
    let pool = connect_database(&database).await?;
    let display_name = queries::update_role(&pool, user_id, role)
        .await?
        .with_context(|| format!("no account has the id {user_id}"))?;
    println!("{display_name} ({user_id}) now has the role {role}");
    Ok(())
}
