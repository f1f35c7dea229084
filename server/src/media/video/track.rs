//! Reads the properties of one `trak` box.

use std::ops::Range;

use super::boxes::{BoxType, Node};
use super::fields::Fields;
use crate::media::rejection::Rejection;

const SAMPLE_TABLE_PATH: [&BoxType; 3] = [b"mdia", b"minf", b"stbl"];

/// Returns the handler type: `vide` for video, `soun` for audio, anything else for metadata.
pub fn read_handler_type(track: &Node) -> Result<BoxType, Rejection> {
    let mut fields = Fields::new(&track.require_descendant(&[b"mdia", b"hdlr"])?)?;
    fields.skip_words(1)?;
    Ok(fields.read_u32()?.to_be_bytes())
}

/// Returns the displayed width and height, after the track's rotation.
pub fn read_display_size(track: &Node) -> Result<(u32, u32), Rejection> {
    let mut fields = Fields::new(&track.require_descendant(&[b"tkhd"])?)?.skip_timestamps()?;
    fields.skip_words(2)?; // Track id and a reserved word.
    fields.read_time()?; // Duration.
    fields.skip_words(4)?; // Reserved words, layer, group and volume.
    // The first matrix element is the cosine of the rotation.
    let is_quarter_turn = fields.read_u32()? == 0;
    fields.skip_words(8)?;
    // Both sizes are 16.16 fixed-point numbers.
    let (width, height) = (fields.read_u32()? >> 16, fields.read_u32()? >> 16);
    Ok(if is_quarter_turn {
        (height, width)
    } else {
        (width, height)
    })
}

/// Returns the ticks per second of an `mvhd` or `mdhd` box.
pub fn read_timescale(header: &Node) -> Result<f64, Rejection> {
    match Fields::new(header)?.skip_timestamps()?.read_u32()? {
        0 => Err(Rejection::unreadable("the video has a timescale of 0")),
        timescale => Ok(f64::from(timescale)),
    }
}

/// Returns the time that a player spends on the track. It comes from the edit list of a trimmed
/// track and otherwise from the samples, because players ignore the declared duration.
pub fn read_duration_seconds(track: &Node, movie_timescale: f64) -> Result<f64, Rejection> {
    if let Some(edit_list) = track.find_descendant(&[b"edts", b"elst"])? {
        let segment_ticks = Fields::new(&edit_list)?.read_table(|fields| {
            let duration = fields.read_time()?;
            fields.read_time()?; // Start time.
            fields.skip_words(1)?; // Rate.
            Ok(duration as f64)
        })?;
        // A duration of 0 means "until the last sample".
        if !segment_ticks.is_empty() && !segment_ticks.contains(&0.0) {
            return Ok(segment_ticks.iter().sum::<f64>() / movie_timescale);
        }
    }
    let sample_table = track.require_descendant(&SAMPLE_TABLE_PATH)?;
    let run_ticks = Fields::new(&sample_table.require_descendant(&[b"stts"])?)?
        .read_table(|fields| Ok(f64::from(fields.read_u32()?) * f64::from(fields.read_u32()?)))?;
    let timescale = read_timescale(&track.require_descendant(&[b"mdia", b"mdhd"])?)?;
    Ok(run_ticks.iter().sum::<f64>() / timescale)
}

/// Returns the file ranges that hold the track's samples, one range per chunk.
pub fn read_chunk_ranges(track: &Node) -> Result<Vec<Range<u64>>, Rejection> {
    let sample_table = track.require_descendant(&SAMPLE_TABLE_PATH)?;
    let chunk_offsets = match sample_table.find_descendant(&[b"co64"])? {
        Some(node) => Fields::new(&node)?.read_table(Fields::read_u64)?,
        None => Fields::new(&sample_table.require_descendant(&[b"stco"])?)?
            .read_table(|fields| fields.read_u32().map(u64::from))?,
    };
    // Each run gives the sample count of every chunk from its 1-based first chunk onward.
    let runs =
        Fields::new(&sample_table.require_descendant(&[b"stsc"])?)?.read_table(|fields| {
            let run = (fields.read_u32()? as usize, u64::from(fields.read_u32()?));
            fields.skip_words(1)?; // Sample description index.
            Ok(run)
        })?;
    let mut sample_sizes = Fields::new(&sample_table.require_descendant(&[b"stsz"])?)?;
    let uniform_size = u64::from(sample_sizes.read_u32()?);
    sample_sizes.skip_words(1)?; // Sample count.

    let mut ranges = Vec::with_capacity(chunk_offsets.len());
    for (chunk_index, offset) in chunk_offsets.into_iter().enumerate() {
        let run_count = runs.partition_point(|(first_chunk, _)| *first_chunk <= chunk_index + 1);
        let sample_count = runs[..run_count].last().map_or(0, |(_, count)| *count);
        let length = match uniform_size {
            0 => (0..sample_count)
                .map(|_| sample_sizes.read_u32().map(u64::from))
                .sum::<Result<u64, _>>()?,
            _ => sample_count * uniform_size,
        };
        ranges.push(offset..offset.saturating_add(length));
    }
    Ok(ranges)
}
