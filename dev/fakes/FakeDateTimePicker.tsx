import React, {useState} from 'react';
import {Modal, StyleSheet, View} from 'react-native';
import Button from '../../src/components/ui/Button';
import Card from '../../src/components/ui/Card';
import TextField from '../../src/components/ui/TextField';
import {LOCAL_DATE_TIME_FORMAT} from '../../src/lib/helpers/dates';
import {moment} from '../../src/lib/helpers/moment';
import type {DateTimePickerProps} from '../../src/types/device/core';

const INPUT_FORMATS = {
  date: 'YYYY-MM-DD',
  time: 'HH:mm',
  datetime: 'YYYY-MM-DD HH:mm',
};

const FakeDateTimePicker: React.FC<DateTimePickerProps> = ({
  mode,
  value,
  minimumValue,
  onConfirm,
  onCancel,
}) => {
  const inputFormat = INPUT_FORMATS[mode];
  const [text, setText] = useState(moment.utc(value).format(inputFormat));
  const parsedValue = moment.utc(text, inputFormat, true);
  const pickedValue = parsedValue.format(LOCAL_DATE_TIME_FORMAT);
  const isValid = parsedValue.isValid() && pickedValue >= (minimumValue ?? '');

  return (
    <Modal transparent onRequestClose={onCancel}>
      <View style={styles.backdrop}>
        <Card className="gap-3">
          <TextField
            label="Picker value"
            hint={inputFormat}
            value={text}
            onChangeText={setText}
          />
          <Button
            label="Confirm picker"
            isDisabled={!isValid}
            onPress={() => onConfirm(pickedValue)}
          />
          <Button
            label="Dismiss picker"
            variant="secondary"
            onPress={onCancel}
          />
        </Card>
      </View>
    </Modal>
  );
};

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    justifyContent: 'center',
    padding: 32,
    backgroundColor: '#0008',
  },
});

export default FakeDateTimePicker;
