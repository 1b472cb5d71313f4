export const TIMER_ROUTE_NAMES = { live: "LiveTimer", video: "VideoTimer" } as const;
