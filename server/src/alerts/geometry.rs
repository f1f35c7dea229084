//! Conversions between GeoJSON and areas.

use geo::{LineString, MultiPolygon, Polygon};
use serde::Deserialize;

type Ring = Vec<[f64; 2]>;

/// Declared here because the geojson crate panics on a position with one number.
#[derive(Deserialize)]
#[serde(tag = "type")]
enum Geometry {
    Polygon {
        coordinates: Vec<Ring>,
    },
    MultiPolygon {
        coordinates: Vec<Vec<Ring>>,
    },
    #[serde(rename = "GeometryCollection")]
    Collection {
        geometries: Vec<Geometry>,
    },
    #[serde(other)]
    Other,
}

/// Returns the polygons of a GeoJSON geometry, or `None` if it is invalid or has none.
pub fn parse_area(geojson: &str) -> Option<MultiPolygon> {
    let polygons = collect_polygons(serde_json::from_str(geojson).ok()?);
    let area: MultiPolygon = polygons
        .into_iter()
        .map(build_polygon)
        .collect::<Option<_>>()?;
    (!area.0.is_empty()).then_some(area)
}

fn collect_polygons(geometry: Geometry) -> Vec<Vec<Ring>> {
    match geometry {
        Geometry::Polygon { coordinates } => vec![coordinates],
        Geometry::MultiPolygon { coordinates } => coordinates,
        Geometry::Collection { geometries } => {
            geometries.into_iter().flat_map(collect_polygons).collect()
        }
        Geometry::Other => Vec::new(),
    }
}

fn build_polygon(rings: Vec<Ring>) -> Option<Polygon> {
    let mut rings = rings.into_iter().map(build_ring);
    let exterior = rings.next()??;
    Some(Polygon::new(exterior, rings.collect::<Option<_>>()?))
}

fn build_ring(positions: Ring) -> Option<LineString> {
    let is_in_range = positions
        .iter()
        .all(|[lon, lat]| lon.abs() <= 180.0 && lat.abs() <= 90.0);
    let mut ring = LineString::from(positions);
    ring.close();
    (is_in_range && ring.0.len() >= 4).then_some(ring)
}

pub fn format_area(area: &MultiPolygon) -> String {
    geojson::Geometry::from(area).to_string()
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn a_geometry_collection_yields_its_polygons() {
        let area = parse_area(
            r#"{"type": "GeometryCollection", "geometries": [
                {"type": "Point", "coordinates": [0, 0]},
                {"type": "Polygon", "coordinates": [[[0, 0], [1, 0], [1, 1], [0, 0]]]},
                {"type": "MultiPolygon", "coordinates": [[[[2, 2], [3, 2], [3, 3], [2, 2]]]]}
            ]}"#,
        );

        assert_eq!(area.map(|area| area.0.len()), Some(2));
    }

    #[test]
    fn an_unusable_geometry_yields_no_area() {
        for coordinates in [
            "[]",
            "[[]]",
            "[[[0], [1], [2], [0]]]",
            "[[[0, 0], [1, 1]]]",
            "[[[0, 0], [1, 0], [1, 91], [0, 0]]]",
        ] {
            let geojson = format!(r#"{{"type": "Polygon", "coordinates": {coordinates}}}"#);

            assert_eq!(parse_area(&geojson), None, "{coordinates}");
        }
    }
}
