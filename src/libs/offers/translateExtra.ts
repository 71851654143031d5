import { LOCALES, type Locale } from '../i18n/locale';
import { resources } from '../i18n/resources';

type ExtraName = keyof typeof resources.en.offerEditor.extras;

const EXTRA_NAMES = Object.keys(resources.en.offerEditor.extras) as ExtraName[];

function getLabel(name: ExtraName, locale: Locale): string {
  return resources[locale].offerEditor.extras[name];
}

/**
 * An inclusion or exclusion is stored as text in the agent's language. Returns it in `locale` if
 * it is one of the editor's suggestions, and unchanged otherwise.
 */
export function translateExtra(text: string, locale: Locale): string {
  const matchingName = EXTRA_NAMES.find(name =>
    LOCALES.some(sourceLocale => getLabel(name, sourceLocale) === text),
  );
  return matchingName ? getLabel(matchingName, locale) : text;
}
