-- +goose Up
CREATE TABLE users (
    id                    uuid PRIMARY KEY,
    role                  text NOT NULL CHECK (role IN ('traveller', 'agent', 'reviewer')),
    email                 text NOT NULL,
    password_hash         text,
    name                  text NOT NULL,
    given_name            text NOT NULL,
    country               text,
    phone                 text,
    locale                text NOT NULL CHECK (locale IN ('en', 'ar')),
    agency_id             uuid,
    notify_offers         boolean NOT NULL,
    notify_bookings       boolean NOT NULL,
    notify_messages       boolean NOT NULL,
    notify_email          boolean NOT NULL,
    email_verified_at     timestamptz,
    token_version         integer NOT NULL DEFAULT 0,
    deletion_requested_at timestamptz,
    deletion_completed_at timestamptz,
    deletion_reviewer_id  uuid REFERENCES users,
    created_at            timestamptz NOT NULL
);

-- The address of a deleted account is free for a new sign-up at once.
CREATE UNIQUE INDEX users_email_key ON users (email) WHERE deletion_requested_at IS NULL;
CREATE UNIQUE INDEX users_agency_id_key ON users (agency_id) WHERE agency_id IS NOT NULL;
CREATE INDEX users_deletion_requested_at_idx ON users (deletion_requested_at, id)
    WHERE deletion_requested_at IS NOT NULL;

CREATE TABLE stored_files (
    id          uuid PRIMARY KEY,
    uploader_id uuid NOT NULL REFERENCES users,
    file_name   text NOT NULL,
    mime        text NOT NULL,
    size        bigint NOT NULL CHECK (size > 0),
    created_at  timestamptz NOT NULL
);

CREATE INDEX stored_files_uploader_id_idx ON stored_files (uploader_id);

CREATE TABLE agencies (
    id              uuid PRIMARY KEY,
    legal_name      text NOT NULL,
    licence_number  text NOT NULL,
    -- licence_key is equal for "dtcm 1234", "DTCM-1234" and "DTCM/١٢٣٤".
    licence_key     text NOT NULL GENERATED ALWAYS AS (upper(translate(licence_number, '٠١٢٣٤٥٦٧٨٩ -/.', '0123456789'))) STORED,
    authority       text NOT NULL,
    licence_file_id uuid REFERENCES stored_files ON DELETE SET NULL,
    status          text NOT NULL CHECK (status IN ('pending', 'verified', 'rejected', 'suspended')),
    reject_reason   text,
    verified_at     timestamptz,
    submitted_at    timestamptz NOT NULL,
    idempotency_key text,
    created_at      timestamptz NOT NULL
);

CREATE INDEX agencies_status_idx ON agencies (status, submitted_at, id);
CREATE INDEX agencies_submitted_at_idx ON agencies (submitted_at, id);
CREATE INDEX agencies_licence_key_idx ON agencies (licence_key);
CREATE INDEX agencies_licence_file_id_idx ON agencies (licence_file_id);

-- Agency search matches substrings. Without fastupdate, no search scans a list of pending entries.
CREATE EXTENSION IF NOT EXISTS pg_trgm;
CREATE INDEX agencies_search_idx ON agencies USING gin ((legal_name || ' ' || licence_number) gin_trgm_ops)
    WITH (fastupdate = off);
CREATE INDEX users_agent_email_search_idx ON users USING gin (email gin_trgm_ops)
    WITH (fastupdate = off) WHERE agency_id IS NOT NULL;

ALTER TABLE users ADD FOREIGN KEY (agency_id) REFERENCES agencies;

CREATE TABLE agency_decisions (
    id              uuid PRIMARY KEY,
    agency_id       uuid NOT NULL REFERENCES agencies,
    reviewer_id     uuid NOT NULL REFERENCES users,
    previous_status text NOT NULL,
    status          text NOT NULL CHECK (status IN ('verified', 'rejected', 'suspended')),
    reason          text,
    created_at      timestamptz NOT NULL
);

CREATE INDEX agency_decisions_agency_id_idx ON agency_decisions (agency_id, created_at, id);

-- A session is one family of refresh tokens.
CREATE TABLE sessions (
    id                uuid PRIMARY KEY,
    user_id           uuid NOT NULL REFERENCES users,
    current_token_id  uuid NOT NULL,
    previous_token_id uuid,
    rotated_at        timestamptz NOT NULL
);

CREATE INDEX sessions_user_id_idx ON sessions (user_id);
CREATE INDEX sessions_rotated_at_idx ON sessions (rotated_at);

CREATE TABLE email_codes (
    user_id       uuid NOT NULL REFERENCES users,
    purpose       text NOT NULL CHECK (purpose IN ('verify_email', 'reset_password', 'link_google')),
    code_hash     bytea NOT NULL,
    attempt_count integer NOT NULL,
    expires_at    timestamptz NOT NULL,
    PRIMARY KEY (user_id, purpose)
);

CREATE TABLE google_identities (
    issuer     text NOT NULL,
    subject    text NOT NULL,
    user_id    uuid NOT NULL REFERENCES users,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (issuer, subject)
);

CREATE INDEX google_identities_user_id_idx ON google_identities (user_id);

CREATE TABLE queued_emails (
    id              uuid PRIMARY KEY,
    user_id         uuid NOT NULL REFERENCES users,
    recipient       text NOT NULL,
    subject         text NOT NULL,
    text_body       text NOT NULL,
    html_body       text NOT NULL,
    attempt_count   integer NOT NULL,
    next_attempt_at timestamptz NOT NULL
);

CREATE INDEX queued_emails_next_attempt_at_idx ON queued_emails (next_attempt_at, id);

-- +goose Down
DROP TABLE queued_emails, google_identities, email_codes, sessions, agency_decisions, agencies, stored_files, users;
