export interface DocumentsDevice {}
