import {screen, userEvent} from '@testing-library/react-native';
import {buildBrand} from '../../../dev/testing/builders';
import {renderScreen} from '../../../dev/testing/renderScreen';
import type {Brand} from '../../lib/api/generatedApi';
import BrandFilter from './BrandFilter';

const OTHER_BRANDS = [
  buildBrand(),
  buildBrand({id: 'brand-2', name: 'Kaffeehaus'}),
];
const STUDIO = buildBrand({id: 'brand-3', name: 'Studio Elf'});

const selectStudioAndRestart = async (studioAfterRestart: Brand) => {
  const {runtime} = await renderScreen(<BrandFilter />, {
    brands: [...OTHER_BRANDS, STUDIO],
  });
  await userEvent.press(screen.getByRole('radio', {name: STUDIO.name}));
  await renderScreen(<BrandFilter />, {
    brands: [...OTHER_BRANDS, studioAfterRestart],
    storage: runtime.device.storage,
  });
};

it('keeps the selected brand after a restart', async () => {
  await selectStudioAndRestart(STUDIO);

  expect(screen.getByRole('radio', {name: STUDIO.name})).toBeChecked();
});

it('selects all brands once the selected one is archived', async () => {
  await selectStudioAndRestart({...STUDIO, isArchived: true});

  expect(screen.getByRole('radio', {name: 'All brands'})).toBeChecked();
});

it('offers more than three brands in a sheet', async () => {
  await renderScreen(<BrandFilter />, {
    brands: [
      ...OTHER_BRANDS,
      STUDIO,
      buildBrand({id: 'brand-4', name: 'Pékség'}),
    ],
  });

  await userEvent.press(
    screen.getByRole('button', {name: 'Brand: All brands'}),
  );
  await userEvent.press(screen.getByRole('radio', {name: 'Pékség'}));

  expect(
    await screen.findByRole('button', {name: 'Brand: Pékség'}),
  ).toBeOnTheScreen();
});
