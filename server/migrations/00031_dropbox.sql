-- +goose Up

-- Every file that a project has imported, uploaded or skipped. A file keeps its ID when renamed.
CREATE TABLE dropbox_files (
    project_id uuid NOT NULL REFERENCES projects ON DELETE CASCADE,
    file_id    text NOT NULL,
    is_skipped boolean NOT NULL,
    PRIMARY KEY (project_id, file_id)
);

-- Attachments that are not uploaded yet. content_hash is set before the first attempt, and
-- identifies the file if the response is lost. That must also work after the attachment is deleted,
-- so attachment_id has no foreign key. Rows name no folder, so that they follow a change of folder.
CREATE TABLE dropbox_uploads (
    project_id    uuid NOT NULL REFERENCES projects ON DELETE CASCADE,
    installed_by  uuid NOT NULL REFERENCES users,
    attachment_id uuid NOT NULL,
    file_name     text NOT NULL,
    content_hash  text,
    PRIMARY KEY (project_id, installed_by, attachment_id)
);

CREATE TABLE dropbox_inboxes (
    project_id uuid NOT NULL REFERENCES projects ON DELETE CASCADE,
    user_id    uuid NOT NULL REFERENCES users,
    item_id    uuid NOT NULL UNIQUE REFERENCES items ON DELETE CASCADE,
    PRIMARY KEY (project_id, user_id)
);

-- +goose Down
DROP TABLE dropbox_inboxes, dropbox_uploads, dropbox_files;
