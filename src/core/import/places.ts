import { BrokenJson, OversizedJsonValue, streamJson } from '../jsonStream';
import type { TaskOptions } from '../task';
import { parseDate } from './dates';
import type { ImportPlan } from './model';
import { PlanBuilder } from './planBuilder';
import { brokenJson, otherJson } from './problems';
import type { TextFile } from './textFile';

const MAX_PLACE_LENGTH = 1024 * 1024;
/** Google's own remark, in the field that otherwise holds the user's. */
const NO_LOCATION = /^No location information is available/;

/** Google Takeout's "Saved Places" GeoJSON, old and new. */
export async function readPlaces(file: TextFile, options: TaskOptions): Promise<ImportPlan> {
  const builder = new PlanBuilder(file.name);
  let position = 0;
  try {
    for await (const features of streamJson(file.pieces(options), ['$.features.*'], MAX_PLACE_LENGTH)) {
      for (const { value } of features) addPlace(builder, value, (position += 1));
    }
  } catch (error) {
    if (error instanceof OversizedJsonValue) throw otherJson(file.name);
    throw error instanceof BrokenJson ? brokenJson(file.name) : error;
  }
  if (position === 0) throw otherJson(file.name);
  return builder.plan;
}

function addPlace(builder: PlanBuilder, feature: unknown, position: number): void {
  const properties = field(feature, 'properties');
  const location = field(properties, 'location');
  const address = text(location, 'address') || text(properties, 'address');
  const link = text(properties, 'googlemapsurl') || text(properties, 'url') || geoLink(field(feature, 'geometry'));
  const name =
    text(properties, 'title') ||
    text(location, 'name') ||
    text(location, 'businessname') ||
    text(properties, 'name') ||
    searchedFor(link) ||
    address;
  const notes = [text(properties, 'comment'), text(properties, 'description'), address];
  const description = notes.filter((note) => note && note !== name && !NO_LOCATION.test(note)).join('\n');
  const createdAt = parseDate(text(properties, 'date') || text(properties, 'published'));
  builder.addItem(builder.top, { name, description, link }, createdAt, () => `#${position} ${name}`.trim());
}

/** The two generations spell their keys as "Google Maps URL" and as "google_maps_url". */
function field(object: unknown, key: string): unknown {
  if (typeof object !== 'object' || object === null) return undefined;
  return Object.entries(object).find(([name]) => name.replace(/[ _]/g, '').toLowerCase() === key)?.[1];
}

function text(object: unknown, key: string): string {
  const value = field(object, key);
  return typeof value === 'string' ? value.trim() : '';
}

function searchedFor(link: string): string {
  const query = /[?&](q=[^&#]*)/.exec(link);
  return query ? (new URLSearchParams(query[1]).get('q') ?? '') : '';
}

function geoLink(geometry: unknown): string {
  const point = field(geometry, 'coordinates');
  const [longitude, latitude]: unknown[] = Array.isArray(point) ? point : [];
  const known = typeof longitude === 'number' && typeof latitude === 'number' && (longitude !== 0 || latitude !== 0);
  return known ? `geo:${latitude},${longitude}` : '';
}
