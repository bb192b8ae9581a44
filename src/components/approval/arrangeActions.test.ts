import {arrangeActions} from './arrangeActions';

const DRAFT: Parameters<typeof arrangeActions>[0] = {
  status: 'draft',
  text: 'Three sketches, one survivor.',
  allowedActions: ['submit', 'approve', 'send_review_link'],
  blockers: [],
};

describe('arrangeActions', () => {
  it('offers a sole approver no Submit on a draft', () => {
    expect(arrangeActions(DRAFT, 1)).toEqual({
      primaryAction: 'approve',
      otherActions: ['send_review_link'],
    });
  });

  it('offers Submit when another member can approve', () => {
    expect(arrangeActions(DRAFT, 2).otherActions).toContain('submit');
  });

  it('lets a sole approver resubmit after a change request', () => {
    expect(
      arrangeActions({...DRAFT, status: 'changes_requested'}, 1).otherActions,
    ).toContain('submit');
  });

  it('makes Submit the only action of an editor', () => {
    expect(arrangeActions({...DRAFT, allowedActions: ['submit']}, 1)).toEqual({
      primaryAction: 'submit',
      otherActions: [],
    });
  });

  it('replaces Approve with the text card when an image is missing', () => {
    expect(
      arrangeActions(
        {...DRAFT, blockers: [{code: 'needs_image', details: {}}]},
        1,
      ).primaryAction,
    ).toBe('add_text_card');
  });

  it('offers no text card for a post without text', () => {
    expect(
      arrangeActions(
        {...DRAFT, text: '', blockers: [{code: 'needs_image', details: {}}]},
        1,
      ).primaryAction,
    ).toBe('approve');
  });
});
