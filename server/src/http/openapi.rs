//! The OpenAPI document, generated from the registered handlers.

use actix_web::App;
use utoipa::OpenApi;
use utoipa::openapi::security::{Http, HttpAuthScheme, SecurityScheme};
use utoipa::openapi::{Content, Ref, ResponseBuilder};
use utoipa_actix_web::AppExt;

use crate::coordinates::{Latitude, Longitude};
use crate::error::{PROBLEM_CONTENT_TYPE, Problem};

#[derive(OpenApi)]
#[openapi(
    info(title = "Nearhaven API"),
    components(schemas(Problem, Latitude, Longitude))
)]
struct BaseDocument;

pub fn build_openapi() -> utoipa::openapi::OpenApi {
    let (_, mut document) = App::new()
        .into_utoipa_app()
        .openapi(BaseDocument::openapi())
        .configure(super::register_routes)
        .split_for_parts();
    document.info.license = None;
    add_session_scheme(&mut document);
    add_problem_responses(&mut document);
    document
}

fn add_session_scheme(document: &mut utoipa::openapi::OpenApi) {
    let components = document.components.get_or_insert_default();
    let bearer = SecurityScheme::Http(Http::new(HttpAuthScheme::Bearer));
    components.add_security_scheme("session", bearer);
}

/// Any operation can fail with a problem document.
fn add_problem_responses(document: &mut utoipa::openapi::OpenApi) {
    let problem = ResponseBuilder::new()
        .description("Problem document")
        .content(
            PROBLEM_CONTENT_TYPE,
            Content::new(Some(Ref::from_schema_name("Problem"))),
        )
        .build();
    for item in document.paths.paths.values_mut() {
        let operations = [
            &mut item.get,
            &mut item.put,
            &mut item.post,
            &mut item.patch,
            &mut item.delete,
        ];
        for operation in operations.into_iter().flatten() {
            for status_range in ["4XX", "5XX"] {
                operation
                    .responses
                    .responses
                    .insert(status_range.to_owned(), problem.clone().into());
            }
        }
    }
}
