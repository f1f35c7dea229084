//! Parses segment-speed files: `from_osm_node_id,to_osm_node_id,speed_km_h[,ignored...]`.

use std::collections::HashMap;

use anyhow::bail;
use csv::{ByteRecord, ReaderBuilder, Trim};

const MAX_SPEED_KMH: f32 = 200.0;
/// Slower traffic is raised to this speed, so that only an explicit 0 closes a segment.
const MIN_MOVING_SPEED_KMH: f32 = 0.5;

/// Speed in km/h by (from, to) OpenStreetMap node id. 0 closes the segment in that direction.
pub type SegmentSpeeds = HashMap<(i64, i64), f32>;

#[derive(Debug, Default)]
pub struct SpeedFile {
    pub speeds: SegmentSpeeds,
    /// Lines that were skipped, such as a header.
    pub invalid_line_count: usize,
}

fn parse_record(record: &ByteRecord) -> Option<((i64, i64), f32)> {
    let get_field = |index| str::from_utf8(record.get(index)?).ok();
    let node_ids = (get_field(0)?.parse().ok()?, get_field(1)?.parse().ok()?);
    let speed_kmh: f32 = get_field(2)?.parse().ok()?;
    if speed_kmh == 0.0 {
        Some((node_ids, 0.0))
    } else {
        let is_valid = (0.0..=MAX_SPEED_KMH).contains(&speed_kmh);
        is_valid.then_some((node_ids, speed_kmh.max(MIN_MOVING_SPEED_KMH)))
    }
}

/// Of several lines for one segment, the last applies. Fails when `content` has lines but none is
/// valid, because it is then a different kind of file.
pub fn parse_speed_file(content: &[u8]) -> anyhow::Result<SpeedFile> {
    let mut reader = ReaderBuilder::new()
        .has_headers(false)
        .flexible(true)
        .trim(Trim::All)
        .from_reader(content);
    let mut file = SpeedFile::default();
    let mut record = ByteRecord::new();
    while reader.read_byte_record(&mut record)? {
        match parse_record(&record) {
            Some((node_ids, speed_kmh)) => {
                file.speeds.insert(node_ids, speed_kmh);
            }
            None => file.invalid_line_count += 1,
        }
    }
    if file.speeds.is_empty() && file.invalid_line_count > 0 {
        bail!(
            "no line is comma-separated UTF-8 of the form from_osm_node_id,to_osm_node_id,speed_km_h \
             with speed_km_h from 0 to {MAX_SPEED_KMH}"
        );
    }
    Ok(file)
}

#[cfg(test)]
mod tests {
    use proptest::prelude::*;
    use proptest::test_runner::RngSeed;

    use super::*;

    fn parse(content: &str) -> SpeedFile {
        parse_speed_file(content.as_bytes()).expect("content should parse")
    }

    #[test]
    fn a_spreadsheet_export_equals_the_clean_file() {
        let exported = parse("\u{feff}\"1\", 2 ,12.5,,note\r\n\r\n2,1,0\r\n");
        assert_eq!(exported.speeds, parse("1,2,12.5\n2,1,0").speeds);
    }

    #[test]
    fn invalid_lines_are_skipped_and_counted() {
        let file = parse("from,to,speed\n1,2,30\n2,3,-5\n3,4,NaN\n4,5\n5,6,900");
        assert_eq!(file.speeds, SegmentSpeeds::from([((1, 2), 30.0)]));
        assert_eq!(file.invalid_line_count, 5);
    }

    #[test]
    fn a_file_without_a_valid_line_is_an_error() {
        let error = parse_speed_file(b"1;2;30\n").expect_err("semicolons should be rejected");
        assert!(error.to_string().contains("comma-separated"));
    }

    proptest! {
        #![proptest_config(ProptestConfig { rng_seed: RngSeed::Fixed(1), ..ProptestConfig::default() })]

        #[test]
        fn any_content_gives_speeds_in_range_or_an_error(content in "([0-9]{1,2},[0-9]{1,2},[-0-9.e]{0,5}\n|\\PC{0,6}){0,8}") {
            let speeds = parse_speed_file(content.as_bytes()).unwrap_or_default().speeds;
            prop_assert!(speeds.values().all(|speed| (0.0..=MAX_SPEED_KMH).contains(speed)));
        }
    }
}
