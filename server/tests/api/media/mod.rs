mod access;
mod faults;
mod fixture;
mod idempotency;
mod images;
mod listing;
mod mp4;
mod quotas;
mod s3;
mod seaweedfs;
mod storage_suite;
mod videos;

mod disk {
    use super::fixture::MediaFixture;

    super::storage_suite::define_storage_tests!(MediaFixture::create(&[]).await);
}
