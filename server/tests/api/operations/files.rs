use std::path::Path;
use std::process::Command;

/// Copies the content of `source` into the existing directory `destination`.
pub fn copy_directory(source: &Path, destination: &Path) {
    let output = Command::new("cp")
        .arg("-R")
        .arg(source.join("."))
        .arg(destination)
        .output()
        .unwrap();
    assert!(output.status.success(), "{output:?}");
}
