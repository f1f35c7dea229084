use super::{assert_best_labels, search_near, search_places, wait_for_result};
use crate::support::shelters::ShelterBuilder;
use crate::support::{Deployment, TestApp};

#[tokio::test]
async fn a_new_shelter_becomes_searchable() {
    let app = TestApp::spawn().await;

    let id = ShelterBuilder::new()
        .name("Heron Middle School")
        .insert(&app.pool)
        .await;

    assert_eq!(
        wait_for_result(&app, "Heron Middle School", "shelter").await["shelterId"],
        id.to_string()
    );
}

#[tokio::test]
async fn a_shelter_is_found_by_part_of_its_name_with_its_city_or_with_a_typo() {
    let deployment = Deployment::create(&[]).await;
    let builder = ShelterBuilder::new()
        .name("Saint Ibis Parish Hall")
        .set("address", "1 Bay St, Hilo, HI 96720");
    builder.insert(&deployment.database.pool).await;
    let app = deployment.spawn_app().await;

    let texts = [
        "ibis parish",
        "st ibis par",
        "Ibis Hall, Hilo",
        "Ibis Parsih Hall",
    ];
    assert_best_labels(
        &app,
        &texts.map(|text| (text, "Saint Ibis Parish Hall, Hilo, HI")),
    )
    .await;
}

#[tokio::test]
async fn the_nearest_of_thousands_of_namesakes_is_first() {
    let deployment = Deployment::create(&[]).await;
    sqlx::query(
        "INSERT INTO shelters (name, lat, lon)
         SELECT 'Heron School', 20 + number / 100.0, -95 FROM generate_series(1, 2500) AS number",
    )
    .execute(&deployment.database.pool)
    .await
    .unwrap();
    let app = deployment.spawn_app().await;

    let items = search_near(&app, "Heron School", Some((44.5, -95.0))).await;

    assert_eq!(items[0]["lat"], 44.5);
}

#[tokio::test]
async fn a_renamed_shelter_loses_its_old_name() {
    let app = TestApp::spawn().await;
    ShelterBuilder::new()
        .name("Heron Annex")
        .insert(&app.pool)
        .await;
    wait_for_result(&app, "Heron Annex", "shelter").await;

    sqlx::query("UPDATE shelters SET name = 'Egret Annex'")
        .execute(&app.pool)
        .await
        .unwrap();

    wait_for_result(&app, "Egret Annex", "shelter").await;
    assert!(search_places(&app, "Heron Annex").await.is_empty());
}

#[tokio::test]
async fn a_hidden_shelter_is_absent_even_before_the_index_learns_of_it() {
    let app = TestApp::spawn().await;
    ShelterBuilder::new()
        .name("Heron Refuge")
        .insert(&app.pool)
        .await;
    wait_for_result(&app, "Heron Refuge", "shelter").await;

    sqlx::raw_sql(
        "ALTER TABLE shelters DISABLE TRIGGER shelters_publish_update;
         UPDATE shelters SET status = 'hidden'",
    )
    .execute(&app.pool)
    .await
    .unwrap();

    assert!(search_places(&app, "Heron Refuge").await.is_empty());
}
