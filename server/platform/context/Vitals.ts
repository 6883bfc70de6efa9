/** What a process knows of the machine that it runs on. */
export interface Vitals {
  /** How far the machine's clock is ahead of `now()`. Zero while it is believed. */
  clockJumpMs(): number;
  /** On the fullest disk that holds our data, where there is one. */
  freeBytes(): number | undefined;
  /** Only the reserve is left, or a write has found no room. */
  isDiskFull(): boolean;
}
