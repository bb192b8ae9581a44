import {AppState} from 'react-native';
import ShareMenu from 'react-native-share-menu';
import {v4 as generateUuid} from 'uuid';
import type {IncomingIdeas} from '../../types/device/phone';
import {addIdea} from './ideaFiles';

export const subscribeToShares: IncomingIdeas['subscribeToShares'] =
  listener => {
    // getInitialShare removes the text from the activity's intent, so each share is read once.
    const storeSharedText = () =>
      ShareMenu.getInitialShare(async share => {
        const text = typeof share?.data === 'string' ? share.data.trim() : '';
        if (text !== '') {
          await addIdea({id: generateUuid(), text, origin: 'share'});
          listener();
        }
      });

    const subscriptions = [
      ShareMenu.addNewShareListener(storeSharedText),
      // A share that creates the activity in an already running process emits no share event.
      AppState.addEventListener('change', storeSharedText),
    ];
    storeSharedText();
    return () => subscriptions.forEach(subscription => subscription.remove());
  };
