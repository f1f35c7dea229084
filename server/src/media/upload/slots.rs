//! Bounds the uploads in progress, so that they cannot take every connection or fill the disk.

use std::collections::HashMap;

use parking_lot::Mutex;
use uuid::Uuid;

use crate::media::limits::MAX_ITEMS_PER_UPLOAD_SESSION;

/// One account can send a whole upload session at once, and no more.
const MAX_SLOTS_PER_USER: usize = MAX_ITEMS_PER_UPLOAD_SESSION as usize;

pub struct UploadSlots {
    capacity: usize,
    count_by_user_id: Mutex<HashMap<Uuid, usize>>,
}

/// Releases the slot when dropped.
pub struct UploadSlot<'a> {
    slots: &'a UploadSlots,
    user_id: Uuid,
}

impl UploadSlots {
    pub fn new(capacity: usize) -> Self {
        Self {
            capacity,
            count_by_user_id: Mutex::default(),
        }
    }

    pub fn try_acquire(&self, user_id: Uuid) -> Option<UploadSlot<'_>> {
        let mut counts = self.count_by_user_id.lock();
        if counts.values().sum::<usize>() >= self.capacity
            || counts.get(&user_id) == Some(&MAX_SLOTS_PER_USER)
        {
            return None;
        }
        *counts.entry(user_id).or_default() += 1;
        Some(UploadSlot {
            slots: self,
            user_id,
        })
    }
}

impl Drop for UploadSlot<'_> {
    fn drop(&mut self) {
        let mut counts = self.slots.count_by_user_id.lock();
        counts.entry(self.user_id).and_modify(|count| *count -= 1);
        counts.retain(|_, count| *count > 0);
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn one_user_cannot_take_every_slot() {
        let slots = UploadSlots::new(64);
        let user_id = Uuid::new_v4();
        let acquired: Vec<_> = (0..64).filter_map(|_| slots.try_acquire(user_id)).collect();
        assert_eq!(acquired.len(), MAX_SLOTS_PER_USER);
        assert!(slots.try_acquire(Uuid::new_v4()).is_some());
    }
}
