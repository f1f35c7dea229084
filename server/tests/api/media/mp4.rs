//! Builds MP4 files that have a real box structure around placeholder samples.

/// An ISO 6709 position, as cameras write it.
pub const LOCATION: &[u8] = b"+21.3069-157.8583/";
const TIMESCALE: u32 = 1000;
const FIXED_POINT_ONE: u32 = 1 << 16;

#[derive(Clone)]
pub struct Mp4 {
    pub brand: &'static [u8; 4],
    pub duration_ms: u32,
    /// The duration that an edit list leaves.
    pub trimmed_duration_ms: Option<u32>,
    pub is_rotated: bool,
    /// Stores `LOCATION` in every place where cameras do.
    pub has_location: bool,
    pub sample_byte_count: usize,
}

impl Default for Mp4 {
    fn default() -> Self {
        Self {
            brand: b"isom",
            duration_ms: 10_000,
            trimmed_duration_ms: None,
            is_rotated: false,
            has_location: false,
            sample_byte_count: 1000,
        }
    }
}

pub fn encode_box(box_type: &[u8; 4], parts: &[&[u8]]) -> Vec<u8> {
    let body = parts.concat();
    [
        &(body.len() as u32 + 8).to_be_bytes(),
        box_type.as_slice(),
        &body,
    ]
    .concat()
}

/// A box of version 0 whose fields are 32-bit `words`.
fn encode_full_box(box_type: &[u8; 4], words: &[u32]) -> Vec<u8> {
    let fields: Vec<u8> = words.iter().flat_map(|word| word.to_be_bytes()).collect();
    encode_box(box_type, &[&[0; 4], &fields])
}

impl Mp4 {
    pub fn create_video_sample(&self) -> Vec<u8> {
        let pattern: Vec<u8> = (1..=251).collect();
        let mut sample = pattern.repeat(self.sample_byte_count / pattern.len() + 1);
        sample.truncate(self.sample_byte_count);
        sample
    }

    pub fn encode(&self) -> Vec<u8> {
        let file_type = encode_box(b"ftyp", &[self.brand, &[0; 4]]);
        let location = if self.has_location { LOCATION } else { &[] };
        let location_offset = file_type.len() + 8;
        let media_data = encode_box(b"mdat", &[location, &self.create_video_sample()]);
        let mut movie_children = vec![
            // The declared duration is 0, because the server must not depend on it.
            encode_full_box(b"mvhd", &[0, 0, TIMESCALE, 0]),
            self.encode_track(
                b"vide",
                location_offset + location.len(),
                self.sample_byte_count,
            ),
        ];
        let mut trailer = Vec::new();
        if self.has_location {
            movie_children.push(encode_box(b"udta", &[&encode_box(b"\xA9xyz", &[LOCATION])]));
            movie_children.push(encode_box(b"meta", &[&encode_box(b"ilst", &[LOCATION])]));
            movie_children.push(self.encode_track(b"meta", location_offset, LOCATION.len()));
            trailer = encode_box(b"uuid", &[&[7; 16], LOCATION]);
        }
        [
            file_type,
            media_data,
            encode_box(b"moov", &[&movie_children.concat()]),
            trailer,
        ]
        .concat()
    }

    /// A 1280 x 720 track with one sample.
    fn encode_track(
        &self,
        handler_type: &[u8; 4],
        sample_offset: usize,
        sample_length: usize,
    ) -> Vec<u8> {
        let (cosine, sine) = if self.is_rotated {
            (0, FIXED_POINT_ONE)
        } else {
            (FIXED_POINT_ONE, 0)
        };
        let matrix = [
            cosine,
            sine,
            0,
            sine.wrapping_neg(),
            cosine,
            0,
            0,
            0,
            1 << 30,
        ];
        let size = [1280 * FIXED_POINT_ONE, 720 * FIXED_POINT_ONE];
        let header = encode_full_box(b"tkhd", &[[0; 9].as_slice(), &matrix, &size].concat());
        let edits = self
            .trimmed_duration_ms
            .map_or_else(Vec::new, |duration_ms| {
                encode_box(
                    b"edts",
                    &[&encode_full_box(
                        b"elst",
                        &[1, duration_ms, 0, FIXED_POINT_ONE],
                    )],
                )
            });
        let sample_table = encode_box(
            b"stbl",
            &[
                &encode_full_box(b"stts", &[1, 1, self.duration_ms]),
                &encode_full_box(b"stsc", &[1, 1, 1, 1]),
                &encode_full_box(b"stsz", &[0, 1, sample_length as u32]),
                &encode_full_box(b"stco", &[1, sample_offset as u32]),
            ],
        );
        let media = encode_box(
            b"mdia",
            &[
                &encode_full_box(b"mdhd", &[0, 0, TIMESCALE, 0]),
                &encode_full_box(b"hdlr", &[0, u32::from_be_bytes(*handler_type)]),
                &encode_box(b"minf", &[&sample_table]),
            ],
        );
        let user_data = if self.has_location {
            encode_box(b"udta", &[LOCATION])
        } else {
            Vec::new()
        };
        encode_box(b"trak", &[&header, &edits, &media, &user_data])
    }
}
