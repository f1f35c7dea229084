//! The subset of the OpenStreetMap PBF format that the tests write.

use prost::Message;

pub const NODE_MEMBER: i32 = 0;
pub const WAY_MEMBER: i32 = 1;

#[derive(Message)]
struct BlobHeader {
    #[prost(string, required, tag = "1")]
    blob_type: String,
    #[prost(int32, required, tag = "3")]
    data_size: i32,
}

#[derive(Message)]
struct Blob {
    #[prost(bytes, required, tag = "1")]
    raw: Vec<u8>,
}

#[derive(Message)]
struct PrimitiveBlock {
    #[prost(message, required, tag = "1")]
    string_table: StringTable,
    #[prost(message, repeated, tag = "2")]
    groups: Vec<Elements>,
}

#[derive(Clone, Message)]
pub struct StringTable {
    #[prost(string, repeated, tag = "1")]
    strings: Vec<String>,
}

impl StringTable {
    pub fn add_string(&mut self, text: &str) -> u32 {
        self.strings.push(text.to_owned());
        self.strings.len() as u32 - 1
    }

    /// Parses `key=value,key=value` into key indices and value indices.
    pub fn add_tags(&mut self, tags: &str) -> (Vec<u32>, Vec<u32>) {
        tags.split(',')
            .filter_map(|tag| tag.split_once('='))
            .map(|(key, value)| (self.add_string(key), self.add_string(value)))
            .unzip()
    }
}

#[derive(Clone, Message)]
pub struct Elements {
    #[prost(message, repeated, tag = "1")]
    pub nodes: Vec<Node>,
    #[prost(message, repeated, tag = "3")]
    pub ways: Vec<Way>,
    #[prost(message, repeated, tag = "4")]
    pub relations: Vec<Relation>,
}

#[derive(Clone, Message)]
pub struct Node {
    #[prost(sint64, required, tag = "1")]
    pub id: i64,
    #[prost(uint32, repeated, tag = "2")]
    pub keys: Vec<u32>,
    #[prost(uint32, repeated, tag = "3")]
    pub values: Vec<u32>,
    #[prost(sint64, required, tag = "8")]
    pub lat_e7: i64,
    #[prost(sint64, required, tag = "9")]
    pub lon_e7: i64,
}

#[derive(Clone, Message)]
pub struct Way {
    #[prost(int64, required, tag = "1")]
    pub id: i64,
    #[prost(uint32, repeated, tag = "2")]
    pub keys: Vec<u32>,
    #[prost(uint32, repeated, tag = "3")]
    pub values: Vec<u32>,
    #[prost(sint64, repeated, tag = "8")]
    pub node_id_deltas: Vec<i64>,
}

#[derive(Clone, Message)]
pub struct Relation {
    #[prost(int64, required, tag = "1")]
    pub id: i64,
    #[prost(uint32, repeated, tag = "2")]
    pub keys: Vec<u32>,
    #[prost(uint32, repeated, tag = "3")]
    pub values: Vec<u32>,
    #[prost(uint32, repeated, tag = "8")]
    pub roles: Vec<u32>,
    #[prost(sint64, repeated, tag = "9")]
    pub member_id_deltas: Vec<i64>,
    #[prost(int32, repeated, tag = "10")]
    pub member_types: Vec<i32>,
}

pub fn encode_deltas(ids: impl IntoIterator<Item = i64>) -> Vec<i64> {
    let mut previous_id = 0;
    ids.into_iter()
        .map(|id| id - std::mem::replace(&mut previous_id, id))
        .collect()
}

fn encode_file_block(blob_type: &str, raw: Vec<u8>) -> Vec<u8> {
    let blob = Blob { raw }.encode_to_vec();
    let header = BlobHeader {
        blob_type: blob_type.to_owned(),
        data_size: blob.len() as i32,
    }
    .encode_to_vec();
    [&(header.len() as u32).to_be_bytes()[..], &header, &blob].concat()
}

pub fn encode_file(string_table: &StringTable, elements: &Elements) -> Vec<u8> {
    let block = PrimitiveBlock {
        string_table: string_table.clone(),
        groups: vec![elements.clone()],
    };
    [
        encode_file_block("OSMHeader", Vec::new()),
        encode_file_block("OSMData", block.encode_to_vec()),
    ]
    .concat()
}
