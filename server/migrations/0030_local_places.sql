CREATE TYPE local_place_kind AS ENUM ('street', 'neighborhood', 'address');

-- Searchable names from the imported OpenStreetMap extract.
CREATE TABLE local_places (
    kind local_place_kind NOT NULL,
    -- For an address, the name of its street.
    name text NOT NULL,
    -- In lower case.
    house_number text CHECK ((house_number IS NOT NULL) = (kind = 'address')),
    -- The postal city and state, such as "Honolulu, HI".
    locality text NOT NULL,
    lat double precision NOT NULL,
    lon double precision NOT NULL
);

CREATE INDEX local_places_address_index ON local_places (house_number, name);
