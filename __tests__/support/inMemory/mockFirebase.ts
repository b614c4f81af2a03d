// Routes the store's Firebase calls to the InMemoryLink that stands in for each SDK instance.
// Import this module before any module of the store.

jest.mock('firebase/auth', () => ({
  onAuthStateChanged(link, listener) {
    listener({ uid: link.userId });
    return () => {};
  },
}));

jest.mock('firebase/firestore', () => ({
  doc: link => link,
  onSnapshot: (link, _options, listener) => link.subscribeToProbe(listener),
  disableNetwork: async () => {},
  enableNetwork: async link => link.restartStream(),
}));

jest.mock('firebase/functions', () => ({
  httpsCallable: (link, name) => async input => ({ data: await link.sendRequest(name, input) }),
}));

jest.mock('../../../src/store/ids', () => ({
  generateId: ({ firebase }) => firebase.firestore.server.generateId(),
}));

jest.mock('../../../src/store/listeners/subscribeToAuction', () => ({
  subscribeToAuction: (link, _ids, observer) => link.subscribeToAuction(observer),
}));
