CREATE INDEX ON group_invitations (invitee_id, created_at, group_id) WHERE NOT is_declined;
