import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import pg from 'pg';

/** A TCP proxy in front of PostgreSQL that can fail as a network or a restarting server does. */
export async function startDatabaseProxy(databaseUrl) {
  const { host, port } = new pg.Client(databaseUrl);
  const upstreamAddress = host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
  const links = [];
  let mode = 'forward';

  function silenceLink({ client, upstream }) {
    client.unpipe(upstream);
    upstream.unpipe(client);
  }
  function destroyLinks() {
    for (const { client, upstream } of links.splice(0)) {
      client.destroy();
      upstream.destroy();
    }
  }

  const server = createServer({ allowHalfOpen: true, noDelay: true }, (client) => {
    if (mode === 'refuse') return client.destroy();
    const upstream = connect({ ...upstreamAddress, noDelay: true });
    const link = { client, upstream, isEventListener: false };
    links.push(link);
    for (const socket of [client, upstream]) socket.on('error', () => {});
    if (mode === 'freeze') return;
    client.pipe(upstream).pipe(client);
    client.on('data', (data) => (link.isEventListener ||= data.includes('LISTEN crewfolk_events')));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${server.address().port}`;
  for (const name of ['host', 'port']) url.searchParams.delete(name);

  return {
    url: url.href,
    /** Stops forwarding on the open connections without closing them. New connections work. */
    dropConnectionsSilently: (isAffected = () => true) => links.filter(isAffected).forEach(silenceLink),
    /** No connection gets a response, and new ones hang too. */
    freezeConnections() {
      mode = 'freeze';
      links.forEach(silenceLink);
    },
    /** Closes every connection and refuses new ones. */
    refuseConnections() {
      mode = 'refuse';
      destroyLinks();
    },
    /** Closes every connection and forwards new ones. */
    resetConnections() {
      mode = 'forward';
      destroyLinks();
    },
    stop() {
      server.close();
      destroyLinks();
    },
  };
}
