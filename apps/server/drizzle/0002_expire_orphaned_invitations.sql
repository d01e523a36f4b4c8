-- Expires the invitations through which a former member could return. An admin can send them again.

-- The sender is no longer an admin of the workspace.
UPDATE invitations
SET expires_at = sent_at
WHERE NOT EXISTS (
  SELECT FROM memberships
  WHERE memberships.workspace_id = invitations.workspace_id
    AND memberships.user_id = invitations.invited_by
    AND memberships.role = 'admin'
);
--> statement-breakpoint

-- The recipient joined through another invitation. Only the records that they created remain after a removal.
UPDATE invitations
SET expires_at = sent_at
WHERE EXISTS (
  SELECT FROM users
  JOIN (
    SELECT workspace_id, created_by, created_at FROM projects
    UNION ALL SELECT workspace_id, created_by, created_at FROM parts
    UNION ALL SELECT workspace_id, created_by, created_at FROM runs
    UNION ALL SELECT workspace_id, created_by, created_at FROM cut_marks
    UNION ALL SELECT workspace_id, created_by, created_at FROM quotes
    UNION ALL SELECT workspace_id, created_by, created_at FROM remnants
  ) AS records ON records.created_by = users.id
  WHERE users.email = invitations.email
    AND records.workspace_id = invitations.workspace_id
    AND records.created_at > invitations.sent_at
);
