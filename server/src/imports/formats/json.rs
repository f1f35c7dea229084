//! JSON arrays of objects, GeoJSON and ArcGIS query results.

use std::collections::{BTreeMap, BTreeSet};

use anyhow::{Context, Result, bail};
use itertools::Itertools;
use serde::Deserialize;
use serde_json::value::RawValue;
use serde_json::{Map, Value};

use super::{Row, Table};
use crate::imports::columns::{ColumnMap, ColumnOverride};
use crate::imports::field::normalize_key;

/// Features stay unparsed until their row is read, which bounds memory by the file's size.
pub struct Document<'a> {
    pub features: Vec<&'a RawValue>,
    pub has_next_page: bool,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct FeatureCollection<'a> {
    #[serde(borrow, alias = "items", alias = "shelters")]
    features: Option<Vec<&'a RawValue>>,
    #[serde(default)]
    exceeded_transfer_limit: bool,
    /// ArcGIS puts `exceededTransferLimit` here in GeoJSON output.
    #[serde(default)]
    properties: Value,
    /// ArcGIS reports failures with status 200 and this object.
    error: Option<Value>,
}

pub fn parse_document(text: &str) -> Result<Document<'_>> {
    if text.trim_start().starts_with('[') {
        let features = serde_json::from_str(text).context("invalid JSON")?;
        return Ok(Document {
            features,
            has_next_page: false,
        });
    }
    let collection: FeatureCollection = serde_json::from_str(text).context("invalid JSON")?;
    if let Some(error) = collection.error {
        bail!(
            "the document is an error response: {:.200}",
            error.to_string()
        );
    }
    Ok(Document {
        features: collection
            .features
            .context("expected a JSON array or an object with a \"features\" array")?,
        has_next_page: collection.exceeded_transfer_limit
            || collection.properties["exceededTransferLimit"] == true,
    })
}

/// The columns are the keys that occur in any feature.
pub fn create_table<'a>(
    features: Vec<&'a RawValue>,
    overrides: &[ColumnOverride],
) -> Result<Table<'a>> {
    let header: BTreeSet<String> = features
        .iter()
        .filter_map(|feature| flatten_feature(feature).ok())
        .flat_map(BTreeMap::into_keys)
        .collect();
    let columns = ColumnMap::new(header.iter().cloned().collect(), overrides);
    if !features.is_empty() {
        columns.validate(overrides)?;
    }

    let rows = features.into_iter().zip(1..).map(move |(feature, number)| {
        let cells = flatten_feature(feature).map(|mut values| {
            header
                .iter()
                .map(|key| values.remove(key).unwrap_or_default())
                .collect()
        });
        Ok(Row { number, cells })
    });
    Ok(Table {
        columns,
        rows: Box::new(rows),
    })
}

/// One cell per value, under its normalized key. A point becomes `geometryx` and `geometryy`.
fn flatten_feature(feature: &RawValue) -> Result<BTreeMap<String, String>, String> {
    let Ok(mut object) = serde_json::from_str::<Map<String, Value>>(feature.get()) else {
        return Err("not a JSON object".to_owned());
    };
    let mut cells = BTreeMap::new();
    if let Some(geometry) = object
        .get("geometry")
        .filter(|geometry| geometry.is_object())
    {
        let (x, y) = match geometry["type"].as_str() {
            Some("Point") => (&geometry["coordinates"][0], &geometry["coordinates"][1]),
            _ => (&geometry["x"], &geometry["y"]),
        };
        cells.insert("geometryx".to_owned(), format_cell(x));
        cells.insert("geometryy".to_owned(), format_cell(y));
        object.remove("geometry");
    }
    let feature_id = object
        .contains_key("properties")
        .then(|| object.remove("id"))
        .flatten();
    insert_cells(&mut cells, object);

    // ArcGIS copies its unstable object id into the feature id.
    if let Some(id) =
        feature_id.filter(|_| !cells.contains_key("objectid") && !cells.contains_key("fid"))
    {
        cells
            .entry("id".to_owned())
            .or_insert_with(|| format_cell(&id));
    }
    Ok(cells)
}

/// Members of nested objects, such as `attributes` and `accommodation`, become cells too. An outer
/// member wins over a nested one of the same name.
fn insert_cells(cells: &mut BTreeMap<String, String>, object: Map<String, Value>) {
    for (key, value) in object
        .into_iter()
        .sorted_by_key(|(_, value)| value.is_object())
    {
        match value {
            Value::Object(nested) => insert_cells(cells, nested),
            value => {
                cells
                    .entry(normalize_key(&key))
                    .or_insert_with(|| format_cell(&value));
            }
        }
    }
}

fn format_cell(value: &Value) -> String {
    match value {
        Value::Null => String::new(),
        Value::String(text) => text.clone(),
        Value::Array(items) => items.iter().map(format_cell).join("|"),
        value => value.to_string(),
    }
}
