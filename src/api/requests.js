import { endpoints } from './endpoints';
import { http } from './http';

/** What became of a paid request: `{state, charged, refunded, balance}`. */
export const fetchRequest = async (refKey, signal) =>
  (await http.get(endpoints.requests, { params: { refKey }, signal })).data;

/** Erases its result at the server. The key can never charge afterwards. */
export const eraseRequest = (refKey, signal) =>
  http.delete(endpoints.requests, { params: { refKey }, signal });
