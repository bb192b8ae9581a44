/** Catches typing mistakes only; the server validates the address in full. */
export const isEmailAddress = (text: string): boolean =>
  /^[^\s@]+@[^\s@]+\.[^\s@.]+$/.test(text.trim());
