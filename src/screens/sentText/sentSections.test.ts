import {parseSentSections} from './sentSections';

it('lists the material first and omits codes and dates', () => {
  const sentText = JSON.stringify({
    brand: {
      name: 'Nordlicht',
      language: 'en',
      audience: '',
      topics: ['Pricing'],
    },
    publication_date: '2027-01-11',
    material: {kind: 'idea', text: '[CLIENT] signed.'},
  });

  expect(parseSentSections(sentText)).toEqual([
    {name: 'material', texts: ['[CLIENT] signed.']},
    {name: 'brand', texts: ['Nordlicht', 'Pricing']},
  ]);
});

it('keeps the texts of an unknown field', () => {
  expect(parseSentSections('{"new_field": [{"text": "Hello"}]}')).toEqual([
    {name: 'other', texts: ['Hello']},
  ]);
});
