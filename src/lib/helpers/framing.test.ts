import {computeImageBounds, findNearestPreset} from './framing';

const PORTRAIT = {width: 80, height: 100};
const SQUARE = {width: 100, height: 100};
const PANORAMA = {width: 400, height: 100};

it('finds the preset with the nearest ratio', () => {
  expect(
    findNearestPreset([SQUARE, PORTRAIT], {width: 1080, height: 1920}),
  ).toBe(PORTRAIT);
});

it('aligns a crop at position 1 with the far edge', () => {
  expect(
    computeImageBounds(PANORAMA, SQUARE, {mode: 'crop', position: 1}),
  ).toEqual({width: 400, height: 100, left: -300, top: 0});
});

it('centres a padded image at any position', () => {
  expect(
    computeImageBounds(PORTRAIT, SQUARE, {mode: 'pad', position: 1}),
  ).toEqual({width: 80, height: 100, left: 10, top: 0});
});
