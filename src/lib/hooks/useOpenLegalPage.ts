import {useDevice} from './useDevice';
import {useLanguage} from './useLanguage';
import {useToast} from './useToast';

type LegalPage = 'privacy' | 'terms' | 'deletion';

/** Returns a function that opens one of the server's legal pages in the interface language. */
export const useOpenLegalPage = (): ((page: LegalPage) => void) => {
  const {config, links} = useDevice();
  const language = useLanguage();
  const {showError} = useToast();
  return page =>
    links
      .openUrl(`${config.apiUrl}/legal/${page}?language=${language}`)
      .catch(showError);
};
