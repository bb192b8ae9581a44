import {faArrowUpRightFromSquare} from '@fortawesome/free-solid-svg-icons/faArrowUpRightFromSquare';
import React from 'react';
import {useTranslation} from 'react-i18next';
import {useDevice} from '../../../lib/hooks/useDevice';
import AppText from '../../ui/AppText';
import Button from '../../ui/Button';
import Checkbox from '../../ui/Checkbox';
import Field from '../../ui/Field';
import Notice from '../../ui/Notice';
import type {NetworkOptionsProps} from './optionsProps';

const POLICY_URLS = {
  brandedContentPolicy: 'https://www.tiktok.com/legal/page/global/bc-policy/en',
  musicPolicy:
    'https://www.tiktok.com/legal/page/global/music-usage-confirmation/en',
};

interface TikTokDisclosureProps extends Pick<
  NetworkOptionsProps,
  'value' | 'onChange' | 'isDisabled'
> {
  error?: string;
}

/** The commercial content declaration, and the terms that posting accepts. */
const TikTokDisclosure: React.FC<TikTokDisclosureProps> = ({
  value,
  onChange,
  isDisabled,
  error,
}) => {
  const {t} = useTranslation('media');
  const {links} = useDevice();
  const {
    isCommercial = false,
    promotesOwnBrand = false,
    isBrandedContent = false,
  } = value;
  const policies: (keyof typeof POLICY_URLS)[] = isBrandedContent
    ? ['brandedContentPolicy', 'musicPolicy']
    : ['musicPolicy'];

  return (
    <>
      <Checkbox
        label={t('tiktok.commercial')}
        description={t('tiktok.commercialHint')}
        isChecked={isCommercial}
        isDisabled={isDisabled}
        onChange={isChecked =>
          onChange({
            ...value,
            isCommercial: isChecked,
            promotesOwnBrand: false,
            isBrandedContent: false,
          })
        }
      />
      {isCommercial && (
        <Field error={error} className="pl-8">
          <Checkbox
            label={t('tiktok.ownBrand')}
            isChecked={promotesOwnBrand}
            isDisabled={isDisabled}
            onChange={isChecked =>
              onChange({...value, promotesOwnBrand: isChecked})
            }
          />
          <Checkbox
            label={t('tiktok.brandedContent')}
            description={t('tiktok.brandedContentHint')}
            isChecked={isBrandedContent}
            isDisabled={isDisabled}
            onChange={isChecked =>
              onChange({...value, isBrandedContent: isChecked})
            }
          />
        </Field>
      )}
      {(promotesOwnBrand || isBrandedContent) && (
        <Notice
          message={t(
            isBrandedContent
              ? 'tiktok.partnershipLabel'
              : 'tiktok.promotionLabel',
          )}
          className="mt-1"
        />
      )}
      <AppText variant="caption" color="textMuted" className="mt-3">
        {t(isBrandedContent ? 'tiktok.brandedConsent' : 'tiktok.consent')}{' '}
        {t('tiktok.processing')}
      </AppText>
      {policies.map(policy => (
        <Button
          key={policy}
          label={t(`tiktok.${policy}`)}
          icon={faArrowUpRightFromSquare}
          variant="link"
          isCompact
          className="self-start"
          onPress={() => links.openUrl(POLICY_URLS[policy])}
        />
      ))}
    </>
  );
};

export default TikTokDisclosure;
