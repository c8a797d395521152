import { z } from 'zod';

import { LIMITS } from '../limits';
import { VALIDATION_MESSAGES } from '../messages/validationMessages';
import { districtField, latitudeField, longitudeField } from './common';
import { addIssue } from './issues';
import { createTextField } from './text';

/** Without `lat` and `lng`, the district's centre stands for the address. */
export const addressInputShape = {
  addressLine: createTextField(LIMITS.addressLineLength),
  district: districtField,
  lat: latitudeField.nullable().default(null),
  lng: longitudeField.nullable().default(null),
};

export const addressShape = {
  addressLine: z.string(),
  district: z.string(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
};

export function checkCoordinatePair(
  { lat, lng }: { lat: number | null; lng: number | null },
  context: z.RefinementCtx,
): void {
  if ((lat === null) !== (lng === null)) {
    addIssue(context, VALIDATION_MESSAGES.coordinatePair, lat === null ? 'lat' : 'lng');
  }
}
