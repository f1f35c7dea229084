use super::{assert_best_labels, search_near, search_places};
use crate::support::{RequestExt, TestApp};

#[tokio::test]
async fn the_most_populous_namesake_is_first() {
    let app = TestApp::spawn().await;

    let cases = [
        ("Houston", "Houston, TX"),
        ("Portland", "Portland, OR"),
        ("New York", "New York City, NY"),
        ("Paris", "Paris, Île-de-France, France"),
    ];
    assert_best_labels(&app, &cases).await;
}

#[tokio::test]
async fn a_prefix_finds_the_city() {
    let app = TestApp::spawn().await;

    let cases = [
        ("Hous", "Houston, TX"),
        ("san fra", "San Francisco, CA"),
        ("Honol", "Honolulu, HI"),
    ];
    assert_best_labels(&app, &cases).await;
}

#[tokio::test]
async fn one_typo_is_corrected() {
    let app = TestApp::spawn().await;

    let cases = [
        ("Houstn", "Houston, TX"),
        ("Hosuton", "Houston, TX"),
        ("Honululu", "Honolulu, HI"),
        ("New Orleeans", "New Orleans, LA"),
        ("Xhicago", "Chicago, IL"),
    ];
    assert_best_labels(&app, &cases).await;
}

#[tokio::test]
async fn a_missing_or_extra_space_is_corrected() {
    let app = TestApp::spawn().await;

    let cases = [
        ("SanMateo", "San Mateo, CA"),
        ("De Kalb IL", "DeKalb, IL"),
        ("O Fallon, MO", "O'Fallon, MO"),
    ];
    assert_best_labels(&app, &cases).await;
}

#[tokio::test]
async fn a_city_name_does_not_list_the_zip_codes_of_the_city() {
    let app = TestApp::spawn().await;

    let items = search_places(&app, "Saint Petersburg, Florida").await;

    assert_eq!(items[0]["label"], "St. Petersburg, FL");
    assert!(items.iter().all(|item| item["kind"] == "city"));
}

#[tokio::test]
async fn abbreviations_equal_their_words() {
    let app = TestApp::spawn().await;

    let cases = [
        ("Saint Louis", "St. Louis, MO"),
        ("St Paul, MN", "Saint Paul, MN"),
        ("Ft. Myers", "Fort Myers, FL"),
    ];
    assert_best_labels(&app, &cases).await;
}

#[tokio::test]
async fn a_state_or_country_selects_the_city() {
    let app = TestApp::spawn().await;

    let cases = [
        ("Houston, MS", "Houston, MS"),
        ("portland maine", "Portland, ME"),
        ("Kansas City, Kansas", "Kansas City, KS"),
        ("Springfield, MI", "Springfield, MI"),
        ("Bluefield, Virginia", "Bluefield, VA"),
        ("Washington, D.C.", "Washington, DC"),
        ("San Juan, Puerto Rico", "San Juan, PR"),
        ("London, Canada", "London, Ontario, Canada"),
    ];
    assert_best_labels(&app, &cases).await;
}

#[tokio::test]
async fn zip_codes_resolve_in_states_and_territories() {
    let app = TestApp::spawn().await;

    let cases = [
        ("96822", "96822, Honolulu, HI"),
        ("96822-1234", "96822, Honolulu, HI"),
        ("00901", "00901, San Juan, PR"),
    ];
    assert_best_labels(&app, &cases).await;
}

#[tokio::test]
async fn an_unmapped_address_finds_its_zip_code_or_city() {
    let app = TestApp::spawn().await;

    let cases = [
        ("901 Bagby St, Houston, TX 77002", "77002, Houston, TX"),
        ("901 Bagby St, Houston, TX", "Houston, TX"),
    ];
    assert_best_labels(&app, &cases).await;
}

#[tokio::test]
async fn accents_case_and_unicode_form_give_the_same_results() {
    let app = TestApp::spawn().await;
    let expected = search_places(&app, "Mayagüez").await;
    assert_eq!(expected[0]["label"], "Mayagüez, PR");

    for text in ["mayaguez", "MAYAGÜEZ", "Mayague\u{308}z"] {
        assert_eq!(search_places(&app, text).await, expected, "{text}");
    }
}

#[tokio::test]
async fn a_near_namesake_outranks_a_larger_one() {
    let app = TestApp::spawn().await;
    let augusta_maine = (44.31, -69.78);

    let items = search_near(&app, "Portland", Some(augusta_maine)).await;

    assert_eq!(items[0]["label"], "Portland, ME");
}

#[tokio::test]
async fn text_that_names_no_place_gives_no_results() {
    let app = TestApp::spawn().await;

    for text in ["qzxqzxqzx", " ", "%_\\'", "99999"] {
        assert!(search_places(&app, text).await.is_empty(), "{text}");
    }
}

#[tokio::test]
async fn an_invalid_query_is_rejected() {
    let app = TestApp::spawn().await;

    for query in ["q=", "q=Hilo&lat=20", &format!("q={}", "a".repeat(201))] {
        app.get(&format!("/geocode?{query}"))
            .expect_problem(422, "invalid_request")
            .await;
    }
}
