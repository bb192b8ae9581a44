import React from 'react';
import {useTranslation} from 'react-i18next';
import DateTimePickerModal from 'react-native-modal-datetime-picker';
import {useThemeColors} from '../../styles/theme';
import type {DateTimePickerProps} from '../../types/device/core';
import {LOCAL_DATE_TIME_FORMAT} from '../helpers/dates';
import {moment} from '../helpers/moment';

const NativeDateTimePicker: React.FC<DateTimePickerProps> = ({
  mode,
  value,
  minimumValue,
  onConfirm,
  onCancel,
}) => {
  const {t, i18n} = useTranslation();
  const colors = useThemeColors();

  return (
    <DateTimePickerModal
      isVisible
      is24Hour
      mode={mode}
      locale={i18n.language === 'en' ? 'en-GB' : i18n.language}
      date={moment(value).toDate()}
      minimumDate={minimumValue ? moment(minimumValue).toDate() : undefined}
      buttonTextColorIOS={colors.primary}
      confirmTextIOS={t('actions.done')}
      cancelTextIOS={t('actions.cancel')}
      onConfirm={date => onConfirm(moment(date).format(LOCAL_DATE_TIME_FORMAT))}
      onCancel={onCancel}
    />
  );
};

export default NativeDateTimePicker;
