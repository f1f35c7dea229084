mod cache;
pub mod fixtures;
mod lifecycle;
mod matching;
mod outages;
mod real_data;
pub mod scenario;
