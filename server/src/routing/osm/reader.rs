//! Reads a PBF file in two passes, so that only the nodes that are used stay in memory.

use std::collections::HashSet;
use std::fs::File;
use std::io::BufReader;
use std::path::Path;

use indicatif::{ProgressBar, ProgressFinish};
use itertools::Itertools;
use osmpbf::{Element, ElementReader};

use super::places::{PlaceName, parse_neighborhood_or_address, parse_street};
use super::turn_restriction::parse_turn_restriction;
use super::{Extract, Tags, Way};
use crate::routing::graph::network::Position;
use crate::routing::profiles::{NodeRules, get_node_rules, get_way_rules};
use crate::routing::travel_mode::PerMode;

#[derive(Default)]
struct ExtractBuilder {
    extract: Extract,
    used_node_ids: HashSet<i64>,
    /// Places mapped as ways, each with the nodes whose mean is its position.
    way_places: Vec<(PlaceName, Vec<i64>)>,
}

pub fn read_extract(path: &Path) -> anyhow::Result<Extract> {
    let mut builder = ExtractBuilder::default();
    visit_elements(path, |element| match element {
        Element::Way(way) => builder.add_way(&way),
        Element::Relation(relation) => builder
            .extract
            .turn_restrictions
            .extend(parse_turn_restriction(&relation)),
        Element::Node(_) | Element::DenseNode(_) => {}
    })?;
    visit_elements(path, |element| match element {
        Element::Node(node) => builder.add_node(
            node.id(),
            (node.decimicro_lat(), node.decimicro_lon()),
            &node.tags().collect(),
        ),
        Element::DenseNode(node) => builder.add_node(
            node.id(),
            (node.decimicro_lat(), node.decimicro_lon()),
            &node.tags().collect(),
        ),
        Element::Way(_) | Element::Relation(_) => {}
    })?;
    Ok(builder.finish())
}

fn visit_elements(path: &Path, visit: impl FnMut(Element)) -> anyhow::Result<()> {
    let file = File::open(path)?;
    let progress = ProgressBar::new(file.metadata()?.len()).with_finish(ProgressFinish::AndClear);
    Ok(ElementReader::new(BufReader::new(progress.wrap_read(file))).for_each(visit)?)
}

impl ExtractBuilder {
    fn add_way(&mut self, way: &osmpbf::Way) {
        let tags: Tags = way.tags().collect();
        let node_ids = way.refs().dedup().collect_vec();

        if let Some(street) = parse_street(&tags) {
            let middle_node_id = node_ids.get(node_ids.len() / 2).copied();
            self.add_way_place(street, middle_node_id.into_iter().collect());
        } else if let Some(place) = parse_neighborhood_or_address(&tags) {
            self.add_way_place(place, node_ids.iter().copied().unique().collect());
        }

        let rules = PerMode::from_fn(|mode| get_way_rules(mode, &tags));
        if rules.walk.is_some() || rules.drive.is_some() {
            self.used_node_ids.extend(&node_ids);
            self.extract.ways.push(Way {
                id: way.id(),
                node_ids,
                rules,
            });
        }
    }

    fn add_way_place(&mut self, place: PlaceName, node_ids: Vec<i64>) {
        self.used_node_ids.extend(&node_ids);
        self.way_places.push((place, node_ids));
    }

    fn add_node(&mut self, id: i64, (lat_e7, lon_e7): (i32, i32), tags: &Tags) {
        let position = Position { lat_e7, lon_e7 };
        if !position.is_valid() {
            return;
        }
        if let Some(place) = parse_neighborhood_or_address(tags) {
            self.extract.places.push(place.into_place(position));
        }
        if self.used_node_ids.contains(&id) {
            self.extract.positions.insert(id, position);
            let rules = PerMode::from_fn(|mode| get_node_rules(mode, tags));
            if [rules.walk, rules.drive] != [NodeRules::UNOBSTRUCTED; 2] {
                self.extract.node_rules.insert(id, rules);
            }
        }
    }

    fn finish(mut self) -> Extract {
        for (place, node_ids) in self.way_places {
            let positions = node_ids
                .iter()
                .filter_map(|id| self.extract.positions.get(id).copied())
                .collect_vec();
            if let Some(position) = compute_mean_position(&positions) {
                self.extract.places.push(place.into_place(position));
            }
        }
        self.extract
    }
}

fn compute_mean_position(positions: &[Position]) -> Option<Position> {
    let compute_mean = |get_value: fn(&Position) -> i32| {
        let sum: i64 = positions.iter().map(get_value).map(i64::from).sum();
        Some(sum.checked_div(positions.len() as i64)? as i32)
    };
    Some(Position {
        lat_e7: compute_mean(|position| position.lat_e7)?,
        lon_e7: compute_mean(|position| position.lon_e7)?,
    })
}
