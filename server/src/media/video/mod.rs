//! Validates MP4 and QuickTime videos and removes their metadata, without decoding them.

mod boxes;
mod fields;
mod redaction;
mod track;

use std::io::{Read, Seek, SeekFrom, Write};

use self::boxes::{BoxHeader, Node, list_boxes};
use super::limits::MAX_VIDEO_SECONDS;
use super::rejection::Rejection;

/// The index of a 60 s video at 240 frames per second is about 300 KB.
const MAX_MOVIE_BOX_BYTES: u64 = 4 * 1024 * 1024;

#[derive(Debug, PartialEq)]
pub struct VideoProperties {
    pub width: u32,
    pub height: u32,
    pub duration_seconds: u32,
}

/// Checks the duration of the video in `file` and erases its metadata in place.
pub fn sanitize_video(file: &mut (impl Read + Write + Seek)) -> Result<VideoProperties, Rejection> {
    let file_length = file.seek(SeekFrom::End(0))?;
    let top_level_boxes = list_boxes(file, 0..file_length)?;
    let find_box = |box_type| {
        top_level_boxes
            .iter()
            .find(|header| &header.box_type == box_type)
    };
    if find_box(b"moof").is_some() {
        return Err(Rejection::unreadable(
            "fragmented MP4 is not supported; export the video again",
        ));
    }
    let (Some(movie_header), Some(_)) = (find_box(b"moov"), find_box(b"mdat")) else {
        return Err(Rejection::unreadable(
            "the video is incomplete (no moov or mdat box)",
        ));
    };
    let movie_bytes = read_movie_body(file, movie_header)?;
    let movie = Node::from_movie_body(&movie_bytes);
    let properties = read_properties(&movie)?;
    redaction::erase_metadata(file, &top_level_boxes, &movie, movie_header.body.start)?;
    Ok(properties)
}

fn read_movie_body(
    file: &mut (impl Read + Seek),
    header: &BoxHeader,
) -> Result<Vec<u8>, Rejection> {
    let length = header.body.end - header.body.start;
    if length > MAX_MOVIE_BOX_BYTES {
        return Err(Rejection::unreadable(format!(
            "the moov box exceeds {MAX_MOVIE_BOX_BYTES} bytes"
        )));
    }
    let mut body = vec![0; length as usize];
    file.seek(SeekFrom::Start(header.body.start))?;
    file.read_exact(&mut body)?;
    Ok(body)
}

fn read_properties(movie: &Node) -> Result<VideoProperties, Rejection> {
    let timescale = track::read_timescale(&movie.require_descendant(&[b"mvhd"])?)?;
    let mut display_size = None;
    let mut duration = 0.0_f64;
    for node in movie
        .list_children()?
        .iter()
        .filter(|node| &node.header.box_type == b"trak")
    {
        let handler_type = track::read_handler_type(node)?;
        if matches!(&handler_type, b"vide" | b"soun") {
            duration = duration.max(track::read_duration_seconds(node, timescale)?);
        }
        if &handler_type == b"vide" && display_size.is_none() {
            display_size = Some(track::read_display_size(node)?);
        }
    }
    let Some((width @ 1.., height @ 1..)) = display_size else {
        return Err(Rejection::unreadable("the file has no video track"));
    };
    if duration == 0.0 {
        return Err(Rejection::unreadable("the video has a duration of 0"));
    }
    // Rounding admits a camera's 60 s recording, which overruns by a few frames.
    let duration_seconds = (duration.round() as u32).max(1);
    if duration_seconds > MAX_VIDEO_SECONDS {
        return Err(Rejection::VideoTooLong);
    }
    Ok(VideoProperties {
        width,
        height,
        duration_seconds,
    })
}
