use actix_web::{HttpRequest, HttpResponse, get, web};
use actix_web_actors::ws::WsResponseBuilder;

use super::SocketHub;
use super::messages::SocketMessages;
use super::session::Session;
use crate::error::{ApiError, ApiResult};

const MAX_FRAME_BYTES: usize = 8 * 1024;

/// Opens the WebSocket for deliveries and change hints.
#[utoipa::path(tag = "realtime", responses((status = SWITCHING_PROTOCOLS, body = SocketMessages)))]
#[get("/ws")]
pub async fn open_socket(
    hub: web::Data<SocketHub>,
    request: HttpRequest,
    payload: web::Payload,
) -> ApiResult<HttpResponse> {
    let session = Session::open(hub.into_inner())
        .ok_or_else(|| ApiError::unavailable("MAX_SOCKETS sockets are open"))?;
    WsResponseBuilder::new(session, &request, payload)
        .frame_size(MAX_FRAME_BYTES)
        .start()
        .map_err(|error| ApiError::invalid_request(format!("invalid WebSocket handshake: {error}")))
}
