use bytes::Buf;

use super::boxes::Node;
use crate::media::rejection::Rejection;

/// A cursor over the fields of a "full box", whose body starts with a version and flags.
pub struct Fields<'a> {
    remaining: &'a [u8],
    has_64_bit_times: bool,
}

impl<'a> Fields<'a> {
    pub fn new(node: &Node<'a>) -> Result<Self, Rejection> {
        let mut remaining = node.get_body();
        let version = remaining.try_get_u32()? >> 24;
        Ok(Self {
            remaining,
            has_64_bit_times: version == 1,
        })
    }

    pub fn read_u32(&mut self) -> Result<u32, Rejection> {
        Ok(self.remaining.try_get_u32()?)
    }

    pub fn read_u64(&mut self) -> Result<u64, Rejection> {
        Ok(self.remaining.try_get_u64()?)
    }

    /// Reads a timestamp or duration, whose width depends on the box version.
    pub fn read_time(&mut self) -> Result<u64, Rejection> {
        if self.has_64_bit_times {
            self.read_u64()
        } else {
            self.read_u32().map(u64::from)
        }
    }

    /// Skips the creation and modification times that `mvhd`, `tkhd` and `mdhd` start with.
    pub fn skip_timestamps(mut self) -> Result<Self, Rejection> {
        self.read_time()?;
        self.read_time()?;
        Ok(self)
    }

    pub fn skip_words(&mut self, word_count: usize) -> Result<(), Rejection> {
        (0..word_count).try_for_each(|_| self.read_u32().map(drop))
    }

    /// Reads an entry count and then that many entries.
    pub fn read_table<Entry>(
        &mut self,
        read_entry: impl Fn(&mut Self) -> Result<Entry, Rejection>,
    ) -> Result<Vec<Entry>, Rejection> {
        (0..self.read_u32()?).map(|_| read_entry(self)).collect()
    }
}
