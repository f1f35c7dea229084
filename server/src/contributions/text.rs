//! Normalization and validation of text that users type.

use serde::{Deserialize, Deserializer};
use validator::ValidationError;

/// Trims the text, so that length rules do not count surrounding whitespace.
pub fn deserialize_trimmed<'de, D: Deserializer<'de>>(deserializer: D) -> Result<String, D::Error> {
    Ok(String::deserialize(deserializer)?.trim().to_owned())
}

/// Trims the text and maps blank text to `None`.
pub fn deserialize_optional<'de, D: Deserializer<'de>>(
    deserializer: D,
) -> Result<Option<String>, D::Error> {
    let text = Option::<String>::deserialize(deserializer)?;
    Ok(text
        .map(|text| text.trim().to_owned())
        .filter(|text| !text.is_empty()))
}

pub fn validate_single_line(text: &str) -> Result<(), ValidationError> {
    if text.contains(char::is_control) {
        return Err(ValidationError::new("single_line")
            .with_message("value must not contain line breaks or control characters".into()));
    }
    Ok(())
}
