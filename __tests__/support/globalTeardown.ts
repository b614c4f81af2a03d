export default async function tearDownEmulators() {
  await Promise.all(globalThis.workerEmulators.map(emulators => emulators.stopEmulators()));
}
