import { categories, type Category } from '@incident/core/records/incident';
import { StyleSheet } from 'react-native';
import { useLargeText } from '../../hooks/useLargeText';
import { useText } from '../../i18n/useText';
import { colors, radius, size, space } from '../../theme';
import { AppText } from '../kit/AppText';
import { Field } from '../kit/Field';
import { Icon, type IconName } from '../kit/Icon';
import { Row } from '../kit/Row';
import { Touchable } from '../kit/Touchable';

type Props = { value: Category | undefined; onChange: (category: Category) => void; error?: string };

const icons: Record<Category, IconName> = {
  safety: 'warning-outline',
  health: 'medkit-outline',
  environment: 'leaf-outline',
  equipment_damage: 'construct-outline',
  property_damage: 'business-outline',
};

export function CategoryTiles({ value, onChange, error }: Props) {
  const label = useText('report')('category');
  const words = useText('vocabulary');
  const stacked = useLargeText();
  return (
    <Field label={label} error={error}>
      <Row wrap role="radiogroup" aria-label={label} align="stretch">
        {categories.map((category) => {
          const chosen = category === value;
          const isDamage = category.endsWith('_damage');
          return (
            <Touchable
              key={category}
              role="radio"
              aria-checked={chosen}
              onPress={() => onChange(category)}
              style={[
                styles.tile,
                (isDamage || stacked) && styles.damage,
                stacked && styles.ownLine,
                chosen && styles.chosen,
              ]}
            >
              <Icon name={icons[category]} color={chosen ? colors.onPrimary : colors.heading} />
              <AppText variant="label" color={chosen ? 'onPrimary' : 'heading'} style={styles.label}>
                {words(`category.${category}`)}
              </AppText>
            </Touchable>
          );
        })}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  // Tiles take the width of their words, so large text wraps to more rows and is never cut.
  tile: {
    flexGrow: 1,
    minWidth: '22%',
    minHeight: size.button,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xxs,
    paddingHorizontal: space.xs,
    paddingVertical: space.xs,
    borderRadius: radius.field,
    borderWidth: size.hairline,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.field,
  },
  damage: {
    flexBasis: '45%',
    minWidth: size.wordTile,
    flexDirection: 'row',
    gap: space.sm,
    paddingHorizontal: space.sm,
  },
  ownLine: { flexBasis: '100%' },
  chosen: { backgroundColor: colors.primary, borderColor: colors.primary },
  label: { flexShrink: 1 },
});
