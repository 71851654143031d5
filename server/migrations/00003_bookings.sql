-- +goose Up
CREATE TABLE bookings (
    id                      uuid PRIMARY KEY,
    reference               text NOT NULL UNIQUE,
    request_id              uuid NOT NULL UNIQUE REFERENCES trip_requests,
    offer_id                uuid NOT NULL REFERENCES offers,
    traveller_id            uuid NOT NULL REFERENCES users,
    agency_id               uuid NOT NULL REFERENCES agencies,
    agent_id                uuid NOT NULL REFERENCES users,
    status                  text NOT NULL CHECK (status IN ('awaiting_payment', 'paid', 'ticketed', 'cancelled')),
    trip                    jsonb NOT NULL,
    offer_snapshot          jsonb NOT NULL,
    payment_instructions    text,
    passports_opened_at     timestamptz,
    passports_remove_at     timestamptz NOT NULL,
    passports_removed_at    timestamptz,
    traveller_read_sequence integer NOT NULL,
    agent_read_sequence     integer NOT NULL,
    is_traveller_deleted    boolean NOT NULL,
    is_agent_deleted        boolean NOT NULL,
    idempotency_key         text,
    created_at              timestamptz NOT NULL,
    UNIQUE (traveller_id, idempotency_key)
);

CREATE INDEX bookings_offer_id_idx ON bookings (offer_id);
CREATE INDEX bookings_traveller_id_idx ON bookings (traveller_id, created_at, id);
CREATE INDEX bookings_agent_id_idx ON bookings (agent_id, created_at, id);
CREATE INDEX bookings_agency_id_idx ON bookings (agency_id, status);
CREATE INDEX bookings_passports_remove_at_idx ON bookings (passports_remove_at) WHERE passports_removed_at IS NULL;

CREATE TABLE timeline_entries (
    id         uuid PRIMARY KEY,
    booking_id uuid NOT NULL REFERENCES bookings,
    -- Entries are inserted under the booking's lock, so this order holds across instances and clocks.
    sequence   bigint GENERATED ALWAYS AS IDENTITY,
    type       text NOT NULL,
    actor_role text NOT NULL,
    reason     text,
    created_at timestamptz NOT NULL
);

CREATE INDEX timeline_entries_booking_id_idx ON timeline_entries (booking_id);

CREATE TABLE passport_records (
    id              uuid PRIMARY KEY,
    booking_id      uuid NOT NULL REFERENCES bookings,
    traveller_index integer NOT NULL,
    key_id          text NOT NULL,
    ciphertext      bytea NOT NULL,
    UNIQUE (booking_id, traveller_index)
);

CREATE INDEX passport_records_key_id_idx ON passport_records (key_id);

CREATE TABLE messages (
    id              uuid PRIMARY KEY,
    booking_id      uuid NOT NULL REFERENCES bookings,
    sender_id       uuid NOT NULL REFERENCES users,
    sequence        integer NOT NULL,
    text            text NOT NULL,
    idempotency_key text,
    created_at      timestamptz NOT NULL,
    UNIQUE (booking_id, sequence),
    UNIQUE (booking_id, sender_id, idempotency_key)
);

CREATE TABLE attachments (
    id              uuid PRIMARY KEY,
    booking_id      uuid NOT NULL REFERENCES bookings,
    file_id         uuid NOT NULL UNIQUE REFERENCES stored_files ON DELETE CASCADE,
    idempotency_key text
);

CREATE INDEX attachments_booking_id_idx ON attachments (booking_id);

-- +goose Down
DROP TABLE attachments, messages, passport_records, timeline_entries, bookings;
