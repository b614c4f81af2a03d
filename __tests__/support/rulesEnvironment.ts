import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { doc, setDoc, setLogLevel } from 'firebase/firestore';
import { getEmulatorAddress } from '../../dev/emulators/emulatorAddress';

/** Loads the real firestore.rules into a project of this test file's own, emptied before each test. */
export function setUpRulesEnvironment() {
  let environment;

  beforeAll(async () => {
    // The SDK logs each denied write as a warning.
    setLogLevel('silent');
    const { host, ports } = getEmulatorAddress();
    environment = await initializeTestEnvironment({
      projectId: `demo-rules-${randomUUID().slice(0, 8)}`,
      firestore: { host, port: ports.firestore, rules: readFileSync('firestore.rules', 'utf8') },
    });
  });
  beforeEach(() => environment.clearFirestore());
  afterAll(() => environment.cleanup());

  return {
    /** The database as `userId` sees it, or as a signed-out client does for null. */
    getFirestoreAs(userId) {
      const context = userId
        ? environment.authenticatedContext(userId)
        : environment.unauthenticatedContext();
      return context.firestore();
    },
    /** Writes `documentsByPath` without the rules. */
    seedDocuments(documentsByPath) {
      return environment.withSecurityRulesDisabled(async context => {
        const firestore = context.firestore();
        await Promise.all(
          Object.entries(documentsByPath).map(([path, data]) => setDoc(doc(firestore, path), data)),
        );
      });
    },
  };
}
