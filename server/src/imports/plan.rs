//! Decides what each record does to the database.

use std::collections::HashMap;

use serde::Serialize;
use uuid::Uuid;

use super::dataset::{LiveStatus, Record};
use super::details::ShelterDetails;
use super::report::RowNotice;

/// What became of a source record that was imported before.
pub enum KnownRecord {
    Shelter(Uuid),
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
) -> Plan<'a> {
    let mut plan = Plan::default();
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
            (Some(&KnownRecord::Shelter(id)), Ok(details)) => {
                self.updates.push(DetailsChange {
                    id,
                    source_id,
                    details,
                });
                self.matched_ids.push(id);
                Ok(id)
            }
            (Some(&KnownRecord::Shelter(id) | &KnownRecord::MergedInto(id)), _) => {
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
