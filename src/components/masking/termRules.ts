import type {SensitiveTerm} from '../../lib/api/generatedApi';

export type TermRule = SensitiveTerm['rule'];

export const TERM_RULES: readonly TermRule[] = ['always_hide', 'never_hide'];
