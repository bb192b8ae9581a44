import type {IconDefinition} from '@fortawesome/fontawesome-svg-core';
import React from 'react';
import {View} from 'react-native';
import {joinClasses} from '../../lib/helpers/classNames';
import Footnote from '../ui/Footnote';

interface OfferRowProps {
  icon: IconDefinition;
  /** What is missing. */
  message: string;
  borderClass: string;
  /** The link button that supplies it. */
  children: React.ReactNode;
}

/** A row along the bottom edge of a card. */
const OfferRow: React.FC<OfferRowProps> = ({
  icon,
  message,
  borderClass,
  children,
}) => (
  <View
    className={joinClasses(
      'min-h-11 flex-row items-center gap-3 border-t px-3.5',
      borderClass,
    )}>
    <View className="flex-1 py-1.5">
      <Footnote icon={icon} color="warning">
        {message}
      </Footnote>
    </View>
    {children}
  </View>
);

export default OfferRow;
