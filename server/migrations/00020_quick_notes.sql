-- +goose Up

-- version, updated_at and updated_by describe the last change of title or content. updated_by is
-- NULL for a link visitor. archived_at is the time of the last copy into quick_note_versions.
CREATE TABLE quick_notes (
    id           uuid PRIMARY KEY,
    project_id   uuid NOT NULL REFERENCES projects ON DELETE CASCADE,
    owner_id     uuid NOT NULL REFERENCES users,
    title        text NOT NULL CHECK (char_length(title) <= 200),
    content_html text NOT NULL,
    excerpt      text NOT NULL,
    text_length  integer NOT NULL,
    search_text  text NOT NULL,
    view_scope   text NOT NULL CHECK (view_scope IN ('contributors', 'project', 'link')),
    edit_scope   text NOT NULL CHECK (edit_scope IN ('owner', 'listed', 'link')),
    share_token  text NOT NULL UNIQUE,
    version      integer NOT NULL,
    updated_at   timestamptz NOT NULL,
    updated_by   uuid REFERENCES users,
    archived_at  timestamptz NOT NULL,
    CHECK (edit_scope <> 'link' OR view_scope = 'link')
);
CREATE INDEX quick_notes_updated_at ON quick_notes (project_id, updated_at, id);
CREATE INDEX quick_notes_owner_id ON quick_notes (owner_id);
CREATE INDEX quick_notes_updated_by ON quick_notes (updated_by);

CREATE TABLE quick_note_editors (
    note_id uuid NOT NULL REFERENCES quick_notes ON DELETE CASCADE,
    user_id uuid NOT NULL REFERENCES users,
    PRIMARY KEY (note_id, user_id)
);
CREATE INDEX quick_note_editors_user_id ON quick_note_editors (user_id);

CREATE TABLE quick_note_tags (
    note_id uuid NOT NULL REFERENCES quick_notes ON DELETE CASCADE,
    tag_id  uuid NOT NULL REFERENCES tags ON DELETE CASCADE,
    PRIMARY KEY (note_id, tag_id)
);
CREATE INDEX quick_note_tags_tag_id ON quick_note_tags (tag_id);

-- Earlier states of a note. author_id is NULL for a link visitor.
CREATE TABLE quick_note_versions (
    note_id      uuid NOT NULL REFERENCES quick_notes ON DELETE CASCADE,
    version      integer NOT NULL,
    title        text NOT NULL,
    content_html text NOT NULL,
    excerpt      text NOT NULL,
    text_length  integer NOT NULL,
    author_id    uuid REFERENCES users,
    saved_at     timestamptz NOT NULL,
    PRIMARY KEY (note_id, version)
);
CREATE INDEX quick_note_versions_author_id ON quick_note_versions (author_id);

-- +goose Down
DROP TABLE quick_note_versions, quick_note_tags, quick_note_editors, quick_notes;
