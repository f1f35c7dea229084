//! Route search on one road graph.

pub mod conditions;
pub mod cost_model;
pub mod measurement;
pub mod path;
pub mod snapping;
#[cfg(test)]
mod tests;
pub mod weighted_graph;
