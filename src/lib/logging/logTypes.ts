import type { TiltAngles, TiltAxis } from '../tilt/tiltState';

// Every time in this file is in milliseconds since the Unix epoch.

/** Taken from every reading, not only the logged ones. Null if the session had no reading. */
export interface SessionExtremes {
  maxPitchDeg: number | null;
  minPitchDeg: number | null;
  maxRollDeg: number | null;
  minRollDeg: number | null;
}

export interface LogSession extends SessionExtremes {
  id: string;
  startedAtMs: number;
  /** The time of the last saved sample, until a normal stop replaces it with the stop time. */
  endedAtMs: number;
  intervalSec: number;
  sampleCount: number;
  /** A TiltMode, or any text in a restored session. */
  mode: string;
  /** The side that positive roll lowers. Null if a restored session does not say. */
  driverSide: 'left' | 'right' | null;
  /** Null if the session had no usable position. */
  distanceM: number | null;
}

export interface SessionListItem extends LogSession {
  /** The highest level among the session's episodes. Null if it has none. */
  worstLevel: LogEpisode['level'] | null;
}

/** `lat` and `lon` are both null or both numbers. */
export interface LoggedPosition {
  lat: number | null;
  lon: number | null;
}

export interface LogSample extends TiltAngles, LoggedPosition {
  /** Unique within its session. The recorder counts from 1; a restored id is kept as it is. */
  id: number | string;
  timeMs: number;
  gradePct: number;
  elevationM: number | null;
  headingDeg: number | null;
}

export interface IndexedSample extends LogSample {
  /** The sample's zero-based row in time order. */
  index: number;
}

/** A period beyond a warning limit. The angles and the position are those at its peak. */
export interface LogEpisode extends TiltAngles, LoggedPosition {
  /** Unique within its session. */
  id: number;
  axis: TiltAxis;
  /** The highest level reached. */
  level: 'warning' | 'danger';
  startedAtMs: number;
  endedAtMs: number;
  peakAtMs: number;
  elevationM: number | null;
}

export interface SessionRecords {
  session: LogSession;
  samples: LogSample[];
  episodes: LogEpisode[];
}

/** A real sample, chosen to represent its neighbors in the graph and the route. */
export interface OverviewPoint extends TiltAngles, LoggedPosition {
  /** The sample's zero-based row in time order. */
  index: number;
  timeMs: number;
}

export interface RoutePoint extends OverviewPoint {
  lat: number;
  lon: number;
}

export interface SessionDetail {
  session: LogSession;
  /** Thinned samples in time order, peaks included. A new segment starts after each gap. */
  graphSegments: OverviewPoint[][];
  /** The graph's points that have a position. A segment also ends where the position was lost. */
  routeSegments: RoutePoint[][];
  /** Oldest first. */
  episodes: LogEpisode[];
}
