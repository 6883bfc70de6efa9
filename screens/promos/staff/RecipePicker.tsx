import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { Divider } from '../../../components/Divider';
import type { IconName } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { Screen } from '../../../components/Screen';
import { SectionHeader } from '../../../components/SectionHeader';
import type { Recipe } from '../../../domain/promos/recipes';

const ICONS: Record<Recipe, IconName> = {
  collect: 'confirmation-number',
  multiplier: 'trending-up',
  bonus: 'stars',
  voucher: 'shopping-bag',
  birthday: 'cake',
  welcome: 'waving-hand',
  winBack: 'replay',
};

export function RecipePicker({ onChoose }: { onChoose: (recipe: Recipe) => void }) {
  const { t } = useTranslation();
  return (
    <Screen>
      <SectionHeader title={t('promos.recipes.question')} />
      <Card isFlush>
        {(Object.keys(ICONS) as Recipe[]).map((recipe, index) => (
          <Fragment key={recipe}>
            {index > 0 && <Divider />}
            <ListRow
              icon={ICONS[recipe]}
              title={t(`promos.recipes.name.${recipe}`)}
              subtitle={t(`promos.recipes.example.${recipe}`)}
              onPress={() => onChoose(recipe)}
            />
          </Fragment>
        ))}
      </Card>
    </Screen>
  );
}
