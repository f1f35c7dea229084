//! Builds the running server from its configuration.

use std::net::{SocketAddr, TcpListener};
use std::sync::Arc;
use std::time::Duration;

use actix_cors::Cors;
use actix_web::dev::Server;
use actix_web::http::header;
use actix_web::middleware::{Compress, Condition, DefaultHeaders, from_fn};
use actix_web::{App, HttpServer, web};
use anyhow::Context as _;
use tokio_util::sync::CancellationToken;
use tokio_util::task::TaskTracker;
use utoipa_actix_web::AppExt;

use crate::config::Config;
use crate::context::Context;
use crate::database::{Pools, connect_database};
use crate::events::EventBus;
use crate::{
    accounts, alerts, geocoding, http, imports, jobs, mail, media, operating_status, push,
    realtime, routing, shelters,
};

/// Time that requests, and then jobs, get to finish at shutdown.
const DRAIN_TIMEOUT: Duration = Duration::from_secs(20);
/// Time after that for responses that are still being sent.
const RESPONSE_FLUSH_SECONDS: u64 = 5;
/// Longer than the idle timeout of common reverse proxies, so that the proxy closes first.
const KEEP_ALIVE_TIMEOUT: Duration = Duration::from_secs(75);

pub struct Application {
    pub address: SocketAddr,
    pub context: Context,
    server: Server,
}

impl Application {
    /// Binds the listener and starts the background jobs.
    pub async fn build(config: Config) -> anyhow::Result<Self> {
        install_crypto_provider();
        let context = create_context(config).await?;
        if let Some(address) = context.config.metrics_bind_address {
            http::start_metrics_listener(&context, address)?;
        }
        let state = State::start(&context).await?;

        let bind_address = &context.config.bind_address;
        let listener = TcpListener::bind(bind_address)
            .with_context(|| format!("cannot listen on BIND_ADDRESS {bind_address}"))?;
        let address = listener.local_addr()?;
        let server = create_server(&context, state, listener)?;
        start_jobs(&context)?;
        Ok(Self {
            address,
            context,
            server,
        })
    }

    /// Serves until `context.shutdown` is cancelled, then drains requests and jobs.
    pub async fn run_until_shutdown(self) -> anyhow::Result<()> {
        self.server.await?;
        self.context.tasks.close();
        if tokio::time::timeout(DRAIN_TIMEOUT, self.context.tasks.wait())
            .await
            .is_err()
        {
            tracing::warn!("jobs did not finish within {DRAIN_TIMEOUT:?}; they will run again");
        }
        Ok(())
    }
}

/// Dependencies enable two rustls providers, so rustls cannot select one by itself.
pub fn install_crypto_provider() {
    // Fails only when a provider is already installed.
    rustls::crypto::aws_lc_rs::default_provider()
        .install_default()
        .ok();
}

async fn create_context(config: Config) -> anyhow::Result<Context> {
    let pool = connect_database(&config.database).await?;
    let (events, forward_events) = EventBus::connect(&pool).await?;
    let context = Context {
        pools: Pools::new(&config.database, config.database_pool_size)?,
        config: Arc::new(config),
        events,
        shutdown: CancellationToken::new(),
        tasks: TaskTracker::new(),
    };
    context.spawn_until_shutdown(forward_events);
    Ok(context)
}

/// What handlers can extract as `web::Data`.
#[derive(Clone)]
struct State {
    context: Context,
    admission: web::Data<http::Admission>,
    accounts: web::Data<accounts::AccountService>,
    alerts: web::Data<alerts::AlertService>,
    geocoder: web::Data<geocoding::Geocoder>,
    media: web::Data<media::MediaService>,
    routes: web::Data<routing::RouteService>,
    shelters: web::Data<shelters::ShelterService>,
    sockets: web::Data<realtime::SocketHub>,
}

impl State {
    async fn start(context: &Context) -> anyhow::Result<Self> {
        Ok(Self {
            context: context.clone(),
            admission: http::Admission::start(context),
            accounts: accounts::AccountService::start(context).await?,
            alerts: alerts::AlertService::start(context).await?,
            geocoder: geocoding::Geocoder::start(context).await?,
            media: media::MediaService::start(context).await?,
            routes: routing::RouteService::start(context).await?,
            shelters: shelters::ShelterService::start(context).await?,
            sockets: realtime::SocketHub::start(context).await?,
        })
    }

    fn register(self, config: &mut web::ServiceConfig) {
        config
            .app_data(web::Data::from(self.context.config))
            .app_data(web::Data::new(self.context.pools.requests.clone()))
            .app_data(web::Data::new(self.context.pools))
            .app_data(self.admission)
            .app_data(self.accounts)
            .app_data(self.alerts)
            .app_data(self.geocoder)
            .app_data(self.media)
            .app_data(self.routes)
            .app_data(self.shelters)
            .app_data(self.sockets);
    }
}

fn start_jobs(context: &Context) -> anyhow::Result<()> {
    jobs::start_jobs(context);
    operating_status::start_arrival_purge(context);
    imports::start_jobs(context)?;
    mail::start_jobs(context)?;
    push::start_jobs(context)
}

fn create_server(
    context: &Context,
    state: State,
    listener: TcpListener,
) -> std::io::Result<Server> {
    let drained = drain_at_shutdown(context.shutdown.clone(), state.admission.clone());
    let server = HttpServer::new(move || {
        let allowed_origins = &state.context.config.http.cors_allowed_origins;
        App::new()
            .configure(|config| state.clone().register(config))
            .configure(http::register_rejections)
            .into_utoipa_app()
            .configure(http::register_routes)
            .into_app()
            // The last middleware listed receives a request first.
            .wrap(from_fn(http::apply_etag))
            .wrap(Compress::default())
            .wrap(from_fn(http::admit_request))
            .wrap(DefaultHeaders::new().add((header::X_CONTENT_TYPE_OPTIONS, "nosniff")))
            .wrap(Condition::new(
                !allowed_origins.is_empty(),
                create_cors(allowed_origins),
            ))
            .wrap(from_fn(http::observe_request))
    })
    .keep_alive(KEEP_ALIVE_TIMEOUT)
    .tcp_nodelay(true)
    .shutdown_signal(drained)
    .shutdown_timeout(RESPONSE_FLUSH_SECONDS)
    .listen(listener)?;
    Ok(server.run())
}

/// Requests finish before any Actix worker stops. A pooled connection dies with the worker that
/// opened it, which would fail a request that another worker is still handling.
async fn drain_at_shutdown(shutdown: CancellationToken, admission: web::Data<http::Admission>) {
    shutdown.cancelled().await;
    if tokio::time::timeout(DRAIN_TIMEOUT, admission.drain_requests())
        .await
        .is_err()
    {
        tracing::warn!("requests did not finish within {DRAIN_TIMEOUT:?}");
    }
}

fn create_cors(allowed_origins: &[String]) -> Cors {
    let cors = Cors::default()
        .allow_any_method()
        .allow_any_header()
        .expose_any_header()
        .max_age(3600);
    allowed_origins
        .iter()
        .fold(cors, |cors, origin| cors.allowed_origin(origin))
}
