-- +goose Up

CREATE TABLE notifications (
    id              uuid PRIMARY KEY,
    sequence_number bigint GENERATED ALWAYS AS IDENTITY,
    user_id         uuid NOT NULL REFERENCES users,
    kind            text NOT NULL CHECK (kind IN
        ('assigned', 'reminder', 'actioned', 'commented', 'rescheduled', 'mentioned', 'invited')),
    project_id      uuid NOT NULL REFERENCES projects ON DELETE CASCADE,
    item_id         uuid REFERENCES items ON DELETE CASCADE,
    comment_id      uuid REFERENCES comments ON DELETE CASCADE,
    invitation_id   uuid REFERENCES invitations ON DELETE CASCADE,
    actor_id        uuid REFERENCES users,
    -- The item's new status, for the kind 'actioned'.
    status          text,
    alert_id        text NOT NULL,
    read            boolean NOT NULL DEFAULT false,
    created_at      timestamptz NOT NULL,
    CHECK ((kind = 'invited') = (item_id IS NULL))
);
CREATE INDEX notifications_user_id ON notifications (user_id, sequence_number);
CREATE INDEX notifications_unread ON notifications (user_id) WHERE NOT read;
CREATE INDEX notifications_project_id ON notifications (project_id, user_id);
CREATE INDEX notifications_item_id ON notifications (item_id);
CREATE INDEX notifications_comment_id ON notifications (comment_id) WHERE comment_id IS NOT NULL;
CREATE INDEX notifications_invitation_id ON notifications (invitation_id)
    WHERE invitation_id IS NOT NULL;

CREATE TABLE notification_settings (
    user_id      uuid PRIMARY KEY REFERENCES users,
    push_enabled boolean NOT NULL,
    muted_kinds  jsonb NOT NULL
);

CREATE TABLE devices (
    session_id          uuid PRIMARY KEY REFERENCES sessions ON DELETE CASCADE,
    token               text NOT NULL UNIQUE,
    platform            text NOT NULL CHECK (platform IN ('ios', 'android')),
    scheduled_alert_ids text[] NOT NULL
);

-- +goose Down
DROP TABLE devices, notification_settings, notifications;
