import { useErrorMessages } from '../../libs/errors';
import {
  createPassportSchema,
  EMPTY_PASSPORT,
  getLastFlightDate,
  listAgeGroups,
  type PassportRules,
  type PassportValues,
} from '../../libs/passports';
import { useAppSelector, useToday } from '../../store/hooks';
import type {
  Offer,
  PassportInput,
  TripRequest,
} from '../../types/api.generated';

export interface Traveller {
  index: number;
  rules: PassportRules;
  draft: PassportValues;
  /** The normalized draft, if it is valid for the offer. */
  passport: PassportInput | undefined;
}

/** Returns the request's travellers, each with their passport draft checked against `offer`. */
export function useTravellers(
  tripRequest: TripRequest,
  offer: Offer,
): Traveller[] {
  const { getFieldMessage } = useErrorMessages();
  const today = useToday();
  const drafts =
    useAppSelector(state => state.passportDrafts[tripRequest.id]) ?? [];
  // A party usually shares the first traveller's nationality.
  const nationality = drafts[0]?.nationality ?? '';
  const emptyDraft = {
    ...EMPTY_PASSPORT,
    nationality,
    issuingCountry: nationality,
  };

  return listAgeGroups(tripRequest).map((ageGroup, index) => {
    const rules = {
      ageGroup,
      today,
      lastFlightDate: getLastFlightDate(offer),
      otherPassports: drafts.slice(0, index),
    };
    const draft = drafts[index] ?? emptyDraft;
    const schema = createPassportSchema(rules, getFieldMessage);
    return { index, rules, draft, passport: schema.safeParse(draft).data };
  });
}
