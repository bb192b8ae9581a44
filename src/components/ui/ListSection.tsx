import React from 'react';
import {View} from 'react-native';
import AppText from './AppText';
import Card from './Card';
import SectionHeader, {type SectionHeaderProps} from './SectionHeader';

interface ListSectionProps extends Partial<SectionHeaderProps> {
  footnote?: string;
  children: React.ReactNode;
}

/** A card of ListRow and SwitchRow elements. */
const ListSection: React.FC<ListSectionProps> = ({
  title,
  action,
  footnote,
  children,
}) => (
  <View className="gap-2">
    {title ? <SectionHeader title={title} action={action} /> : null}
    <Card hasPadding={false} className="py-1.5">
      {children}
    </Card>
    {footnote ? (
      <AppText variant="caption" color="textMuted">
        {footnote}
      </AppText>
    ) : null}
  </View>
);

export default ListSection;
