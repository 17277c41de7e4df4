import { buildSite } from '../../../../dev/inMemoryServer/records';
import { layOutLabels } from './labelLayout';

const site = buildSite({ name: 'Riverside', lat: 30.6, lng: 119.7 });
const viewport = { center: site, zoom: 14, width: 360, height: 400 };

test('a label is below its pin', () => {
  expect(layOutLabels({ sites: [site], clusters: [], dots: [] }, viewport)).toEqual([
    { site, side: 'below' },
  ]);
});

test('a dot at the site moves the label above its pin', () => {
  expect(layOutLabels({ sites: [site], clusters: [], dots: [site] }, viewport)).toEqual([
    { site, side: 'above' },
  ]);
});

test('a label without a free side is omitted', () => {
  expect(layOutLabels({ sites: [site, site, site], clusters: [], dots: [] }, viewport)).toHaveLength(2);
});
