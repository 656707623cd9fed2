/** Reports carry no free text, since an error's message can hold a student's name or notes. */
export type CrashReporter = {
  reportError(error: unknown): void;
  reportPlaybackFailure(audioKey: string): void;
};
