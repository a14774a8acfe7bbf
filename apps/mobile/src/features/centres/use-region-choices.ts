import { type Region, regionNames, regions } from '@city-gas/rules/regions';
import { useLanguage } from '../../i18n/language';
import type { Choice } from '../../ui/radio-group';

export function useRegionChoices(): Choice<Region>[] {
  const language = useLanguage();
  return regions.map((value) => ({ value, label: regionNames[value][language] }));
}
