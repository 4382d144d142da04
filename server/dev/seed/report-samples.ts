import type { ReportTarget } from '../../src/reports/dto/report.dto.js';
import type { CoverScene } from '../../src/trips/dto/trip.dto.js';

export interface ReportSample {
  ageDays: number;
  title: string;
  conditions: string;
  species: string[];
  /** One photo is taken from the trip of each scene. */
  photoScenes: CoverScene[];
  bodyHtml: string;
  /** Empty for a draft. */
  targets: ReportTarget[];
  firstDayViews: number;
  isByGuide?: boolean;
}

const ALL_TARGETS: ReportTarget[] = ['feed', 'website', 'social'];

export const REPORT_SAMPLES: ReportSample[] = [
  {
    ageDays: 1,
    title: 'Tailing reds on the morning low',
    conditions: 'Clear, 72°',
    species: ['Redfish', 'Snook'],
    photoScenes: ['redfish', 'sunrise'],
    targets: ALL_TARGETS,
    firstDayViews: 34,
    bodyHtml:
      '<p>Light wind and a falling tide had fish pushing onto the grass by seven. We landed <strong>nine reds</strong>, the best at 29 inches, all on gold spoons.</p>' +
      '<p>They were in less than a foot of water and easy to spook. The casts that got eaten landed a rod length ahead of the tail and then <em>sat still</em> until the fish came to them.</p>' +
      '<h2>What worked</h2>' +
      '<ul><li><p>Quarter-ounce weedless gold spoons</p></li><li><p>Three feet of 20-pound fluorocarbon</p></li><li><p>Poling with the sun at our backs</p></li></ul>' +
      '<h2>The week ahead</h2>' +
      '<p>The low comes about fifty minutes later each day, so the same bite should run into late morning. Bring a jacket for the ride out.</p>',
  },
  {
    ageDays: 7,
    title: 'Snook are back under the lights',
    conditions: 'Outgoing tide, 74°',
    species: ['Snook', 'Tarpon'],
    photoScenes: ['dusk', 'dusk', 'sunrise'],
    targets: ALL_TARGETS,
    firstDayViews: 117,
    bodyHtml:
      '<p>Three warm nights in a row were all it took. Every dock light with moving water had snook stacked on its edge, and we released <strong>fourteen</strong> before nine.</p>' +
      '<p>Small white flies outfished live shrimp two to one. Cast up-current, past the light, and let the fly swing along the shadow line. The big ones hold just outside it, in the dark.</p>' +
      '<p>A twenty-pound tarpon ended the evening with four jumps and a bent hook.</p>',
  },
  {
    ageDays: 16,
    title: 'A limit of grouper by lunchtime',
    conditions: 'Seas 1 to 2 feet, blue water',
    species: ['Grouper', 'Snapper', 'Cobia'],
    photoScenes: ['offshore', 'offshore', 'sunrise'],
    targets: ALL_TARGETS,
    firstDayViews: 72,
    bodyHtml:
      '<p>The Gulf finally lay down, so we ran to the ledges in 110 feet. The first drop never reached the bottom. By noon all five anglers had their red grouper, up to <strong>18 pounds</strong>.</p>' +
      '<h2>How the day went</h2>' +
      '<ol><li><p>Pinfish from the traps at first light</p></li><li><p>Two long drifts over hard bottom for grouper</p></li><li><p>Anchored on a wreck for snapper</p></li></ol>' +
      '<p>A cobia followed the last snapper up, which is why a pitch rod is always rigged.</p>',
  },
  {
    ageDays: 33,
    title: 'A first fish, and then thirty more',
    conditions: 'Light chop, incoming tide',
    species: ['Trout', 'Ladyfish'],
    photoScenes: ['sunrise', 'redfish'],
    targets: ['feed', 'website'],
    firstDayViews: 48,
    isByGuide: true,
    bodyHtml:
      '<p>Our youngest angler of the year, age six, had never held a rod. Her popping cork went under on the second cast, and she spent the rest of the morning coaching her father.</p>' +
      '<p>Trout are thick over the grass in four feet of water, with ladyfish in between to keep everyone busy. If you have been waiting to bring the kids, <strong>this is the month</strong>.</p>',
  },
  {
    ageDays: 74,
    title: 'How to fish the day after a front',
    conditions: 'North wind 15, water 63°',
    species: ['Sheepshead', 'Redfish', 'Trout'],
    photoScenes: ['redfish'],
    targets: ['website'],
    firstDayViews: 41,
    bodyHtml:
      '<p>A north wind blows the water off the flats and the fish into the creeks. It looks like a day to stay home, and it is often our best of the week.</p>' +
      '<p>Start late, find a deep bend with a dark bottom, and fish a shrimp <em>half as fast</em> as feels right. We caught three species from one hole without lifting the anchor.</p>',
  },
  {
    ageDays: 210,
    title: 'Tarpon in the pass at last light',
    conditions: 'Full moon, 82°',
    species: ['Tarpon'],
    photoScenes: ['dusk', 'offshore'],
    targets: ALL_TARGETS,
    firstDayViews: 160,
    bodyHtml:
      '<p>The moon tide flushed crabs out of the harbor, and the tarpon were waiting. We jumped five and brought two to the boat, the larger about <strong>130 pounds</strong>.</p>' +
      '<p>Both stayed in the water for their photos and swam off strong.</p>',
  },
  {
    ageDays: 0,
    title: 'Trout on topwater at sunrise',
    conditions: 'Slick calm',
    species: ['Trout'],
    photoScenes: ['sunrise', 'redfish'],
    targets: [],
    firstDayViews: 0,
    bodyHtml:
      '<p>Mullet were showering along the bar before the sun was up. The first plug we threw got <strong>three strikes</strong> on one retrieve.</p>',
  },
];
