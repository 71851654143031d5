-- +goose Up
CREATE TABLE pools (
    id             uuid PRIMARY KEY,
    origin         text NOT NULL,
    destination    text NOT NULL CHECK (destination <> origin),
    month          text NOT NULL,
    cabin          text NOT NULL CHECK (cabin IN ('economy', 'premium_economy', 'business', 'first')),
    trip_type      text NOT NULL CHECK (trip_type IN ('flights', 'flights_hotel')),
    currency       text NOT NULL,
    member_count   integer NOT NULL CHECK (member_count >= 0),
    seat_count     integer NOT NULL CHECK (seat_count >= member_count),
    status         text NOT NULL CHECK (status IN ('open', 'closed', 'cancelled')),
    window_ends_at timestamptz NOT NULL,
    settled_at     timestamptz,
    created_at     timestamptz NOT NULL
);

CREATE UNIQUE INDEX pools_open_key ON pools (origin, destination, month, cabin, trip_type) WHERE status = 'open';
CREATE INDEX pools_open_idx ON pools (window_ends_at, id) WHERE status = 'open';
CREATE INDEX pools_open_destination_idx ON pools (destination, window_ends_at, id) WHERE status = 'open';
CREATE INDEX pools_unsettled_idx ON pools (window_ends_at) WHERE status = 'closed' AND settled_at IS NULL;

CREATE TABLE trip_requests (
    id                uuid PRIMARY KEY,
    traveller_id      uuid NOT NULL REFERENCES users,
    pool_id           uuid REFERENCES pools,
    origin            text NOT NULL,
    destination       text NOT NULL CHECK (destination <> origin),
    depart_date       date NOT NULL,
    return_date       date CHECK (return_date >= depart_date),
    adults            integer NOT NULL CHECK (adults >= 1),
    children          integer NOT NULL CHECK (children >= 0),
    infants           integer NOT NULL CHECK (infants BETWEEN 0 AND adults),
    cabin             text NOT NULL CHECK (cabin IN ('economy', 'premium_economy', 'business', 'first')),
    trip_type         text NOT NULL CHECK (trip_type IN ('flights', 'flights_hotel')),
    hotel_stars       integer,
    rooms             integer,
    currency          text NOT NULL,
    note              text,
    status            text NOT NULL CHECK (status IN ('open', 'closed', 'selected', 'cancelled', 'expired')),
    selected_offer_id uuid CHECK ((selected_offer_id IS NOT NULL) = (status = 'selected')),
    window_ends_at    timestamptz NOT NULL,
    offers_viewed_at  timestamptz,
    reminded_at       timestamptz,
    idempotency_key   text,
    created_at        timestamptz NOT NULL,
    CHECK (adults + children + infants <= 9)
);

CREATE UNIQUE INDEX trip_requests_idempotency_key ON trip_requests (traveller_id, idempotency_key)
    WHERE idempotency_key IS NOT NULL;
CREATE UNIQUE INDEX trip_requests_membership_key ON trip_requests (pool_id, traveller_id)
    WHERE pool_id IS NOT NULL AND status <> 'cancelled';
CREATE INDEX trip_requests_traveller_id_idx ON trip_requests (traveller_id, created_at, id);

-- Market and the jobs read partial indexes, whose size does not grow with the table's history.
CREATE INDEX trip_requests_open_idx ON trip_requests (window_ends_at, id) WHERE status = 'open';
CREATE INDEX trip_requests_open_origin_idx ON trip_requests (origin, window_ends_at, id) WHERE status = 'open';
CREATE INDEX trip_requests_open_destination_idx ON trip_requests (destination, window_ends_at, id)
    WHERE status = 'open';
CREATE INDEX trip_requests_open_route_idx ON trip_requests (origin, destination, window_ends_at, id)
    WHERE status = 'open';
CREATE INDEX trip_requests_open_cabin_idx ON trip_requests (cabin, window_ends_at, id) WHERE status = 'open';
CREATE INDEX trip_requests_closed_idx ON trip_requests (window_ends_at) WHERE status = 'closed';
CREATE INDEX trip_requests_unreminded_idx ON trip_requests (window_ends_at)
    WHERE status = 'closed' AND reminded_at IS NULL;

CREATE TABLE offers (
    id                 uuid PRIMARY KEY,
    request_id         uuid REFERENCES trip_requests,
    pool_id            uuid REFERENCES pools,
    target_id          uuid NOT NULL GENERATED ALWAYS AS (coalesce(request_id, pool_id)) STORED,
    agency_id          uuid NOT NULL REFERENCES agencies,
    currency           text NOT NULL,
    -- A numeric without a declared scale keeps the currency's own number of decimals.
    total_price        numeric NOT NULL CHECK (total_price > 0),
    per_person_price   numeric NOT NULL CHECK (per_person_price >= 0),
    infant_price       numeric CHECK (infant_price >= 0),
    segments           jsonb NOT NULL,
    departs_at         timestamptz NOT NULL,
    cabin_bag          text NOT NULL,
    checked_bag_kg     integer NOT NULL,
    hotel_name         text,
    hotel_stars        integer,
    board              text,
    inclusions         jsonb NOT NULL,
    exclusions         jsonb NOT NULL,
    refundable         boolean NOT NULL,
    change_terms       text NOT NULL,
    cancellation_terms text NOT NULL,
    valid_until        timestamptz NOT NULL,
    status             text NOT NULL CHECK (status IN ('active', 'revised', 'withdrawn', 'selected', 'lost')),
    version            integer NOT NULL,
    last_revision      jsonb,
    has_booking        boolean NOT NULL,
    idempotency_key    text,
    created_at         timestamptz NOT NULL,
    updated_at         timestamptz NOT NULL,
    CHECK ((request_id IS NULL) <> (pool_id IS NULL)),
    CHECK ((infant_price IS NULL) = (pool_id IS NULL))
);

CREATE UNIQUE INDEX offers_live_key ON offers (target_id, agency_id) WHERE status IN ('active', 'revised');
CREATE UNIQUE INDEX offers_idempotency_key ON offers (agency_id, idempotency_key) WHERE idempotency_key IS NOT NULL;
CREATE INDEX offers_target_id_idx ON offers (target_id);
CREATE INDEX offers_agency_id_idx ON offers (agency_id, created_at, id);
CREATE INDEX offers_live_agency_id_idx ON offers (agency_id, created_at, id) WHERE status IN ('active', 'revised');
CREATE INDEX offers_booked_agency_id_idx ON offers (agency_id, created_at, id) WHERE has_booking;

ALTER TABLE trip_requests ADD FOREIGN KEY (selected_offer_id) REFERENCES offers;

-- Private trip requests and pools, with only the columns that every agency may read. The filter is
-- outside the UNION because PostgreSQL merges index order only across branches without a WHERE.
CREATE VIEW market_items AS
SELECT *
FROM (
    SELECT id, 'request' AS kind, pool_id, origin, destination, cabin, trip_type, currency, status,
           window_ends_at, created_at, depart_date, return_date, adults, children, infants, hotel_stars, rooms,
           NULL::text AS month, NULL::integer AS member_count, NULL::integer AS seat_count
    FROM trip_requests
    UNION ALL
    SELECT id, 'pool', NULL, origin, destination, cabin, trip_type, currency, status,
           window_ends_at, created_at, NULL, NULL, NULL, NULL, NULL, NULL, NULL,
           month, member_count, seat_count
    FROM pools
) AS targets
WHERE pool_id IS NULL;

-- +goose Down
DROP VIEW market_items;
DROP TABLE offers, trip_requests, pools;
