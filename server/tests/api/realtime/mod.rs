mod deliveries;
mod limits;
