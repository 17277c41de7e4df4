import type { Site } from '../../../data/api/types';
import type { Coordinate } from '../../../domain/geography';
import { projectToScreen, type Viewport } from '../../../domain/viewport';
import { typeScale } from '../../theme/tokens';
import { LABEL_OFFSETS, LABEL_SIZE, type LabelSide } from './markers';

interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

// The drawn part of each marker, relative to its coordinate.
const PIN_BOX: Box = { left: -13, top: -38, right: 13, bottom: 0 };
const CLUSTER_BOX: Box = { left: -19, top: -19, right: 19, bottom: 19 };
const DOT_BOX: Box = { left: -9, top: -9, right: 9, bottom: 9 };
// In order of preference.
const LABEL_SIDES: readonly LabelSide[] = ['below', 'above'];

/** Assumes full-width characters, which overestimates a Latin name. */
function estimateLabelBox(text: string, side: LabelSide): Box {
  const width = Math.min(LABEL_SIZE.width, text.length * typeScale.caption.fontSize);
  const top = LABEL_OFFSETS[side];
  return { left: -width / 2, top, right: width / 2, bottom: top + typeScale.caption.lineHeight };
}

function isOverlapping(first: Box, second: Box): boolean {
  return (
    first.left < second.right &&
    second.left < first.right &&
    first.top < second.bottom &&
    second.top < first.bottom
  );
}

interface VisibleMarkers {
  sites: readonly Site[];
  clusters: readonly Coordinate[];
  dots: readonly Coordinate[];
}

interface SiteLabel {
  site: Site;
  side: LabelSide;
}

/** Puts each label on the first side where it overlaps no marker or earlier label, or omits it. */
export function layOutLabels({ sites, clusters, dots }: VisibleMarkers, viewport: Viewport): SiteLabel[] {
  function translateBox({ left, top, right, bottom }: Box, coordinate: Coordinate): Box {
    const { x, y } = projectToScreen(viewport, coordinate);
    return { left: x + left, top: y + top, right: x + right, bottom: y + bottom };
  }
  const occupiedBoxes = [
    ...sites.map(site => translateBox(PIN_BOX, site)),
    ...clusters.map(cluster => translateBox(CLUSTER_BOX, cluster)),
    ...dots.map(dot => translateBox(DOT_BOX, dot)),
  ];
  const labels: SiteLabel[] = [];
  for (const site of sites) {
    const label = LABEL_SIDES.map(side => ({
      side,
      box: translateBox(estimateLabelBox(site.name, side), site),
    })).find(({ box }) => !occupiedBoxes.some(occupiedBox => isOverlapping(occupiedBox, box)));
    if (label) {
      occupiedBoxes.push(label.box);
      labels.push({ site, side: label.side });
    }
  }
  return labels;
}
