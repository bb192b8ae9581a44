import {faCheck} from '@fortawesome/free-solid-svg-icons/faCheck';
import {faImage} from '@fortawesome/free-solid-svg-icons/faImage';
import {faLink} from '@fortawesome/free-solid-svg-icons/faLink';
import {faPaperPlane} from '@fortawesome/free-solid-svg-icons/faPaperPlane';
import {faPen} from '@fortawesome/free-solid-svg-icons/faPen';
import {faReply} from '@fortawesome/free-solid-svg-icons/faReply';

export const ACTION_ICONS = {
  approve: faCheck,
  submit: faPaperPlane,
  request_changes: faReply,
  withdraw: faPen,
  send_review_link: faLink,
  add_text_card: faImage,
};
