import type {i18n as I18n} from 'i18next';
import type {Device} from '../../types/device/device';
import type {ApiClient} from '../api/ApiClient';
import type {AppStore, RootState} from '../store/store';

/** The dependencies of the services that also run during a background fetch. */
export interface PhoneContext {
  store: AppStore;
  device: Device;
  apiClient: ApiClient;
  i18n: I18n;
}

/** Does not depend on `session.user`, which a background fetch never loads. */
export const selectSignedInWorkspaceId = ({
  session,
  preferences,
}: RootState): string | null =>
  session.status === 'signedIn' ? preferences.workspaceId : null;
