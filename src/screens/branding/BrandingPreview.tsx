import React from 'react';
import {useTranslation} from 'react-i18next';
import {Image, View} from 'react-native';
import NetworkIcon from '../../components/channels/NetworkIcon';
import AppText from '../../components/ui/AppText';
import Card from '../../components/ui/Card';
import {getReadableTextColor} from '../../lib/helpers/contrast';
import {useBrands} from '../../lib/hooks/useBrands';
import {useAspectRatio} from './useAspectRatio';

const BUTTON_CLASSES =
  'min-h-9 shrink grow items-center justify-center rounded-control border border-border px-2';

interface BrandingPreviewProps {
  name: string;
  color: string;
  logoUrl: string | null;
}

/** A miniature of the client review page. */
const BrandingPreview: React.FC<BrandingPreviewProps> = ({
  name,
  color,
  logoUrl,
}) => {
  const {t} = useTranslation(['team', 'approval']);
  const brandName = useBrands().brands.at(0)?.name ?? name;
  const aspectRatio = useAspectRatio(logoUrl);
  const accentStyle = {backgroundColor: color};
  const accentTextStyle = {color: getReadableTextColor(color)};

  return (
    <View
      accessible
      role="img"
      aria-label={t('branding.previewLabel')}
      className="overflow-hidden rounded-card border border-border bg-surface-muted">
      <View
        className="min-h-14 flex-row items-center gap-2.5 px-3.5 py-2"
        style={accentStyle}>
        {logoUrl && (
          <Image
            source={{uri: logoUrl}}
            resizeMode="contain"
            className="h-9 max-w-[45%]"
            style={{aspectRatio}}
          />
        )}
        <AppText
          variant="heading"
          numberOfLines={2}
          className="flex-1"
          style={accentTextStyle}>
          {name}
        </AppText>
      </View>
      <View className="gap-2.5 p-3.5">
        <AppText variant="heading">
          {t('branding.previewTitle', {brand: brandName})}
        </AppText>
        <Card className="gap-3">
          <View className="flex-row items-center gap-2.5">
            <NetworkIcon network="linkedin_page" />
            <View className="flex-1 gap-2">
              <View className="h-2.5 rounded-full bg-surface-muted" />
              <View className="h-2.5 w-2/3 rounded-full bg-surface-muted" />
            </View>
          </View>
          <View className="flex-row gap-2">
            <View className={BUTTON_CLASSES}>
              <AppText variant="captionStrong">
                {t('approval:actions.request_changes')}
              </AppText>
            </View>
            <View className={BUTTON_CLASSES} style={accentStyle}>
              <AppText variant="captionStrong" style={accentTextStyle}>
                {t('approval:actions.approve')}
              </AppText>
            </View>
          </View>
        </Card>
      </View>
    </View>
  );
};

export default BrandingPreview;
