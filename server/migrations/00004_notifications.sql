-- +goose Up
CREATE TABLE notifications (
    id               uuid PRIMARY KEY,
    user_id          uuid NOT NULL REFERENCES users,
    type             text NOT NULL,
    category         text NOT NULL,
    request_id       uuid,
    offer_id         uuid,
    booking_id       uuid,
    agency_id        uuid,
    -- One email covers the notifications of one topic.
    topic_id         uuid NOT NULL GENERATED ALWAYS AS (coalesce(booking_id, request_id, offer_id, agency_id)) STORED,
    origin           text,
    destination      text,
    price            jsonb,
    is_email_pending boolean NOT NULL,
    emailed_at       timestamptz,
    read_at          timestamptz,
    created_at       timestamptz NOT NULL
);

CREATE INDEX notifications_user_id_idx ON notifications (user_id, created_at, id);
CREATE INDEX notifications_unread_idx ON notifications (user_id) WHERE read_at IS NULL;
CREATE INDEX notifications_email_pending_idx ON notifications (user_id, topic_id) WHERE is_email_pending;
CREATE INDEX notifications_emailed_at_idx ON notifications (user_id, topic_id, emailed_at) WHERE emailed_at IS NOT NULL;

-- +goose Down
DROP TABLE notifications;
