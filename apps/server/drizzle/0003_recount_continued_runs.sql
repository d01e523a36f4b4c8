-- Derives the progress of each continued run from the sheets that its newest continuation keeps.
WITH continuations AS (
  SELECT DISTINCT ON (runs.workspace_id, runs.parent_run_id)
    runs.workspace_id,
    runs.parent_run_id AS run_id,
    (content -> 'continuation' -> 'keptSheetIndices')::jsonb AS kept_sheet_indices
  FROM runs
  JOIN run_contents ON run_contents.workspace_id = runs.workspace_id AND run_contents.run_id = runs.id
  WHERE runs.kind = 'continuation' AND runs.deleted_at IS NULL
  ORDER BY runs.workspace_id, runs.parent_run_id, runs.number DESC
),
sheets AS (
  SELECT
    continuations.*,
    row_number() OVER (PARTITION BY workspace_id, run_id ORDER BY layout_number) - 1 AS sheet_index,
    -- A sheet that needs no cut is marked as cut 1.
    greatest(1, json_array_length(layout -> 'cuts')) AS cut_count
  FROM continuations
  JOIN run_contents USING (workspace_id, run_id)
  CROSS JOIN json_array_elements(content -> 'layouts') WITH ORDINALITY AS layouts (layout, layout_number)
  CROSS JOIN generate_series(1, (layout ->> 'count')::integer)
),
kept_sheets AS (
  SELECT workspace_id, run_id, cut_count, count(DISTINCT cut_order) FILTER (WHERE deleted_at IS NULL) AS done_cut_count
  FROM sheets
  LEFT JOIN cut_marks USING (workspace_id, run_id, sheet_index)
  WHERE kept_sheet_indices @> to_jsonb(sheet_index)
  GROUP BY workspace_id, run_id, sheet_index, cut_count
),
totals AS (
  SELECT
    workspace_id,
    run_id,
    sum(cut_count) AS cut_count,
    sum(done_cut_count) AS done_cut_count,
    row_number() OVER (PARTITION BY workspace_id) - 1 AS revision_offset
  FROM kept_sheets
  GROUP BY workspace_id, run_id
),
-- Each row takes a new revision, so that devices pull it.
last_revisions AS (
  UPDATE workspaces
  SET revision = revision + run_count
  FROM (SELECT workspace_id, count(*) AS run_count FROM totals GROUP BY workspace_id) AS run_counts
  WHERE workspaces.id = run_counts.workspace_id
  RETURNING workspace_id, revision
)
UPDATE run_progress
SET
  cut_count = totals.cut_count,
  done_cut_count = totals.done_cut_count,
  revision = last_revisions.revision - totals.revision_offset
FROM totals
JOIN last_revisions USING (workspace_id)
WHERE run_progress.workspace_id = totals.workspace_id AND run_progress.id = totals.run_id;
