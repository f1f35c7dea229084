mod compression;
mod conditional;
mod health;
mod load_shedding;
mod rate_limits;
mod rejections;
