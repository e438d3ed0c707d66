import { once } from 'node:events';
import { createServer, request } from 'node:http';
import { buffer } from 'node:stream/consumers';

const SCRIPT_HASH = /(?<=\/web\/[\w-]+-)[\da-f]{32}(?=\.js)/g;

/**
 * A proxy in front of the server that can stand in for a later release: every script gets another name, the old names
 * are gone, and Today has another title. It can also lose its network.
 */
export async function proxyWithReleases(serverUrl) {
  const proxy = { release: 1, online: true };
  const server = createServer(async (incoming, outgoing) => {
    if (!proxy.online) return incoming.socket.destroy();
    const mark = `0${proxy.release}`;
    if (incoming.url.match(/^\/_expo.*\.js$/) && !incoming.url.endsWith(`${mark}.js`))
      return outgoing.writeHead(404).end();

    const { 'accept-encoding': _, 'if-none-match': __, 'if-modified-since': ___, ...headers } = incoming.headers;
    const path = incoming.url.replace(`${mark}.js`, '.js');
    const [answer] = await once(
      incoming.pipe(request(serverUrl + path, { method: incoming.method, headers })),
      'response',
    );
    const { 'content-length': ____, ...answerHeaders } = answer.headers;
    const body = await buffer(answer);
    const rewritten = /javascript|html/.test(answerHeaders['content-type'])
      ? String(body)
          .replace(SCRIPT_HASH, `$&${mark}`)
          .replace(/(?<=revision:")/g, mark)
          .replace(/(?<=Today:['"])Today/, `Today ${proxy.release}`)
      : body;
    outgoing.writeHead(answer.statusCode, answerHeaders).end(rewritten);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return Object.assign(proxy, {
    url: `http://localhost:${server.address().port}`,
    close: () => server.close().closeAllConnections(),
  });
}
