import { create } from 'zustand';

/** The tokens of signed-out sessions that the server has not revoked. Saved in secure storage. */
export const useSignedOutTokenStore = create(() => ({ tokens: [] }));

export function addSignedOutToken(token) {
  useSignedOutTokenStore.setState(({ tokens }) => ({ tokens: [...tokens, token] }));
}

export function removeSignedOutToken(revokedToken) {
  useSignedOutTokenStore.setState(({ tokens }) => ({
    tokens: tokens.filter((token) => token !== revokedToken),
  }));
}
