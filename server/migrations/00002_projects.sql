-- +goose Up

-- Every write to a project increments version, which also locks the row. A change-feed cursor older
-- than reset_version answers "reset".
CREATE TABLE projects (
    id            uuid PRIMARY KEY,
    owner_id      uuid NOT NULL REFERENCES users,
    name          text NOT NULL CHECK (char_length(name) BETWEEN 1 AND 80),
    description   text NOT NULL,
    visibility    text NOT NULL CHECK (visibility IN ('private', 'transparent')),
    cover_color   text NOT NULL,
    cover_pattern text NOT NULL,
    version       bigint NOT NULL DEFAULT 0,
    reset_version bigint NOT NULL DEFAULT 0,
    created_at    timestamptz NOT NULL,
    deleted_at    timestamptz
) WITH (fillfactor = 50);
CREATE INDEX projects_owner_id ON projects (owner_id);
CREATE INDEX projects_deleted_at ON projects (deleted_at) WHERE deleted_at IS NOT NULL;

-- The owner has a row too; projects.owner_id decides the role. A removed member keeps their row,
-- which tells a stale assignee from one who was never a member.
CREATE TABLE memberships (
    project_id                 uuid NOT NULL REFERENCES projects ON DELETE CASCADE,
    user_id                    uuid NOT NULL REFERENCES users,
    status                     text NOT NULL CHECK (status IN ('active', 'removed')),
    can_manage_project_filters boolean NOT NULL DEFAULT false,
    can_install_integrations   boolean NOT NULL DEFAULT false,
    allowed_providers          text[] NOT NULL
        DEFAULT '{google_calendar,outlook_calendar,slack,dropbox}',
    -- Like projects.reset_version, for this member alone.
    reset_version              bigint NOT NULL DEFAULT 0,
    -- The accepted invitation, so that accepting it again answers with this project.
    invitation_id              uuid,
    joined_at                  timestamptz NOT NULL,
    PRIMARY KEY (project_id, user_id)
);
CREATE INDEX memberships_user_id ON memberships (user_id);
CREATE INDEX memberships_joined_at ON memberships (project_id, joined_at, user_id)
    WHERE status = 'active';

-- Only pending invitations are stored.
CREATE TABLE invitations (
    id         uuid PRIMARY KEY,
    project_id uuid NOT NULL REFERENCES projects ON DELETE CASCADE,
    email      text NOT NULL,
    inviter_id uuid NOT NULL REFERENCES users,
    created_at timestamptz NOT NULL,
    sent_at    timestamptz NOT NULL,
    UNIQUE (project_id, email)
);
CREATE INDEX invitations_email ON invitations (email);
CREATE INDEX invitations_inviter_id ON invitations (inviter_id);

-- normalized_name is case-folded in Go, so that uniqueness does not depend on the database locale.
CREATE TABLE tags (
    id              uuid PRIMARY KEY,
    project_id      uuid NOT NULL REFERENCES projects ON DELETE CASCADE,
    name            text NOT NULL CHECK (char_length(name) BETWEEN 1 AND 30),
    normalized_name text NOT NULL,
    color           text NOT NULL,
    UNIQUE (project_id, normalized_name)
);

-- +goose Down
DROP TABLE tags, invitations, memberships, projects;
