//! WGS 84 coordinates that are in range by construction. NaN is never in range.

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

/// Degrees north, from -90 to 90.
#[derive(Clone, Copy, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(try_from = "f64")]
#[schema(minimum = -90, maximum = 90)]
pub struct Latitude(f64);

/// Degrees east, from -180 to 180.
#[derive(Clone, Copy, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(try_from = "f64")]
#[schema(minimum = -180, maximum = 180)]
pub struct Longitude(f64);

#[derive(Debug, thiserror::Error)]
#[error("{axis} must be between -{limit} and {limit}, got {degrees}")]
pub struct CoordinateRangeError {
    axis: &'static str,
    limit: f64,
    degrees: f64,
}

fn check_range(axis: &'static str, limit: f64, degrees: f64) -> Result<f64, CoordinateRangeError> {
    if degrees.abs() <= limit {
        Ok(degrees)
    } else {
        Err(CoordinateRangeError {
            axis,
            limit,
            degrees,
        })
    }
}

impl Latitude {
    pub fn degrees(self) -> f64 {
        self.0
    }
}

impl Longitude {
    pub fn degrees(self) -> f64 {
        self.0
    }
}

impl TryFrom<f64> for Latitude {
    type Error = CoordinateRangeError;

    fn try_from(degrees: f64) -> Result<Self, Self::Error> {
        check_range("latitude", 90.0, degrees).map(Self)
    }
}

impl TryFrom<f64> for Longitude {
    type Error = CoordinateRangeError;

    fn try_from(degrees: f64) -> Result<Self, Self::Error> {
        check_range("longitude", 180.0, degrees).map(Self)
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn accepts_the_range_limits() {
        assert_eq!(Latitude::try_from(-90.0).unwrap().degrees(), -90.0);
        assert_eq!(Longitude::try_from(180.0).unwrap().degrees(), 180.0);
    }

    #[test]
    fn rejects_values_outside_the_range() {
        for degrees in [90.0001, f64::NAN, f64::NEG_INFINITY] {
            assert!(Latitude::try_from(degrees).is_err(), "{degrees}");
        }
    }
}
