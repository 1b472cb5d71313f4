export type PlaybackFailure =
  "outsideGrant" | "slowMotion" | "notDownloaded" | "unsupportedFormat" | "unreadable";

/** expo-video gives these failures no code. The texts are in its `URL+MediaLibraryAssets.swift`. */
const FAILURES_BY_MESSAGE: [messagePart: string, failure: PlaybackFailure][] = [
  ["is not a valid PHAsset URL", "outsideGrant"],
  ["Failed to request a usable AVAsset", "slowMotion"],
  ["Failed to request an AVAsset", "notDownloaded"],
];

export function classifyLoadError(error: unknown): PlaybackFailure {
  const message = String(error);
  return FAILURES_BY_MESSAGE.find(([part]) => message.includes(part))?.[1] ?? "unreadable";
}
