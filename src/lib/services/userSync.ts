import {isRejectedWithValue} from '@reduxjs/toolkit';
import {hasErrorCode} from '../api/apiError';
import {selectWorkspace} from '../store/selectors';
import {isUserResponse, userLoaded} from '../store/sessionSlice';
import {addAppListener, type AppStore} from '../store/store';
import {refetchUser, switchWorkspace} from './session';

/** Keeps the session's user, and with it the role and the plan, equal to the server's. */
export const startUserSync = ({dispatch, getState}: AppStore): void => {
  dispatch(
    addAppListener({
      predicate: isUserResponse,
      effect: ({payload: user}) => {
        if (getState().session.status !== 'signedIn') {
          return;
        }
        dispatch(userLoaded(user));
        const hasLostMembership = selectWorkspace(getState()) === undefined;
        if (hasLostMembership && user.workspaces.length > 0) {
          dispatch(switchWorkspace(user.workspaces[0].id));
        }
      },
    }),
  );

  dispatch(
    addAppListener({
      predicate: action =>
        isRejectedWithValue(action) &&
        hasErrorCode(action.payload, 'plan_expired', 'role_required'),
      effect: () => dispatch(refetchUser()),
    }),
  );
};
