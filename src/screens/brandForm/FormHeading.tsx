import React from 'react';
import {View} from 'react-native';
import AppText from '../../components/ui/AppText';

interface FormHeadingProps {
  title: string;
}

const FormHeading: React.FC<FormHeadingProps> = ({title}) => (
  <View className="mt-2 border-t border-border pt-5">
    <AppText role="heading" variant="title">
      {title}
    </AppText>
  </View>
);

export default FormHeading;
