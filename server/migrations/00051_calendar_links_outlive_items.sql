-- +goose Up

-- The link of a purged item stays, so that an event that survived it is not imported again.
ALTER TABLE calendar_links
    ALTER COLUMN item_id DROP NOT NULL,
    DROP CONSTRAINT calendar_links_item_id_fkey,
    ADD FOREIGN KEY (item_id) REFERENCES items ON DELETE SET NULL;

-- +goose Down
DELETE FROM calendar_links WHERE item_id IS NULL;
ALTER TABLE calendar_links
    ALTER COLUMN item_id SET NOT NULL,
    DROP CONSTRAINT calendar_links_item_id_fkey,
    ADD FOREIGN KEY (item_id) REFERENCES items ON DELETE CASCADE;
