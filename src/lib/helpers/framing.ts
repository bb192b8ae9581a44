import type {FramingRequest} from '../api/generatedApi';

interface Size {
  width: number;
  height: number;
}

export const getAspectRatio = ({width, height}: Size): number => width / height;

/** Returns the one of `presets` that cuts the least off `image`. */
export const findNearestPreset = <Preset extends Size>(
  presets: readonly Preset[],
  image: Size,
): Preset => {
  const computeDistance = (preset: Preset) =>
    Math.abs(Math.log(getAspectRatio(preset) / getAspectRatio(image)));
  return [...presets].sort(
    (first, second) => computeDistance(first) - computeDistance(second),
  )[0];
};

/** Returns where the server puts `image` within `frame`. */
export const computeImageBounds = (
  image: Size,
  frame: Size,
  {mode, position = 0.5}: Omit<FramingRequest, 'ratio'>,
): Size & {left: number; top: number} => {
  const scales = [frame.width / image.width, frame.height / image.height];
  const scale = mode === 'crop' ? Math.max(...scales) : Math.min(...scales);
  const alignment = mode === 'crop' ? position : 0.5;
  const [width, height] = [image.width * scale, image.height * scale];
  return {
    width,
    height,
    left: (frame.width - width) * alignment,
    top: (frame.height - height) * alignment,
  };
};
