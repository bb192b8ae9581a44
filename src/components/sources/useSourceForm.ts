import {skipToken} from '@reduxjs/toolkit/query';
import {useForm, type UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  useConnectSourceMutation,
  useGetSourceDetailsQuery,
  useReconnectSourceMutation,
  useStartSourceAuthorizationMutation,
} from '../../lib/api/generatedApi';
import {useAuthorization} from '../../lib/hooks/useAuthorization';
import {useBrands} from '../../lib/hooks/useBrands';
import {useErrorMessage} from '../../lib/hooks/useErrorMessage';
import {
  buildCredentialRequest,
  findFailureReason,
  getFieldAtFault,
  IMAP_TLS_PORT,
  type SourceFormValues,
} from './sourceForm';
import {
  isFormProvider,
  type ProviderName,
  type SourceKind,
} from './sourceProviders';

export interface ConnectionTarget {
  provider: ProviderName;
  kind: SourceKind;
  brandId?: string;
  /** Set to reconnect an existing source. */
  sourceId?: string;
}

interface SourceForm {
  form: UseFormReturn<SourceFormValues>;
  /** A failure becomes an error of the field at fault, or else the form's `root` error. */
  submitForm: () => Promise<void>;
}

export const useSourceForm = (
  {provider, brandId, sourceId}: ConnectionTarget,
  onConnected: () => void,
): SourceForm => {
  const {t} = useTranslation('connections');
  const {brands} = useBrands();
  const authorize = useAuthorization();
  const getErrorMessage = useErrorMessage();
  const [startAuthorization] = useStartSourceAuthorizationMutation();
  const [connectSource] = useConnectSourceMutation();
  const [reconnectSource] = useReconnectSourceMutation();
  const login = useGetSourceDetailsQuery(sourceId ? {sourceId} : skipToken).data
    ?.login;
  // Among several brands the user has to choose, so no client's data feeds another by default.
  const defaultBrandId = brands.length === 1 ? brands[0].id : brandId;
  const form = useForm<SourceFormValues>({
    values: {
      url: login?.url ?? '',
      host: login?.host ?? '',
      port: String(login?.port ?? IMAP_TLS_PORT),
      username: login?.username ?? '',
      password: '',
      brandIds: defaultBrandId ? [defaultBrandId] : [],
    },
    resetOptions: {keepDirtyValues: true},
  });

  const obtainCredential = async (values: SourceFormValues) => {
    if (isFormProvider(provider)) {
      return buildCredentialRequest(provider, values);
    }
    const resultId = await authorize(() =>
      startAuthorization({sourceAuthorizationRequest: {provider}}).unwrap(),
    );
    return resultId === null ? null : {resultId};
  };

  const saveSource = async (values: SourceFormValues) => {
    const credential = await obtainCredential(values);
    if (credential === null) {
      return;
    }
    const request = sourceId
      ? reconnectSource({sourceId, sourceCredentialRequest: credential})
      : connectSource({
          newSourceRequest: {
            provider,
            brandIds: values.brandIds,
            ...credential,
          },
        });
    await request.unwrap();
    onConnected();
  };

  const showFailure = (error: unknown) => {
    const reason = findFailureReason(error);
    const message = reason ? t(`reasons.${reason}`) : getErrorMessage(error);
    if (reason && isFormProvider(provider)) {
      const name = getFieldAtFault(provider, reason);
      form.setError(
        name,
        {message: name === 'password' ? t('form.wrongPassword') : message},
        {shouldFocus: true},
      );
    } else {
      form.setError('root', {message});
    }
  };

  return {
    form,
    submitForm: form.handleSubmit(values =>
      saveSource(values).catch(showFailure),
    ),
  };
};
