mod feed;
mod fema;
mod formats;
mod importer;
mod real_data;
mod reimport;
mod rejections;
mod status;
