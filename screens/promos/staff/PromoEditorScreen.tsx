import { ResourceView } from '../../../components/ResourceView';
import { Screen } from '../../../components/Screen';
import { RECIPES } from '../../../domain/promos/recipes';
import { useNow } from '../../../hooks/device/useNow';
import { useMall } from '../../../hooks/malls/useMall';
import { useWorkMall } from '../../../hooks/malls/useWorkMall';
import { useStaffPromo } from '../../../hooks/promos/useStaffPromos';
import type { ScreenProps } from '../../../navigation/types';
import { PromoEditor } from './PromoEditor';
import { blankPromo, copyOf, formValuesOf } from './promoForm';
import { RecipePicker } from './RecipePicker';

export function PromoEditorScreen({ route, navigation }: ScreenProps<'StaffPromoEditor'>) {
  const { id, copyId, recipe } = route.params ?? {};
  const resource = useStaffPromo(id ?? copyId);
  const workMall = useWorkMall();
  const { zoneOf } = useMall();
  const now = useNow();
  const promo = resource.data;
  if (promo && id) return <PromoEditor key={id} start={formValuesOf(promo)} promo={promo} />;
  if (promo) return <PromoEditor key={`copy of ${promo.id}`} start={copyOf(promo, zoneOf(promo.mallIds[0]), now)} />;
  if (id ?? copyId) {
    return (
      <Screen>
        <ResourceView resource={resource}>{() => null}</ResourceView>
      </Screen>
    );
  }
  if (recipe && Object.keys(RECIPES).includes(recipe)) return <PromoEditor key={recipe} start={blankPromo(recipe, workMall, now)} />;
  return <RecipePicker onChoose={chosen => navigation.setParams({ recipe: chosen })} />;
}
