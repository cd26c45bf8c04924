-- +goose Up

-- One provider account can serve several integrations, which share its tokens.
CREATE TABLE integration_accounts (
    id              uuid PRIMARY KEY,
    kind            text NOT NULL,
    external_id     text NOT NULL,
    name            text NOT NULL,
    encrypted_token bytea NOT NULL,
    UNIQUE (kind, external_id)
);

-- The scheduler sets lease_expires_at when it queues a sync, and the worker that runs it sets
-- lease_id. A row with an expired lease is queued again.
CREATE TABLE integrations (
    id                 uuid PRIMARY KEY,
    project_id         uuid NOT NULL REFERENCES projects ON DELETE CASCADE,
    kind               text NOT NULL
        CHECK (kind IN ('google_calendar', 'outlook_calendar', 'slack', 'dropbox')),
    installed_by       uuid NOT NULL REFERENCES users,
    account_id         uuid NOT NULL REFERENCES integration_accounts,
    state              text NOT NULL CHECK (state IN ('needs_target', 'connected', 'error')),
    error_reason       text,
    target_id          text NOT NULL DEFAULT '',
    target_name        text NOT NULL DEFAULT '',
    item_type          text CHECK (item_type IN ('task', 'event', 'note')),
    sync_cursor        text NOT NULL DEFAULT '',
    configured_at      timestamptz NOT NULL,
    last_sync_at       timestamptz,
    next_sync_at       timestamptz NOT NULL,
    rate_limited_until timestamptz,
    failure_count      integer NOT NULL DEFAULT 0,
    lease_id           uuid,
    lease_expires_at   timestamptz,
    UNIQUE (project_id, kind, installed_by),
    CHECK (state <> 'connected' OR target_id <> '')
);
CREATE UNIQUE INDEX integrations_target_id ON integrations (project_id, kind, target_id)
    WHERE target_id <> '';
CREATE INDEX integrations_installed_by ON integrations (installed_by);
CREATE INDEX integrations_account_id ON integrations (account_id);
CREATE INDEX integrations_due_at ON integrations (coalesce(lease_expires_at, next_sync_at))
    WHERE state = 'connected';

CREATE TABLE integration_authorizations (
    state         text PRIMARY KEY,
    project_id    uuid NOT NULL REFERENCES projects ON DELETE CASCADE,
    kind          text NOT NULL,
    user_id       uuid NOT NULL REFERENCES users,
    code_verifier text NOT NULL,
    return_url    text NOT NULL,
    expires_at    timestamptz NOT NULL,
    UNIQUE (project_id, kind, user_id)
);

-- +goose Down
DROP TABLE integration_authorizations, integrations, integration_accounts;
