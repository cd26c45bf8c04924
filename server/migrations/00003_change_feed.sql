-- +goose Up

-- The project version at which a user last lost sight of an item that still exists.
CREATE TABLE item_removals (
    project_id uuid NOT NULL REFERENCES projects ON DELETE CASCADE,
    user_id    uuid NOT NULL REFERENCES users,
    item_id    uuid NOT NULL,
    version    bigint NOT NULL,
    PRIMARY KEY (user_id, item_id)
);
CREATE INDEX item_removals_version ON item_removals (project_id, user_id, version);

-- The project version at which each resource other than items last changed.
CREATE TABLE resource_versions (
    project_id uuid NOT NULL REFERENCES projects ON DELETE CASCADE,
    resource   text NOT NULL,
    version    bigint NOT NULL,
    PRIMARY KEY (project_id, resource)
);

-- +goose Down
DROP TABLE resource_versions, item_removals;
