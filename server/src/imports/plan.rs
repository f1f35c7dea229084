//! Decides what each record does to the database.

use std::collections::HashMap;

use geo::{Distance, Haversine, Point};
use serde::Serialize;
use uuid::Uuid;

use super::dataset::{LiveStatus, Record};
use super::details::ShelterDetails;
use super::field::normalize_name;
use super::report::RowNotice;

/// A row that renames a shelter and moves it farther than this describes another shelter.
const MAX_RENAMED_MOVE_METERS: f64 = 1000.0;

pub struct KnownShelter {
    pub id: Uuid,
    pub name: String,
    pub position: Point,
}

impl KnownShelter {
    /// Two agencies can both number their rows from 1 in a file called `shelters.csv`.
    fn check_identity(&self, details: &ShelterDetails) -> Result<(), String> {
        let distance = Haversine.distance(self.position, Point::new(details.lon, details.lat));
        if distance <= MAX_RENAMED_MOVE_METERS
            || normalize_name(&self.name) == normalize_name(&details.name)
        {
            return Ok(());
        }
        Err(format!(
            "its id belongs to \"{}\", {:.0} km away; import another data set with its own --source",
            self.name,
            distance / 1000.0
        ))
    }
}

/// What became of a source record that was imported before.
pub enum KnownRecord {
    Shelter(KnownShelter),
    MergedInto(Uuid),
    Deleted,
}

#[derive(Serialize)]
pub struct DetailsChange<'a> {
    pub id: Uuid,
    source_id: &'a str,
    #[serde(flatten)]
    details: &'a ShelterDetails,
}

#[derive(Serialize)]
pub struct StatusChange<'a> {
    pub id: Uuid,
    #[serde(flatten)]
    status: &'a LiveStatus,
}

#[derive(Default)]
pub struct Plan<'a> {
    updates_details: bool,
    pub inserts: Vec<DetailsChange<'a>>,
    pub updates: Vec<DetailsChange<'a>>,
    pub statuses: Vec<StatusChange<'a>>,
    /// The existing shelter of each record that has one.
    pub matched_ids: Vec<Uuid>,
    pub skipped: Vec<RowNotice>,
}

/// `known` holds the source's records by source id. `other_sources` holds, by row number, the other
/// source that already has a shelter of the same name and position.
pub fn create_plan<'a>(
    records: &'a [Record],
    known: &HashMap<String, KnownRecord>,
    other_sources: &HashMap<usize, String>,
    updates_details: bool,
) -> Plan<'a> {
    let mut plan = Plan {
        updates_details,
        ..Plan::default()
    };
    for record in records {
        let other_source = other_sources.get(&record.row_number);
        match plan.add_record(record, known.get(&record.source_id), other_source) {
            Ok(id) => plan.statuses.extend(
                record
                    .live_status
                    .as_ref()
                    .map(|status| StatusChange { id, status }),
            ),
            Err(reason) => plan.skipped.push(RowNotice::new(record.row_number, reason)),
        }
    }
    plan
}

impl<'a> Plan<'a> {
    /// Returns the id of the record's shelter, or the reason for skipping the record.
    fn add_record(
        &mut self,
        record: &'a Record,
        known: Option<&KnownRecord>,
        other_source: Option<&String>,
    ) -> Result<Uuid, String> {
        let source_id = &record.source_id;
        match (known, &record.details) {
            (Some(KnownRecord::Deleted), _) => Err("a moderator deleted this shelter".to_owned()),
            (Some(KnownRecord::Shelter(shelter)), Ok(details)) if self.updates_details => {
                shelter.check_identity(details)?;
                self.updates.push(DetailsChange {
                    id: shelter.id,
                    source_id,
                    details,
                });
                self.matched_ids.push(shelter.id);
                Ok(shelter.id)
            }
            (
                Some(&KnownRecord::Shelter(KnownShelter { id, .. }) | &KnownRecord::MergedInto(id)),
                _,
            ) => {
                self.matched_ids.push(id);
                Ok(id)
            }
            (None, Err(reason)) => Err(format!(
                "no known shelter has id {source_id}, and the row cannot create one: {reason}"
            )),
            (None, Ok(details)) => {
                if let Some(source) = other_source {
                    return Err(format!(
                        "already imported from the source {source:?}; pass it as --source to update it"
                    ));
                }
                let id = Uuid::now_v7();
                self.inserts.push(DetailsChange {
                    id,
                    source_id,
                    details,
                });
                Ok(id)
            }
        }
    }
}
