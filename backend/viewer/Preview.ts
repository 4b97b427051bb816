export interface PreviewPage {
  /** Signed, and good for ten minutes. */
  url: string;
  width: number;
  height: number;
}

/** The reply to `GET /view/:token`. */
export interface Preview {
  title: string;
  businessName: string;
  pages: PreviewPage[];
}
