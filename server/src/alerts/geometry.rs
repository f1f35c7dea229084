//! Conversions between GeoJSON and areas.

use geo::{CoordsIter, Geometry, MultiPolygon, Polygon};

/// Returns the polygons of a GeoJSON geometry, or `None` if it is invalid or has none.
pub fn parse_area(geojson: &str) -> Option<MultiPolygon> {
    let geometry: geojson::Geometry = serde_json::from_str(geojson).ok()?;
    let area = MultiPolygon(collect_polygons(geometry.try_into().ok()?));
    let has_valid_rings = area.iter().all(|polygon| {
        let mut rings = std::iter::once(polygon.exterior()).chain(polygon.interiors());
        rings.all(|ring| ring.coords_count() >= 4)
    });
    let is_in_range = area
        .coords_iter()
        .all(|coord| coord.x.abs() <= 180.0 && coord.y.abs() <= 90.0);
    (!area.0.is_empty() && has_valid_rings && is_in_range).then_some(area)
}

fn collect_polygons(geometry: Geometry) -> Vec<Polygon> {
    match geometry {
        Geometry::Polygon(polygon) => vec![polygon],
        Geometry::MultiPolygon(polygons) => polygons.0,
        Geometry::GeometryCollection(members) => {
            members.into_iter().flat_map(collect_polygons).collect()
        }
        _ => Vec::new(),
    }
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
