import { useTranslation } from 'react-i18next';

import { useFormatter } from './use-formatter';

const MAX_LISTED_COUNT = 3;

/** Names the buildings that a notice or broadcast is addressed to. An empty list is the whole complex. */
export function useAudienceLabel(): (buildings: string[]) => string {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return (buildings) => {
    if (buildings.length === 0) return t('notices.wholeComplex');
    const names = buildings
      .slice(0, MAX_LISTED_COUNT)
      .map((building) => formatter.formatBuilding(building))
      .join(', ');
    const otherCount = buildings.length - MAX_LISTED_COUNT;
    return otherCount > 0 ? t('notices.moreBuildings', { names, otherCount }) : names;
  };
}
