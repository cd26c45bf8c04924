-- +goose Up

-- A row grants "pro" until expires_at, or without end when that is NULL. effective_at orders
-- changes, since a checkout's webhooks can arrive out of order.
CREATE TABLE subscriptions (
    user_id      uuid PRIMARY KEY REFERENCES users,
    expires_at   timestamptz,
    effective_at timestamptz NOT NULL
);

-- +goose Down
DROP TABLE subscriptions;
