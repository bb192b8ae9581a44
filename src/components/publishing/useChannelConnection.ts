import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  useConnectAccountsMutation,
  useListAuthorizedAccountsMutation,
  useStartChannelAuthorizationMutation,
  type ChannelAuthorizationRequest,
} from '../../lib/api/generatedApi';
import {useAuthorization} from '../../lib/hooks/useAuthorization';
import {useToast} from '../../lib/hooks/useToast';
import type {
  AccountChoice,
  AccountChoiceSheetProps,
} from './AccountChoiceSheet';

interface ChannelConnectionFlow {
  connectChannel: (request: ChannelAuthorizationRequest) => Promise<void>;
  pendingRequest: ChannelAuthorizationRequest | null;
  choiceSheetProps: AccountChoiceSheetProps;
}

/** Runs the consent, and asks which accounts to use only if it covers several. */
export const useChannelConnection = (): ChannelConnectionFlow => {
  const {t} = useTranslation('publishing');
  const {showToast, showError} = useToast();
  const authorize = useAuthorization();
  const [startChannelAuthorization] = useStartChannelAuthorizationMutation();
  const [listAuthorizedAccounts] = useListAuthorizedAccountsMutation();
  const [connectAccounts, {isLoading: isSaving}] = useConnectAccountsMutation();
  const [pendingRequest, setPendingRequest] =
    useState<ChannelAuthorizationRequest | null>(null);
  const [choice, setChoice] = useState<AccountChoice | null>(null);
  const [isChoosing, setIsChoosing] = useState(false);

  const saveAccounts = async (resultId: string, externalIds: string[]) => {
    const {results} = await connectAccounts({
      accountChoiceRequest: {resultId, externalIds},
    }).unwrap();
    setIsChoosing(false);
    showToast(t('channels.connected', {count: results.length}));
  };

  const runConsent = async (request: ChannelAuthorizationRequest) => {
    const resultId = await authorize(() =>
      startChannelAuthorization({
        channelAuthorizationRequest: request,
      }).unwrap(),
    );
    if (resultId === null) {
      return;
    }
    const {results: accounts} = await listAuthorizedAccounts({
      authorizationResultRequest: {resultId},
    }).unwrap();
    if (accounts.length === 1) {
      await saveAccounts(resultId, [accounts[0].externalId]);
    } else {
      setChoice({resultId, network: request.network, accounts});
      setIsChoosing(true);
    }
  };

  return {
    connectChannel: async request => {
      setPendingRequest(request);
      await runConsent(request).catch(showError);
      setPendingRequest(current => (current === request ? null : current));
    },
    pendingRequest,
    choiceSheetProps: {
      isVisible: isChoosing,
      choice,
      isSaving,
      onConfirm: (resultId, externalIds) =>
        saveAccounts(resultId, externalIds).catch(showError),
      onClose: () => setIsChoosing(false),
    },
  };
};
