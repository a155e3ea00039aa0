import { server } from './support/memoryServer';
import { renderScreen } from './support/renderApp';

test('the handshake sends the token only as a bearer header', async () => {
  await renderScreen('Search');
  const { extraHeaders, auth } = server.socket.options;
  expect({ extraHeaders, auth }).toEqual({ extraHeaders: { Authorization: 'Bearer token' } });
});
