import type { ReactElement } from 'react';

import { useFolder } from '@/features/folders/presentation/useFolder';
import { CategoryField } from '@/features/tax/presentation/CategoryField';

import { chooseCategory } from '../../domain/filingEdits';
import { useFieldValue } from '../form/useFieldValue';
import { useFilingEdit } from '../form/useFilingEdit';

export function ReceiptCategoryField(): ReactElement {
  const editFiling = useFilingEdit();
  const area = useFieldValue('area');
  const direction = useFieldValue('direction');
  const category = useFieldValue('category');
  const folder = useFolder(useFieldValue('folderId'));

  return (
    <CategoryField
      area={area}
      direction={direction}
      value={category}
      onChange={(value) => editFiling((values) => chooseCategory(values, value, folder))}
    />
  );
}
