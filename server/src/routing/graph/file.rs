//! The graph file: a format line, a SHA-256 checksum, then both graphs in postcard encoding.

use std::fs;
use std::io::Write;
use std::path::{Path, PathBuf};
use std::sync::Arc;

use anyhow::{Context, ensure};
use sha2::{Digest, Sha256};

use super::{RoadGraph, StoredGraph};
use crate::routing::travel_mode::{PerMode, TravelMode};

/// Increment the version whenever a stored type changes.
const FORMAT_LINE: &[u8] = b"nearhaven road graph, format version 1\n";

pub fn get_graph_path(data_directory: &Path) -> PathBuf {
    data_directory.join("roads.graph")
}

/// Replaces the file atomically: a reader sees the previous graph or the new one, never a part.
pub fn write_graphs(data_directory: &Path, graphs: &PerMode<StoredGraph>) -> anyhow::Result<()> {
    let payload = postcard::to_stdvec(graphs)?;
    fs::create_dir_all(data_directory)?;
    // `File::create_new` applies the umask; tempfile's default mode would be owner-only.
    let mut file =
        tempfile::Builder::new().make_in(data_directory, |path| fs::File::create_new(path))?;
    file.write_all(FORMAT_LINE)?;
    file.write_all(&Sha256::digest(&payload))?;
    file.write_all(&payload)?;
    file.as_file().sync_all()?;
    file.persist(get_graph_path(data_directory))?;
    Ok(())
}

fn read_stored_graphs(path: &Path) -> anyhow::Result<PerMode<StoredGraph>> {
    let bytes = fs::read(path)?;
    let (checksum, payload) = bytes
        .strip_prefix(FORMAT_LINE)
        .and_then(|rest| rest.split_at_checked(Sha256::output_size()))
        .context("unsupported format version; run import-roads again")?;
    ensure!(
        Sha256::digest(payload)[..] == *checksum,
        "checksum mismatch; run import-roads again"
    );
    Ok(postcard::from_bytes(payload)?)
}

pub fn read_graphs(path: &Path) -> anyhow::Result<PerMode<Arc<RoadGraph>>> {
    let stored = read_stored_graphs(path)
        .with_context(|| format!("cannot read the road graph {}", path.display()))?;
    let (walk, drive) = rayon::join(
        || Arc::new(RoadGraph::from_stored(TravelMode::Walk, stored.walk)),
        || Arc::new(RoadGraph::from_stored(TravelMode::Drive, stored.drive)),
    );
    Ok(PerMode { walk, drive })
}
