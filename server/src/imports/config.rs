#[derive(clap::Args, Clone, Debug)]
pub struct ImportsConfig {}
