//! The `import-roads` command.

use std::path::{Path, PathBuf};

use anyhow::{Context, ensure};
use tokio::task::spawn_blocking;

use super::graph::StoredGraph;
use super::graph::file::{get_graph_path, write_graphs};
use super::osm::read_extract;
use super::travel_mode::PerMode;
use crate::config::DatabaseConfig;
use crate::database::connect_database;
use crate::geocoding::{LocalPlace, replace_local_places};

#[derive(clap::Args)]
pub struct ImportRoadsArgs {
    /// OpenStreetMap extract in PBF format.
    #[arg(value_name = "FILE.osm.pbf")]
    pub file: PathBuf,

    /// Directory that receives the road graph.
    #[arg(long, env)]
    pub data_directory: PathBuf,

    #[command(flatten)]
    pub database: DatabaseConfig,
}

/// A failed import leaves the previous graph and places in effect.
pub async fn run_import_roads(args: ImportRoadsArgs) -> anyhow::Result<()> {
    let pool = connect_database(&args.database).await?;
    let (graphs, places) = spawn_blocking(move || build_graphs(&args.file)).await??;

    eprintln!("[3/4] Adding {} places to the geocoder", places.len());
    let mut transaction = pool.begin().await?;
    replace_local_places(&mut transaction, &places).await?;

    let graph_path = get_graph_path(&args.data_directory);
    eprintln!("[4/4] Writing {}", graph_path.display());
    write_graphs(&args.data_directory, &graphs)
        .with_context(|| format!("cannot write {}", graph_path.display()))?;
    transaction.commit().await?;

    println!(
        "Imported {} walking edges, {} driving edges and {} places",
        graphs.walk.network.edges.len(),
        graphs.drive.network.edges.len(),
        places.len()
    );
    Ok(())
}

fn build_graphs(path: &Path) -> anyhow::Result<(PerMode<StoredGraph>, Vec<LocalPlace>)> {
    eprintln!("[1/4] Reading {}", path.display());
    let extract = read_extract(path).with_context(|| {
        format!(
            "cannot read {} as a complete OpenStreetMap PBF file",
            path.display()
        )
    })?;

    eprintln!(
        "[2/4] Building the graphs from {} ways and {} turn restrictions",
        extract.ways.len(),
        extract.turn_restrictions.len()
    );
    let graphs = PerMode::from_fn_parallel(|mode| StoredGraph::build(&extract, mode));
    ensure!(
        !graphs.walk.network.edges.is_empty() || !graphs.drive.network.edges.is_empty(),
        "{} contains no connected roads",
        path.display()
    );
    Ok((graphs, extract.places))
}
