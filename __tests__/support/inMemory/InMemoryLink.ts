import { FirebaseError } from 'firebase/app';

/** The network between one device and an InMemoryServer. Nothing crosses it until a test says so. */
export class InMemoryLink {
  isConnected = true;
  /** Requests on their way. They outlive a disconnection and a restart, as real ones can. */
  requests = [];
  observer = null;
  deliveredState = null;
  probeListeners = new Set();
  streamRestartCount = 0;

  constructor(server, userId) {
    this.server = server;
    this.userId = userId;
  }

  async sendRequest(name, input) {
    if (name === 'getServerTime') return { serverTime: Date.now() };
    return new Promise((resolve, reject) => this.requests.push({ name, input, resolve, reject }));
  }

  subscribeToAuction(observer) {
    this.observer = observer;
    this.deliveredState = null;
    return () => {};
  }

  subscribeToProbe(listener) {
    this.probeListeners.add(listener);
    return () => this.probeListeners.delete(listener);
  }

  restartStream() {
    this.streamRestartCount += 1;
  }

  setConnected(isConnected) {
    this.isConnected = isConnected;
    if (isConnected) return;
    this.deliveredState = null;
    this.observer.onValue('stale');
  }

  /** `fault` is `requestLost`, `responseLost` or `duplicated`; omitted, the request is answered. */
  deliverRequest(fault?, index = 0) {
    const [request] = this.requests.splice(index, 1);
    if (!request) return;
    if (fault !== 'requestLost') this.server.handleRequest(request.name, request.input);
    if (fault === 'duplicated') this.requests.push(request);
    if (fault === 'requestLost' || fault === 'responseLost') {
      request.reject(new FirebaseError('functions/unavailable', `fault=${fault}`));
    } else {
      request.resolve(null);
    }
  }

  deliverSnapshot() {
    if (!this.isConnected) return;
    this.probeListeners.forEach(listener => listener({ metadata: { fromCache: false } }));
    if (this.deliveredState === this.server.state) return;
    this.deliveredState = this.server.state;
    this.observer.onValue(this.server.getSnapshot(this.userId));
  }

  hasTraffic() {
    return (
      this.isConnected && (this.requests.length > 0 || this.deliveredState !== this.server.state)
    );
  }
}
