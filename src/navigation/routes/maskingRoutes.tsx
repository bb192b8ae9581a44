import PrivacyScreen from '../../screens/privacy/PrivacyScreen';
import SentTextScreen from '../../screens/sentText/SentTextScreen';
import VoiceScreen from '../../screens/voice/VoiceScreen';
import type {AreaRoutes} from '../areaRoutes';

export const maskingRoutes: AreaRoutes = {
  screens: {
    Privacy: {component: PrivacyScreen},
    SentText: {component: SentTextScreen},
    Voice: {component: VoiceScreen},
  },
};
