import { once } from 'node:events';
import net from 'node:net';
import { getEmulatorAddress, LOOPBACK_HOST } from '../../dev/emulators/emulatorAddress';
import { registerCleanup } from './cleanup';

/** A TCP proxy on the loopback interface, in front of one emulator. */
class FaultProxy {
  sockets = new Set();
  isStalled = false;
  isRefusing = false;
  /** Matches the request whose response is lost. */
  lostResponsePattern = null;
  lostResponseCount = 0;

  constructor(targetPort) {
    this.server = net.createServer(socket => this.acceptConnection(socket, targetPort));
  }

  async startListening() {
    await once(this.server.listen(0, LOOPBACK_HOST), 'listening');
    registerCleanup(() => {
      this.dropConnections();
      return once(this.server.close(), 'close');
    });
    return this.server.address().port;
  }

  /** Keeps connections open and passes no data, like a router that has lost its uplink. */
  stallConnections() {
    this.isStalled = true;
    this.sockets.forEach(socket => socket.pause());
  }

  /** Closes every connection and refuses new ones. */
  dropConnections() {
    this.isRefusing = true;
    this.sockets.forEach(socket => socket.destroy());
  }

  restoreConnections() {
    this.isStalled = false;
    this.isRefusing = false;
    this.sockets.forEach(socket => socket.resume());
  }

  /** Delivers the next request that matches `pattern`, and closes its connection on the response. */
  dropNextResponse(pattern) {
    this.lostResponsePattern = pattern;
  }

  acceptConnection(clientSocket, targetPort) {
    if (this.isRefusing) return clientSocket.destroy();
    const serverSocket = net.connect(targetPort, LOOPBACK_HOST);
    let isResponseLost = false;

    clientSocket.on('data', chunk => {
      if (this.lostResponsePattern?.test(chunk.toString())) {
        this.lostResponsePattern = null;
        isResponseLost = true;
      }
      serverSocket.write(chunk);
    });
    serverSocket.on('data', chunk => {
      if (!isResponseLost) return clientSocket.write(chunk);
      this.lostResponseCount += 1;
      serverSocket.destroy();
    });
    this.trackSocket(clientSocket, serverSocket);
    this.trackSocket(serverSocket, clientSocket);
  }

  trackSocket(socket, peerSocket) {
    this.sockets.add(socket);
    socket.setNoDelay();
    // Every error is followed by `close`, which passes it on to the peer.
    socket.on('error', () => {});
    socket.on('close', () => {
      this.sockets.delete(socket);
      peerSocket.destroySoon();
    });
    if (this.isStalled) socket.pause();
  }
}

/** Starts a proxy for each emulator. A client that uses `address` is subject to their faults. */
export async function startFaultProxies() {
  const proxies = {};
  const ports = {};
  for (const [name, port] of Object.entries(getEmulatorAddress().ports)) {
    proxies[name] = new FaultProxy(port);
    ports[name] = await proxies[name].startListening();
  }
  return { proxies, address: { host: LOOPBACK_HOST, ports } };
}
