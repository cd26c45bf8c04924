-- +goose Up

-- assignee_ids and tag_ids mirror item_assignees and item_tags, so that a page needs no join.
-- is_done holds for every viewer; a note is also done for the users in read_by_ids.
CREATE TABLE items (
    id                 uuid PRIMARY KEY,
    project_id         uuid NOT NULL REFERENCES projects ON DELETE CASCADE,
    version            bigint NOT NULL,
    type               text NOT NULL CHECK (type IN ('task', 'event', 'note')),
    title              text NOT NULL CHECK (char_length(title) BETWEEN 1 AND 200),
    body               text NOT NULL DEFAULT '' CHECK (char_length(body) <= 20000),
    search_text        text NOT NULL,
    is_done            boolean NOT NULL DEFAULT false,
    due_at             timestamptz,
    start_at           timestamptz,
    end_at             timestamptz,
    all_day            boolean NOT NULL DEFAULT false,
    pinned             boolean NOT NULL DEFAULT false,
    sort_at            timestamptz NOT NULL GENERATED ALWAYS AS (coalesce(
        start_at, due_at, CASE WHEN pinned THEN '-infinity'::timestamptz ELSE 'infinity' END
    )) STORED,
    sort_key           bigint NOT NULL,
    assignee_ids       uuid[] NOT NULL DEFAULT '{}',
    tag_ids            uuid[] NOT NULL DEFAULT '{}',
    read_by_ids        uuid[] NOT NULL DEFAULT '{}',
    checklist          jsonb,
    recurrence         jsonb,
    -- The task that completing this one created, and the version that it was created with.
    next_occurrence_id      uuid,
    next_occurrence_version bigint,
    comment_count      integer NOT NULL DEFAULT 0,
    attachment_count   integer NOT NULL DEFAULT 0,
    external_refs      jsonb NOT NULL DEFAULT '[]',
    created_by         uuid NOT NULL REFERENCES users,
    -- The only assignee, the creator of an unassigned item, or the nil UUID for several assignees.
    responsible_id     uuid NOT NULL GENERATED ALWAYS AS (CASE WHEN cardinality(assignee_ids) > 1
        THEN '00000000-0000-0000-0000-000000000000' ELSE coalesce(assignee_ids[1], created_by) END
    ) STORED,
    created_at         timestamptz NOT NULL,
    updated_at         timestamptz NOT NULL,
    -- The last change to the title, body, start, end or all_day.
    content_updated_at timestamptz NOT NULL,
    actioned_at        timestamptz,
    deleted_at         timestamptz,
    -- Deleted by undoing the completion that created it, and so not restorable.
    is_retracted       boolean NOT NULL DEFAULT false,
    CHECK ((type = 'event') = (start_at IS NOT NULL)),
    CHECK ((type = 'event') = (end_at IS NOT NULL)),
    CHECK (end_at >= start_at),
    CHECK (actioned_at IS NOT NULL OR (NOT is_done AND read_by_ids = '{}'))
);
CREATE INDEX items_version ON items (project_id, version, id);
CREATE INDEX items_created_by ON items (created_by, project_id);
CREATE INDEX items_newest ON items (project_id, sort_key, id) WHERE deleted_at IS NULL;
CREATE INDEX items_pending ON items (project_id, sort_at, sort_key, id)
    WHERE NOT is_done AND deleted_at IS NULL;
CREATE INDEX items_pending_by_type ON items (project_id, type, sort_at, sort_key, id)
    WHERE NOT is_done AND deleted_at IS NULL;
CREATE INDEX items_pending_by_responsible ON items (project_id, responsible_id, sort_at, sort_key, id)
    WHERE NOT is_done AND deleted_at IS NULL;
CREATE INDEX items_done ON items (project_id, actioned_at, id)
    WHERE (is_done OR read_by_ids <> '{}') AND deleted_at IS NULL;
CREATE INDEX items_done_by_type ON items (project_id, type, actioned_at, id)
    WHERE (is_done OR read_by_ids <> '{}') AND deleted_at IS NULL;
CREATE INDEX items_done_by_date ON items (project_id, sort_at)
    WHERE (is_done OR read_by_ids <> '{}') AND deleted_at IS NULL;
CREATE INDEX items_event_end ON items (project_id, end_at, sort_at)
    WHERE type = 'event' AND deleted_at IS NULL;
CREATE INDEX items_deleted ON items (project_id, deleted_at, id) WHERE deleted_at IS NOT NULL;

CREATE TABLE item_assignees (
    item_id    uuid NOT NULL REFERENCES items ON DELETE CASCADE,
    user_id    uuid NOT NULL REFERENCES users,
    -- A copy of items.project_id.
    project_id uuid NOT NULL,
    PRIMARY KEY (item_id, user_id)
);
CREATE INDEX item_assignees_user_id ON item_assignees (user_id, project_id, item_id);

CREATE TABLE item_tags (
    item_id uuid NOT NULL REFERENCES items ON DELETE CASCADE,
    tag_id  uuid NOT NULL REFERENCES tags ON DELETE CASCADE,
    PRIMARY KEY (item_id, tag_id)
);
CREATE INDEX item_tags_tag_id ON item_tags (tag_id, item_id);

-- +goose Down
DROP TABLE item_tags, item_assignees, items;
