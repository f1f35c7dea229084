//! Erases metadata in place. Nothing moves, so the sample offsets of the remaining tracks hold.

use std::io::{self, Read, Seek, SeekFrom, Write};
use std::ops::Range;

use super::boxes::{BoxHeader, BoxType, Node};
use super::track::{read_chunk_ranges, read_handler_type};
use crate::media::rejection::Rejection;

/// Real metadata tracks have at most one chunk per frame.
const MAX_METADATA_CHUNK_COUNT: usize = 100_000;

/// The children that playback needs, for the containers in which cameras store metadata.
/// An allowlist is necessary because vendors put locations in boxes of their own.
fn get_playback_children(box_type: &BoxType) -> Option<&'static [&'static BoxType]> {
    match box_type {
        b"moov" => Some(&[b"mvhd", b"iods", b"trak"]),
        b"trak" => Some(&[b"tkhd", b"tapt", b"edts", b"mdia"]),
        b"mdia" => Some(&[b"mdhd", b"hdlr", b"elng", b"minf"]),
        b"minf" => Some(&[b"vmhd", b"smhd", b"hdlr", b"dinf", b"stbl"]),
        _ => None,
    }
}

/// Erases every box that playback does not need, and the samples of timed-metadata tracks, in
/// which action cameras and drones record a GPS trace. `movie_offset` is the file offset of
/// `movie`'s body.
pub fn erase_metadata(
    file: &mut (impl Write + Seek),
    top_level_boxes: &[BoxHeader],
    movie: &Node,
    movie_offset: u64,
) -> Result<(), Rejection> {
    let mut sample_ranges = Vec::new();
    erase_children(file, movie, movie_offset, &mut sample_ranges)?;
    erase_samples(file, top_level_boxes, sample_ranges)?;
    for header in top_level_boxes {
        let is_movie = header.body.start == movie_offset;
        if !is_movie && !matches!(&header.box_type, b"ftyp" | b"mdat") {
            erase_box(file, header, 0)?;
        }
    }
    Ok(())
}

fn erase_children(
    file: &mut (impl Write + Seek),
    parent: &Node,
    movie_offset: u64,
    sample_ranges: &mut Vec<Range<u64>>,
) -> Result<(), Rejection> {
    let Some(playback_children) = get_playback_children(&parent.header.box_type) else {
        return Ok(());
    };
    for child in parent.list_children()? {
        if !playback_children.contains(&&child.header.box_type) {
            erase_box(file, &child.header, movie_offset)?;
        } else if is_metadata_track(&child)? {
            sample_ranges.extend(read_chunk_ranges(&child)?);
            erase_box(file, &child.header, movie_offset)?;
        } else {
            erase_children(file, &child, movie_offset, sample_ranges)?;
        }
    }
    Ok(())
}

fn is_metadata_track(node: &Node) -> Result<bool, Rejection> {
    Ok(&node.header.box_type == b"trak" && !matches!(&read_handler_type(node)?, b"vide" | b"soun"))
}

fn erase_samples(
    file: &mut (impl Write + Seek),
    top_level_boxes: &[BoxHeader],
    mut ranges: Vec<Range<u64>>,
) -> Result<(), Rejection> {
    let is_in_media_data = |range: &Range<u64>| {
        top_level_boxes
            .iter()
            .any(|BoxHeader { box_type, body, .. }| {
                box_type == b"mdat" && body.start <= range.start && range.end <= body.end
            })
    };
    ranges.retain(|range| !range.is_empty());
    ranges.sort_by_key(|range| range.start);
    // Disjoint ranges bound the bytes written by the file size.
    let is_disjoint = ranges.windows(2).all(|pair| pair[0].end <= pair[1].start);
    if ranges.len() > MAX_METADATA_CHUNK_COUNT
        || !is_disjoint
        || !ranges.iter().all(is_in_media_data)
    {
        return Err(Rejection::unreadable(
            "a metadata track of the video has invalid sample offsets",
        ));
    }
    Ok(ranges
        .into_iter()
        .try_for_each(|range| write_zeros(file, range))?)
}

/// Turns a box into a `free` box of zeros. `base_offset` is added to the offsets in `header`.
fn erase_box(
    file: &mut (impl Write + Seek),
    header: &BoxHeader,
    base_offset: u64,
) -> io::Result<()> {
    file.seek(SeekFrom::Start(base_offset + header.start + 4))?;
    file.write_all(b"free")?;
    write_zeros(
        file,
        base_offset + header.body.start..base_offset + header.body.end,
    )
}

fn write_zeros(file: &mut (impl Write + Seek), range: Range<u64>) -> io::Result<()> {
    file.seek(SeekFrom::Start(range.start))?;
    io::copy(&mut io::repeat(0).take(range.end - range.start), file).map(drop)
}
