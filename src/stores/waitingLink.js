import { create } from 'zustand';

/** `{url, workspaceId}`: a link that asked for a sign-in, and whose it is. */
export const useWaitingLink = create(() => ({ link: null }));

export const forgetWaitingLink = () => useWaitingLink.setState({ link: null });
