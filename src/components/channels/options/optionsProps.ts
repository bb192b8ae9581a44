import type {
  Blocker,
  Channel,
  Media,
  NetworkOptionsRequest,
} from '../../../lib/api/generatedApi';

/** The props that every network's options component takes. */
export interface NetworkOptionsProps {
  channel: Channel;
  media: Media[];
  value: NetworkOptionsRequest;
  onChange: (value: NetworkOptionsRequest) => void;
  /** Those about an option are shown as the error of its field. */
  blockers?: readonly Blocker[];
  isDisabled?: boolean;
}
