import { create } from 'zustand';

/**
 * `user` without `token` means that the sign-in ran out: their data stays open.
 * `workspaceId` names the open database, and is null until launch has finished.
 */
export const useSession = create(() => ({
  serverUrl: '',
  token: null,
  user: null,
  online: true,
  workspaceId: null,
}));

export const useSignedIn = () => useSession(({ token }) => token !== null);
export const useOnline = () => useSession(({ online }) => online);
