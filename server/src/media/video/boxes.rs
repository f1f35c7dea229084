//! The box structure that MP4 and QuickTime files share (ISO/IEC 14496-12).

use std::io::{Cursor, Read, Seek, SeekFrom};
use std::ops::Range;

use bytes::Buf;

use crate::media::rejection::Rejection;

/// Real files have fewer than 20 boxes on one level.
const MAX_SIBLING_COUNT: usize = 256;

pub type BoxType = [u8; 4];

/// The position of one box in the stream that it was listed from.
#[derive(Clone, Debug)]
pub struct BoxHeader {
    pub box_type: BoxType,
    pub start: u64,
    pub body: Range<u64>,
}

/// Lists the consecutive boxes in `range` without reading their bodies.
/// Fewer than 8 trailing bytes are padding, which QuickTime permits.
pub fn list_boxes(
    stream: &mut (impl Read + Seek),
    range: Range<u64>,
) -> Result<Vec<BoxHeader>, Rejection> {
    let mut headers = Vec::new();
    let mut start = range.start;
    while range.end - start >= 8 {
        if headers.len() == MAX_SIBLING_COUNT {
            return Err(Rejection::unreadable(
                "the video is fragmented or has too many boxes",
            ));
        }
        let header = read_header(stream, start..range.end)?;
        start = header.body.end;
        headers.push(header);
    }
    Ok(headers)
}

fn read_header(stream: &mut (impl Read + Seek), range: Range<u64>) -> Result<BoxHeader, Rejection> {
    let available_length = range.end - range.start;
    let mut buffer = [0; 16];
    stream.seek(SeekFrom::Start(range.start))?;
    stream.read_exact(&mut buffer[..available_length.min(16) as usize])?;

    let mut fields = &buffer[..];
    let short_length = fields.get_u32();
    let box_type = fields.get_u32().to_be_bytes();
    let (header_length, box_length) = match short_length {
        0 => (8, available_length),
        1 => (16, fields.get_u64()),
        _ => (8, u64::from(short_length)),
    };
    if !(header_length..=available_length).contains(&box_length) {
        return Err(Rejection::unreadable("the video is truncated or corrupt"));
    }
    Ok(BoxHeader {
        box_type,
        start: range.start,
        body: range.start + header_length..range.start + box_length,
    })
}

/// A box inside the `moov` body, which is held in memory. Offsets are relative to that body.
#[derive(Clone)]
pub struct Node<'a> {
    movie_bytes: &'a [u8],
    pub header: BoxHeader,
}

impl<'a> Node<'a> {
    pub fn from_movie_body(movie_bytes: &'a [u8]) -> Self {
        let body = 0..movie_bytes.len() as u64;
        Self {
            movie_bytes,
            header: BoxHeader {
                box_type: *b"moov",
                start: 0,
                body,
            },
        }
    }

    pub fn get_body(&self) -> &'a [u8] {
        &self.movie_bytes[self.header.body.start as usize..self.header.body.end as usize]
    }

    pub fn list_children(&self) -> Result<Vec<Self>, Rejection> {
        let headers = list_boxes(&mut Cursor::new(self.movie_bytes), self.header.body.clone())?;
        let movie_bytes = self.movie_bytes;
        Ok(headers
            .into_iter()
            .map(|header| Self {
                movie_bytes,
                header,
            })
            .collect())
    }

    pub fn find_descendant(&self, path: &[&BoxType]) -> Result<Option<Self>, Rejection> {
        let Some((box_type, remaining_path)) = path.split_first() else {
            return Ok(Some(self.clone()));
        };
        let children = self.list_children()?;
        match children
            .iter()
            .find(|child| child.header.box_type == **box_type)
        {
            Some(child) => child.find_descendant(remaining_path),
            None => Ok(None),
        }
    }

    pub fn require_descendant(&self, path: &[&BoxType]) -> Result<Self, Rejection> {
        self.find_descendant(path)?.ok_or_else(|| {
            let names: Vec<_> = path
                .iter()
                .map(|name| name.escape_ascii().to_string())
                .collect();
            Rejection::unreadable(format!("the video has no {} box", names.join("/")))
        })
    }
}

impl From<bytes::TryGetError> for Rejection {
    fn from(_: bytes::TryGetError) -> Self {
        Self::unreadable("a box of the video is shorter than its fields")
    }
}
