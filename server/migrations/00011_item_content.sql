-- +goose Up

-- sequence_number orders a thread. It is drawn under the project lock, so it follows commit order.
CREATE TABLE comments (
    id              uuid PRIMARY KEY,
    sequence_number bigint GENERATED ALWAYS AS IDENTITY,
    item_id         uuid NOT NULL REFERENCES items ON DELETE CASCADE,
    -- A copy of items.project_id.
    project_id      uuid NOT NULL,
    author_id       uuid NOT NULL REFERENCES users,
    kind            text NOT NULL CHECK (kind IN ('comment', 'conflict', 'system', 'activity')),
    text            text NOT NULL CHECK (kind <> 'comment' OR char_length(text) BETWEEN 1 AND 4000),
    search_text     text NOT NULL,
    mentions        jsonb,
    conflict_field  text,
    activity        jsonb,
    created_at      timestamptz NOT NULL,
    edited_at       timestamptz
);
CREATE INDEX comments_item_id ON comments (item_id, sequence_number);
CREATE INDEX comments_newest ON comments (project_id, sequence_number) WHERE kind <> 'activity';

-- A row precedes its file on disk and outlives it, so that no crash or cascade loses track of a
-- file. upload_expires_at protects the file until an attachment refers to it.
CREATE TABLE media_files (
    storage_key       uuid PRIMARY KEY,
    upload_expires_at timestamptz
);

CREATE TABLE attachments (
    id              uuid PRIMARY KEY,
    sequence_number bigint GENERATED ALWAYS AS IDENTITY,
    item_id         uuid NOT NULL REFERENCES items ON DELETE CASCADE,
    storage_key     uuid NOT NULL UNIQUE REFERENCES media_files,
    file_name       text NOT NULL,
    mime_type       text NOT NULL,
    size_bytes      bigint NOT NULL,
    has_thumbnail   boolean NOT NULL,
    dropbox_path    text,
    uploaded_by     uuid NOT NULL REFERENCES users,
    created_at      timestamptz NOT NULL
);
CREATE INDEX attachments_item_id ON attachments (item_id, sequence_number);

CREATE TABLE reminders (
    id             uuid PRIMARY KEY,
    item_id        uuid NOT NULL REFERENCES items ON DELETE CASCADE,
    user_id        uuid NOT NULL REFERENCES users,
    audience       text NOT NULL CHECK (audience IN ('me', 'assignees')),
    fire_at        timestamptz NOT NULL,
    offset_minutes integer,
    is_snooze      boolean NOT NULL DEFAULT false,
    sent           boolean NOT NULL DEFAULT false
);
CREATE INDEX reminders_item_id ON reminders (item_id);
CREATE INDEX reminders_user_id ON reminders (user_id);
CREATE INDEX reminders_fire_at ON reminders (fire_at, id) WHERE NOT sent;

-- +goose Down
DROP TABLE reminders, attachments, media_files, comments;
