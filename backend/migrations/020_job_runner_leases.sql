-- Each running job runner renews its lease. The jobs locked by a runner whose lease expired are unlocked.
CREATE TABLE job_runner_leases (
  worker_pool_id text PRIMARY KEY,
  expires_at timestamptz NOT NULL
);
