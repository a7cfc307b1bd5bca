import groupBy from 'lodash/groupBy';
import { Fragment, type ReactElement } from 'react';

import { ListGroup } from '@/components/lists/ListGroup';
import { SectionHeader } from '@/components/screen/SectionHeader';
import { SelectionRow } from '@/components/selection/SelectionRow';
import { ModalSheet, type SheetVisibilityProps } from '@/components/sheets/ModalSheet';
import type { Area, Direction } from '@/core/records/fields';
import { useTaxSettings } from '@/features/settings/presentation/useTaxSettings';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';

import { useTermTranslator } from './useTermTranslator';
import { listCategories } from '../domain/listCategories';

export interface CategoryOptionsProps {
  area: Area;
  /** The categories of this direction are listed first. */
  direction: Direction;
  value: string | null;
  /** Replaces "No category" as the label of the null value. */
  emptyLabel?: string;
}

interface CategorySheetProps extends CategoryOptionsProps, SheetVisibilityProps {
  /** Called after `onClose`. */
  onSelect: (categoryId: string | null) => void;
}

export function CategorySheet({
  isVisible,
  onClose,
  onSelect,
  ...optionsProps
}: CategorySheetProps): ReactElement {
  const { translate } = useLocalizer();

  function selectCategory(categoryId: string | null): void {
    onClose();
    onSelect(categoryId);
  }

  return (
    <ModalSheet isVisible={isVisible} onClose={onClose} title={translate('tax.category')}>
      <CategoryOptions {...optionsProps} onSelect={selectCategory} />
    </ModalSheet>
  );
}

function CategoryOptions({
  area,
  direction,
  value,
  emptyLabel,
  onSelect,
}: Omit<CategorySheetProps, keyof SheetVisibilityProps>): ReactElement {
  const { translate } = useLocalizer();
  const translateTerm = useTermTranslator();
  const { jurisdiction } = useTaxSettings();
  const categoriesByDirection = groupBy(listCategories(jurisdiction, area), 'direction');
  const directions: Direction[] = [direction, direction === 'income' ? 'expense' : 'income'];

  return (
    <>
      <ListGroup>
        <SelectionRow
          role="radio"
          icon="tag-outline"
          tone="neutral"
          title={emptyLabel ?? translate('tax.noCategory')}
          isChecked={value === null}
          onChange={() => onSelect(null)}
        />
      </ListGroup>
      {directions.map((groupDirection) => (
        <Fragment key={groupDirection}>
          <SectionHeader title={translate(`common.directions.${groupDirection}`)} />
          <ListGroup role="radiogroup">
            {categoriesByDirection[groupDirection]?.map(({ id, icon, nameKey }) => (
              <SelectionRow
                key={id}
                role="radio"
                icon={icon}
                tone={area}
                title={translate(nameKey)}
                subtitle={translateTerm(nameKey).nativeText}
                isChecked={id === value}
                onChange={() => onSelect(id)}
              />
            ))}
          </ListGroup>
        </Fragment>
      ))}
    </>
  );
}
