import { endpoints } from './endpoints';
import { http } from './http';

/** Erases its result at the server. The key can never charge afterwards. */
export const eraseRequest = (refKey, signal) =>
  http.delete(endpoints.requests, { params: { refKey }, signal });
