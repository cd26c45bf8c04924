-- +goose Up

-- A link belongs to a calendar and not to an integration, so that it outlives a disconnect. Its id
-- is the idempotency key of the event's creation. The digests describe the last synced version.
CREATE TABLE calendar_links (
    id               uuid PRIMARY KEY,
    project_id       uuid NOT NULL REFERENCES projects ON DELETE CASCADE,
    kind             text NOT NULL,
    calendar_key     text NOT NULL,
    item_id          uuid NOT NULL REFERENCES items ON DELETE CASCADE,
    state            text NOT NULL
        CHECK (state IN ('creating', 'rejected', 'linked', 'detached', 'cancelled', 'deleted')),
    event_id         text NOT NULL,
    series_id        text NOT NULL,
    meeting_key      text NOT NULL,
    invitation_id    text NOT NULL,
    etag             text NOT NULL,
    event_updated_at timestamptz NOT NULL,
    event_ends_at    timestamptz NOT NULL,
    item_version     bigint NOT NULL,
    item_digest      jsonb NOT NULL,
    event_digest     jsonb NOT NULL,
    sent_digest      jsonb NOT NULL,
    unmerged_event   jsonb,
    needs_check      boolean NOT NULL,
    is_deleting      boolean NOT NULL,
    UNIQUE (item_id, kind, calendar_key)
);
CREATE INDEX calendar_links_event_id ON calendar_links (project_id, kind, calendar_key, event_id);
CREATE INDEX calendar_links_meeting_key ON calendar_links (project_id, meeting_key);

-- A row outlives its integration, because Microsoft refuses a second subscription to a calendar
-- until the first is deleted.
CREATE TABLE calendar_subscriptions (
    project_id     uuid NOT NULL REFERENCES projects ON DELETE CASCADE,
    kind           text NOT NULL,
    installed_by   uuid NOT NULL REFERENCES users,
    integration_id uuid NOT NULL UNIQUE,
    calendar_key   text NOT NULL,
    subscription   jsonb NOT NULL,
    renew_at       timestamptz NOT NULL,
    PRIMARY KEY (project_id, kind, installed_by)
);

-- +goose Down
DROP TABLE calendar_subscriptions, calendar_links;
