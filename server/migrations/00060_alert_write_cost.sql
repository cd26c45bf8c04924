-- +goose Up

-- Writers lock a project first, so the same order keeps this from deadlocking with a running server.
LOCK TABLE projects;

-- A foreign key to users locks the user's row for each insert, and concurrent locks on one row are
-- costly. These guard nothing: a row of users is never deleted, and the inserted IDs are those of
-- members.
ALTER TABLE comments DROP CONSTRAINT comments_author_id_fkey;
ALTER TABLE notifications
    DROP CONSTRAINT notifications_user_id_fkey,
    DROP CONSTRAINT notifications_actor_id_fkey;

-- A notification is deleted with its item or invitation, and those with their project.
ALTER TABLE notifications DROP CONSTRAINT notifications_project_id_fkey;
DROP INDEX notifications_project_id;

-- +goose Down
CREATE INDEX notifications_project_id ON notifications (project_id, user_id);
ALTER TABLE notifications
    ADD FOREIGN KEY (project_id) REFERENCES projects ON DELETE CASCADE,
    ADD FOREIGN KEY (user_id) REFERENCES users,
    ADD FOREIGN KEY (actor_id) REFERENCES users;
ALTER TABLE comments ADD FOREIGN KEY (author_id) REFERENCES users;
