import type { TipArticle } from '../../api/generated/api';
import type { Hazard } from '../../domain/hazards';
import { EVACUATION_ARTICLE_ID, GO_BAG_ARTICLE_ID } from '../../domain/tips';
import type { Tone } from '../../theme';
import { HAZARD_ICONS, type IconName } from '../../theme/icons';

const HAZARD_TONES: Record<Hazard, Tone> = {
  earthquake: 'warning',
  flood: 'info',
  hurricane: 'success',
  tornado: 'warning',
  storm: 'info',
  wildfire: 'danger',
  chemical: 'success',
  radiation: 'warning',
  civil_unrest: 'info',
  war: 'neutral',
  nuclear: 'warning',
  pandemic: 'success',
  terrorism: 'neutral',
};

const ARTICLE_ICONS: Record<string, IconName | undefined> = {
  [EVACUATION_ARTICLE_ID]: 'exit-run',
  [GO_BAG_ARTICLE_ID]: 'bag-checked',
};

export function getArticleAppearance({ id, hazard }: TipArticle): { icon: IconName; tone: Tone } {
  return hazard
    ? { icon: HAZARD_ICONS[hazard], tone: HAZARD_TONES[hazard] }
    : { icon: ARTICLE_ICONS[id] ?? 'lightbulb-outline', tone: 'success' };
}
