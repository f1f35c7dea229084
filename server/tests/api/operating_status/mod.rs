mod arrivals;
mod bulk_close;
mod status;
