import {arrangeActions} from './arrangeActions';

const DRAFT: Parameters<typeof arrangeActions>[0] = {
  status: 'draft',
  text: 'Three sketches, one survivor.',
  allowedActions: ['submit', 'approve', 'send_review_link'],
  blockers: [],
};
const SCHEDULED_POST: typeof DRAFT = {
  ...DRAFT,
  status: 'scheduled',
  allowedActions: ['request_changes'],
};

describe('arrangeActions', () => {
  it('offers a sole approver no Submit on a draft', () => {
    expect(arrangeActions(DRAFT, ['owner'])).toEqual({
      primaryAction: 'approve',
      otherActions: ['send_review_link'],
    });
  });

  it('offers Submit when another member can approve', () => {
    expect(arrangeActions(DRAFT, ['owner', 'approver']).otherActions).toContain(
      'submit',
    );
  });

  it('lets a sole approver resubmit after a change request', () => {
    expect(
      arrangeActions({...DRAFT, status: 'changes_requested'}, ['owner'])
        .otherActions,
    ).toContain('submit');
  });

  it('lets a sole member withdraw a post instead of requesting changes', () => {
    expect(arrangeActions(SCHEDULED_POST, ['owner']).otherActions).toEqual([
      'withdraw',
    ]);
  });

  it('offers Request changes in a team', () => {
    expect(
      arrangeActions(SCHEDULED_POST, ['owner', 'editor']).otherActions,
    ).toEqual(['request_changes']);
  });

  it('makes Submit the only action of an editor', () => {
    expect(
      arrangeActions({...DRAFT, allowedActions: ['submit']}, [
        'owner',
        'editor',
      ]),
    ).toEqual({
      primaryAction: 'submit',
      otherActions: [],
    });
  });

  it('replaces Approve with the text card when an image is missing', () => {
    expect(
      arrangeActions(
        {...DRAFT, blockers: [{code: 'needs_image', details: {}}]},
        ['owner'],
      ).primaryAction,
    ).toBe('add_text_card');
  });

  it('offers no text card for a post without text', () => {
    expect(
      arrangeActions(
        {...DRAFT, text: '', blockers: [{code: 'needs_image', details: {}}]},
        ['owner'],
      ).primaryAction,
    ).toBe('approve');
  });
});
