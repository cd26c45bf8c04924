-- +goose Up

CREATE TABLE calendar_feeds (
    project_id uuid NOT NULL REFERENCES projects ON DELETE CASCADE,
    user_id    uuid NOT NULL REFERENCES users,
    token      text NOT NULL UNIQUE,
    PRIMARY KEY (project_id, user_id)
);
CREATE INDEX calendar_feeds_user_id ON calendar_feeds (user_id);

-- +goose Down
DROP TABLE calendar_feeds;
