// const product = productUnderTest();          once, at the top of a test file
// const {page, device, ledger} = await product.newUser(t, {credits: 20});
//
// `product.standIn` is the file's server. The app comes from web/dist, or WEB_DIR.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before } from 'node:test';
import { startStandIn } from '../../server/testing/standIn/index.js';
import { callApi, PASSWORD } from './actions.js';
import { holdBrowsers, openDevice, WEB_DIR } from './device.js';

export * from './actions.js';
export * from './device.js';

export function productUnderTest(standInOptions) {
  const product = {
    /** An account: `ledger()` resolves to its `{balance, entries}`. */
    async newAccount(credits = 0) {
      const { url, grant } = product.standIn;
      const email = `${randomUUID().slice(0, 8)}@example.com`;
      const body = { email, password: PASSWORD };
      const { token, user } = await callApi(url, '/auth/signup', { body });
      if (credits > 0) {
        await grant(email, credits);
      }
      return {
        email,
        token,
        user,
        ledger: () => callApi(url, '/credits', { token }),
      };
    },

    /** A new device, signed in unless `signedIn` is false. Options go to `openDevice`. */
    async newUser(t, { credits = 20, signedIn = true, ...options } = {}) {
      const account = await product.newAccount(credits);
      const device = await openDevice(product.standIn.url, {
        session: signedIn ? account : undefined,
        ...options,
      });
      t.after(async () => {
        await device.close();
        assert.deepEqual(device.faults, []);
      });
      return { ...account, device, page: device.page };
    },
  };
  before(async () => {
    product.standIn = await startStandIn({
      webDir: WEB_DIR,
      ...standInOptions,
    });
  });
  after(holdBrowsers());
  after(() => product.standIn.close());
  return product;
}
