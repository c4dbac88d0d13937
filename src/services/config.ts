export interface AppConfig {
  /** The API's address, without a trailing slash. */
  apiUrl: string;
}
