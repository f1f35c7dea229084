mod blocks;
mod edit;
mod own;
pub mod scenario;
mod submit;
