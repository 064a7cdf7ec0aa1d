import { endpoints } from './endpoints';
import { http } from './http';

const body = async request => (await request).data;
const anonymous = { anonymous: true };
const CHECK_MS = 10000;

/** Asks the server in use, or the one at `serverUrl`. */
export const fetchHealth = serverUrl =>
  body(
    http.get(endpoints.health, { ...anonymous, serverUrl, timeout: CHECK_MS }),
  );

export const fetchSignUpTerms = () =>
  body(http.get(endpoints.signUp, anonymous));

export const requestToken = (credentials, isNew) =>
  body(
    http.post(
      isNew ? endpoints.signUp : endpoints.signIn,
      credentials,
      anonymous,
    ),
  );

export const revokeToken = () =>
  http.post(endpoints.signOut, {}, { timeout: 3000 });

export const postReset = request =>
  body(http.post(endpoints.reset, request, anonymous));

export const postPassword = request => http.post(endpoints.password, request);

export const postErasure = password =>
  http.post(endpoints.eraseAccount, { password }, { timeout: 0 });

export const fetchCredits = params =>
  body(http.get(endpoints.credits, { params }));

export const fetchReceipts = params =>
  body(http.get(endpoints.receipts, { params }));

export const fetchPacks = () => body(http.get(endpoints.packs));

export const fetchPurchases = signal =>
  body(http.get(endpoints.purchases, { signal }));

export const postPurchase = (purchase, signal) =>
  body(http.post(endpoints.purchases, purchase, { signal }));

export const deletePurchase = id => http.delete(endpoints.purchase(id));
