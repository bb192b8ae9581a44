import type {Me} from '../api/generatedApi';
import {useAppSelector} from './useStore';

/** Every route renders after the user has loaded. */
export const useCurrentUser = (): Me => {
  const user = useAppSelector(state => state.session.user);
  if (user === null) {
    throw new Error('useCurrentUser requires a loaded session');
  }
  return user;
};
