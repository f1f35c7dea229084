//! The compact form of an area that the app draws and tests points against.

use geo::MultiPolygon;

/// Polygons of rings, exterior first, each an encoded polyline.
pub type Outline = Vec<Vec<String>>;

const POLYLINE_PRECISION: u32 = 5;

pub fn encode_outline(area: &MultiPolygon) -> anyhow::Result<Outline> {
    area.iter()
        .map(|polygon| {
            std::iter::once(polygon.exterior())
                .chain(polygon.interiors())
                .map(|ring| {
                    Ok(polyline::encode_coordinates(
                        ring.coords().copied(),
                        POLYLINE_PRECISION,
                    )?)
                })
                .collect()
        })
        .collect()
}
