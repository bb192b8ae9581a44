import {faChevronRight} from '@fortawesome/free-solid-svg-icons/faChevronRight';
import React from 'react';
import {View} from 'react-native';
import {useBrands} from '../../lib/hooks/useBrands';
import type {TextColor} from '../../styles/theme';
import NetworkIcon from '../channels/NetworkIcon';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import Icon from '../ui/Icon';
import type {BatchPost} from './useBatchReview';

interface BatchReportRowProps {
  post: BatchPost;
  detail: string;
  detailColor: TextColor;
  onPress: () => void;
}

const BatchReportRow: React.FC<BatchReportRowProps> = ({
  post,
  detail,
  detailColor,
  onPress,
}) => {
  const {brands, findBrand} = useBrands();
  return (
    <Card onPress={onPress} className="flex-row items-center gap-3">
      <NetworkIcon network={post.network} />
      <View className="flex-1 gap-0.5">
        {brands.length > 1 && (
          <AppText variant="caption" color="textMuted" numberOfLines={1}>
            {findBrand(post.brandId)?.name}
          </AppText>
        )}
        <AppText numberOfLines={1}>{post.excerpt}</AppText>
        <AppText variant="note" color={detailColor}>
          {detail}
        </AppText>
      </View>
      <Icon icon={faChevronRight} size={12} color="textMuted" />
    </Card>
  );
};

export default BatchReportRow;
