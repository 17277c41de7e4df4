import type { Site } from '../../../data/api/types';
import type { Coordinate } from '../../../domain/geography';
import { projectToScreen, type Viewport } from '../../../domain/viewport';
import { typeScale } from '../../theme/tokens';
import { LABEL_OFFSET, LABEL_SIZE } from './markers';

interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

// The drawn part of each marker, relative to its coordinate.
const PIN_BOX: Box = { left: -13, top: -38, right: 13, bottom: 0 };
const CLUSTER_BOX: Box = { left: -19, top: -19, right: 19, bottom: 19 };

/** Assumes full-width characters, which overestimates a Latin name. */
function estimateLabelBox(text: string): Box {
  const width = Math.min(LABEL_SIZE.width, text.length * typeScale.caption.fontSize);
  return {
    left: -width / 2,
    top: LABEL_OFFSET,
    right: width / 2,
    bottom: LABEL_OFFSET + typeScale.caption.lineHeight,
  };
}

function isOverlapping(first: Box, second: Box): boolean {
  return (
    first.left < second.right &&
    second.left < first.right &&
    first.top < second.bottom &&
    second.top < first.bottom
  );
}

/** Returns the sites whose label overlaps neither a marker nor an earlier label. */
export function selectLabeledSites(
  sites: readonly Site[],
  clusters: readonly Coordinate[],
  viewport: Viewport,
): Site[] {
  function translateBox({ left, top, right, bottom }: Box, coordinate: Coordinate): Box {
    const { x, y } = projectToScreen(viewport, coordinate);
    return { left: x + left, top: y + top, right: x + right, bottom: y + bottom };
  }
  const occupiedBoxes = [
    ...sites.map(site => translateBox(PIN_BOX, site)),
    ...clusters.map(cluster => translateBox(CLUSTER_BOX, cluster)),
  ];
  const labeledSites: Site[] = [];
  for (const site of sites) {
    const labelBox = translateBox(estimateLabelBox(site.name), site);
    if (!occupiedBoxes.some(box => isOverlapping(box, labelBox))) {
      occupiedBoxes.push(labelBox);
      labeledSites.push(site);
    }
  }
  return labeledSites;
}
