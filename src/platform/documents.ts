export interface PickedFile {
  name: string;
  /** `null` when the file's provider does not report it. */
  byteCount: number | null;
  /** The value for a multipart `file` field. It can be sent repeatedly. */
  formPart: Blob;
}

export interface DownloadResponse {
  status: number;
  headers: Record<string, string>;
  /** The URI of the stored file for status 200, and the response's text for any other. */
  body: string;
}

export interface SharedFile {
  uri: string;
  /** The name under which the receiving app sees the file. */
  fileName: string;
  mimeType: string;
}

/** In points, at 72 per inch. */
export interface PageLayout {
  width: number;
  height: number;
  margin: number;
}

export interface PdfRequest {
  /** A complete document, whose `@page` rule matches `page`. */
  html: string;
  fileName: string;
  page: PageLayout;
}

export interface DocumentService {
  /** Lets the user choose a file of any type. Resolves to `null` when they cancel. */
  pickFile(): Promise<PickedFile | null>;
  /** Streams the response to a temporary file. Rejects when no complete response arrives. */
  downloadFile(url: string, headers: Record<string, string>): Promise<DownloadResponse>;
  /** Opens the share sheet for a downloaded file. */
  shareFile(file: SharedFile): Promise<void>;
  sharePdf(request: PdfRequest): Promise<void>;
}
