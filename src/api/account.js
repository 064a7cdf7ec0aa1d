import { endpoints } from './endpoints';
import { http } from './http';

const body = async request => (await request).data;
const anonymous = { anonymous: true };

export const fetchHealth = () => body(http.get(endpoints.health, anonymous));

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

export const fetchCredits = params =>
  body(http.get(endpoints.credits, { params }));

export const fetchReceipts = params =>
  body(http.get(endpoints.receipts, { params }));

export const fetchPacks = () => body(http.get(endpoints.packs));

export const fetchPurchases = signal =>
  body(http.get(endpoints.purchases, { signal }));

export const postPurchase = (purchase, signal) =>
  body(http.post(endpoints.purchases, purchase, { signal }));
