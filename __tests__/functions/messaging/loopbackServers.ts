import {once} from 'node:events';
import {createServer} from 'node:http';
import {text as readText} from 'node:stream/consumers';
import {SMTPServer} from 'smtp-server';

/**
 * A stand-in for the BizMessage API. Queued responses replace the default
 * ones; a queued `{isStalled: true}` never answers.
 */
export async function startAlimtalkServer() {
  const token = {requests: [], queuedResponses: []};
  const send = {requests: [], queuedResponses: []};
  const routes = {
    '/v2/oauth/token': [
      token,
      count => ({access_token: `token-${count}`, expires_in: 3600}),
    ],
    '/v2/send/kakao': [send, count => ({code: '200', uid: `uid-${count}`})],
  };

  const server = createServer(async (request, response) => {
    const [{requests, queuedResponses}, buildDefaultBody] = routes[request.url];
    requests.push({headers: request.headers, body: await readText(request)});
    const {
      status = 200,
      body = buildDefaultBody(requests.length),
      isStalled,
    } = queuedResponses.shift() ?? {};
    if (!isStalled) {
      response.writeHead(status).end(JSON.stringify(body));
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${server.address().port}`,
    token,
    send,
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}

/** Accepts the user `operator` with the password `secret`, and recipients at sms.example.com. */
export async function startSmtpServer() {
  const mails = [];
  const server = new SMTPServer({
    allowInsecureAuth: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onAuth: ({username, password}, _session, callback) =>
      username === 'operator' && password === 'secret'
        ? callback(null, {user: username})
        : callback(new Error('Invalid credentials')),
    onRcptTo: ({address}, _session, callback) =>
      callback(
        address.endsWith('@sms.example.com')
          ? null
          : new Error('Unknown recipient'),
      ),
    async onData(stream, {envelope}, callback) {
      mails.push({
        from: envelope.mailFrom.address,
        to: envelope.rcptTo.map(recipient => recipient.address),
        content: await readText(stream),
      });
      callback();
    },
  });
  const socketServer = server.listen(0, '127.0.0.1');
  await once(socketServer, 'listening');

  return {
    url: `smtp://operator:secret@127.0.0.1:${socketServer.address().port}`,
    mails,
    close: () => new Promise(resolve => server.close(resolve)),
  };
}
