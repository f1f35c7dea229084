//! The limits on one media item. Per-account quotas are in `config`.

pub const MAX_IMAGE_BYTES: u64 = 10 * 1024 * 1024;
pub const MAX_VIDEO_BYTES: u64 = 100 * 1024 * 1024;
pub const MAX_VIDEO_SECONDS: u32 = 60;
/// Admits the full frame of a 50-megapixel phone camera (8192 x 6144).
pub const MAX_IMAGE_PIXELS: u64 = 52_000_000;
/// The longest side of a stored image, in pixels.
pub const MAX_IMAGE_SIDE: u32 = 2048;
/// The longest side of a thumbnail, in pixels.
pub const MAX_THUMBNAIL_SIDE: u32 = 480;
pub const MAX_ITEMS_PER_UPLOAD_SESSION: i64 = 10;
/// An account's uploads to one shelter that name no session form one over this period.
pub const IMPLICIT_SESSION_MINUTES: i32 = 10;
