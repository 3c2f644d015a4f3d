import {
  listMissingRequirements,
  listUncheckedPoints,
  MIN_OUTLINE_VERTEX_COUNT,
} from '../../core/completion';
import { listVisitPhotos } from '../../core/photos';
import { SITE_FIELDS } from '../../core/siteFields';
import { formatNumber } from '../../utils/numbers';
import { formatCount, formatList, joinDetails } from '../../utils/text';

const MAX_LISTED_POINT_COUNT = 6;

/**
 * Returns the steps toward Complete in the user's words, each with the screen that finishes it.
 *
 * @returns {{ screen: string, isDone: boolean, title: string, detail: string }[]}
 */
export function listCompletionSteps({ workOrder, treatmentType, draft }) {
  const missing = new Set(listMissingRequirements(workOrder, treatmentType));
  const steps = [
    describeSiteStep(workOrder, missing, draft),
    describePhotoStep(workOrder, missing),
  ];
  if (treatmentType.requiresPlan) {
    steps.push(describeOutlineStep(workOrder, missing));
  }
  if (treatmentType.requiresPlan || workOrder.points.length > 0) {
    steps.push(describePointStep(workOrder, missing));
  }
  if (treatmentType.requiresProduct) {
    steps.push(describeProductStep(workOrder, missing));
  }
  if (missing.has('clearance') || workOrder.clearedAt) {
    steps.push(describeClearanceStep(missing));
  }
  return steps;
}

function buildDoneStep(screen, title, detail) {
  return { screen, isDone: true, title, detail };
}

function buildMissingStep(screen, title, detail) {
  return { screen, isDone: false, title, detail };
}

function describeSiteStep({ siteData }, missing, draft) {
  const invalidLabels = Object.keys(draft).map(name => SITE_FIELDS[name].label);
  if (invalidLabels.length > 0) {
    return buildMissingStep(
      'Site',
      'Correct the site data',
      `Not valid yet: ${formatList(invalidLabels).toLowerCase()}`,
    );
  }
  if (missing.has('size')) {
    return buildMissingStep(
      'Site',
      'Enter the area or the volume',
      'Neither is filled in',
    );
  }
  const sizes = ['areaM2', 'volumeM3']
    .filter(name => siteData[name] !== null)
    .map(name => `${formatNumber(siteData[name])} ${SITE_FIELDS[name].unit}`);
  return buildDoneStep('Site', 'Area or volume', joinDetails(sizes));
}

function describePhotoStep({ photos }, missing) {
  if (missing.has('photo')) {
    return buildMissingStep(
      'Photos',
      'Add at least one photo',
      'No photos yet',
    );
  }
  return buildDoneStep(
    'Photos',
    'Photos',
    formatCount(listVisitPhotos(photos).length, 'photo'),
  );
}

function describeOutlineStep({ plan }, missing) {
  const cornerCount = plan?.outline.length ?? 0;
  if (missing.has('outline')) {
    const detail =
      cornerCount === 0
        ? 'No outline yet'
        : `It has ${formatCount(
            cornerCount,
            'corner',
          )} and needs at least ${MIN_OUTLINE_VERTEX_COUNT}`;
    return buildMissingStep('Plan', 'Draw the outline', detail);
  }
  return buildDoneStep(
    'Plan',
    'Plan',
    `Outline with ${formatCount(cornerCount, 'corner')}`,
  );
}

function describePointStep(workOrder, missing) {
  if (missing.has('point')) {
    return buildMissingStep(
      'Plan',
      'Add at least one point',
      'No points on the plan yet',
    );
  }
  if (missing.has('pointFindings')) {
    return buildMissingStep(
      'Pests',
      'Check every point',
      describeUncheckedPoints(workOrder),
    );
  }
  return buildDoneStep(
    'Pests',
    'Points',
    `${formatCount(workOrder.points.length, 'point')} checked`,
  );
}

function describeProductStep({ productApplications }, missing) {
  if (missing.has('product')) {
    return buildMissingStep(
      'TreatmentRecord',
      'Record the product',
      'No product recorded yet',
    );
  }
  return buildDoneStep(
    'TreatmentRecord',
    'Products',
    `${formatCount(productApplications.length, 'product')} recorded`,
  );
}

function describeClearanceStep(missing) {
  if (missing.has('clearance')) {
    return buildMissingStep(
      'TreatmentRecord',
      'Aerate and issue clearance',
      'The site is still under gas',
    );
  }
  return buildDoneStep('TreatmentRecord', 'Clearance', 'Cleared for entry');
}

function describeUncheckedPoints(workOrder) {
  const numbers = listUncheckedPoints(workOrder).map(point => point.order);
  if (numbers.length === 1) {
    return `Point ${numbers[0]} has no reading or pest`;
  }
  const subject =
    numbers.length > MAX_LISTED_POINT_COUNT
      ? `${numbers.length} points`
      : `Points ${formatList(numbers)}`;
  return `${subject} have no reading or pest`;
}
