import React from 'react';
import {useWatch, type UseFormReturn} from 'react-hook-form';
import {View} from 'react-native';
import Chip from '../ui/Chip';
import type {SourceFormValues} from './sourceForm';

const SERVER_ADDRESSES = {
  url: {
    iCloud: 'https://caldav.icloud.com/',
    Fastmail: 'https://caldav.fastmail.com/dav/',
  },
  host: {
    iCloud: 'imap.mail.me.com',
    Fastmail: 'imap.fastmail.com',
    GMX: 'imap.gmx.net',
  },
};

interface ServerPresetsProps {
  form: UseFormReturn<SourceFormValues>;
  /** `url` for CalDAV, `host` for IMAP. */
  name: keyof typeof SERVER_ADDRESSES;
}

const ServerPresets: React.FC<ServerPresetsProps> = ({form, name}) => {
  const value = useWatch({control: form.control, name});
  return (
    <View role="radiogroup" className="flex-row flex-wrap gap-x-2">
      {Object.entries(SERVER_ADDRESSES[name]).map(([label, address]) => (
        <Chip
          key={label}
          label={label}
          role="radio"
          isSelected={value === address}
          onPress={() => form.setValue(name, address, {shouldValidate: true})}
        />
      ))}
    </View>
  );
};

export default ServerPresets;
