ALTER TABLE users ADD request_audience text NOT NULL DEFAULT 'everyone' CHECK (request_audience IN ('everyone', 'network'));

-- A pending request from outside the addressee's request_audience. Only its sender sees it.
ALTER TABLE connections ADD is_held boolean NOT NULL DEFAULT false;
DROP INDEX connections_addressee_id_created_at_requester_id_idx;
CREATE INDEX ON connections (addressee_id, is_held, created_at, requester_id) WHERE status = 'pending';
