//! The fields that the importer reads, and the column names that it recognizes for each.

use strum::{Display, EnumString, VariantArray};

/// The string form is the `FIELD` of `--map FIELD=COLUMN`.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash, Display, EnumString, VariantArray)]
#[strum(serialize_all = "camelCase", ascii_case_insensitive)]
pub enum Field {
    Id,
    Name,
    Description,
    GeometryX,
    GeometryY,
    X,
    Y,
    Lat,
    Lon,
    Location,
    Address,
    City,
    State,
    Zip,
    Phone,
    Category,
    Tags,
    Hazards,
    Capacity,
    Water,
    Food,
    Beds,
    Accessible,
    Pets,
    Medical,
    Power,
    FloodProne,
    SpecialNeeds,
    Status,
    OperatingStatus,
    ConfirmedAt,
    Occupancy,
    AdaCompliant,
    SurgeArea,
    FacilityUsage,
    PopulationCode,
    RegistryStatus,
}

impl Field {
    /// Normalized column names, the preferred one first. FEMA's names appear in full and cut to a
    /// shapefile's 10 characters. `objectid` is absent because it changes between exports.
    #[rustfmt::skip]
    pub fn get_column_names(self) -> &'static [&'static str] {
        match self {
            Self::Id => &["shelterid", "sourceid", "id", "facilityid", "siteid", "globalid"],
            Self::Name => &["sheltername", "shelterna", "name", "facilityname", "sitename", "shelter", "hurricaneshelter", "facility"],
            Self::Description => &["description", "notes"],
            Self::GeometryX => &["geometryx"],
            Self::GeometryY => &["geometryy"],
            Self::X => &["x", "pointx"],
            Self::Y => &["y", "pointy"],
            Self::Lat => &["lat", "latitude"],
            Self::Lon => &["lon", "lng", "long", "longitude"],
            Self::Location => &["coordinates", "location1", "geocodedcolumn", "geolocation", "thegeom", "wkt", "geometry", "location"],
            Self::Address => &["address", "address1", "streetaddress", "street"],
            Self::City => &["city", "town"],
            Self::State => &["state"],
            Self::Zip => &["zip", "zipcode", "postalcode"],
            Self::Phone => &["phone", "phonenumber", "telephone", "orgmainphone", "orgmainp"],
            Self::Category => &["category"],
            Self::Tags => &["tags"],
            Self::Hazards => &["hazards"],
            Self::Capacity => &["capacity", "evacuationcapacity", "evacuation", "maxcapacity"],
            Self::Water => &["water"],
            Self::Food => &["food"],
            Self::Beds => &["beds"],
            Self::Accessible => &["accessible", "wheelchairaccessible", "wheelchair"],
            Self::Pets => &["pets", "petfriendly", "petsallowed", "petaccommodationscode", "petaccomm"],
            Self::Medical => &["medical"],
            Self::Power => &["power", "generator", "generatoronsite"],
            Self::FloodProne => &["floodprone", "in100yrfloodplain", "in100yr"],
            Self::SpecialNeeds => &["specialneeds"],
            Self::Status => &["status"],
            Self::OperatingStatus => &["operatingstatus", "shelterstatus"],
            Self::ConfirmedAt => &["operatingstatusconfirmedat", "confirmedat"],
            Self::Occupancy => &["occupancy", "totalpopulation", "totalpopu"],
            Self::AdaCompliant => &["adacompliant", "adacompli"],
            Self::SurgeArea => &["insurgeslosharea", "insurges"],
            Self::FacilityUsage => &["facilityusagecode", "facilityu"],
            Self::PopulationCode => &["sheltercode", "shelterco"],
            Self::RegistryStatus => &["shelterstatuscode", "shelterst"],
        }
    }
}

/// Lowercase letters and digits only, so that `Shelter Name` equals `SHELTER_NAME`.
pub fn normalize_key(text: &str) -> String {
    text.chars()
        .filter(|character| character.is_alphanumeric())
        .flat_map(char::to_lowercase)
        .collect()
}

/// Like [`normalize_key`], and also without accents, in whichever Unicode form they are written.
pub fn normalize_name(text: &str) -> String {
    normalize_key(&deunicode::deunicode(text))
}
