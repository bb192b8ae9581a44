export interface DictationDevice {}
