use std::ops::Index;

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Deserialize, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum TravelMode {
    Walk,
    Drive,
}

/// One value for each travel mode.
#[derive(Clone, Debug, Deserialize, Serialize)]
pub struct PerMode<T> {
    pub walk: T,
    pub drive: T,
}

impl<T> PerMode<T> {
    pub fn from_fn(create: impl Fn(TravelMode) -> T) -> Self {
        Self {
            walk: create(TravelMode::Walk),
            drive: create(TravelMode::Drive),
        }
    }

    pub fn from_fn_parallel(create: impl Fn(TravelMode) -> T + Sync) -> Self
    where
        T: Send,
    {
        let (walk, drive) = rayon::join(|| create(TravelMode::Walk), || create(TravelMode::Drive));
        Self { walk, drive }
    }
}

impl<T> Index<TravelMode> for PerMode<T> {
    type Output = T;

    fn index(&self, mode: TravelMode) -> &T {
        match mode {
            TravelMode::Walk => &self.walk,
            TravelMode::Drive => &self.drive,
        }
    }
}
