/** Receives the finished share of a long task, from 0 to 1. */
export type ProgressListener = (ratio: number) => void;
