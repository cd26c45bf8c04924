-- +goose Up

-- A deleted account keeps its row, without personal data, so that its items and comments keep an
-- author.
CREATE TABLE users (
    id            uuid PRIMARY KEY,
    email         text UNIQUE,
    display_name  text NOT NULL CHECK (char_length(display_name) BETWEEN 1 AND 80),
    time_zone     text NOT NULL,
    password_hash text,
    created_at    timestamptz NOT NULL,
    deleted_at    timestamptz,
    CHECK ((email IS NULL) = (deleted_at IS NOT NULL))
);

CREATE TABLE sessions (
    id         uuid PRIMARY KEY,
    user_id    uuid NOT NULL REFERENCES users,
    created_at timestamptz NOT NULL,
    expires_at timestamptz NOT NULL
);
CREATE INDEX sessions_user_id ON sessions (user_id);
CREATE INDEX sessions_expires_at ON sessions (expires_at);

CREATE TABLE sign_in_codes (
    email         text PRIMARY KEY,
    code_hash     text NOT NULL,
    attempt_count integer NOT NULL DEFAULT 0,
    expires_at    timestamptz NOT NULL
);

-- +goose Down
DROP TABLE sign_in_codes, sessions, users;
