import { createRoot } from 'react-dom/client';
import App from '../App';
import AwaitDatabaseFiles from './awaitDatabaseFiles.js?worker&inline';

const INSECURE =
  '此應用程式需要 HTTPS 或 localhost。\nThis app needs HTTPS or localhost.';
const OTHER_TAB =
  '應用程式已在另一個分頁開啟，關閉該分頁即可在此繼續。\nThe app is open in another tab. Close that one to carry on here.';

// A fault that a screen's boundary catches is still reported as the page's error.
const root = createRoot(document.getElementById('root'), {
  onCaughtError: error => window.reportError(error),
});

async function untilDatabaseFilesAreFree() {
  const worker = new AwaitDatabaseFiles();
  await new Promise(done =>
    Object.assign(worker, { onmessage: done, onerror: done }),
  );
  worker.terminate();
}

if (window.isSecureContext) {
  // Only one tab can hold the database. The lock is kept until the tab closes.
  const notice = setTimeout(() => root.render(<p>{OTHER_TAB}</p>), 1000);
  navigator.locks.request('database', async () => {
    await untilDatabaseFilesAreFree();
    clearTimeout(notice);
    navigator.storage.persist();
    root.render(<App />);
    return new Promise(() => {});
  });
} else {
  root.render(<p>{INSECURE}</p>);
}
