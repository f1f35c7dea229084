//! Builds small OpenStreetMap extracts on a grid of 100 m squares.

use super::pbf::{self, Elements, NODE_MEMBER, StringTable, WAY_MEMBER, encode_deltas};

pub const STREET: &str = "highway=residential";
const SOUTHWEST_LAT: f64 = 30.0;
const SOUTHWEST_LON: f64 = -90.0;
const LAT_DEGREES_PER_UNIT: f64 = 0.000_9;
const LON_DEGREES_PER_UNIT: f64 = 0.001_04;

/// (east, north) in grid units. Ways that share a point are connected there.
pub type GridPoint = (i32, i32);

pub fn get_node_id((east, north): GridPoint) -> i64 {
    i64::from((north + 100) * 1000 + east + 100)
}

pub fn get_lat(north: impl Into<f64>) -> f64 {
    SOUTHWEST_LAT + north.into() * LAT_DEGREES_PER_UNIT
}

pub fn get_lon(east: impl Into<f64>) -> f64 {
    SOUTHWEST_LON + east.into() * LON_DEGREES_PER_UNIT
}

pub fn get_grid_point(lat: f64, lon: f64) -> GridPoint {
    (
        ((lon - SOUTHWEST_LON) / LON_DEGREES_PER_UNIT).round() as i32,
        ((lat - SOUTHWEST_LAT) / LAT_DEGREES_PER_UNIT).round() as i32,
    )
}

pub enum Via {
    Node(GridPoint),
    Way(i64),
}

/// Tags are written as `key=value,key=value`.
#[derive(Default)]
pub struct TestExtract {
    string_table: StringTable,
    elements: Elements,
}

/// The points of the 600 m route from (0, 0) to (6, 0) in `create_bypass_extract`.
pub const DIRECT: [GridPoint; 5] = [(0, 0), (1, 0), (3, 0), (5, 0), (6, 0)];
/// The points of the 1,000 m alternative.
pub const BYPASS: [GridPoint; 6] = [(0, 0), (1, 0), (1, 2), (5, 2), (5, 0), (6, 0)];

/// The way from (1, 0) to (5, 0) has `direct_tags`; all others are residential streets.
pub fn create_bypass_extract(direct_tags: &str) -> TestExtract {
    let mut extract = TestExtract::default();
    extract.add_way(&DIRECT[..2], STREET);
    extract.add_way(&DIRECT[1..4], direct_tags);
    extract.add_way(&DIRECT[3..], STREET);
    extract.add_way(&BYPASS[1..5], STREET);
    extract
}

impl TestExtract {
    pub fn set_node(&mut self, point: GridPoint, tags: &str) {
        self.remove_node(point);
        let (keys, values) = self.string_table.add_tags(tags);
        self.elements.nodes.push(pbf::Node {
            id: get_node_id(point),
            keys,
            values,
            lat_e7: (get_lat(point.1) * 1e7).round() as i64,
            lon_e7: (get_lon(point.0) * 1e7).round() as i64,
        });
    }

    pub fn remove_node(&mut self, point: GridPoint) {
        self.elements
            .nodes
            .retain(|node| node.id != get_node_id(point));
    }

    /// Resets the tags of the nodes at `points`, and returns the way's id.
    pub fn add_way(&mut self, points: &[GridPoint], tags: &str) -> i64 {
        for &point in points {
            self.set_node(point, "");
        }
        let id = self.elements.ways.len() as i64 + 1;
        let (keys, values) = self.string_table.add_tags(tags);
        self.elements.ways.push(pbf::Way {
            id,
            keys,
            values,
            node_id_deltas: encode_deltas(points.iter().copied().map(get_node_id)),
        });
        id
    }

    pub fn add_restriction(&mut self, value: &str, from_way_id: i64, via: Via, to_way_id: i64) {
        let (via_type, via_id) = match via {
            Via::Node(point) => (NODE_MEMBER, get_node_id(point)),
            Via::Way(id) => (WAY_MEMBER, id),
        };
        let tags = format!("type=restriction,restriction={value}");
        let (keys, values) = self.string_table.add_tags(&tags);
        let roles = ["from", "via", "to"].map(|role| self.string_table.add_string(role));
        self.elements.relations.push(pbf::Relation {
            id: self.elements.relations.len() as i64 + 1,
            keys,
            values,
            roles: roles.to_vec(),
            member_id_deltas: encode_deltas([from_way_id, via_id, to_way_id]),
            member_types: vec![WAY_MEMBER, via_type, WAY_MEMBER],
        });
    }

    pub fn encode(&self) -> Vec<u8> {
        pbf::encode_file(&self.string_table, &self.elements)
    }
}
