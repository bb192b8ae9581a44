import React from 'react';
import {View} from 'react-native';
import MaskedText from '../../components/masking/MaskedText';
import ListSection from '../../components/ui/ListSection';
import {joinClasses} from '../../lib/helpers/classNames';

interface SentTextSectionProps {
  title: string;
  texts: readonly string[];
  variant?: 'body' | 'caption';
}

const SentTextSection: React.FC<SentTextSectionProps> = ({
  title,
  texts,
  variant,
}) => (
  <ListSection title={title}>
    {texts.map((text, index) => (
      <View
        key={index}
        className={joinClasses(
          'mx-3.5 py-2.5',
          index > 0 && 'border-t border-border',
        )}>
        <MaskedText text={text} variant={variant} />
      </View>
    ))}
  </ListSection>
);

export default SentTextSection;
