-- A corrected date can make the user a minor, whose city must name no neighbourhood. The job applies that rule.
CREATE FUNCTION enqueue_profile_reindex() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM graphile_worker.add_job('reindex_profile', json_build_object('userId', NEW.id));
  RETURN NULL;
END $$;

CREATE TRIGGER enqueue_profile_reindex AFTER UPDATE OF dob ON users
FOR EACH ROW WHEN (NEW.city IS NOT NULL) EXECUTE FUNCTION enqueue_profile_reindex();
