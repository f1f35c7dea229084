use std::path::PathBuf;

pub fn get_real_data_path(relative_path: &str) -> PathBuf {
    let directory = std::env::var("REAL_DATA_DIRECTORY").expect("REAL_DATA_DIRECTORY must be set");
    PathBuf::from(directory).join(relative_path)
}
