import type {IncomingIdeas} from '../../types/device/phone';

/** The iOS share extension stores its idea without opening the app. See shares.android.ts. */
export const subscribeToShares: IncomingIdeas['subscribeToShares'] =
  () => () => {};
