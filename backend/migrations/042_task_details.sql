ALTER TABLE tasks
  -- The latest status other than done, to which unticking returns the task.
  ADD reopen_status text NOT NULL DEFAULT 'todo' CHECK (reopen_status IN ('todo', 'doing')),
  -- Who last wrote the title, so that a block can hide it.
  ADD title_author_id uuid REFERENCES users ON DELETE SET NULL,
  -- Higher for an earlier due date, and 0 for a finished or undated task, so that every sort column descends.
  ADD urgency integer NOT NULL GENERATED ALWAYS AS (
    CASE WHEN status = 'done' OR due_date IS NULL THEN 0 ELSE DATE '10000-01-01' - due_date END) STORED;

UPDATE tasks SET reopen_status = 'doing' WHERE status = 'doing';

DROP INDEX tasks_group_id_section_created_at_id_idx;
CREATE INDEX ON tasks (group_id, section, urgency, created_at, id);
CREATE INDEX ON tasks (title_author_id) WHERE title_author_id IS NOT NULL;
