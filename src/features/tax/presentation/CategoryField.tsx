import { type ReactElement, useState } from 'react';

import { SelectField } from '@/components/forms/SelectField';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';

import { type CategoryOptionsProps, CategorySheet } from './CategorySheet';
import { findCategory } from '../domain/categories';

interface CategoryFieldProps extends CategoryOptionsProps {
  onChange: (categoryId: string | null) => void;
}

export function CategoryField({ onChange, ...optionsProps }: CategoryFieldProps): ReactElement {
  const { translate } = useLocalizer();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const category = findCategory(optionsProps.value);

  return (
    <>
      <SelectField
        label={translate('tax.category')}
        icon={category?.icon ?? 'tag-outline'}
        tone="neutral"
        value={category && translate(category.nameKey)}
        placeholder={optionsProps.emptyLabel ?? translate('tax.noCategory')}
        onPress={() => setIsSheetVisible(true)}
      />
      <CategorySheet
        {...optionsProps}
        isVisible={isSheetVisible}
        onSelect={onChange}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
