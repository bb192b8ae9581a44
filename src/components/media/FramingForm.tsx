import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, View} from 'react-native';
import type {FramingOptions, FramingRequest} from '../../lib/api/generatedApi';
import {
  computeImageBounds,
  findNearestPreset,
  getAspectRatio,
} from '../../lib/helpers/framing';
import Button from '../ui/Button';
import SegmentedControl from '../ui/SegmentedControl';

// Fits a phone that is 320 points wide.
const PREVIEW_AREA = {width: 264, height: 236};
const MODES = ['crop', 'pad'] as const;

interface FramingFormProps {
  options: FramingOptions;
  isSaving: boolean;
  onApply: (framing: FramingRequest) => void;
}

const FramingForm: React.FC<FramingFormProps> = ({
  options,
  isSaving,
  onApply,
}) => {
  const {t} = useTranslation('media');
  const original = {
    width: options.originalWidth,
    height: options.originalHeight,
  };
  const nearestPreset = findNearestPreset(options.presets, original);
  const [ratio, setRatio] = useState(nearestPreset.ratio);
  const [mode, setMode] = useState<FramingRequest['mode']>('crop');
  const [position, setPosition] = useState(0.5);
  const preset =
    options.presets.find(other => other.ratio === ratio) ?? nearestPreset;
  const {width, height} = computeImageBounds(preset, PREVIEW_AREA, {
    mode: 'pad',
  });
  const isTooWide = getAspectRatio(original) > getAspectRatio(preset);

  return (
    <>
      <View className="h-[260px] items-center justify-center rounded-card bg-border">
        <View className="overflow-hidden bg-white" style={{width, height}}>
          <Image
            source={{uri: options.originalUrl}}
            alt={t('framing.preview')}
            className="absolute"
            style={computeImageBounds(
              original,
              {width, height},
              {mode, position},
            )}
          />
        </View>
      </View>
      <SegmentedControl
        label={t('framing.ratio')}
        options={options.presets.map(other => ({
          value: other.ratio,
          label: other.name,
        }))}
        value={ratio}
        onChange={setRatio}
      />
      <SegmentedControl
        label={t('framing.title')}
        options={MODES.map(value => ({
          value,
          label: t(`framing.modes.${value}`),
        }))}
        value={mode}
        onChange={setMode}
      />
      <SegmentedControl
        label={t('framing.position')}
        options={[
          {value: 0, label: t(isTooWide ? 'framing.left' : 'framing.top')},
          {value: 0.5, label: t('framing.center')},
          {value: 1, label: t(isTooWide ? 'framing.right' : 'framing.bottom')},
        ]}
        value={position}
        isDisabled={mode === 'pad'}
        onChange={setPosition}
      />
      <Button
        label={t('framing.apply')}
        isLoading={isSaving}
        onPress={() => onApply({ratio, mode, position})}
      />
    </>
  );
};

export default FramingForm;
