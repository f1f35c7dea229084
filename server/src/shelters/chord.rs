//! The distance measure of the nearest index.

/// The mean radius, which the haversine formula uses.
const EARTH_RADIUS_METERS: f64 = 6_371_008.8;

/// The straight-line distance between two points of the unit sphere.
#[derive(Clone, Copy, Debug)]
pub struct Chord(pub f64);

impl Chord {
    pub fn from_meters(great_circle_meters: f64) -> Self {
        Self(2.0 * (great_circle_meters / EARTH_RADIUS_METERS / 2.0).sin())
    }

    /// The great-circle distance.
    pub fn to_meters(self) -> f64 {
        2.0 * (self.0 / 2.0).asin() * EARTH_RADIUS_METERS
    }
}
