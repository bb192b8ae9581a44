import {splitAtFold} from './fold';

describe('splitAtFold', () => {
  it('hides nothing of a short text', () => {
    expect(splitAtFold('One page.', 20).hiddenText).toBe('');
  });

  it('folds before the word that crosses the fold length', () => {
    expect(splitAtFold('One page is enough', 14)).toEqual({
      visibleText: 'One page is',
      hiddenText: 'enough',
    });
  });

  it('folds after the third line', () => {
    expect(splitAtFold('One\n\nTwo\nThree', 140).hiddenText).toBe('Three');
  });

  it('does not split a surrogate pair', () => {
    expect(splitAtFold('🚀🚀🚀🚀', 3).hiddenText).toBe('🚀');
  });
});
