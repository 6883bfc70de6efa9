interface ReleaseFile {
  url: string;
  /** Null where the name holds it. */
  revision: string | null;
}

/** The files of one build, which scripts/buildOffline.ts writes into the service worker. */
export interface Release {
  /** The page that starts the app. */
  shell: string;
  /** Stored when the release is installed. */
  app: ReleaseFile[];
  /** The reader's large files, each stored when it is first asked for. */
  reader: ReleaseFile[];
}
