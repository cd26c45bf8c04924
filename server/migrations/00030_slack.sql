-- +goose Up

-- Rows are keyed by project and channel, so they outlive a disconnect. text is in Slack's markup,
-- as of the Slack timestamp in revision. The imported_ columns hold what the item last received.
CREATE TABLE slack_messages (
    project_id     uuid NOT NULL REFERENCES projects ON DELETE CASCADE,
    channel_id     text NOT NULL,
    ts             text NOT NULL,
    author_id      text NOT NULL,
    text           text NOT NULL,
    revision       numeric NOT NULL,
    is_deleted     boolean NOT NULL DEFAULT false,
    item_id        uuid UNIQUE REFERENCES items ON DELETE SET NULL,
    imported_text  text NOT NULL DEFAULT '',
    imported_title text NOT NULL DEFAULT '',
    imported_body  text NOT NULL DEFAULT '',
    PRIMARY KEY (project_id, channel_id, ts)
);
CREATE INDEX slack_messages_pending ON slack_messages (project_id, channel_id, ts)
    WHERE text <> imported_text;

-- Replies that are not posted yet. attempted_at is set while the outcome of a post is unknown.
CREATE TABLE slack_replies (
    id              uuid PRIMARY KEY,
    sequence_number bigint GENERATED ALWAYS AS IDENTITY,
    item_id         uuid NOT NULL REFERENCES items ON DELETE CASCADE,
    text            text NOT NULL,
    attempted_at    timestamptz
);
CREATE INDEX slack_replies_item_id ON slack_replies (item_id);

-- +goose Down
DROP TABLE slack_replies, slack_messages;
