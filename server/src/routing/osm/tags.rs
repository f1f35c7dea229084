/// The tags of one OpenStreetMap element.
#[derive(Debug)]
pub struct Tags<'a>(Vec<(&'a str, &'a str)>);

impl<'a> Tags<'a> {
    pub fn get(&self, key: &str) -> Option<&'a str> {
        let (_, value) = self.0.iter().find(|(tag_key, _)| *tag_key == key)?;
        Some(value)
    }

    /// Returns the value of the first of `keys` that is present.
    pub fn get_first(&self, keys: &[&str]) -> Option<&'a str> {
        keys.iter().find_map(|key| self.get(key))
    }

    pub fn has_value(&self, key: &str, values: &[&str]) -> bool {
        self.get(key).is_some_and(|value| values.contains(&value))
    }

    /// Parses space-separated `key=value` pairs.
    #[cfg(test)]
    pub fn parse(text: &'a str) -> Self {
        text.split(' ')
            .filter_map(|pair| pair.split_once('='))
            .collect()
    }
}

impl<'a> FromIterator<(&'a str, &'a str)> for Tags<'a> {
    fn from_iter<I: IntoIterator<Item = (&'a str, &'a str)>>(pairs: I) -> Self {
        Self(pairs.into_iter().collect())
    }
}
