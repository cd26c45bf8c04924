-- +goose Up

-- tag_ids has no foreign key: it keeps the IDs of deleted tags, so that a filter never widens.
CREATE TABLE filters (
    id              uuid PRIMARY KEY,
    sequence_number bigint GENERATED ALWAYS AS IDENTITY,
    project_id      uuid REFERENCES projects ON DELETE CASCADE,
    owner_id        uuid NOT NULL REFERENCES users,
    scope           text NOT NULL CHECK (scope IN ('personal', 'project')),
    name            text NOT NULL CHECK (char_length(name) BETWEEN 1 AND 60),
    types           jsonb NOT NULL,
    statuses        jsonb NOT NULL,
    tag_ids         uuid[] NOT NULL,
    assigned_to_me  boolean NOT NULL,
    created_at      timestamptz NOT NULL,
    CHECK (scope = 'personal' OR project_id IS NOT NULL)
);
CREATE INDEX filters_project_id ON filters (project_id);
CREATE INDEX filters_owner_id ON filters (owner_id);

CREATE TABLE default_filters (
    user_id   uuid PRIMARY KEY REFERENCES users,
    filter_id uuid NOT NULL REFERENCES filters ON DELETE CASCADE
);
CREATE INDEX default_filters_filter_id ON default_filters (filter_id);

-- +goose Down
DROP TABLE default_filters, filters;
