/** Durable files of media that is not uploaded yet. Store names, not URIs: an update moves iOS's directory. */
export interface MediaFileStore {
  /** Copies the file at `uri` and returns its size in bytes. */
  saveFile(uri: string, fileName: string): Promise<number>;
  getFileUri(fileName: string): Promise<string>;
  /** Adds the file to a multipart request body. Rejects if the file is missing. */
  appendToForm(form: FormData, partName: string, fileName: string): Promise<void>;
  /** Resolves also if the file is missing. */
  deleteFile(fileName: string): Promise<void>;
}
