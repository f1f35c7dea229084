//! Map viewports and the grid that aggregates them.

use serde::Deserialize;
use utoipa::IntoParams;
use validator::Validate;

use crate::coordinates::{Latitude, Longitude};
use crate::error::{ApiError, ApiResult};

/// A viewport spans at most this many cells a side, and one more once it is aligned to the grid.
const MAX_CELLS_PER_SIDE: f64 = 10.0;
/// Cells of about 2 m.
const MAX_GRID_LEVEL: f64 = 24.0;
const WORLD: Bounds = Bounds {
    south: -90.0,
    west: -180.0,
    north: 90.0,
    east: 180.0,
};

#[derive(Debug, Deserialize, IntoParams, Validate)]
#[into_params(parameter_in = Query)]
pub struct ViewportQuery {
    south: Latitude,
    /// Greater than `east` when the viewport crosses the antimeridian.
    west: Longitude,
    north: Latitude,
    east: Longitude,
}

/// In degrees. `west` is greater than `east` across the antimeridian.
#[derive(Clone, Copy, Debug)]
pub struct Bounds {
    pub south: f64,
    pub west: f64,
    pub north: f64,
    pub east: f64,
}

impl Bounds {
    /// One or two areas, each with `west` at most `east`.
    pub fn split_at_antimeridian(self) -> Vec<Self> {
        if self.west <= self.east {
            return vec![self];
        }
        vec![
            Self {
                east: 180.0,
                ..self
            },
            Self {
                west: -180.0,
                ..self
            },
        ]
    }

    pub fn contains(self, lat: f64, lon: f64) -> bool {
        (self.south..=self.north).contains(&lat)
            && self
                .split_at_antimeridian()
                .iter()
                .any(|area| (area.west..=area.east).contains(&lon))
    }
}

impl ViewportQuery {
    pub fn to_bounds(&self) -> ApiResult<Bounds> {
        let (south, north) = (self.south.degrees(), self.north.degrees());
        if south > north {
            return Err(ApiError::invalid_field(
                "south",
                format!("value {south} exceeds north {north}"),
            ));
        }
        Ok(Bounds {
            south,
            west: self.west.degrees(),
            north,
            east: self.east.degrees(),
        })
    }
}

/// The cells of a fixed world grid that cover a viewport. Clusters keep their positions while the map pans, and
/// similar viewports share one cache entry.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash)]
pub struct CellRange {
    level: i32,
    south: i32,
    west: i32,
    north: i32,
    east: i32,
    crosses_antimeridian: bool,
}

impl CellRange {
    pub fn from_bounds(bounds: Bounds) -> Self {
        let crosses_antimeridian = bounds.west > bounds.east;
        let width = bounds.east - bounds.west + if crosses_antimeridian { 360.0 } else { 0.0 };
        let span = width.max(bounds.north - bounds.south);
        let level = (360.0 * MAX_CELLS_PER_SIDE / span)
            .log2()
            .min(MAX_GRID_LEVEL) as i32;
        Self::from_bounds_at_level(bounds, level)
    }

    /// Every cell of the same size.
    pub fn widen_to_world(self) -> Self {
        Self::from_bounds_at_level(WORLD, self.level)
    }

    fn from_bounds_at_level(bounds: Bounds, level: i32) -> Self {
        let get_index = |degrees: f64| (degrees / get_cell_size(level)).floor() as i32;
        Self {
            level,
            south: get_index(bounds.south),
            west: get_index(bounds.west),
            north: get_index(bounds.north),
            east: get_index(bounds.east),
            crosses_antimeridian: bounds.west > bounds.east,
        }
    }

    /// The side of a cell, in degrees.
    pub fn get_cell_size(self) -> f64 {
        get_cell_size(self.level)
    }

    pub fn to_bounds(self) -> Bounds {
        let get_edge = |index: i32| f64::from(index) * self.get_cell_size();
        let (west, east) = (get_edge(self.west), get_edge(self.east + 1));
        let covers_all_longitudes = self.crosses_antimeridian && west <= east;
        let (west, east) = if covers_all_longitudes {
            (-180.0, 180.0)
        } else {
            (west, east)
        };
        Bounds {
            south: get_edge(self.south),
            west,
            north: get_edge(self.north + 1),
            east,
        }
    }
}

fn get_cell_size(level: i32) -> f64 {
    360.0 / 2f64.powi(level)
}

#[cfg(test)]
mod tests {
    use proptest::prelude::*;
    use proptest::test_runner::RngSeed;

    use super::*;

    proptest! {
        #![proptest_config(ProptestConfig { rng_seed: RngSeed::Fixed(22), ..ProptestConfig::default() })]

        #[test]
        fn the_cells_cover_the_viewport(
            south in -90.0..0.0, north in 0.0..90.0,
            west in -180.0..180.0, east in -180.0..180.0, lon in -180.0..180.0,
        ) {
            let viewport = Bounds { south, west, north, east };
            let covered = CellRange::from_bounds(viewport).to_bounds();
            prop_assert!(covered.south <= south && covered.north >= north);
            prop_assert!(!viewport.contains(0.0, lon) || covered.contains(0.0, lon));
        }
    }
}
