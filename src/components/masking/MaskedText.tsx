import React from 'react';
import AppText from '../ui/AppText';

// The capturing group makes `split` return the placeholders at the odd indexes.
const PLACEHOLDER_PATTERN = /(\[[A-Z]+(?:_[A-Z\d]+)*\])/;

interface MaskedTextProps {
  text: string;
  variant?: 'body' | 'caption';
}

/** Selectable text with its placeholders highlighted. */
const MaskedText: React.FC<MaskedTextProps> = ({text, variant = 'body'}) => (
  <AppText variant={variant} selectable>
    {text.split(PLACEHOLDER_PATTERN).map((segment, index) =>
      index % 2 === 0 ? (
        segment
      ) : (
        <AppText
          key={index}
          variant={`${variant}Strong`}
          color="primary"
          className="bg-primary-subtle">
          {segment}
        </AppText>
      ),
    )}
  </AppText>
);

export default MaskedText;
