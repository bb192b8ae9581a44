import type {IconDefinition} from '@fortawesome/fontawesome-svg-core';
import {faBan} from '@fortawesome/free-solid-svg-icons/faBan';
import {faPlane} from '@fortawesome/free-solid-svg-icons/faPlane';
import {faStar} from '@fortawesome/free-solid-svg-icons/faStar';
import type {UnavailableDate} from '../../lib/api/generatedApi';
import type {TextColor} from '../../styles/theme';

export const UNAVAILABLE_APPEARANCES: Record<
  UnavailableDate['kind'],
  {icon: IconDefinition; color: TextColor}
> = {
  holiday: {icon: faStar, color: 'warning'},
  travel: {icon: faPlane, color: 'travel'},
  blocked: {icon: faBan, color: 'textMuted'},
};
