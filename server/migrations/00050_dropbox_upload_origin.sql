-- +goose Up

-- No project imports a file that any project uploaded. An existing row does not say how its file
-- arrived, so it counts as an upload unless it was skipped.
ALTER TABLE dropbox_files ADD COLUMN is_upload boolean NOT NULL DEFAULT true;
UPDATE dropbox_files SET is_upload = false WHERE is_skipped;
CREATE INDEX dropbox_files_uploaded_file_id ON dropbox_files (file_id) WHERE is_upload;

-- folder_id is the folder of the last attempt, and is set together with content_hash.
ALTER TABLE dropbox_uploads ADD COLUMN folder_id text;
UPDATE dropbox_uploads SET folder_id = target_id FROM integrations
WHERE content_hash IS NOT NULL AND kind = 'dropbox'
    AND integrations.project_id = dropbox_uploads.project_id
    AND integrations.installed_by = dropbox_uploads.installed_by;
CREATE INDEX dropbox_uploads_content_hash ON dropbox_uploads (content_hash);

-- +goose Down
DROP INDEX dropbox_uploads_content_hash;
ALTER TABLE dropbox_uploads DROP COLUMN folder_id;
ALTER TABLE dropbox_files DROP COLUMN is_upload;
