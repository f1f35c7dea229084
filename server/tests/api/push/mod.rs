mod destinations;
pub mod device;
mod endings;
mod merged_destinations;
mod notifications;
mod registrations;
mod replicas;
