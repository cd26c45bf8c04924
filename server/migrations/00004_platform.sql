-- +goose Up

-- id is a hash of the user, the request's method and path, and its Idempotency-Key.
CREATE TABLE idempotency_keys (
    id         uuid PRIMARY KEY,
    created_at timestamptz NOT NULL
);
CREATE INDEX idempotency_keys_created_at ON idempotency_keys USING brin (created_at);

CREATE TABLE rate_limits (
    name       text NOT NULL,
    subject    text NOT NULL,
    use_count  integer NOT NULL,
    expires_at timestamptz NOT NULL,
    PRIMARY KEY (name, subject)
);

-- A job is due at run_at. Starting an attempt moves run_at to the end of its lease, and success
-- deletes the row.
CREATE TABLE outbox (
    id            uuid PRIMARY KEY,
    kind          text NOT NULL,
    payload       jsonb NOT NULL,
    run_at        timestamptz NOT NULL,
    dispatched_at timestamptz,
    attempt_count integer NOT NULL DEFAULT 0,
    last_error    text,
    failed_at     timestamptz
);
CREATE INDEX outbox_run_at ON outbox (run_at) WHERE failed_at IS NULL;

-- +goose Down
DROP TABLE outbox, rate_limits, idempotency_keys;
