// A worker that reports once nothing has the database's files open. A closing
// tab gives up its lock first, and its files only after its last write.
const RETRY_MS = 100;

async function untilFree(entry) {
  if (entry.kind === 'directory') {
    await Array.fromAsync(entry.values(), untilFree);
    return;
  }
  for (;;) {
    try {
      (await entry.createSyncAccessHandle()).close();
      return;
    } catch (error) {
      if (error.name !== 'NoModificationAllowedError') {
        throw error;
      }
      await new Promise(resolve => setTimeout(resolve, RETRY_MS));
    }
  }
}

async function untilAllFree() {
  const root = await navigator.storage.getDirectory();
  for await (const entry of root.values()) {
    // SQLite's is the only hidden folder.
    if (entry.name.startsWith('.')) {
      await untilFree(entry);
    }
  }
}

// The launch meets any other fault of storage itself, and explains it.
Promise.allSettled([untilAllFree()]).then(() => postMessage('free'));
