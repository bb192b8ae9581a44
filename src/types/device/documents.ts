export interface PickedDocument {
  /** Null if the file's provider does not report it. */
  byteCount: number | null;
  /** The value that `FormData.append` takes. */
  formPart: Blob;
}

export interface DocumentsDevice {
  documentPicker: {
    /** Resolves to null if the user cancels. */
    pickCsvOrZip: () => Promise<PickedDocument | null>;
  };
}
