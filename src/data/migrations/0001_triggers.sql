-- A photo becomes a sweep candidate when a row stops referring to it, cascades included.
CREATE TRIGGER items_release_photo_on_delete AFTER DELETE ON items BEGIN
  INSERT INTO sweep_candidates VALUES (old.photo_path, 'released') ON CONFLICT DO NOTHING;
END;
--> statement-breakpoint
CREATE TRIGGER items_release_photo_on_update AFTER UPDATE OF photo_path ON items
WHEN old.photo_path IS NOT new.photo_path BEGIN
  INSERT INTO sweep_candidates VALUES (old.photo_path, 'released') ON CONFLICT DO NOTHING;
END;
--> statement-breakpoint
CREATE TRIGGER pulls_release_photo_on_delete AFTER DELETE ON pulls
WHEN old.photo_path IS NOT NULL BEGIN
  INSERT INTO sweep_candidates VALUES (old.photo_path, 'released') ON CONFLICT DO NOTHING;
END;
--> statement-breakpoint
CREATE TRIGGER pulls_release_photo_on_update AFTER UPDATE OF photo_path ON pulls
WHEN old.photo_path IS NOT NULL AND old.photo_path IS NOT new.photo_path BEGIN
  INSERT INTO sweep_candidates VALUES (old.photo_path, 'released') ON CONFLICT DO NOTHING;
END;
--> statement-breakpoint
CREATE TRIGGER item_photos_release_photo_on_delete AFTER DELETE ON item_photos BEGIN
  INSERT INTO sweep_candidates VALUES (old.photo_path, 'released') ON CONFLICT DO NOTHING;
END;
--> statement-breakpoint
CREATE TRIGGER shelves_release_photo_on_delete AFTER DELETE ON shelves
WHEN old.background_kind = 'photo' BEGIN
  INSERT INTO sweep_candidates VALUES (old.background_ref, 'released') ON CONFLICT DO NOTHING;
END;
--> statement-breakpoint
CREATE TRIGGER shelves_release_photo_on_update AFTER UPDATE OF background_ref ON shelves
WHEN old.background_kind = 'photo' AND old.background_ref IS NOT new.background_ref BEGIN
  INSERT INTO sweep_candidates VALUES (old.background_ref, 'released') ON CONFLICT DO NOTHING;
END;
--> statement-breakpoint
-- Series totals.
CREATE TRIGGER items_update_series_on_insert AFTER INSERT ON items BEGIN
  UPDATE series SET owned_kinds = owned_kinds + 1 WHERE id = new.series_id;
END;
--> statement-breakpoint
-- BEFORE, because the item's pulls cascade after the item row is gone and cannot find their series.
CREATE TRIGGER items_update_series_on_delete BEFORE DELETE ON items BEGIN
  UPDATE series SET
    owned_kinds = owned_kinds - 1,
    pull_count = pull_count - (SELECT count(*) FROM pulls WHERE item_id = old.id),
    spend = spend - (SELECT coalesce(sum(amount), 0) FROM pulls WHERE item_id = old.id)
  WHERE id = old.series_id;
END;
--> statement-breakpoint
CREATE TRIGGER items_update_series_on_move AFTER UPDATE OF series_id ON items
WHEN old.series_id <> new.series_id BEGIN
  UPDATE series SET
    owned_kinds = owned_kinds - 1,
    pull_count = pull_count - (SELECT count(*) FROM pulls WHERE item_id = old.id),
    spend = spend - (SELECT coalesce(sum(amount), 0) FROM pulls WHERE item_id = old.id)
  WHERE id = old.series_id;
  UPDATE series SET
    owned_kinds = owned_kinds + 1,
    pull_count = pull_count + (SELECT count(*) FROM pulls WHERE item_id = new.id),
    spend = spend + (SELECT coalesce(sum(amount), 0) FROM pulls WHERE item_id = new.id)
  WHERE id = new.series_id;
  UPDATE series SET cover_item_id = NULL WHERE cover_item_id = old.id;
END;
--> statement-breakpoint
CREATE TRIGGER pulls_update_series_on_insert AFTER INSERT ON pulls BEGIN
  UPDATE series SET
    pull_count = pull_count + 1,
    spend = spend + new.amount,
    last_recorded_at = max(last_recorded_at, new.created_at)
  WHERE id = (SELECT series_id FROM items WHERE id = new.item_id);
END;
--> statement-breakpoint
CREATE TRIGGER pulls_update_series_on_delete AFTER DELETE ON pulls BEGIN
  UPDATE series SET pull_count = pull_count - 1, spend = spend - old.amount
  WHERE id = (SELECT series_id FROM items WHERE id = old.item_id);
END;
--> statement-breakpoint
CREATE TRIGGER pulls_update_series_on_update AFTER UPDATE OF item_id, date, amount ON pulls BEGIN
  UPDATE series SET pull_count = pull_count - 1, spend = spend - old.amount
  WHERE id = (SELECT series_id FROM items WHERE id = old.item_id);
  UPDATE series SET
    pull_count = pull_count + 1,
    spend = spend + new.amount,
    last_recorded_at = max(last_recorded_at, new.created_at)
  WHERE id = (SELECT series_id FROM items WHERE id = new.item_id);
END;
--> statement-breakpoint
-- Every change to a series' pulls assigns pull_count above, even when the value stays the same.
CREATE TRIGGER series_mark_stale_on_update AFTER UPDATE OF pull_count ON series BEGIN
  INSERT INTO stale_series VALUES (new.id) ON CONFLICT DO NOTHING;
END;
--> statement-breakpoint
-- An item never has more marked spares than duplicates. Kept marks are dropped before traded ones.
CREATE TRIGGER pulls_clamp_spares_on_delete AFTER DELETE ON pulls
WHEN (SELECT kept_count + traded_count FROM items WHERE id = old.item_id) > 0 BEGIN
  UPDATE items SET
    traded_count = min(traded_count, spares.count),
    kept_count = min(kept_count, spares.count - min(traded_count, spares.count))
  FROM (SELECT max(0, count(*) - 1) AS count FROM pulls WHERE item_id = old.item_id) AS spares
  WHERE id = old.item_id;
END;
--> statement-breakpoint
CREATE TRIGGER pulls_clamp_spares_on_move AFTER UPDATE OF item_id ON pulls
WHEN (SELECT kept_count + traded_count FROM items WHERE id = old.item_id) > 0 BEGIN
  UPDATE items SET
    traded_count = min(traded_count, spares.count),
    kept_count = min(kept_count, spares.count - min(traded_count, spares.count))
  FROM (SELECT max(0, count(*) - 1) AS count FROM pulls WHERE item_id = old.item_id) AS spares
  WHERE id = old.item_id;
END;
--> statement-breakpoint
-- An item replaces the missing kind of its name.
CREATE TRIGGER items_fill_missing_kind_on_insert AFTER INSERT ON items BEGIN
  DELETE FROM missing_kinds WHERE series_id = new.series_id AND name_key = new.name_key;
END;
--> statement-breakpoint
CREATE TRIGGER items_fill_missing_kind_on_update AFTER UPDATE OF series_id, name_key ON items BEGIN
  DELETE FROM missing_kinds WHERE series_id = new.series_id AND name_key = new.name_key;
END;
--> statement-breakpoint
CREATE TRIGGER draft_photos_release_photo_on_delete AFTER DELETE ON draft_photos BEGIN
  INSERT INTO sweep_candidates VALUES (old.photo_path, 'released') ON CONFLICT DO NOTHING;
END;
