import type { PromoInput } from './promo';
import type { EarningRule } from './terms';

/** What a member of an audience is given. `collect` is a voucher that they take themselves. */
export const TREATS = ['collect', 'bonus', 'multiplier', 'voucher'] as const;
export type Treat = (typeof TREATS)[number];

export const USUAL_RULES = {
  collect: null,
  multiplier: { kind: 'multiplier', times: 2 },
  bonus: { kind: 'bonus', points: 50 },
  voucher: { kind: 'voucher', spendIdr: 500_000 },
} satisfies Record<Treat, EarningRule | null>;

const ONCE = { ...USUAL_RULES.bonus, maxPointsPerMember: USUAL_RULES.bonus.points };

/** Where the editor starts: the days that such a promo usually runs, and what sets it apart. */
export const RECIPES = {
  collect: { days: 14 },
  multiplier: { days: 14, earning: USUAL_RULES.multiplier },
  bonus: { days: 14, earning: USUAL_RULES.bonus },
  voucher: { days: 30, earning: USUAL_RULES.voucher },
  birthday: { days: 364, audience: { birthMonth: true } },
  welcome: { days: 90, audience: { joinedWithinDays: 30 }, earning: ONCE },
  winBack: { days: 30, audience: { lapsedDays: 60 }, earning: ONCE },
} satisfies Record<string, Pick<PromoInput, 'earning' | 'audience'> & { days: number }>;
export type Recipe = keyof typeof RECIPES;

export const treatOf = ({ earning }: Pick<PromoInput, 'earning'>): Treat => earning?.kind ?? 'collect';

export function recipeOf(promo: Pick<PromoInput, 'earning' | 'audience'>): Recipe {
  const { birthMonth, joinedWithinDays, lapsedDays } = promo.audience ?? {};
  return birthMonth ? 'birthday' : joinedWithinDays ? 'welcome' : lapsedDays ? 'winBack' : treatOf(promo);
}
