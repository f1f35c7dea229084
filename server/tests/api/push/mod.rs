mod destinations;
pub mod device;
mod endings;
mod notifications;
mod registrations;
mod replicas;
