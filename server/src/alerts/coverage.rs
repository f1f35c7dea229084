//! The USA check, against the same boundary file as the app's.

use std::sync::LazyLock;

use geo::{BoundingRect, Intersects, Point, Polygon, Rect};

use super::geometry::parse_area;

static BOUNDARY: LazyLock<Vec<(Rect, Polygon)>> = LazyLock::new(|| {
    parse_area(include_str!("../../../src/content/usBoundary.json"))
        .expect("usBoundary.json is a GeoJSON MultiPolygon")
        .into_iter()
        .filter_map(|polygon| Some((polygon.bounding_rect()?, polygon)))
        .collect()
});

pub fn is_in_coverage(point: Point) -> bool {
    BOUNDARY
        .iter()
        .any(|(bounds, polygon)| bounds.intersects(&point) && polygon.intersects(&point))
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn states_and_territories_are_covered() {
        for (name, lat, lon) in [
            ("Houston", 29.76, -95.37),
            ("Honolulu", 21.31, -157.86),
            ("San Juan", 18.47, -66.11),
            ("Tamuning", 13.49, 144.78),
            ("Attu Island", 52.9, 172.9),
        ] {
            assert!(is_in_coverage(Point::new(lon, lat)), "{name}");
        }
    }

    #[test]
    fn neighbouring_countries_are_not_covered() {
        for (name, lat, lon) in [
            ("Nassau", 25.05, -77.35),
            ("Toronto", 43.65, -79.38),
            ("Monterrey", 25.69, -100.32),
        ] {
            assert!(!is_in_coverage(Point::new(lon, lat)), "{name}");
        }
    }
}
