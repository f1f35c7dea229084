use secrecy::SecretString;
use url::Url;

#[derive(clap::Args, Clone, Debug)]
pub struct MediaConfig {
    /// Media items that one account can upload in 24 hours.
    #[arg(long, env, default_value_t = 100)]
    pub upload_limit_per_day: u32,

    /// Megabytes of media that one account can store in 24 hours.
    #[arg(long, env, default_value_t = 2000)]
    pub upload_megabytes_per_day: u32,

    /// Uploads in progress on one replica. Each can use 110 MB of DATA_DIRECTORY.
    #[arg(long, env, default_value_t = 64)]
    pub max_concurrent_uploads: usize,

    #[command(flatten)]
    pub s3: S3Config,
}

#[derive(clap::Args, Clone, Debug)]
pub struct S3Config {
    /// Bucket for media files. They are stored in DATA_DIRECTORY when unset.
    #[arg(long, env)]
    pub s3_bucket: Option<String>,

    /// Address of an S3-compatible store; unset for Amazon S3.
    #[arg(long, env)]
    pub s3_endpoint: Option<Url>,

    /// Region of the bucket.
    #[arg(long, env, default_value = "us-east-1")]
    pub s3_region: String,

    /// Access key with permission to put, get and delete objects.
    #[arg(long, env)]
    pub s3_access_key_id: Option<String>,

    /// Secret of the access key.
    #[arg(long, env, hide_env_values = true)]
    pub s3_secret_access_key: Option<SecretString>,
}
