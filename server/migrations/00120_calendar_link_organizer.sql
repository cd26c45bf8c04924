-- +goose Up

-- An existing link counts as an invitation's until its event next syncs, so that no refused edit is
-- overwritten.
ALTER TABLE calendar_links ADD COLUMN is_organizer boolean NOT NULL DEFAULT false;

-- +goose Down
ALTER TABLE calendar_links DROP COLUMN is_organizer;
