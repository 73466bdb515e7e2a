import XmlBuilder from 'fast-xml-builder';

import type { LogEpisode, LogSample } from '../logging/logTypes';
import type { Positioned } from '../logging/sampleGaps';
import { getAxisAngleDeg } from '../tilt/tiltState';
import { formatDecimal, formatIsoTime } from './exportFile';

const LEVEL_LABELS = { warning: 'Warning', danger: 'Danger' };

type XmlElement = Record<string, unknown>;

/** An element whose value is undefined is omitted. GPX fixes the order of child elements. */
function formatElements(elements: XmlElement): string {
  return `${new XmlBuilder({ ignoreAttributes: false }).build(elements)}\n`;
}

function formatOptionalDecimal(value: number | null): string | undefined {
  return value === null ? undefined : formatDecimal(value);
}

function toPointElement(point: Positioned<LogSample | LogEpisode>, timeMs: number): XmlElement {
  return {
    '@_lat': formatDecimal(point.lat),
    // GPX longitudes exclude +180.
    '@_lon': formatDecimal(point.lon === 180 ? -180 : point.lon),
    ele: formatOptionalDecimal(point.elevationM),
    time: formatIsoTime(timeMs),
  };
}

export function formatMetadata(name: string, timeMs: number): string {
  return formatElements({ metadata: { name, time: formatIsoTime(timeMs) } });
}

export function formatTrackName(name: string): string {
  return formatElements({ name });
}

export function formatWaypoints(episodes: Positioned<LogEpisode>[]): string {
  return formatElements({
    wpt: episodes.map((episode) => ({
      ...toPointElement(episode, episode.peakAtMs),
      name: `${LEVEL_LABELS[episode.level]}: ${episode.axis} ${getAxisAngleDeg(episode, episode.axis).toFixed(1)}°`,
      type: episode.level,
    })),
  });
}

export function formatTrackPoints(samples: Positioned<LogSample>[]): string {
  return formatElements({
    trkpt: samples.map((sample) => ({
      ...toPointElement(sample, sample.timeMs),
      extensions: {
        'sidehill:pitch': formatDecimal(sample.pitchDeg),
        'sidehill:roll': formatDecimal(sample.rollDeg),
        'sidehill:heading': formatOptionalDecimal(sample.headingDeg),
      },
    })),
  });
}
