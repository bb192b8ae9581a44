import {buildPost} from '../../../dev/testing/postBuilders';
import type {PostChangesRequest} from '../api/generatedApi';
import {AUTOSAVE_DELAY_MS, PostAutosave} from './PostAutosave';

const NETWORK_ERROR = {code: 'network_error', details: {}};

const buildConflict = (text: string) => ({
  code: 'revision_conflict',
  details: {revision: 2, text},
});

const createAutosave = () => {
  const saveChanges = jest.fn(
    async ({baseRevision, text}: PostChangesRequest) =>
      buildPost({revision: baseRevision + 1, text}),
  );
  const autosave = new PostAutosave(buildPost({text: 'Original'}), saveChanges);
  const listSaves = () =>
    saveChanges.mock.calls.map(([{baseRevision, text}]) => [
      baseRevision,
      text,
    ]);
  return {autosave, saveChanges, listSaves};
};

beforeEach(() => jest.useFakeTimers());

describe('PostAutosave', () => {
  it('saves once after a pause in typing', async () => {
    const {autosave, listSaves} = createAutosave();

    autosave.editContent({text: 'A'});
    autosave.editContent({text: 'AB'});
    await jest.advanceTimersByTimeAsync(AUTOSAVE_DELAY_MS);

    expect(listSaves()).toEqual([[1, 'AB']]);
  });

  it('saves text that is typed during a request on top of its revision', async () => {
    const {autosave, listSaves} = createAutosave();
    autosave.editContent({text: 'A'});

    const pendingSave = autosave.saveEdits();
    autosave.editContent({text: 'AB'});
    await pendingSave;

    expect(listSaves()).toEqual([
      [1, 'A'],
      [2, 'AB'],
    ]);
  });

  it('keeps the text when saving fails', async () => {
    const {autosave, saveChanges} = createAutosave();
    saveChanges.mockRejectedValueOnce(NETWORK_ERROR);
    autosave.editContent({text: 'Mine'});

    expect(await autosave.flushEdits()).toBeNull();
    expect(autosave.getState()).toMatchObject({
      text: 'Mine',
      isSaved: false,
      error: NETWORK_ERROR,
    });
  });

  it('shows a newer revision while there are no edits', () => {
    const {autosave} = createAutosave();

    autosave.receivePost(buildPost({revision: 2, text: 'Theirs'}));

    expect(autosave.getState().text).toBe('Theirs');
  });

  it('ignores an older revision that arrives late', async () => {
    const {autosave} = createAutosave();
    autosave.editContent({text: 'Mine'});
    await autosave.saveEdits();

    autosave.receivePost(buildPost({revision: 1, text: 'Original'}));

    expect(await autosave.flushEdits()).toMatchObject({
      revision: 2,
      text: 'Mine',
    });
  });

  it('does not base unsaved edits on a revision that arrived after them', async () => {
    const {autosave, listSaves} = createAutosave();
    autosave.editContent({text: 'Mine'});

    autosave.receivePost(buildPost({revision: 2, text: 'Theirs'}));
    await autosave.saveEdits();

    expect(listSaves()).toEqual([[1, 'Mine']]);
  });

  it('holds both texts of a conflict', async () => {
    const {autosave, saveChanges} = createAutosave();
    saveChanges.mockRejectedValueOnce(buildConflict('Theirs'));
    autosave.editContent({text: 'Mine'});

    await autosave.saveEdits();

    expect(autosave.getState()).toMatchObject({
      text: 'Mine',
      conflict: {text: 'Theirs'},
    });
  });

  it('saves the chosen text on top of the conflicting revision', async () => {
    const {autosave, saveChanges, listSaves} = createAutosave();
    saveChanges.mockRejectedValueOnce(buildConflict('Theirs'));
    autosave.editContent({text: 'Mine'});
    await autosave.saveEdits();

    autosave.resolveConflict('Mine');

    expect(listSaves().at(-1)).toEqual([2, 'Mine']);
  });

  it('reports no conflict with its own save whose response was lost', async () => {
    const {autosave, saveChanges} = createAutosave();
    saveChanges
      .mockRejectedValueOnce(NETWORK_ERROR)
      .mockRejectedValueOnce(buildConflict('A'));
    autosave.editContent({text: 'A'});
    await autosave.saveEdits();

    autosave.editContent({text: 'AB'});

    expect(await autosave.flushEdits()).toMatchObject({
      revision: 3,
      text: 'AB',
    });
  });

  it('merges a revision with the same text, but holds back the waiting action', async () => {
    const {autosave, saveChanges} = createAutosave();
    saveChanges.mockRejectedValueOnce(buildConflict('Original'));
    autosave.editContent({text: 'Mine'});

    expect(await autosave.flushEdits()).toBeNull();
    expect(autosave.getState()).toMatchObject({text: 'Mine', isSaved: true});
  });

  it('shows the parameters that the server added to a link only after a flush', async () => {
    const {autosave, saveChanges} = createAutosave();
    saveChanges.mockResolvedValueOnce(
      buildPost({revision: 2, text: 'link?utm'}),
    );
    autosave.editContent({text: 'link'});

    await autosave.saveEdits();
    const textWhileTyping = autosave.getState().text;
    await autosave.flushEdits();

    expect([textWhileTyping, autosave.getState().text]).toEqual([
      'link',
      'link?utm',
    ]);
  });
});
